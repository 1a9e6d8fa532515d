import { useState } from 'react';

import { Notice } from '@/components/shared/Notice';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import type { Trip, TripPhoto } from '@/types/trips';

import { PhotoDetails } from './PhotoDetails';

interface AlbumViewerProps {
  trip: Trip;
  photos: TripPhoto[];
  initialIndex: number;
  onClose(): void;
}

export function AlbumViewer({ trip, photos, initialIndex, onClose }: AlbumViewerProps) {
  // Read once: a photo that the partner adds or removes must not shift the one being viewed.
  const [photoPaths] = useState(() => photos.map(({ path }) => path));

  function renderDetails(index: number) {
    const photo = photos.find(({ path }) => path === photoPaths[index]);
    if (!photo) return <Notice icon="trash-outline" message="This photo was removed." />;
    return <PhotoDetails key={photo.id} trip={trip} photo={photo} onRemoved={onClose} />;
  }

  return (
    <PhotoViewer
      photoPaths={photoPaths}
      initialIndex={initialIndex}
      onClose={onClose}
      renderFooter={renderDetails}
    />
  );
}
