import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  actAs,
  COUPLE_PATH,
  seedDocument,
  setUpRulesEnvironment,
  testAccessMatrix,
} from './support/environment';

setUpRulesEnvironment();

const callPath = `${COUPLE_PATH}/calls/call`;
const signalPath = `${callPath}/signals/owner`;
const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
const negotiation = { revision: 1, sdp: 'v=0', candidates: [candidate] };
const signal = { negotiation, isMuted: false, isCameraOn: true };

describe('calls', () => {
  testAccessMatrix({
    path: callPath,
    fields: { callerId: 'owner', state: 'ringing' },
    update: { state: 'active' },
    allowed: {},
  });
});

describe('signals', () => {
  beforeEach(() => seedDocument(callPath, { callerId: 'owner', state: 'active' }));

  testAccessMatrix({
    path: signalPath,
    fields: signal,
    update: { isMuted: true },
    allowed: { create: ['owner'], update: ['owner'] },
  });

  test('a signal can precede its negotiation', () =>
    assertSucceeds(actAs('owner').set(signalPath, { ...signal, negotiation: null })));

  test.each(['ringing', 'ended', 'missed', 'declined'])(
    'a call that is %s takes no signal',
    async (state) => {
      await seedDocument(callPath, { state });
      await assertFails(actAs('owner').set(signalPath, signal));
    },
  );

  test('a call that does not exist takes no signal', () =>
    assertFails(actAs('owner').set(`${COUPLE_PATH}/calls/absent/signals/owner`, signal)));

  test.each([
    ['an unknown field', { note: 'hello' }],
    ['a mute state that is not a boolean', { isMuted: 'yes' }],
    ['a revision of 0', { negotiation: { ...negotiation, revision: 0 } }],
    ['an oversized SDP', { negotiation: { ...negotiation, sdp: 'a'.repeat(64_001) } }],
    ['101 candidates', { negotiation: { ...negotiation, candidates: Array(101).fill(candidate) } }],
    ['an unknown negotiation field', { negotiation: { ...negotiation, note: 'hello' } }],
  ])('a signal with %s is refused', (_description, change) =>
    assertFails(actAs('owner').set(signalPath, { ...signal, ...change })),
  );
});
