import { getMember } from '@/lib/domain/couple';
import { formatDistance, workoutTypeLabels } from '@/lib/domain/workouts';
import { createExportQuery, fetchChildRecords } from '@/lib/firestore/export';
import type { Cheer, Workout } from '@/types/workouts';

import { markup, type Html, type HtmlValue } from './html';
import { renderAuthor, renderPhoto, renderText, type AlbumContext } from './layout';
import { writeTimeline } from './timeline';

const compareCreationTimes = (first: Workout | Cheer, second: Workout | Cheer) =>
  first.createdAt - second.createdAt;

function renderWorkout(context: AlbumContext, workout: Workout, pageCheers: Cheer[]): Html {
  const { userId, type, durationMin, distanceKm, note, photoPath } = workout;
  const cheererRole = getMember(context.scope, userId).role === 'me' ? 'partner' : 'me';
  const cheers = pageCheers
    .filter(({ workoutId }) => workoutId === workout.id)
    .sort(compareCreationTimes)
    .map(({ emoji, text }) => markup`<span class="pill" dir="auto">${emoji ?? text}</span>`);
  return markup`<article class="card">${renderPhoto(context, photoPath)}<div class="content">
${renderAuthor(context, userId, workoutTypeLabels[type])}
<p class="statistic">${durationMin} <small>min${distanceKm ? ` · ${formatDistance(distanceKm)}` : ''}</small></p>
${renderText(note)}${cheers.length > 0 && markup`<div class="row ${cheererRole}">${cheers}</div>`}
</div></article>`;
}

export function writeWorkoutPages(context: AlbumContext): Promise<HtmlValue> {
  const { database, scope } = context;
  return writeTimeline<Workout>(context, {
    section: 'workouts',
    query: createExportQuery(scope.couple.id, 'workouts', { orderBy: ['performedOn', 'asc'] }),
    getDate: ({ performedOn }) => performedOn,
    async createDayRenderer(pageWorkouts) {
      const cheers = await fetchChildRecords<Cheer>(
        database,
        scope.couple.id,
        'cheers',
        'workoutId',
        pageWorkouts,
      );
      return (workouts) => {
        const cards = workouts
          .sort(compareCreationTimes)
          .map((workout) => renderWorkout(context, workout, cheers));
        return markup`<div class="grid">${cards}</div>`;
      };
    },
  });
}
