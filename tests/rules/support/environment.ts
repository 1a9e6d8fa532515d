import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { createPhotoPath } from '@/lib/domain/mediaPath';

export const COUPLE_ID = 'couple';
export const COUPLE_PATH = `couples/${COUPLE_ID}`;
const DAY_MS = 86_400_000;

let environment;

export function createUserFields(overrides = {}) {
  return {
    displayName: 'Mina',
    avatarPath: null,
    timeZone: 'UTC',
    coupleId: COUPLE_ID,
    notifyCheers: true,
    notifyMessages: true,
    notifyCalls: true,
    notifyMilestones: true,
    mealAnalysisConsent: null,
    minimumAuthTime: 0,
    ...overrides,
  };
}

/** Writes with the rules disabled, merging into an existing document. */
export function seedDocument(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields, { merge: true }),
  );
}

/** Before each test, `owner` and `partner` are linked and `outsider` is in another couple. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    // A project of its own keeps test files apart, and has no triggers.
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all([
        setDoc(doc(firestore, 'users/owner'), createUserFields()),
        setDoc(doc(firestore, 'users/partner'), createUserFields()),
        setDoc(doc(firestore, 'users/outsider'), createUserFields({ coupleId: 'other' })),
        setDoc(doc(firestore, COUPLE_PATH), {
          memberIds: ['owner', 'partner'],
          status: 'active',
          purgeAt: null,
        }),
      ]);
    });
  });
  afterAll(() => environment.cleanup());
}

export function unlinkCouple({ daysUntilPurge = 30 } = {}) {
  return Promise.all([
    seedDocument(COUPLE_PATH, {
      status: 'unlinked',
      purgeAt: new Date(Date.now() + daysUntilPurge * DAY_MS),
    }),
    seedDocument('users/owner', { coupleId: null }),
    seedDocument('users/partner', { coupleId: null }),
  ]);
}

/** `userId` is `owner`, `partner`, `outsider` or `signedOut`. */
export function actAs(userId) {
  const firestore = (
    userId === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId)
  ).firestore();
  return {
    get: (path) => getDoc(doc(firestore, path)),
    list: (path) => getDocs(query(collection(firestore, path), limit(10))),
    set: (path, fields) => setDoc(doc(firestore, path), fields),
    update: (path, fields) => updateDoc(doc(firestore, path), fields),
    delete: (path) => deleteDoc(doc(firestore, path)),
  };
}

export function createTestPhotoPath(recordPath, ownerId = 'owner') {
  return createPhotoPath(recordPath, ownerId, '00000000-0000-4000-8000-000000000000');
}

/**
 * Tests each operation on the record at `path` for each kind of user. `fields` is a valid create by
 * `owner`, `update` a valid update, and `allowed` lists who may create, update and delete.
 */
export function testAccessMatrix({ path, fields, update, allowed }) {
  const operations = {
    get: (client) => client.get(path),
    list: (client) => client.list(path.slice(0, path.lastIndexOf('/'))),
    create: (client) => client.set(path, fields),
    update: (client) => client.update(path, update),
    delete: (client) => client.delete(path),
  };
  const allowedUsers = { get: ['owner', 'partner'], list: ['owner', 'partner'], ...allowed };

  for (const [operation, run] of Object.entries(operations)) {
    const runAs = async (userId, isAllowed) => {
      if (operation !== 'create') await seedDocument(path, fields);
      await (isAllowed ? assertSucceeds : assertFails)(run(actAs(userId)));
    };
    const isAllowedFor = (userId) => allowedUsers[operation]?.includes(userId) ?? false;

    for (const userId of ['owner', 'partner', 'outsider', 'signedOut']) {
      test(`${userId} ${isAllowedFor(userId) ? 'can' : 'cannot'} ${operation}`, () =>
        runAs(userId, isAllowedFor(userId)));
    }

    const isAllowedInArchive = ['get', 'list'].includes(operation) && isAllowedFor('owner');
    test(`unlinked owner ${isAllowedInArchive ? 'can' : 'cannot'} ${operation}`, async () => {
      await unlinkCouple();
      await runAs('owner', isAllowedInArchive);
    });
  }

  test('owner cannot get after the purge date', async () => {
    await unlinkCouple({ daysUntilPurge: -1 });
    await seedDocument(path, fields);
    await assertFails(actAs('owner').get(path));
  });
}
