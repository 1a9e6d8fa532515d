import { CONNECTION_TIMEOUT_MS } from '@/lib/domain/calls';
import { createCallEngine } from '@/lib/services/callEngine/createCallEngine';
import {
  createPeer,
  FIRST_RESTART_DELAY_MS,
  RESTART_INTERVAL_MS,
} from '@/lib/services/callEngine/createPeer';

const createCandidate = (candidate) => ({ candidate, sdpMid: '0', sdpMLineIndex: 0 });
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createStream({ hasAudio = true, hasVideo = true } = {}) {
  return {
    getAudioTracks: () => (hasAudio ? [{ enabled: true }] : []),
    getVideoTracks: () => (hasVideo ? [{ enabled: true }] : []),
  };
}

/** `remoteOperations` lists the remote descriptions and candidates in the order of completion. */
async function startPeer({ isOfferer }) {
  const remoteOperations = [];
  const connection = Object.assign(new EventTarget(), {
    connectionState: 'new',
    addTrack: jest.fn(),
    createOffer: async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart offer' : 'offer' }),
    createAnswer: async () => ({ sdp: 'answer' }),
    setLocalDescription: async () => undefined,
    setRemoteDescription: ({ sdp }) => Promise.resolve().then(() => remoteOperations.push(sdp)),
    addIceCandidate: async ({ candidate }) => remoteOperations.push(candidate),
    close: jest.fn(),
  });
  const callbacks = { onNegotiation: jest.fn(), onStateChange: jest.fn() };
  const peer = createPeer(connection, createStream(), { isOfferer, ...callbacks });
  await advanceTime();

  function setConnectionState(connectionState) {
    connection.connectionState = connectionState;
    connection.dispatchEvent(new Event('connectionstatechange'));
  }
  function dropConnection() {
    setConnectionState('connected');
    setConnectionState('disconnected');
  }
  return { peer, connection, remoteOperations, setConnectionState, dropConnection, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('negotiation', () => {
  test('the offer is published with the candidates gathered for it', async () => {
    const { connection, onNegotiation } = await startPeer({ isOfferer: true });
    const candidate = createCandidate('host');

    connection.dispatchEvent(Object.assign(new Event('icecandidate'), { candidate }));

    expect(onNegotiation).lastCalledWith({ revision: 1, sdp: 'offer', candidates: [candidate] });
  });

  test("an answer has its offer's revision", async () => {
    const { peer, onNegotiation } = await startPeer({ isOfferer: false });
    peer.applyNegotiation({ revision: 3, sdp: 'offer', candidates: [] });
    await advanceTime();
    expect(onNegotiation).lastCalledWith({ revision: 3, sdp: 'answer', candidates: [] });
  });

  test('each candidate is added once, after the description', async () => {
    const { peer, remoteOperations } = await startPeer({ isOfferer: false });
    const candidates = [createCandidate('host'), createCandidate('relay')];

    peer.applyNegotiation({ revision: 1, sdp: 'offer', candidates: candidates.slice(0, 1) });
    peer.applyNegotiation({ revision: 1, sdp: 'offer', candidates });
    await advanceTime();

    expect(remoteOperations).toEqual(['offer', 'host', 'relay']);
  });

  test('the answer to a superseded offer is ignored', async () => {
    const { peer, remoteOperations, dropConnection } = await startPeer({ isOfferer: true });
    dropConnection();
    await advanceTime(FIRST_RESTART_DELAY_MS);

    peer.applyNegotiation({ revision: 1, sdp: 'answer', candidates: [] });
    await advanceTime();

    expect(remoteOperations).toEqual([]);
  });

  test('a peer that never connects fails at the timeout', async () => {
    const { onStateChange } = await startPeer({ isOfferer: true });
    await advanceTime(CONNECTION_TIMEOUT_MS);
    expect(onStateChange.mock.calls).toEqual([['failed']]);
  });
});

describe('a dropped connection', () => {
  test('the offerer repeats an ICE restart', async () => {
    const { dropConnection, onNegotiation } = await startPeer({ isOfferer: true });
    dropConnection();
    await advanceTime(FIRST_RESTART_DELAY_MS + RESTART_INTERVAL_MS);
    expect(onNegotiation).lastCalledWith({ revision: 3, sdp: 'restart offer', candidates: [] });
  });

  test('the answerer never offers', async () => {
    const { dropConnection, onNegotiation } = await startPeer({ isOfferer: false });
    dropConnection();
    await advanceTime(RESTART_INTERVAL_MS);
    expect(onNegotiation).not.toBeCalled();
  });

  test('fails at the timeout', async () => {
    const { dropConnection, onStateChange } = await startPeer({ isOfferer: true });
    dropConnection();
    await advanceTime(CONNECTION_TIMEOUT_MS);
    expect(onStateChange.mock.calls.flat()).toEqual(['connected', 'reconnecting', 'failed']);
  });

  test('leaves no timer once it has recovered', async () => {
    const { dropConnection, setConnectionState } = await startPeer({ isOfferer: true });
    dropConnection();
    setConnectionState('connected');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves no timer once it is closed', async () => {
    const { peer, dropConnection } = await startPeer({ isOfferer: true });
    dropConnection();
    peer.close();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('openMedia', () => {
  test('a stream without a microphone is released and refused', async () => {
    const stream = createStream({ hasAudio: false });
    const releaseStream = jest.fn();
    const engine = createCallEngine({ getUserMedia: async () => stream, releaseStream });

    expect(await engine.openMedia({ includeCamera: true })).toBeNull();
    expect(releaseStream).toBeCalledWith(stream);
  });

  test('refusing both permissions does not prompt again', async () => {
    const getUserMedia = jest.fn().mockRejectedValue({ name: 'SecurityError' });
    await createCallEngine({ getUserMedia }).openMedia({ includeCamera: true });
    expect(getUserMedia).toBeCalledTimes(1);
  });

  test('a failing camera leaves the microphone', async () => {
    async function getUserMedia({ video }) {
      if (video) throw new Error('NotReadableError');
      return createStream({ hasVideo: false });
    }
    const media = await createCallEngine({ getUserMedia }).openMedia({ includeCamera: true });
    expect(media.hasCamera).toBe(false);
  });
});
