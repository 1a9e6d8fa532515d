import type { Database } from '@/types/database';
import type { StoredRecord } from '@/types/records';

interface MediaDocument extends StoredRecord {
  bytes: { toUint8Array(): Uint8Array };
}

export function writeMediaBytes(database: Database, path: string, bytes: Uint8Array) {
  return database.write({
    kind: 'create',
    path,
    fields: { bytes },
    serverTimeFields: ['createdAt'],
  });
}

/** Resolves with `null` if the photo has not been uploaded yet, or has been deleted. */
export async function fetchMediaBytes(database: Database, path: string) {
  const media = await database.fetchDocument<MediaDocument>(path);
  return media?.bytes.toUint8Array() ?? null;
}
