import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import {
  actAs,
  COUPLE_ID,
  COUPLE_PATH,
  createTestPhotoPath,
  seedDocument,
  setUpRulesEnvironment,
  testAccessMatrix,
} from './support/environment';

setUpRulesEnvironment();

describe('messages', () => {
  const path = `${COUPLE_PATH}/messages/message`;
  const message = {
    coupleId: COUPLE_ID,
    senderId: 'owner',
    kind: 'text',
    body: 'Hello',
    imagePath: null,
    sentAt: serverTimestamp(),
    readAt: null,
  };
  const image = {
    kind: 'image',
    body: null,
    imagePath: createTestPhotoPath(path),
    imageAspectRatio: 1.5,
  };
  const createMessage = (fields) => actAs('owner').set(path, { ...message, ...fields });

  testAccessMatrix({
    path,
    fields: message,
    update: { readAt: serverTimestamp() },
    allowed: { create: ['owner'], delete: ['owner'] },
  });

  test('accepts 2,000 emoji', () => assertSucceeds(createMessage({ body: '👏'.repeat(2000) })));

  test("accepts the sender's own photo", () => assertSucceeds(createMessage(image)));

  test.each([
    ['a forged sender', { senderId: 'partner' }],
    ['a forged missed call', { kind: 'missed_call', body: null }],
    ['a forged missed call with text', { kind: 'missed_call' }],
    ['a forged call summary', { kind: 'call_summary', body: null, callDurationSeconds: 60 }],
    ['a message that is already read', { readAt: serverTimestamp() }],
    ['a client-set send time', { sentAt: new Date(0) }],
    ["another couple's ID", { coupleId: 'other' }],
    ['empty text', { body: '' }],
    ['oversized text', { body: 'a'.repeat(4001) }],
    ['an unknown field', { isPinned: true }],
    ['text with a photo', { imagePath: image.imagePath }],
    ['an image without a photo', { ...image, imagePath: null }],
    ['an aspect ratio of 0', { ...image, imageAspectRatio: 0 }],
    ["the partner's photo", { ...image, imagePath: createTestPhotoPath(path, 'partner') }],
  ])('refuses %s', (_, fields) => assertFails(createMessage(fields)));

  test('refuses to overwrite a message', async () => {
    await seedDocument(path, message);
    await assertFails(createMessage({ body: 'Edited' }));
  });

  test("refuses the caller's deletion of a call message", async () => {
    await seedDocument(path, { ...message, kind: 'missed_call', body: null });
    await assertFails(actAs('owner').delete(path));
  });

  test('accepts a replayed delete', () => assertSucceeds(actAs('owner').delete(path)));
});

describe('presence', () => {
  const path = `${COUPLE_PATH}/presence/owner`;
  const presence = { typedAt: serverTimestamp() };

  testAccessMatrix({
    path,
    fields: presence,
    update: presence,
    allowed: { create: ['owner'], update: ['owner'] },
  });

  test.each([
    ['a client-set time', { typedAt: new Date(0) }],
    ['an unknown field', { ...presence, draft: 'Hello' }],
  ])('refuses %s', (_, fields) => assertFails(actAs('owner').set(path, fields)));
});
