import { useLocalSearchParams } from 'expo-router';

import { ArchiveEntry } from '@/components/archive/ArchiveEntry';
import { ArchiveFallback, ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { sortVisits } from '@/lib/domain/placeVisits';
import { useArchivedPlaces, useArchivedVisits } from '@/lib/stores/archiveLists';
import type { Place, PlaceVerification } from '@/types/places';

function renderVisit(visit: PlaceVerification) {
  return (
    <ArchiveEntry
      recordPath={visit.documentPath}
      authorId={visit.userId}
      dateText={formatCalendarDate(visit.visitedOn)}
      title={`${visit.score} out of 5`}
      text={visit.comment}
      photoPath={visit.photoPath}
    />
  );
}

function ArchivedVisits({ place }: { place: Place }) {
  const list = useArchivedVisits(place);
  return (
    <ArchiveList
      section={archiveSections.places}
      title={place.name}
      list={{ ...list, records: sortVisits(list.records) }}
      renderRecord={renderVisit}
    />
  );
}

export default function ArchivedPlaceScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const list = useArchivedPlaces();
  const place = list.records.find(({ id }) => id === placeId);
  if (!place) return <ArchiveFallback section={archiveSections.places} list={list} />;
  return <ArchivedVisits place={place} />;
}
