import { displayNameSchema, emailSchema, isRecentSignIn } from '@/lib/domain/account';
import { calculatePurgeTime, createCoupleScope, isOpenArchive } from '@/lib/domain/couple';
import {
  extractInviteCode,
  formatInviteMessage,
  inviteCodeSchema,
  normalizeInviteCode,
} from '@/lib/domain/inviteCode';

const getFirstMessage = (schema, input) => schema.safeParse(input).error.issues[0].message;

test.each([' k7m-2qx ', 'K7M 2QX', 'Ｋ７Ｍ２ＱＸ', 'k7m–2qx\u200B'])(
  'the code %j is K7M2QX',
  (input) => {
    expect(normalizeInviteCode(input)).toBe('K7M2QX');
  },
);

test('a pasted invite message gives its code', () => {
  expect(extractInviteCode(formatInviteMessage('K7M2QX'))).toBe('K7M2QX');
});

test('a short code names the length', () => {
  expect(getFirstMessage(inviteCodeSchema, 'K7M')).toMatch('6 letters and numbers');
});

test('a code with an omitted character names those characters', () => {
  expect(getFirstMessage(inviteCodeSchema, 'K7M2Q0')).toMatch('never 0, O, 1, I or L');
});

test('a typed email is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Mina@Example.test ')).toBe('mina@example.test');
});

test.each(['mina', 'mina@', 'a@example.test, b@example.test'])(
  'the email %j gives an example',
  (input) => {
    expect(getFirstMessage(emailSchema, input)).toMatch('name@example.com');
  },
);

test.each([
  [30, true],
  [31, false],
])('a name of %i emoji is valid: %s', (count, isValid) => {
  expect(displayNameSchema.safeParse('👏'.repeat(count)).success).toBe(isValid);
});

test.each([
  [300_000, true],
  [300_001, false],
])('a sign-in from %i ms ago is recent: %s', (ageMs, isRecent) => {
  expect(isRecentSignIn(0, ageMs)).toBe(isRecent);
});

test('an archive closes exactly 30 days after unlinking', () => {
  const couple = { status: 'unlinked', purgeAt: calculatePurgeTime(Date.UTC(2027, 0, 1)) };
  const purgeTime = Date.UTC(2027, 0, 31);
  expect([isOpenArchive(couple, purgeTime - 1), isOpenArchive(couple, purgeTime)]).toEqual([
    true,
    false,
  ]);
});

test('a deleted partner has a neutral name', () => {
  const couple = { memberA: 'deleted', memberB: 'me', profiles: {} };
  expect(createCoupleScope(couple, { id: 'me' }).partner.displayName).toBe('Former partner');
});
