// Links the engine's peer to the signal documents, and keeps the server's call alive.
import { calculateBackoffMs } from '@/lib/domain/backoff';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/domain/calls';
import { callSendCallHeartbeat, observeSignal, writeSignal } from '@/lib/firestore/calls';
import { getServices } from '@/lib/services/registry';
import type { CoupleScope } from '@/types/account';
import type { CallMedia, JoinedCall, Negotiation } from '@/types/calls';

import { getCallStatus, setCallStatus, useCallStore } from './callStore';

/** Runs `write` once at a time and again after a failure, so the latest state always lands last. */
function createCoalescingWriter(write: () => Promise<void>) {
  let hasChange = false;
  let isWriting = false;
  let isStopped = false;

  async function writeChanges() {
    isWriting = true;
    let failureCount = 0;
    while (hasChange && !isStopped) {
      hasChange = false;
      try {
        await write();
      } catch {
        hasChange = true;
        await new Promise((resolve) => setTimeout(resolve, calculateBackoffMs(++failureCount)));
      }
    }
    isWriting = false;
  }

  return {
    requestWrite() {
      hasChange = true;
      if (!isWriting) void writeChanges();
    },
    stop() {
      isStopped = true;
    },
  };
}

/** Connects `media` to the partner in an active call. Returns the function that disconnects. */
export function connectCall(
  { me, partner }: CoupleScope,
  { call, iceServers }: JoinedCall,
  media: CallMedia,
  onFailure: () => void,
): () => void {
  const { database } = getServices();
  let negotiation: Negotiation | null = null;

  const signalWriter = createCoalescingWriter(() => {
    const { isMuted, isCameraOn } = useCallStore.getState();
    return writeSignal(database, call, me.id, { negotiation, isMuted, isCameraOn });
  });

  const peer = media.connectPeer({
    isOfferer: call.callerId === me.id,
    iceServers,
    onNegotiation(latestNegotiation) {
      negotiation = latestNegotiation;
      signalWriter.requestWrite();
    },
    onRemoteStream: (remoteStream) => useCallStore.setState({ remoteStream }),
    onStateChange(peerState) {
      if (peerState === 'failed') return onFailure();
      const status = getCallStatus();
      const connectedAt = status.phase === 'inCall' ? status.connectedAt : Date.now();
      setCallStatus({ phase: 'inCall', connectedAt, isReconnecting: peerState === 'reconnecting' });
    },
  });

  const stopPartnerSignal = observeSignal(database, call, partner.id, (signal) => {
    useCallStore.setState({ isPartnerMuted: signal.isMuted, isPartnerCameraOn: signal.isCameraOn });
    if (signal.negotiation) peer.applyNegotiation(signal.negotiation);
  });

  const stopOwnControls = useCallStore.subscribe((state, previous) => {
    if (state.isMuted !== previous.isMuted || state.isCameraOn !== previous.isCameraOn) {
      signalWriter.requestWrite();
    }
  });

  const heartbeatTimer = setInterval(() => {
    const status = getCallStatus();
    if (status.phase !== 'inCall' || status.isReconnecting) return;
    const reference = { coupleId: call.coupleId, callId: call.id };
    callSendCallHeartbeat(database, reference).catch(console.warn);
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    stopOwnControls();
    stopPartnerSignal();
    signalWriter.stop();
    peer.close();
  };
}
