import { createIceServers } from '@/functions/src/calls/iceServers';
import { formatCallTimer, getCallOutcome } from '@/lib/domain/calls';

describe('getCallOutcome', () => {
  const activeCall = { answeredAt: 10_000, heartbeatAt: 70_000, expiresAt: 145_000 };

  test.each([
    ['unanswered', 'missed'],
    ['hangUp', 'missed'],
    ['unlinked', 'missed'],
    ['declined', 'declined'],
  ])('a ringing call that ends with %s is %s', (reason, state) => {
    expect(getCallOutcome({ answeredAt: null }, reason, 0)).toEqual({
      state,
      durationSeconds: null,
    });
  });

  test('a hung-up call lasts from its answer until now', () => {
    expect(getCallOutcome(activeCall, 'hangUp', 85_000).durationSeconds).toBe(75);
  });

  test('a lost call lasts until its last heartbeat', () => {
    expect(getCallOutcome(activeCall, 'connectionLost', 110_000).durationSeconds).toBe(60);
  });

  test('an expired call lasts until its last heartbeat, whatever ends it', () => {
    expect(getCallOutcome(activeCall, 'unlinked', 9_000_000).durationSeconds).toBe(60);
  });

  test('a call that never connected has a duration of 0', () => {
    const call = { ...activeCall, heartbeatAt: null };
    expect(getCallOutcome(call, 'connectionLost', 40_000).durationSeconds).toBe(0);
  });
});

test.each([
  [-500, '0:00'],
  [7_900, '0:07'],
  [750_000, '12:30'],
  [3_723_000, '1:02:03'],
])('formatCallTimer shows %i ms as %s', (elapsedMs, expected) => {
  expect(formatCallTimer(elapsedMs)).toBe(expected);
});

describe('createIceServers', () => {
  test('there is no server by default', () => {
    expect(createIceServers({ stunUrls: [], turn: null }, 'mina', 0)).toEqual([]);
  });

  test('TURN gets a credential for 24 hours, signed with the secret', () => {
    const configuration = {
      stunUrls: ['stun:stun.example.test'],
      turn: { urls: ['turn:turn.example.test'], secret: 'secret' },
    };
    expect(createIceServers(configuration, 'mina', 1_800_000_000_000)).toEqual([
      { urls: ['stun:stun.example.test'] },
      {
        urls: ['turn:turn.example.test'],
        username: '1800086400:mina',
        // printf 1800086400:mina | openssl dgst -sha1 -hmac secret -binary | base64
        credential: 'l1XTNCl+zrJj1BGKFeak/gP8iFg=',
      },
    ]);
  });
});
