// The one way in which stores write: each function resolves once the change is in the outbox.
import { randomUUID } from 'expo-crypto';

import { sharedText } from '@/constants/text';
import { UserFacingError } from '@/lib/domain/errors';
import { createPhotoPath } from '@/lib/domain/mediaPath';
import { getRecordPath, type CoupleCollection } from '@/lib/domain/paths';
import {
  enqueueChange,
  enqueueDeletion,
  type PhotoAttachment,
  type WriteContext,
  type WriteOptions,
} from '@/lib/outbox/enqueueChange';
import { getServices } from '@/lib/services/registry';
import type { RecordChange } from '@/types/database';
import type { PhotoValue } from '@/types/media';
import type { CallableRequest, OutboxRequest } from '@/types/outbox';

import { getUserId } from './accountStore';
import { outbox } from './outboxStore';

export type { PhotoAttachment };

function getWriteContext(): WriteContext {
  return { outbox, fileStore: getServices().fileStore, userId: getUserId() };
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
  await enqueueChange(getWriteContext(), change, options).catch(throwLocalSaveError);
}

export async function queueDeletion(path: string, options: WriteOptions): Promise<void> {
  await enqueueDeletion(getWriteContext(), path, options).catch(throwLocalSaveError);
}

export async function queueJob(recordPath: string, label: string, callable: CallableRequest) {
  const request: OutboxRequest = { recordPath, label, operation: { queue: 'jobs', callable } };
  await outbox.enqueue(getUserId(), [request]).catch(throwLocalSaveError);
}
