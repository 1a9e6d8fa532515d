import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ArchiveFallback, ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { AppText } from '@/components/shared/AppText';
import { Photo } from '@/components/shared/Photo';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { Surface } from '@/components/shared/Surface';
import { sortAlbumPhotos } from '@/lib/domain/tripAlbum';
import { formatTripDates } from '@/lib/domain/trips';
import { useArchivedTripPhotos, useArchivedTrips } from '@/lib/stores/archiveLists';
import type { Trip } from '@/types/trips';

function ArchivedAlbum({ trip }: { trip: Trip }) {
  const list = useArchivedTripPhotos(trip);
  const photos = sortAlbumPhotos(list.records);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function renderCaption(index: number) {
    const caption = photos[index]?.caption;
    return caption ? (
      <Surface>
        <AppText>{caption}</AppText>
      </Surface>
    ) : null;
  }

  return (
    <>
      <ArchiveList
        section={archiveSections.trips}
        title={trip.title}
        list={{ ...list, records: photos }}
        columnCount={3}
        header={
          <View className="gap-1 pb-4">
            <AppText variant="label">{formatTripDates(trip)}</AppText>
            {trip.description ? <AppText color="textSecondary">{trip.description}</AppText> : null}
          </View>
        }
        renderRecord={({ path, caption }, index) => (
          <Pressable
            role="button"
            aria-label={caption ?? `Photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            className="active:opacity-80"
          >
            <Photo photo={path} className="aspect-square rounded-inner" />
          </Pressable>
        )}
      />
      {openIndex !== null && (
        <PhotoViewer
          photoPaths={photos.map(({ path }) => path)}
          initialIndex={openIndex}
          renderFooter={renderCaption}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

export default function ArchivedTripScreen() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const list = useArchivedTrips();
  const trip = list.records.find(({ id }) => id === tripId);
  if (!trip) return <ArchiveFallback section={archiveSections.trips} list={list} />;
  return <ArchivedAlbum trip={trip} />;
}
