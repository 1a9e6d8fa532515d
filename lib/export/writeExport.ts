import { createCoupleScope } from '@/lib/domain/couple';
import type { Couple, User } from '@/types/account';
import type { Database } from '@/types/database';
import type { ExportProgress, ExportSummary } from '@/types/export';
import type { FileStore } from '@/types/media';
import type { Instant } from '@/types/records';

import { writeAlbum } from './album/writeAlbum';
import type { ExportContext } from './context';
import { createPhotoIndex } from './photoIndex';
import { INITIAL_PROGRESS } from './progress';
import { retryRequest, type RetryOptions } from './retryRequest';
import { writePhotos } from './writePhotos';
import { serializeJson, sumRecordCounts, writeProfiles, writeRecords } from './writeRecords';
import { createZipWriter } from './zipWriter';

const FORMAT_VERSION = 1;

export interface ExportOptions extends RetryOptions {
  couple: Couple;
  user: User;
  exportedAt: Instant;
  database: Database;
  fileStore: FileStore;
  write(bytes: Uint8Array): Promise<void>;
  onProgress(progress: ExportProgress): void;
}

function createContext(options: ExportOptions): ExportContext {
  const { couple, user, exportedAt, database, fileStore, signal } = options;
  let progress = INITIAL_PROGRESS;
  return {
    scope: createCoupleScope(couple, user),
    exportedAt,
    database: {
      ...database,
      fetchQuery: (query) => retryRequest(() => database.fetchQuery(query), options),
      fetchDocument: (path) => retryRequest(() => database.fetchDocument(path), options),
    },
    fileStore,
    signal,
    zip: createZipWriter(options.write),
    photos: createPhotoIndex(),
    reportProgress(change) {
      progress = { ...progress, ...change };
      options.onProgress(progress);
    },
  };
}

/** Streams the couple's ZIP to `options.write`. Rejects if any record cannot be read. */
export async function writeExport(options: ExportOptions): Promise<ExportSummary> {
  const context = createContext(options);
  const { zip, photos, exportedAt, reportProgress } = context;

  await writeProfiles(context, options.user);
  const recordCounts = await writeRecords(context);

  reportProgress({ stage: 'photos', stageFraction: 0 });
  await writePhotos(context);

  reportProgress({ stage: 'album', stageFraction: 0 });
  await writeAlbum(context, recordCounts);

  const missingPhotos = photos.listMissingPhotos();
  const photoCount = photos.countPhotos() - missingPhotos.length;
  await zip.addText(
    'manifest.json',
    serializeJson({
      formatVersion: FORMAT_VERSION,
      exportedAt,
      recordCounts,
      photoCount,
      missingPhotos,
    }),
  );
  const byteCount = await zip.finish();
  return { byteCount, recordCount: sumRecordCounts(recordCounts), photoCount, missingPhotos };
}
