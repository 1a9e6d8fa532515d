import type { OutboxOperation } from '@/types/outbox';
import type { CoreServices } from '@/types/services';

import { uploadPhotoFiles } from './photoFiles';

export function sendOperation(
  { database, fileStore, mediaStore }: Pick<CoreServices, 'database' | 'fileStore' | 'mediaStore'>,
  operation: OutboxOperation,
): Promise<void> {
  switch (operation.queue) {
    case 'records':
      return operation.callable
        ? database.call(operation.callable.name, operation.callable.input)
        : database.write(operation.change);
    case 'photos':
      return uploadPhotoFiles(fileStore, mediaStore, operation.photoPath);
    case 'jobs':
      return database.call(operation.callable.name, operation.callable.input);
  }
}
