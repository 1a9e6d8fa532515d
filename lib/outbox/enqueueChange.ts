// Turns a change to a record, with its photo and job, into outbox items.
import type { RecordChange } from '@/types/database';
import type { FileStore, PreparedPhoto } from '@/types/media';
import type { CallableRequest, OutboxItem, OutboxRequest } from '@/types/outbox';

import type { Outbox } from './createOutbox';
import { isCreate } from './ordering';
import { storePhotoFiles } from './photoFiles';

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

export interface WriteContext {
  outbox: Outbox;
  fileStore: FileStore;
  userId: string;
}

/** The rules accept only the photo that a record names, so a replaced one is never uploaded. */
function isMadeObsolete(
  { recordPath, operation }: OutboxItem,
  change: RecordChange,
  photo?: PhotoAttachment,
) {
  if (recordPath !== change.path || operation.queue === 'records') return false;
  if (change.kind === 'delete') return true;
  return photo !== undefined && operation.queue === 'photos' && operation.photoPath !== photo.path;
}

/** A refused update would otherwise keep showing over a later one that sets the same fields. */
function isSupersededFailure({ recordPath, status, operation }: OutboxItem, change: RecordChange) {
  if (recordPath !== change.path || status !== 'failed' || operation.queue !== 'records')
    return false;
  if (change.kind !== 'update' || operation.change.kind !== 'update') return false;
  return Object.keys(operation.change.fields).every((field) => field in change.fields);
}

export async function enqueueChange(
  { outbox, fileStore, userId }: WriteContext,
  change: RecordChange,
  { label, parentPath, photo, callable, job }: WriteOptions,
): Promise<void> {
  const target = { recordPath: change.path, parentPath, label };
  const requests: OutboxRequest[] = [
    { ...target, operation: { queue: 'records', change, callable } },
  ];
  if (photo?.path && photo.newPhoto) {
    await storePhotoFiles(fileStore, photo.newPhoto, photo.path);
    requests.push({ ...target, operation: { queue: 'photos', photoPath: photo.path } });
  }
  if (job) requests.push({ ...target, operation: { queue: 'jobs', callable: job } });
  // With a photo, the change may still need the upload that waits for the refused update.
  if (!photo) await outbox.discard((item) => isSupersededFailure(item, change));
  await outbox.enqueue(userId, requests);
  await outbox.discard((item) => isMadeObsolete(item, change, photo));
}

export async function enqueueDeletion(
  context: WriteContext,
  path: string,
  options: WriteOptions,
): Promise<void> {
  const { items } = context.outbox.store.getState();
  const failedItems = items.filter((item) => item.recordPath === path && item.status === 'failed');
  await context.outbox.discard((item) => failedItems.includes(item));
  // A record whose create was refused exists only in the outbox.
  if (!failedItems.some(isCreate)) await enqueueChange(context, { kind: 'delete', path }, options);
}
