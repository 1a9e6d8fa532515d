import { createHash } from 'node:crypto';

/** Returns a document ID that does not reveal `value`. */
export function hashToDocumentId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
