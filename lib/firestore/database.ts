import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';

import { sharedText } from '@/constants/text';
import { BackendError } from '@/lib/domain/errors';
import { decodeRecord, encodeFields } from '@/lib/domain/fieldCodec';
import type { Database, Observer, RecordChange, RecordQuery } from '@/types/database';
import type { FieldValues, StoredRecord } from '@/types/records';

import { toBackendError } from './backendError';
import { buildQuery } from './buildQuery';

export interface DatabaseClients {
  /** Serves listeners and queries. */
  firestore: realtime.Firestore;
  /** Serves writes and single reads: it has no queue or cache, and fails at once when offline. */
  firestoreLite: lite.Firestore;
  functions: Functions;
}

/** Long enough for the largest photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 70_000;

/** Until the server confirms it, a snapshot comes from an empty cache and means "unknown". */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

async function sendRequest<T>(request: () => Promise<T>, refusalMessage: string): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const error = new BackendError('deadline-exceeded', true, sharedText.needsConnection);
    timer = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw toBackendError(error, refusalMessage);
  } finally {
    clearTimeout(timer);
  }
}

function encodeWrite(fields: FieldValues, serverTimeFields: string[] = []): FieldValues {
  const encoded = encodeFields(fields);
  for (const field of serverTimeFields) encoded[field] = lite.serverTimestamp();
  if (fields.bytes instanceof Uint8Array) encoded.bytes = lite.Bytes.fromUint8Array(fields.bytes);
  return encoded;
}

export function createDatabase({ firestore, firestoreLite, functions }: DatabaseClients): Database {
  async function writeChange(change: RecordChange): Promise<void> {
    const reference = lite.doc(firestoreLite, change.path);
    if (change.kind === 'delete') return lite.deleteDoc(reference);
    const fields = encodeWrite(change.fields, change.serverTimeFields);
    if (change.kind === 'update') return lite.updateDoc(reference, fields);
    try {
      await lite.setDoc(reference, fields);
    } catch (error) {
      // The rules refuse a create that is replayed after its acknowledgement was lost.
      const isRefused = (error as lite.FirestoreError).code === 'permission-denied';
      if (!isRefused || !(await lite.getDoc(reference)).exists()) throw error;
    }
  }

  return {
    observeQuery<T extends StoredRecord>(query: RecordQuery<T>, observer: Observer<T[]>) {
      // Unchanged records keep their identity, so memoized rows do not render again.
      const recordsById = new Map<string, T>();
      return realtime.onSnapshot(
        buildQuery(firestore, query),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const { type, doc } of snapshot.docChanges()) {
            if (type === 'removed') recordsById.delete(doc.id);
            else recordsById.set(doc.id, decodeRecord<T>(doc));
          }
          if (snapshot.metadata.fromCache) return;
          observer.onValue(snapshot.docs.flatMap(({ id }) => recordsById.get(id) ?? []));
        },
        observer.onError,
      );
    },

    observeDocument<T extends StoredRecord>(path: string, observer: Observer<T | null>) {
      return realtime.onSnapshot(
        realtime.doc(firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => {
          observer.onReachabilityChange?.(!snapshot.metadata.fromCache);
          if (snapshot.metadata.fromCache) return;
          observer.onValue(snapshot.exists() ? decodeRecord<T>(snapshot) : null);
        },
        observer.onError,
      );
    },

    fetchQuery: <T extends StoredRecord>(query: RecordQuery<T>) =>
      sendRequest(async () => {
        const snapshot = await realtime.getDocsFromServer(buildQuery(firestore, query));
        return snapshot.docs.map((document) => decodeRecord<T>(document));
      }, sharedText.unexpectedError),

    fetchDocument: <T extends StoredRecord>(path: string) =>
      sendRequest(async () => {
        const snapshot = await lite.getDoc(lite.doc(firestoreLite, path));
        return snapshot.exists() ? decodeRecord<T>(snapshot) : null;
      }, sharedText.unexpectedError),

    write: (change) => sendRequest(() => writeChange(change), sharedText.changeRefused),

    call: <Output>(name: string, input: object) =>
      sendRequest(
        async () => (await httpsCallable<object, Output>(functions, name)(input)).data,
        sharedText.unexpectedError,
      ),

    async reconnect() {
      await realtime.disableNetwork(firestore);
      await realtime.enableNetwork(firestore);
    },
  };
}
