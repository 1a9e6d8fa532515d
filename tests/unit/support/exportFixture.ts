import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMemoryDatabase } from '@/dev/fakes/memoryDatabase';
import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { writeExport } from '@/lib/export/writeExport';
import { extractZip } from '@/tests/support/zipFiles';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'twofold-export-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

export const createZipPath = () => join(temporaryDirectory, `${crypto.randomUUID()}.zip`);

export const SENT_AT = new Date(2026, 8, 16, 12).getTime();

const recordDefaults = {
  workouts: {
    userId: 'me',
    type: 'run',
    durationMin: 32,
    distanceKm: 5.2,
    note: null,
    photoPath: null,
    performedOn: '2026-09-16',
  },
  cheers: { fromUserId: 'partner', emoji: null, text: null },
  meals: {
    userId: 'partner',
    mealType: 'lunch',
    photoPath: 'couples/c/media/meal',
    note: null,
    eatenAt: SENT_AT,
    eatenOn: '2026-09-16',
    utcOffsetMin: 0,
    analysis: null,
    correction: null,
  },
  messages: {
    senderId: 'me',
    kind: 'text',
    body: 'Hello',
    imagePath: null,
    sentAt: SENT_AT,
    readAt: null,
  },
  places: { name: 'Noodle Alley', address: null, lat: 1, lng: 2, grade: 'none', latestVisits: {} },
  placeVerifications: {
    userId: 'me',
    score: 5,
    photoPath: 'couples/c/media/visit',
    comment: null,
    visitedOn: '2026-09-16',
  },
  trips: {
    title: 'Jeju',
    startDate: '2026-09-16',
    endDate: '2026-09-18',
    description: null,
    coverPath: null,
  },
  tripPhotos: {
    uploaderId: 'me',
    path: 'couples/c/media/trip',
    caption: null,
    takenAt: null,
    takenOn: null,
  },
};

/** A couple `c` of Mina (`me`) and Jun (`partner`) on in-memory services. */
export function createExportFixture() {
  const database = createMemoryDatabase();
  const fileStore = createMemoryFileStore();
  const profile = { avatarPath: null, timeZone: 'UTC' };
  const user = { ...profile, id: 'me', displayName: 'Mina', email: 'mina@example.test' };
  const couple = {
    id: 'c',
    memberA: 'me',
    memberB: 'partner',
    profiles: { partner: { ...profile, displayName: 'Jun' } },
    startDate: '2025-09-16',
    status: 'active',
    purgeAt: null,
  };

  function runExport(overrides = {}) {
    const zipPath = createZipPath();
    return writeExport({
      couple,
      user,
      database,
      fileStore,
      exportedAt: SENT_AT,
      signal: new AbortController().signal,
      getIsOnline: () => true,
      write: async (bytes) => appendFileSync(zipPath, bytes),
      onProgress: () => undefined,
      ...overrides,
    }).then((summary) => ({ summary, ...extractZip(zipPath) }));
  }

  return {
    database,
    fileStore,
    user,
    couple,
    runExport,
    addRecord(collection, fields = {}, id = crypto.randomUUID()) {
      const record = { createdAt: SENT_AT, ...recordDefaults[collection], ...fields };
      database.setDocument(`couples/c/${collection}/${id}`, record);
      return id;
    },
    addPhoto(path, bytes = Uint8Array.of(1, 2, 3)) {
      database.setDocument(path, { bytes: { toUint8Array: () => bytes } });
      return path;
    },
  };
}
