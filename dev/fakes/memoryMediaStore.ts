import { sharedText } from '@/constants/text';
import { BackendError } from '@/lib/domain/errors';
import type { MediaStore } from '@/types/media';

/** Each upload takes `latencyMs`, and the first `failureCount` fail as if offline. */
export function createMemoryMediaStore({ latencyMs = 0, failureCount = 0 } = {}): MediaStore {
  const urisByPath = new Map<string, string>();
  let attemptCount = 0;

  return {
    async upload(localUri, path) {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (++attemptCount <= failureCount) {
        throw new BackendError('unavailable', true, sharedText.needsConnection);
      }
      urisByPath.set(path, localUri);
      return { path };
    },
    async urlFor(path) {
      const uri = urisByPath.get(path);
      if (!uri) throw new Error(`Nothing was uploaded to path "${path}"`);
      return uri;
    },
  };
}
