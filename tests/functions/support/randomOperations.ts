import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@/lib/domain/calendar';
import { createPhotoPath } from '@/lib/domain/mediaPath';
import { getRecordPath } from '@/lib/domain/paths';
import { enqueueChange, enqueueDeletion } from '@/lib/outbox/enqueueChange';

/** Performs random creates, edits and deletes on phones, and keeps the records that should result. */
export function createOperationGenerator({ coupleId, today }, placeIds, random) {
  const expectedRecords = new Map();
  const getDate = () => addCalendarDays(today, -random.getInteger(0, 11));
  let sequence = 0;

  const collections = {
    workouts: {
      authorField: 'userId',
      serverTimeFields: { create: ['createdAt', 'updatedAt'], update: ['updatedAt'] },
      hasPhoto: () => random.getInteger(1, 4) === 1,
      createFields: () => ({
        coupleId,
        type: 'run',
        distanceKm: null,
        note: null,
        photoPath: null,
      }),
      createEdit: () => ({ durationMin: random.getInteger(1, 600), performedOn: getDate() }),
    },
    placeVerifications: {
      authorField: 'userId',
      serverTimeFields: { create: ['createdAt'] },
      hasPhoto: (kind) => kind === 'create' || random.getInteger(1, 2) === 1,
      createFields: () => ({ placeId: random.getElement(placeIds), comment: null }),
      createEdit: () => ({ score: random.getInteger(1, 5), visitedOn: getDate() }),
    },
    messages: {
      authorField: 'senderId',
      serverTimeFields: { create: ['sentAt'] },
      hasPhoto: () => false,
      createFields: () => ({
        coupleId,
        kind: 'text',
        body: String(++sequence),
        imagePath: null,
        readAt: null,
      }),
    },
  };

  async function createPhoto({ fileStore, userId }, path) {
    const uri = await fileStore.writeFile('cache', 'picked.jpg', new Uint8Array(100));
    return {
      path: createPhotoPath(path, userId, randomUUID()),
      newPhoto: { uri, thumbnailUri: uri },
    };
  }

  async function saveRecord(context, collection, path, kind) {
    const { authorField, serverTimeFields, hasPhoto, createFields, createEdit } =
      collections[collection];
    const photo = hasPhoto(kind) ? await createPhoto(context, path) : undefined;
    const fields = {
      ...(kind === 'create' && { ...createFields(), [authorField]: context.userId }),
      ...createEdit?.(),
      ...(photo && { photoPath: photo.path }),
    };
    await enqueueChange(
      context,
      { kind, path, fields, serverTimeFields: serverTimeFields[kind] },
      { label: path, photo },
    );
    expectedRecords.set(path, { ...expectedRecords.get(path), ...fields, documentPath: path });
  }

  const listExpected = (collection) =>
    [...expectedRecords.values()].filter(({ documentPath }) =>
      documentPath.includes(`/${collection}/`),
    );

  async function performOperation(context) {
    const collection = random.getElement(Object.keys(collections));
    const { authorField, createEdit } = collections[collection];
    const ownRecords = listExpected(collection).filter(
      (record) => record[authorField] === context.userId,
    );
    const kind =
      ownRecords.length === 0
        ? 'create'
        : random.getElement(['create', 'create', 'update', 'delete']);
    if (kind === 'create' || (kind === 'update' && !createEdit)) {
      return saveRecord(
        context,
        collection,
        getRecordPath(coupleId, collection, randomUUID()),
        'create',
      );
    }
    // Recent records are the ones whose earlier changes may still be queued.
    const { documentPath } = random.getElement(ownRecords.slice(-3));
    if (kind === 'update') return saveRecord(context, collection, documentPath, 'update');
    expectedRecords.delete(documentPath);
    await enqueueDeletion(context, documentPath, { label: documentPath });
  }

  return { performOperation, listExpected, countSentMessages: () => sequence };
}
