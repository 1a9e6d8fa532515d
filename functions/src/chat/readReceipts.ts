import { FieldValue, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { markMessagesReadSchema } from '@/lib/domain/chat';
import { getPartnerId } from '@/lib/domain/couple';
import type { Instant } from '@/types/records';

import { defineCoupleCallable } from '../shared/callable';
import { getCoupleCollection, runTransaction } from '../shared/firestore';

const PAGE_SIZE = 200;

/** A transaction, because the sender may delete a message between its read and its update. */
function markPageRead(page: Query, lastSeenAt: Instant): Promise<QueryDocumentSnapshot[]> {
  return runTransaction(async (transaction) => {
    const { docs } = await transaction.get(page);
    for (const document of docs) {
      if (document.get('sentAt').toMillis() > lastSeenAt) continue;
      transaction.update(document.ref, { readAt: FieldValue.serverTimestamp() });
    }
    return docs;
  });
}

/** Sets `readAt` on the partner's unread messages that were sent at or before `lastSeenAt`. */
export const markMessagesRead = defineCoupleCallable(
  markMessagesReadSchema,
  async ({ coupleId, lastSeenAt }, { user, couple }) => {
    // Equality filters alone need no composite index.
    const firstPage = getCoupleCollection(coupleId, 'messages')
      .where('senderId', '==', getPartnerId(couple, user.id))
      .where('readAt', '==', null)
      .select('sentAt')
      .limit(PAGE_SIZE);
    let documents = await markPageRead(firstPage, lastSeenAt);
    while (documents.length === PAGE_SIZE) {
      documents = await markPageRead(firstPage.startAfter(documents.at(-1)), lastSeenAt);
    }
  },
);
