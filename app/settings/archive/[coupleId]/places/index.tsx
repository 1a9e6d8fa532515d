import { ArchiveLink } from '@/components/archive/ArchiveLink';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { placeGradeLabels } from '@/lib/domain/placeGrade';
import { getLatestVisit } from '@/lib/domain/places';
import { useArchivedPlaces } from '@/lib/stores/archiveLists';
import type { Place } from '@/types/places';

function renderPlace(place: Place) {
  const isGraded = Object.keys(place.latestVisits).length === 2;
  const gradeText = isGraded ? placeGradeLabels[place.grade] : 'Not graded';
  return (
    <ArchiveLink
      section={archiveSections.places}
      recordId={place.id}
      title={place.name}
      subtitle={[gradeText, place.address].filter(Boolean).join(' · ')}
      photoPath={getLatestVisit(place)?.photoPath}
    />
  );
}

export default function ArchivedPlacesScreen() {
  const list = useArchivedPlaces();
  return <ArchiveList section={archiveSections.places} list={list} renderRecord={renderPlace} />;
}
