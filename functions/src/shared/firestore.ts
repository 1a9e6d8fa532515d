import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { decodeRecord } from '@/lib/domain/fieldCodec';
import { getCouplePath, type CoupleCollection } from '@/lib/domain/paths';
import type { Couple } from '@/types/account';
import type { StoredRecord } from '@/types/records';

export function getDocument(path: string) {
  return getFirestore().doc(path);
}

export function getCoupleCollection(coupleId: string, collection: CoupleCollection) {
  return getDocument(getCouplePath(coupleId)).collection(collection);
}

export function runTransaction<T>(update: (transaction: Transaction) => Promise<T>): Promise<T> {
  return getFirestore().runTransaction(update);
}

/** Decodes a snapshot that may be absent, such as either side of a trigger's change. */
export function decodeSnapshot<T extends StoredRecord>(
  snapshot: FirebaseFirestore.DocumentSnapshot | undefined,
): T | null {
  return snapshot?.exists ? decodeRecord<T>(snapshot) : null;
}

export async function readRecord<T extends StoredRecord>(path: string, transaction?: Transaction) {
  const reference = getDocument(path);
  return decodeSnapshot<T>(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Triggers also fire while a couple is purged, and must then write nothing. */
export async function readActiveCouple(coupleId: string, transaction?: Transaction) {
  const couple = await readRecord<Couple>(getCouplePath(coupleId), transaction);
  return couple?.status === 'active' ? couple : null;
}

const DELETE_BATCH_SIZE = 300;

/** Deletes every document that matches `query`, in bounded batches. */
export async function deleteMatchingDocuments(query: FirebaseFirestore.Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
    const batch = getFirestore().batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === DELETE_BATCH_SIZE);
}
