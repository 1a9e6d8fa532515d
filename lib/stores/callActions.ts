import { router } from 'expo-router';

import { formatClockTime } from '@/lib/domain/calendar';
import { hasTimeDifference, isNightTime } from '@/lib/domain/longDistance';
import { getServices } from '@/lib/services/registry';
import type { CoupleScope } from '@/types/account';
import type { CallSession } from '@/types/calls';

import { selectAccountStatus, useAccountStore } from './accountStore';
import { createCallController, type CallController } from './callController';
import { getCallStatus, IDLE_CALL_STATE, isCallInProgress, useCallStore } from './callStore';
import { getIsOnline } from './connectionStore';
import { showErrorToast, showToast } from './feedbackStore';

/** Kept after its call has ended, so a declined call does not ring again before the server replies. */
let controller: CallController | undefined;
let isConfirming = false;

// Unlinking and signing out stop the camera and microphone, whichever screen is open.
useAccountStore.subscribe((account) => {
  if (!controller || selectAccountStatus(account) === 'linked') return;
  controller.dispose();
  controller = undefined;
  useCallStore.setState(IDLE_CALL_STATE);
});

export function openCallScreen(): void {
  router.navigate('/call');
}

function replaceController(scope: CoupleScope, incomingCall?: CallSession): CallController {
  controller?.dispose();
  controller = createCallController(scope, incomingCall);
  openCallScreen();
  return controller;
}

async function confirmNightCall({ me, partner }: CoupleScope): Promise<boolean> {
  const now = Date.now();
  const isPartnerNight =
    hasTimeDifference(now, me.timeZone, partner.timeZone) && isNightTime(now, partner.timeZone);
  if (!isPartnerNight) return true;
  isConfirming = true;
  try {
    return await getServices().requestConfirmation({
      title: `It's ${formatClockTime(now, partner.timeZone)} for ${partner.displayName}`,
      message: 'They may be asleep. Call anyway?',
      confirmLabel: 'Call anyway',
      cancelLabel: 'Not now',
    });
  } finally {
    isConfirming = false;
  }
}

/** Calls the partner, or returns to the call in progress. Never rejects. */
export async function requestCall(scope: CoupleScope): Promise<void> {
  if (isConfirming) return;
  if (isCallInProgress(getCallStatus())) return openCallScreen();
  if (!getIsOnline()) {
    return showToast({ message: "You're offline. Calls need a connection.", tone: 'error' });
  }
  try {
    // A call can arrive while the dialog is open.
    if (!(await confirmNightCall(scope)) || isCallInProgress(getCallStatus())) return;
    await replaceController(scope).join({ includeCamera: true });
  } catch (error) {
    showErrorToast(error);
  }
}

/** Applies the server's latest call: updates the one in progress, or starts ringing. */
export function syncLatestCall(scope: CoupleScope, latestCall: CallSession): void {
  controller?.applyLatestCall(latestCall);
  const status = getCallStatus();
  // A phone that is dialling needs no ring: the server joins it to the partner's call.
  const canRing = !isCallInProgress(status) || status.phase === 'permissionDenied';
  const isNewIncomingCall =
    latestCall.state === 'ringing' &&
    latestCall.callerId !== scope.me.id &&
    latestCall.id !== controller?.getCallId();
  if (canRing && isNewIncomingCall) replaceController(scope, latestCall);
}

/** Accepts the incoming call, or continues one that a denied permission has interrupted. */
export function joinCall(options = { includeCamera: true }): void {
  const { phase } = getCallStatus();
  if (phase === 'incoming' || phase === 'permissionDenied') void controller?.join(options);
}

/** Declines, cancels or ends the call, whichever applies. */
export function hangUpCall(): void {
  controller?.hangUp();
}

export function dismissEndedCall(): void {
  if (getCallStatus().phase === 'ended') useCallStore.setState(IDLE_CALL_STATE);
}

export function toggleMute(): void {
  const isMuted = !useCallStore.getState().isMuted;
  controller?.getMedia()?.setMuted(isMuted);
  useCallStore.setState({ isMuted });
}

export function toggleCamera(): void {
  const isCameraOn = !useCallStore.getState().isCameraOn;
  controller?.getMedia()?.setCameraOn(isCameraOn);
  useCallStore.setState({ isCameraOn });
}

export async function flipCamera(): Promise<void> {
  const cameraFacing = useCallStore.getState().cameraFacing === 'user' ? 'environment' : 'user';
  try {
    await controller?.getMedia()?.setCameraFacing(cameraFacing);
    useCallStore.setState({ cameraFacing });
  } catch (error) {
    console.warn(error);
    showToast({ message: "We couldn't switch to the other camera.", tone: 'error' });
  }
}
