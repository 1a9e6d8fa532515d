import type { CoupleScope } from '@/types/account';
import type { Database } from '@/types/database';
import type { ExportProgress } from '@/types/export';
import type { FileStore } from '@/types/media';
import type { Instant } from '@/types/records';

import type { PhotoIndex } from './photoIndex';
import type { ZipWriter } from './zipWriter';

/** What the stages of one export share. */
export interface ExportContext {
  scope: CoupleScope;
  exportedAt: Instant;
  /** Its reads wait for a connection, retry, and reject once `signal` aborts. */
  database: Database;
  fileStore: FileStore;
  signal: AbortSignal;
  zip: ZipWriter;
  photos: PhotoIndex;
  reportProgress(change: Partial<ExportProgress>): void;
}
