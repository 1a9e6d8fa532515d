import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { calculateBackoffMs } from '@/lib/domain/backoff';
import { getThumbnailPath } from '@/lib/domain/mediaPath';
import { preparePhoto } from '@/lib/services/preparePhoto';
import { getServices } from '@/lib/services/registry';
import type { PhotoSource, PickedPhoto, PreparedPhoto } from '@/types/media';

import { useIsOnline } from './connectionStore';
import { showToast } from './feedbackStore';
import { useOutboxItems } from './outboxStore';

export const usePhotoStore = create<{ recoveredPhoto: PickedPhoto | null }>(() => ({
  recoveredPhoto: null,
}));

export async function recoverPickedPhoto(): Promise<void> {
  const recoveredPhoto = await getServices().photoPicker.recoverPhoto();
  if (!recoveredPhoto) return;
  usePhotoStore.setState({ recoveredPhoto });
  showToast({ message: 'The photo you just took was kept. Add a photo again to use it.' });
}

/** Resolves with no photos if the user cancels, or has denied the camera and was offered Settings. */
export async function pickPhotos(source: PhotoSource, selectionLimit = 1): Promise<PickedPhoto[]> {
  const { photoPicker, requestConfirmation, openSystemSettings } = getServices();
  const result = await photoPicker.pickPhotos(source, selectionLimit);
  if (result.status === 'picked') return result.photos;
  const shouldOpenSettings = await requestConfirmation({
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to take photos. You can still choose from your library.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) await openSystemSettings();
  return [];
}

/** Rejects with a `UserFacingError` if the file is not a readable image. */
export function preparePickedPhoto(photo: PickedPhoto): Promise<PreparedPhoto> {
  return preparePhoto(getServices().fileStore, photo);
}

/** Returns a local URL for the photo at `photoPath`, or `null` until it has arrived. */
export function usePhotoUrl(photoPath: string | null, size: 'thumbnail' | 'full'): string | null {
  const mediaPath = photoPath && (size === 'full' ? photoPath : getThumbnailPath(photoPath));
  const [loaded, setLoaded] = useState<{ mediaPath: string; url: string }>();
  // The cached file may be gone by the time that its path is asked for again.
  if (loaded && loaded.mediaPath !== mediaPath) setLoaded(undefined);
  const isOnline = useIsOnline();
  // An upload moves the file from the outbox to the cache, which changes its URL.
  const isInOutbox = useOutboxItems((items) =>
    items.some(
      ({ operation, status }) =>
        operation.queue === 'photos' && operation.photoPath === photoPath && status !== 'sent',
    ),
  );

  useEffect(() => {
    if (!mediaPath) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function loadUrl(path: string, failureCount: number) {
      const url = await getServices()
        .mediaStore.urlFor(path)
        .catch(() => null);
      if (!isActive) return;
      if (url) return setLoaded({ mediaPath: path, url });
      // A record arrives before its photo, so the partner's upload may still be under way.
      retryTimer = setTimeout(
        loadUrl,
        calculateBackoffMs(failureCount + 1),
        path,
        failureCount + 1,
      );
    }
    void loadUrl(mediaPath, 0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [mediaPath, isOnline, isInOutbox]);

  return loaded && loaded.mediaPath === mediaPath ? loaded.url : null;
}
