import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListFallback } from '@/components/shared/ListFallback';
import { PhotoSourceSheet } from '@/components/shared/PhotoSourceSheet';
import { Screen } from '@/components/shared/Screen';
import { ALBUM_FULL_MESSAGE, createAlbumRows, MAX_ALBUM_PHOTO_COUNT } from '@/lib/domain/tripAlbum';
import { showToast } from '@/lib/stores/feedbackStore';
import { importPhotos, isImportingPhotos } from '@/lib/stores/photoImportStore';
import { useAlbum } from '@/lib/stores/tripPhotoStore';
import type { Trip } from '@/types/trips';

import { AlbumGridRow } from './AlbumGridRow';
import { AlbumHeader } from './AlbumHeader';
import { AlbumToolbar } from './AlbumToolbar';
import { AlbumViewer } from './AlbumViewer';
import { ImportProgress } from './ImportProgress';

/** Android's photo picker rejects a higher limit. */
const MAX_SELECTION_COUNT = 100;
/** About one row beyond each edge of the screen, because every mounted tile fetches a thumbnail. */
const DRAW_DISTANCE = 110;
const COVER_HEIGHT_FRACTION = 0.36;
/** The toolbar turns opaque before the title, at the foot of the cover, slides under it. */
const TITLE_CLEARANCE = 150;

export function TripAlbum({ trip }: { trip: Trip }) {
  const album = useAlbum(trip);
  const rows = useMemo(() => createAlbumRows(album.photos), [album.photos]);
  const coverHeight = Math.max(240, useWindowDimensions().height * COVER_HEIGHT_FRACTION);
  const [isPastCover, setIsPastCover] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const freeSlotCount = Math.max(0, MAX_ALBUM_PHOTO_COUNT - album.photoCount);

  function openPicker() {
    if (freeSlotCount === 0) return showToast({ message: ALBUM_FULL_MESSAGE, tone: 'error' });
    if (isImportingPhotos(trip)) {
      return showToast({ message: 'You can add more as soon as these photos are prepared.' });
    }
    setIsPickerOpen(true);
  }

  return (
    <Screen hue="background" edges={[]}>
      <FlashList
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <AlbumGridRow trip={trip} row={item} onOpenPhoto={setViewedIndex} />
        )}
        ListHeaderComponent={
          <AlbumHeader
            trip={trip}
            album={album}
            coverHeight={coverHeight}
            onAddPhotos={openPicker}
          />
        }
        ListEmptyComponent={
          <View className="px-6">
            <ListFallback
              list={album}
              empty={{
                icon: 'images',
                hue: 'trips',
                title: 'No photos yet',
                message: 'You can both add yours. They line up by the time they were taken.',
                action: { label: 'Add photos', icon: 'add', onPress: openPicker },
              }}
            />
          </View>
        }
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > coverHeight - TITLE_CLEARANCE)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 24 }}
      />
      <AlbumToolbar trip={trip} album={album} isOpaque={isPastCover} onAddPhotos={openPicker} />
      <ImportProgress trip={trip} />
      <PhotoSourceSheet
        isOpen={isPickerOpen}
        title={
          freeSlotCount < MAX_SELECTION_COUNT
            ? `Room for ${freeSlotCount} more`
            : 'Add to the album'
        }
        selectionLimit={MAX_SELECTION_COUNT}
        onClose={() => setIsPickerOpen(false)}
        onPick={(photos) => importPhotos(trip, photos, freeSlotCount)}
      />
      {viewedIndex !== null && (
        <AlbumViewer
          trip={trip}
          photos={album.photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Screen>
  );
}
