import * as sdk from 'firebase/firestore';

import { encodeValue } from '@/lib/domain/fieldCodec';
import type { RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

export function buildQuery<T extends StoredRecord>(
  firestore: sdk.Firestore,
  { collectionPath, filters = [], orderBy, limit, startAfter, endAt }: RecordQuery<T>,
): sdk.Query {
  const getCursorValues = (record: T) =>
    orderBy ? [encodeValue(orderBy[0], record[orderBy[0]]), record.id] : [record.id];

  return sdk.query(
    sdk.collection(firestore, collectionPath),
    ...filters.map(([field, operator, value]) =>
      sdk.where(field, operator, encodeValue(field, value)),
    ),
    ...(orderBy ? [sdk.orderBy(...orderBy)] : []),
    sdk.orderBy(sdk.documentId(), orderBy?.[1]),
    ...(startAfter ? [sdk.startAfter(...getCursorValues(startAfter))] : []),
    ...(endAt ? [sdk.endAt(...getCursorValues(endAt))] : []),
    sdk.limit(limit),
  );
}
