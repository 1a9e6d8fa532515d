import { ArchiveEntry } from '@/components/archive/ArchiveEntry';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { describeWorkout, formatDistance } from '@/lib/domain/workouts';
import { useArchivedWorkouts } from '@/lib/stores/archiveLists';
import type { Workout } from '@/types/workouts';

function renderWorkout(workout: Workout) {
  return (
    <ArchiveEntry
      recordPath={workout.documentPath}
      authorId={workout.userId}
      dateText={formatCalendarDate(workout.performedOn)}
      title={describeWorkout(workout)}
      detail={workout.distanceKm ? formatDistance(workout.distanceKm) : null}
      text={workout.note}
      photoPath={workout.photoPath}
    />
  );
}

export default function ArchivedWorkoutsScreen() {
  const list = useArchivedWorkouts();
  return (
    <ArchiveList section={archiveSections.workouts} list={list} renderRecord={renderWorkout} />
  );
}
