import * as fc from 'fast-check';

import { describeMessage, messageBodySchema } from '@/lib/domain/chat';
import { isEmojiOnly, splitLinks } from '@/lib/domain/messageText';
import { parseNotificationRoute } from '@/lib/domain/notifications';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.com/menu.', ['https://example.com/menu']],
  ['(example.com/a)', ['https://example.com/a']],
  ['여기 www.example.com 어때?', ['https://www.example.com']],
  ['Write to jun@example.com', ['mailto:jun@example.com']],
  ['5.2 km at 8.30', []],
  ['file:///tmp/notes.txt', []],
])('the links of "%s" are %j', (text, expected) => {
  expect(listUrls(text)).toEqual(expected);
});

test('splitting links keeps every character', () => {
  const partArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('\r\n'));
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const text = parts.join(' ');
      const segmentTexts = splitLinks(text).map((segment) => segment.text);
      expect(segmentTexts.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each(['❤️', '👍🏽', '👩‍❤️‍👨', '🇰🇷', '🥰🥰🥰'])('%s is emoji only', (text) => {
  expect(isEmojiOnly(text)).toBe(true);
});

test.each(['1', 'ㅋㅋ', 'ok 👍', '🥰🥰🥰🥰'])('%s is not emoji only', (text) => {
  expect(isEmojiOnly(text)).toBe(false);
});

test('1,999 letters and an emoji are within the limit', () => {
  expect(messageBodySchema.safeParse(`${'a'.repeat(1999)}👏`).success).toBe(true);
});

test.each([
  ['2,001 characters', 'a'.repeat(2001)],
  ['only white space', ' \n '],
])('a message of %s is refused', (_, text) => {
  expect(messageBodySchema.safeParse(text).success).toBe(false);
});

test('a preview is one line', () => {
  expect(describeMessage({ kind: 'text', body: 'one\n\ntwo' })).toBe('one two');
});

test('a long preview ends on a whole code point', () => {
  expect(describeMessage({ kind: 'text', body: '👏'.repeat(500) })).toBe(`${'👏'.repeat(140)}…`);
});

test.each([
  [42, 'Call · 42 sec'],
  [1124, 'Call · 18 min'],
  [3900, 'Call · 1 hr 5 min'],
])('a call of %d seconds is described as "%s"', (callDurationSeconds, expected) => {
  expect(describeMessage({ kind: 'call_summary', body: null, callDurationSeconds })).toBe(expected);
});

test.each([
  [{ route: '/chat' }, '/chat'],
  [{ route: 'https://example.com' }, null],
  [{ route: '//example.com' }, null],
  [null, null],
])('the route of notification data %j is %s', (data, expected) => {
  expect(parseNotificationRoute(data)).toBe(expected);
});
