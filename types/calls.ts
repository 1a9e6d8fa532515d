import type { ComponentType } from 'react';

import type { Instant, StoredRecord } from './records';

export type CallEndReason = 'hangUp' | 'declined' | 'unanswered' | 'connectionLost' | 'unlinked';

export interface CallSession extends StoredRecord {
  coupleId: string;
  callerId: string;
  /** The path of the collection that carries this call's signals. */
  channelName: string;
  state: 'ringing' | 'active' | 'ended' | 'missed' | 'declined';
  startedAt: Instant;
  answeredAt: Instant | null;
  /** When either phone last reported a working connection. */
  heartbeatAt: Instant | null;
  /** When the server ends the call, unless an answer or a heartbeat comes first. */
  expiresAt: Instant;
  endedAt: Instant | null;
  endReason: CallEndReason | null;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** The reply to starting or accepting a call. */
export interface JoinedCall {
  call: CallSession;
  iceServers: IceServer[];
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

/** One side's current offer or answer, with every candidate gathered for it so far. */
export interface Negotiation {
  /** Starts at 1 and rises with each ICE restart. An answer has its offer's revision. */
  revision: number;
  sdp: string;
  candidates: IceCandidate[];
}

/** All that one phone tells the other. Its ID is its author's user ID. */
export interface CallSignal extends StoredRecord {
  negotiation: Negotiation | null;
  isMuted: boolean;
  isCameraOn: boolean;
}

export type CameraFacing = 'user' | 'environment';

/** Opaque outside the engine and the video view, which come from the same implementation. */
export type CallStream = object;

export interface PeerOptions {
  isOfferer: boolean;
  iceServers: IceServer[];
  onNegotiation(negotiation: Negotiation): void;
  onRemoteStream(stream: CallStream): void;
  /** `failed` is final, and follows the connection timeout or a negotiation error. */
  onStateChange(state: 'connected' | 'reconnecting' | 'failed'): void;
}

export interface Peer {
  /** Accepts the other side's latest negotiation, any number of times. */
  applyNegotiation(negotiation: Negotiation): void;
  close(): void;
}

export interface CallMedia {
  stream: CallStream;
  hasCamera: boolean;
  setMuted(isMuted: boolean): void;
  setCameraOn(isCameraOn: boolean): void;
  setCameraFacing(facing: CameraFacing): Promise<void>;
  connectPeer(options: PeerOptions): Peer;
  /** Stops the camera and the microphone. */
  release(): void;
}

export interface CallEngine {
  /** Asks for permission at first use. Resolves with `null` if the microphone is unavailable. */
  openMedia(options: { includeCamera: boolean }): Promise<CallMedia | null>;
}

/** Each method returns the function that stops what it started. */
export interface CallAudio {
  playRingtone(): () => void;
  playRingback(): () => void;
  /** Routes sound to a headset if one is connected, and otherwise to the loudspeaker. */
  startAudioSession(): () => void;
}

export interface CallVideoProps {
  stream: CallStream;
  label: string;
  isMirrored?: boolean;
  /** Whether this view is drawn above another video. */
  isOverlay?: boolean;
}

export interface CallServices {
  callEngine: CallEngine;
  callAudio: CallAudio;
  /** Fills its parent. It plays no sound: the engine does. */
  CallVideo: ComponentType<CallVideoProps>;
}
