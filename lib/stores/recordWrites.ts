// The one way in which stores write: each function resolves once the change is in the outbox.
import { randomUUID } from 'expo-crypto';

import { sharedText } from '@/constants/text';
import { UserFacingError } from '@/lib/domain/errors';
import { createPhotoPath } from '@/lib/domain/mediaPath';
import { getRecordPath, type CoupleCollection } from '@/lib/domain/paths';
import { isCreate } from '@/lib/outbox/ordering';
import { storePhotoFiles } from '@/lib/outbox/photoFiles';
import { getServices } from '@/lib/services/registry';
import type { RecordChange } from '@/types/database';
import type { PhotoValue, PreparedPhoto } from '@/types/media';
import type { CallableRequest, OutboxRequest } from '@/types/outbox';

import { getUserId } from './accountStore';
import { outbox } from './outboxStore';

export interface PhotoAttachment {
  /** The value for the record's photo field. */
  path: string | null;
  /** Set when the photo still has to be uploaded. */
  newPhoto?: PreparedPhoto;
}

export interface WriteOptions extends Pick<OutboxRequest, 'label' | 'parentPath'> {
  photo?: PhotoAttachment;
  /** A function that makes the change instead of a direct write. It must be idempotent. */
  callable?: CallableRequest;
  /** A function to call once the record and its photo have arrived. */
  job?: CallableRequest;
}

function throwLocalSaveError(cause: unknown): never {
  throw new UserFacingError('Writing to local storage failed', sharedText.localSaveFailed, {
    cause,
  });
}

export function createRecordPath(coupleId: string, collection: CoupleCollection): string {
  return getRecordPath(coupleId, collection, randomUUID());
}

export function createPhotoAttachment(recordPath: string, photo: PhotoValue): PhotoAttachment {
  if (photo === null || typeof photo === 'string') return { path: photo };
  return { path: createPhotoPath(recordPath, getUserId(), randomUUID()), newPhoto: photo };
}

export async function queueChange(change: RecordChange, options: WriteOptions): Promise<void> {
  const { label, parentPath, photo, callable, job } = options;
  const target = { recordPath: change.path, parentPath, label };
  const requests: OutboxRequest[] = [
    { ...target, operation: { queue: 'records', change, callable } },
  ];
  if (photo?.path && photo.newPhoto) {
    const { fileStore } = getServices();
    await storePhotoFiles(fileStore, photo.newPhoto, photo.path).catch(throwLocalSaveError);
    requests.push({ ...target, operation: { queue: 'photos', photoPath: photo.path } });
  }
  if (job) requests.push({ ...target, operation: { queue: 'jobs', callable: job } });

  // The rules accept only the photo that a record names, so a replaced one is never uploaded.
  const obsoleteItems = outbox.store.getState().items.filter(({ recordPath, operation }) => {
    if (recordPath !== change.path || operation.queue === 'records') return false;
    if (change.kind === 'delete') return true;
    return photo && operation.queue === 'photos' && operation.photoPath !== photo.path;
  });
  await outbox.enqueue(getUserId(), requests).catch(throwLocalSaveError);
  await outbox.discard(({ id }) => obsoleteItems.some((item) => item.id === id));
}

export async function queueDeletion(path: string, options: WriteOptions): Promise<void> {
  const { items } = outbox.store.getState();
  const failedItems = items.filter((item) => item.recordPath === path && item.status === 'failed');
  await outbox.discard((item) => failedItems.includes(item));
  // A record whose create was refused exists only in the outbox.
  if (!failedItems.some(isCreate)) await queueChange({ kind: 'delete', path }, options);
}

export async function queueJob(recordPath: string, label: string, callable: CallableRequest) {
  const request: OutboxRequest = { recordPath, label, operation: { queue: 'jobs', callable } };
  await outbox.enqueue(getUserId(), [request]).catch(throwLocalSaveError);
}
