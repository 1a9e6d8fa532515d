import type { FieldValues, StoredRecord } from './records';

export type QueryValue = string | number | boolean | null | string[];
export type QueryOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A bounded query as plain data, so that Firestore and the outbox overlay evaluate the same one. */
export interface RecordQuery<T extends StoredRecord> {
  collectionPath: string;
  filters?: [field: keyof T & string, operator: QueryOperator, value: QueryValue][];
  /** Ties are ordered by document ID in the same direction. Omitted: by document ID alone. */
  orderBy?: [field: keyof T & string, direction: 'asc' | 'desc'];
  limit: number;
  startAfter?: T;
  endAt?: T;
}

export type RecordChange =
  | {
      kind: 'create' | 'update';
      path: string;
      fields: FieldValues;
      /** Fields that the server sets to its own time. Their values in `fields` show until then. */
      serverTimeFields?: string[];
    }
  | { kind: 'delete'; path: string };

export interface Observer<T> {
  /** Receives server-confirmed values only. */
  onValue(value: T): void;
  /** The listener has ended and needs a new subscription. */
  onError(error: unknown): void;
  onReachabilityChange?(isReachable: boolean): void;
}

export type Unsubscribe = () => void;

/** Firestore and the callable functions. Every promise rejects with a `BackendError`. */
export interface Database {
  observeQuery<T extends StoredRecord>(query: RecordQuery<T>, observer: Observer<T[]>): Unsubscribe;
  observeDocument<T extends StoredRecord>(path: string, observer: Observer<T | null>): Unsubscribe;
  fetchQuery<T extends StoredRecord>(query: RecordQuery<T>): Promise<T[]>;
  fetchDocument<T extends StoredRecord>(path: string): Promise<T | null>;
  /** Sends one request, with no queue or replay. A create that already arrived resolves. */
  write(change: RecordChange): Promise<void>;
  call<Output = void>(name: string, input: object): Promise<Output>;
  /** Reopens the listener stream without waiting for its backoff. */
  reconnect(): Promise<void>;
}
