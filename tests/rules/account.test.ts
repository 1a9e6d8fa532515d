import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Bytes, serverTimestamp } from 'firebase/firestore';

import {
  actAs,
  COUPLE_PATH,
  createTestPhotoPath,
  createUserFields,
  seedDocument,
  setUpRulesEnvironment,
  unlinkCouple,
} from './support/environment';

const USER_PATH = 'users/owner';
const AVATAR_PATH = createTestPhotoPath(USER_PATH);
const OTHER_USERS = ['partner', 'outsider', 'signedOut'];
const createMediaFields = () => ({
  bytes: Bytes.fromUint8Array(new Uint8Array(8)),
  createdAt: serverTimestamp(),
});

setUpRulesEnvironment();

describe('users', () => {
  test('owner can get', () => assertSucceeds(actAs('owner').get(USER_PATH)));
  test('owner cannot list', () => assertFails(actAs('owner').list('users')));
  test('owner cannot delete', () => assertFails(actAs('owner').delete(USER_PATH)));
  test('a new account can see that it has no profile', () =>
    assertSucceeds(actAs('new').get('users/new')));
  test('a new account cannot create its profile', () =>
    assertFails(actAs('new').set('users/new', createUserFields())));
  test.each(OTHER_USERS)('%s cannot get', (userId) => assertFails(actAs(userId).get(USER_PATH)));
  test.each(OTHER_USERS)('%s cannot update', (userId) =>
    assertFails(actAs(userId).update(USER_PATH, { displayName: 'Jun' })),
  );

  test.each([
    { displayName: '👏'.repeat(30) },
    { avatarPath: AVATAR_PATH },
    { timeZone: 'Asia/Seoul' },
    { notifyCalls: false },
    { mealAnalysisConsent: true },
  ])('owner can write %j', (fields) => assertSucceeds(actAs('owner').update(USER_PATH, fields)));

  test.each([
    { displayName: '' },
    { displayName: 'a'.repeat(61) },
    { avatarPath: createTestPhotoPath('users/partner', 'partner') },
    { notifyCalls: 'no' },
    { coupleId: 'other' },
    { archivedCoupleIds: ['other'] },
    { inviteCode: 'K7M2QX' },
    { email: 'other@example.test' },
    { pushToken: 'token' },
    { minimumAuthTime: -1 },
    { isBeingDeleted: true },
    { needsReview: true },
  ])('owner cannot write %j', (fields) => assertFails(actAs('owner').update(USER_PATH, fields)));

  test('owner can finish a review', async () => {
    await seedDocument(USER_PATH, { needsReview: true });
    await assertSucceeds(actAs('owner').update(USER_PATH, { needsReview: false }));
  });

  test('owner can change the time zone during a review', async () => {
    await seedDocument(USER_PATH, { needsReview: true });
    await assertSucceeds(actAs('owner').update(USER_PATH, { timeZone: 'Asia/Seoul' }));
  });

  test.each([USER_PATH, COUPLE_PATH])('a revoked sign-in cannot get %s', async (path) => {
    await seedDocument(USER_PATH, { minimumAuthTime: 4_000_000_000 });
    await assertFails(actAs('owner').get(path));
  });
});

describe('avatars', () => {
  beforeEach(() => seedDocument(USER_PATH, { avatarPath: AVATAR_PATH }));

  test('owner can upload the photo that the profile names', () =>
    assertSucceeds(actAs('owner').set(AVATAR_PATH, createMediaFields())));

  test('owner cannot upload any other photo', async () => {
    await seedDocument(USER_PATH, { avatarPath: null });
    await assertFails(actAs('owner').set(AVATAR_PATH, createMediaFields()));
  });

  test.each(OTHER_USERS)('%s cannot upload', (userId) =>
    assertFails(actAs(userId).set(AVATAR_PATH, createMediaFields())),
  );
  test.each(['owner', 'partner'])('%s can get', (userId) =>
    assertSucceeds(actAs(userId).get(AVATAR_PATH)),
  );
  test.each(['outsider', 'signedOut'])('%s cannot get', (userId) =>
    assertFails(actAs(userId).get(AVATAR_PATH)),
  );

  test('a former partner cannot get', async () => {
    await unlinkCouple();
    await assertFails(actAs('partner').get(AVATAR_PATH));
  });
});

describe('couples', () => {
  test.each(['owner', 'partner'])('%s can get', (userId) =>
    assertSucceeds(actAs(userId).get(COUPLE_PATH)),
  );
  test.each(['outsider', 'signedOut'])('%s cannot get', (userId) =>
    assertFails(actAs(userId).get(COUPLE_PATH)),
  );
  test('a member cannot list', () => assertFails(actAs('owner').list('couples')));
  test('a member cannot delete', () => assertFails(actAs('owner').delete(COUPLE_PATH)));
  test('a user cannot create', () =>
    assertFails(actAs('owner').set('couples/new', { memberIds: ['owner'], status: 'active' })));

  test.each([
    { status: 'unlinked' },
    { memberIds: ['owner', 'outsider'] },
    { startDate: '2020-01-01' },
  ])('a member cannot write %j', (fields) =>
    assertFails(actAs('owner').update(COUPLE_PATH, fields)),
  );

  test('a member with a new partner can get the archive', async () => {
    await unlinkCouple();
    await seedDocument(USER_PATH, { coupleId: 'other' });
    await assertSucceeds(actAs('owner').get(COUPLE_PATH));
  });

  test('a member cannot reactivate the archive', async () => {
    await unlinkCouple();
    await assertFails(actAs('owner').update(COUPLE_PATH, { status: 'active' }));
  });

  test('a member cannot get the archive after its purge date', async () => {
    await unlinkCouple({ daysUntilPurge: -1 });
    await assertFails(actAs('owner').get(COUPLE_PATH));
  });
});

describe.each(['inviteCodes', 'magicLinks', 'rateLimits', 'pushReceipts'])('%s', (collection) => {
  const path = `${collection}/id`;
  beforeEach(() => seedDocument(path, { userId: 'owner' }));

  test('a user cannot get', () => assertFails(actAs('owner').get(path)));
  test('a user cannot list', () => assertFails(actAs('owner').list(collection)));
  test('a user cannot create', () =>
    assertFails(actAs('owner').set(`${collection}/new`, { userId: 'owner' })));
  test('a user cannot delete', () => assertFails(actAs('owner').delete(path)));
});
