import { ArchiveLink } from '@/components/archive/ArchiveLink';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { formatCount } from '@/lib/domain/text';
import { formatTripDates } from '@/lib/domain/trips';
import { useArchivedTrips } from '@/lib/stores/archiveLists';
import type { Trip } from '@/types/trips';

function renderTrip(trip: Trip) {
  return (
    <ArchiveLink
      section={archiveSections.trips}
      recordId={trip.id}
      title={trip.title}
      subtitle={`${formatTripDates(trip)} · ${formatCount(trip.photoCount, 'photo')}`}
      photoPath={trip.coverPath}
    />
  );
}

export default function ArchivedTripsScreen() {
  const list = useArchivedTrips();
  return <ArchiveList section={archiveSections.trips} list={list} renderRecord={renderTrip} />;
}
