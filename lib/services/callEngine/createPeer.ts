import { CONNECTION_TIMEOUT_MS } from '@/lib/domain/calls';
import type { Negotiation, Peer, PeerOptions } from '@/types/calls';
import type { WebRtcConnection, WebRtcStream } from '@/types/webRtc';

/** A short drop often recovers without a restart. */
export const FIRST_RESTART_DELAY_MS = 2_000;
/** A restart without a network gathers no candidates, so it is repeated until the timeout. */
export const RESTART_INTERVAL_MS = 8_000;
/** The limit in the security rules. */
const MAX_CANDIDATE_COUNT = 100;

/** Negotiates `connection`. Only the offerer ever offers, so two offers cannot collide. */
export function createPeer(
  connection: WebRtcConnection,
  localStream: WebRtcStream,
  { isOfferer, onNegotiation, onRemoteStream, onStateChange }: PeerOptions,
): Peer {
  let local: Negotiation = { revision: 0, sdp: '', candidates: [] };
  let remoteRevision = 0;
  let addedCandidateCount = 0;
  let isConnected = false;
  let isClosed = false;
  let operations = Promise.resolve();
  let failureTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs operations one at a time, so no candidate is added before its description is set. */
  function enqueueOperation(operation: () => Promise<void>) {
    operations = operations
      .then(() => (isClosed ? undefined : operation()))
      .catch((error) => {
        if (isClosed) return;
        console.warn(error);
        onStateChange('failed');
      });
  }

  function publishNegotiation(negotiation: Negotiation) {
    local = negotiation;
    onNegotiation(negotiation);
  }

  async function describeLocalSession(revision: number) {
    const { sdp = '' } = isOfferer
      ? await connection.createOffer({ iceRestart: revision > 1 })
      : await connection.createAnswer();
    // Published first, because setting the description starts the gathering of its candidates.
    publishNegotiation({ revision, sdp, candidates: [] });
    await connection.setLocalDescription({ type: isOfferer ? 'offer' : 'answer', sdp });
  }

  const sendOffer = () => enqueueOperation(() => describeLocalSession(local.revision + 1));

  async function applyRemoteNegotiation({ revision, sdp, candidates }: Negotiation) {
    const isSuperseded = revision < local.revision;
    if (isSuperseded) return;
    if (revision > remoteRevision) {
      await connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
      remoteRevision = revision;
      addedCandidateCount = 0;
      if (!isOfferer) await describeLocalSession(revision);
    }
    for (const candidate of candidates.slice(addedCandidateCount)) {
      addedCandidateCount += 1;
      // One unusable candidate does not rule out the others.
      await connection.addIceCandidate(candidate).catch(console.warn);
    }
  }

  function scheduleRestart(delayMs: number) {
    restartTimer = setTimeout(() => {
      sendOffer();
      scheduleRestart(RESTART_INTERVAL_MS);
    }, delayMs);
  }

  function startFailureTimer() {
    failureTimer = setTimeout(() => onStateChange('failed'), CONNECTION_TIMEOUT_MS);
  }

  function clearTimers() {
    clearTimeout(failureTimer);
    clearTimeout(restartTimer);
  }

  connection.addEventListener('connectionstatechange', () => {
    const wasConnected = isConnected;
    isConnected = connection.connectionState === 'connected';
    if (isClosed || isConnected === wasConnected) return;
    clearTimers();
    if (!isConnected) startFailureTimer();
    if (!isConnected && isOfferer) scheduleRestart(FIRST_RESTART_DELAY_MS);
    onStateChange(isConnected ? 'connected' : 'reconnecting');
  });
  connection.addEventListener('icecandidate', (event) => {
    const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate ?? {};
    if (!candidate || local.candidates.length === MAX_CANDIDATE_COUNT) return;
    const candidates = [...local.candidates, { candidate, sdpMid, sdpMLineIndex }];
    publishNegotiation({ ...local, candidates });
  });
  connection.addEventListener('track', ({ streams: [stream] }) => {
    if (stream) onRemoteStream(stream);
  });

  const videoTracks = localStream.getVideoTracks();
  for (const track of [...localStream.getAudioTracks(), ...videoTracks]) {
    connection.addTrack(track, localStream);
  }
  // A caller without a camera still receives the partner's video.
  if (isOfferer && videoTracks.length === 0) {
    connection.addTransceiver('video', { direction: 'recvonly' });
  }
  startFailureTimer();
  if (isOfferer) sendOffer();

  return {
    applyNegotiation: (negotiation) => enqueueOperation(() => applyRemoteNegotiation(negotiation)),
    close() {
      isClosed = true;
      clearTimers();
      connection.close();
    },
  };
}
