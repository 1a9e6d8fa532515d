// The life of one call on this phone. It owns the camera, microphone, connection and timers.
import { RING_TIMEOUT_MS, type EndCallInput } from '@/lib/domain/calls';
import { BackendError } from '@/lib/domain/errors';
import { callAcceptCall, callEndCall, callStartCall } from '@/lib/firestore/calls';
import { getServices } from '@/lib/services/registry';
import type { CoupleScope } from '@/types/account';
import type { CallMedia, CallSession, JoinedCall } from '@/types/calls';

import { connectCall } from './callConnection';
import {
  getCallStatus,
  IDLE_CALL_STATE,
  setCallStatus,
  useCallStore,
  type EndedStatus,
} from './callStore';
import { getUserMessage } from './feedbackStore';

/** The server ends an unanswered call. This later timeout is for a phone that cannot hear it. */
const LOCAL_RING_TIMEOUT_MS = RING_TIMEOUT_MS + 5_000;

export type CallController = ReturnType<typeof createCallController>;

/** Without `incomingCall`, `join` dials the partner. */
export function createCallController(scope: CoupleScope, incomingCall?: CallSession) {
  const { database, callEngine } = getServices();
  const coupleId = scope.couple.id;
  let call = incomingCall;
  let joinedCall: JoinedCall | undefined;
  let media: CallMedia | undefined;
  let disconnect: (() => void) | undefined;
  let ringTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function dispose() {
    if (isDisposed) return;
    isDisposed = true;
    clearTimeout(ringTimer);
    disconnect?.();
    media?.release();
  }

  /** Ends the call on this phone only. */
  function finish(reason: EndedStatus['reason'], errorMessage?: string, maxDurationMs = Infinity) {
    if (isDisposed) return;
    dispose();
    const status = getCallStatus();
    const durationMs =
      status.phase === 'inCall' ? Math.min(maxDurationMs, Date.now() - status.connectedAt) : null;
    useCallStore.setState({
      status: { phase: 'ended', reason, durationMs, errorMessage },
      localStream: null,
      remoteStream: null,
    });
  }

  /** If this request is lost, the call's expiry ends it. */
  function reportEnd(reason: EndCallInput['reason']) {
    if (call) callEndCall(database, { coupleId, callId: call.id, reason }).catch(console.warn);
  }

  function end(reason: EndCallInput['reason']) {
    if (isDisposed) return;
    reportEnd(reason);
    finish(reason);
  }

  function connect() {
    if (!joinedCall || !media) return;
    clearTimeout(ringTimer);
    setCallStatus({ phase: 'connecting' });
    disconnect = connectCall(scope, joinedCall, media, () => end('connectionLost'));
  }

  async function openMedia(includeCamera: boolean): Promise<boolean> {
    const openedMedia = await callEngine.openMedia({ includeCamera });
    if (isDisposed || !openedMedia || openedMedia.hasCamera !== includeCamera) {
      openedMedia?.release();
      const device = openedMedia ? 'camera' : 'microphone';
      if (!isDisposed) setCallStatus({ phase: 'permissionDenied', device });
      return false;
    }
    media = openedMedia;
    const { stream: localStream, hasCamera } = media;
    useCallStore.setState({ localStream, hasCamera, isCameraOn: hasCamera });
    return true;
  }

  async function join({ includeCamera }: { includeCamera: boolean }): Promise<void> {
    setCallStatus({ phase: 'starting' });
    try {
      if (!(await openMedia(includeCamera))) return;
      joinedCall = await (call
        ? callAcceptCall(database, { coupleId, callId: call.id })
        : callStartCall(database, coupleId));
      call = joinedCall.call;
      // The user hung up while the request was in flight.
      if (isDisposed) return reportEnd('hangUp');
      if (call.state === 'active') return connect();
      setCallStatus({ phase: 'ringing' });
      ringTimer = setTimeout(() => end('unanswered'), LOCAL_RING_TIMEOUT_MS);
    } catch (error) {
      // After anything but a refusal, the server may hold a call that this phone is not in.
      const isRefusal = error instanceof BackendError && !error.isTransient;
      if (!isRefusal) reportEnd('connectionLost');
      finish('requestFailed', getUserMessage(error));
    }
  }

  /** Follows the server's record. The listener can lag behind a function's reply. */
  function applyLatestCall(latestCall: CallSession) {
    if (isDisposed || !call || latestCall.startedAt < call.startedAt) return;
    if (latestCall.id !== call.id) return finish('connectionLost');
    const { endReason, answeredAt, endedAt } = latestCall;
    // A phone in the background hears of the end late, so the server's times limit the duration.
    const maxDurationMs = answeredAt && endedAt ? endedAt - answeredAt : undefined;
    if (endReason) return finish(endReason, undefined, maxDurationMs);
    if (latestCall.state !== 'active') return;
    const { phase } = getCallStatus();
    if (phase === 'ringing') connect();
    if (phase === 'incoming' || phase === 'permissionDenied') finish('answeredElsewhere');
  }

  useCallStore.setState({
    ...IDLE_CALL_STATE,
    status: { phase: incomingCall ? 'incoming' : 'starting' },
    isIncoming: incomingCall !== undefined,
  });
  if (incomingCall) ringTimer = setTimeout(() => finish('unanswered'), LOCAL_RING_TIMEOUT_MS);

  return {
    join,
    applyLatestCall,
    dispose,
    hangUp: () => end(incomingCall && !joinedCall ? 'declined' : 'hangUp'),
    getCallId: () => call?.id,
    getMedia: () => (isDisposed ? undefined : media),
  };
}
