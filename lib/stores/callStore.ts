import { create } from 'zustand';

import { createLatestCallQuery } from '@/lib/firestore/calls';
import type { CallEndReason, CallStream, CameraFacing } from '@/types/calls';
import type { Instant } from '@/types/records';

import { useCouple } from './coupleScope';
import { useRecordList } from './recordList';

export type CallDevice = 'camera' | 'microphone';

export interface EndedStatus {
  phase: 'ended';
  reason: CallEndReason | 'answeredElsewhere' | 'requestFailed';
  /** `null` if the phones never connected. */
  durationMs: number | null;
  /** The user-facing cause of `requestFailed`. */
  errorMessage?: string;
}

export type CallStatus =
  | { phase: 'idle' }
  | { phase: 'incoming' }
  /** Opening the camera and microphone, then waiting for the server's reply. */
  | { phase: 'starting' }
  | { phase: 'permissionDenied'; device: CallDevice }
  | { phase: 'ringing' }
  | { phase: 'connecting' }
  | { phase: 'inCall'; connectedAt: Instant; isReconnecting: boolean }
  | EndedStatus;

export interface CallState {
  status: CallStatus;
  isIncoming: boolean;
  localStream: CallStream | null;
  remoteStream: CallStream | null;
  hasCamera: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  cameraFacing: CameraFacing;
  isPartnerMuted: boolean;
  isPartnerCameraOn: boolean;
}

export const IDLE_CALL_STATE: CallState = {
  status: { phase: 'idle' },
  isIncoming: false,
  localStream: null,
  remoteStream: null,
  hasCamera: false,
  isMuted: false,
  isCameraOn: false,
  cameraFacing: 'user',
  isPartnerMuted: false,
  isPartnerCameraOn: false,
};

/** The call as this phone takes part in it. The server's record is in `useLatestCall`. */
export const useCallStore = create<CallState>(() => IDLE_CALL_STATE);

export function getCallStatus(): CallStatus {
  return useCallStore.getState().status;
}

export function setCallStatus(status: CallStatus): void {
  useCallStore.setState({ status });
}

export function isCallInProgress({ phase }: CallStatus): boolean {
  return phase !== 'idle' && phase !== 'ended';
}

export function useLatestCall() {
  const { records, status } = useRecordList(createLatestCallQuery(useCouple().couple.id));
  return { latestCall: records[0], isLoading: status === 'loading' };
}
