/** A calendar date as `YYYY-MM-DD`, in its author's time zone. */
export type CalendarDate = string;

/** Milliseconds since the epoch. Firestore stores every field named `…At` as a timestamp. */
export type Instant = number;

/** The identity that the database adapters add to a document's fields on read. */
export interface StoredRecord {
  id: string;
  documentPath: string;
}

export type RecordFields<T extends StoredRecord> = Omit<T, keyof StoredRecord>;

export type FieldValues = Record<string, unknown>;
