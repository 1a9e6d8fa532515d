import { useMemo } from 'react';

import { describeMessage, messageBodySchema } from '@/lib/domain/chat';
import { splitConversation } from '@/lib/domain/chatTimeline';
import { parseUserInput } from '@/lib/domain/fieldSchemas';
import { createMessagesQuery } from '@/lib/firestore/chat';
import type { Message, QueuedMessage } from '@/types/chat';
import type { PickedPhoto } from '@/types/media';
import type { OutboxItem } from '@/types/outbox';
import type { Instant } from '@/types/records';

import { getUserId } from './accountStore';
import { useCouple } from './coupleScope';
import { readCachedValue, writeCachedValue } from './localCache';
import { useOutboxItems } from './outboxStore';
import { preparePickedPhoto } from './photoStore';
import { requestNotificationPermission } from './pushRegistration';
import { useRecordList } from './recordList';
import {
  createPhotoAttachment,
  createRecordPath,
  queueChange,
  queueDeletion,
  type PhotoAttachment,
} from './recordWrites';

const DRAFT_CACHE_NAME = 'chatDraft';

/** Android cannot read back a stored value of 2 MB, which one large paste could reach. */
const MAX_STORED_DRAFT_LENGTH = 100_000;

/** The couple's messages, newest first. Every view shares this list's listeners. */
export function useMessages() {
  return useRecordList(createMessagesQuery(useCouple().couple.id), 'messages');
}

function toQueuedMessages({ operation, recordPath, status }: OutboxItem): QueuedMessage[] {
  if (operation.queue !== 'records' || operation.change.kind !== 'create') return [];
  const sentAt = operation.change.fields.sentAt as Instant;
  return [{ documentPath: recordPath, sentAt, isAcknowledged: status === 'sent' }];
}

export function useConversation() {
  const { collectionPath } = createMessagesQuery(useCouple().couple.id);
  const list = useMessages();
  const outboxItems = useOutboxItems((items) =>
    items.filter(({ recordPath }) => recordPath.startsWith(collectionPath)),
  );
  const conversation = useMemo(
    () => splitConversation(list.records, outboxItems.flatMap(toQueuedMessages)),
    [list.records, outboxItems],
  );
  return { list, conversation };
}

/** Sending is the chat's first use, so it also asks for the notification permission. */
async function queueMessage(
  path: string,
  content: Pick<Message, 'coupleId' | 'kind' | 'body' | 'imagePath' | 'imageAspectRatio'>,
  photo?: PhotoAttachment,
): Promise<void> {
  await queueChange(
    {
      kind: 'create',
      path,
      fields: { ...content, senderId: getUserId(), sentAt: Date.now(), readAt: null },
      serverTimeFields: ['sentAt'],
    },
    { label: photo ? 'Photo message' : `“${describeMessage(content)}”`, photo },
  );
  void requestNotificationPermission();
}

export async function sendTextMessage(coupleId: string, text: string): Promise<void> {
  const body = parseUserInput(messageBodySchema, text);
  const path = createRecordPath(coupleId, 'messages');
  await queueMessage(path, { coupleId, kind: 'text', body, imagePath: null });
}

export async function sendPhotoMessage(coupleId: string, pickedPhoto: PickedPhoto): Promise<void> {
  const prepared = await preparePickedPhoto(pickedPhoto);
  const path = createRecordPath(coupleId, 'messages');
  const photo = createPhotoAttachment(path, prepared);
  const imageAspectRatio = prepared.width / prepared.height;
  await queueMessage(
    path,
    { coupleId, kind: 'image', body: null, imagePath: photo.path, imageAspectRatio },
    photo,
  );
}

export function deleteMessage(message: Message): Promise<void> {
  return queueDeletion(message.documentPath, { label: 'Delete a message' });
}

/** A draft belongs to one couple, so it never appears in the chat with a new partner. */
export function readDraft(coupleId: string): string {
  const draft = readCachedValue<{ coupleId: string; text: string }>(DRAFT_CACHE_NAME);
  return draft?.coupleId === coupleId ? draft.text : '';
}

export function saveDraft(coupleId: string, text: string): void {
  writeCachedValue(DRAFT_CACHE_NAME, { coupleId, text: text.slice(0, MAX_STORED_DRAFT_LENGTH) });
}
