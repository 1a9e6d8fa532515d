// Converts between the app's plain values and Firestore's, for the client and Admin SDKs alike.
import type { FieldValues, StoredRecord } from '@/types/records';

interface Timestamp {
  toMillis(): number;
}

function isTimestamp(value: unknown): value is Timestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** An instant in a field named `…At` becomes a `Date`, which Firestore stores as a timestamp. */
export function encodeValue(field: string, value: unknown): unknown {
  return field.endsWith('At') && typeof value === 'number' ? new Date(value) : value;
}

export function encodeFields(fields: object): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, encodeValue(field, value)]),
  );
}

/** Top-level timestamps become instants. The security rules guarantee the shape `T`. */
export function decodeRecord<T extends StoredRecord>(snapshot: {
  id: string;
  ref: { path: string };
  data(): FieldValues | undefined;
}): T {
  const entries = Object.entries(snapshot.data() ?? {}).map(([field, value]) => [
    field,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id, documentPath: snapshot.ref.path };
}
