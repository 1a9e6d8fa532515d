import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ALBUM_COLUMN_COUNT, type AlbumRow } from '@/lib/domain/tripAlbum';
import { formatTripDay } from '@/lib/domain/trips';
import type { Trip } from '@/types/trips';

import { AlbumTile } from './AlbumTile';

interface AlbumGridRowProps {
  trip: Trip;
  row: AlbumRow;
  onOpenPhoto(index: number): void;
}

export function AlbumGridRow({ trip, row, onOpenPhoto }: AlbumGridRowProps) {
  if (row.kind === 'heading') {
    return (
      <AppText role="heading" variant="secondary" weight="medium" className="px-6 pb-2.5 pt-2.5">
        {row.date ? formatTripDay(trip, row.date) : 'More photos'}
      </AppText>
    );
  }
  // Tiles are keyed by column, so that the list can recycle them.
  return (
    <View className="flex-row gap-1.5 px-6 pb-1.5">
      {Array.from({ length: ALBUM_COLUMN_COUNT }, (_, column) => {
        const photo = row.photos[column];
        if (!photo) return <View key={column} className="flex-1" />;
        return (
          <AlbumTile
            key={column}
            photo={photo}
            index={row.startIndex + column}
            isCover={photo.id === trip.coverPhotoId}
            onPress={onOpenPhoto}
          />
        );
      })}
    </View>
  );
}
