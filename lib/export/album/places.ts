import { formatCalendarDate } from '@/lib/domain/calendar';
import { placeGradeStarCounts } from '@/lib/domain/placeGrade';
import { getPlaceStatus, placeStatusLabels } from '@/lib/domain/places';
import { sortVisits } from '@/lib/domain/placeVisits';
import { createExportQuery, fetchChildRecords } from '@/lib/firestore/export';
import { fetchPages } from '@/lib/firestore/fetchPages';
import type { Place, PlaceVerification } from '@/types/places';

import { markup, type Html, type HtmlValue } from './html';
import { renderAuthor, renderPhoto, renderText, type AlbumContext } from './layout';
import { createPaginator } from './pagination';

const MAX_PAGE_SIZE = 40;

/** The album has no actions, so a place that awaits the user's own visit is also "waiting". */
function describeGrade(place: Place, userId: string): string {
  const status = getPlaceStatus(place, userId);
  const label = placeStatusLabels[status === 'yourTurn' ? 'waiting' : status];
  return `${'★'.repeat(placeGradeStarCounts[place.grade])} ${label}`.trim();
}

function renderVisit(context: AlbumContext, visit: PlaceVerification): Html {
  const detail = `${visit.score} of 5 · ${formatCalendarDate(visit.visitedOn)}`;
  return markup`<div>${renderPhoto(context, visit.photoPath)}${renderAuthor(context, visit.userId, detail)}${renderText(visit.comment)}</div>`;
}

function renderPlace(context: AlbumContext, place: Place, pageVisits: PlaceVerification[]): Html {
  const visits = sortVisits(pageVisits.filter(({ placeId }) => placeId === place.id));
  return markup`<article class="card content">
<div class="row"><h3 dir="auto">${place.name}</h3><span class="pill">${describeGrade(place, context.scope.me.id)}</span></div>
<small dir="auto">${place.address ?? `${place.lat}, ${place.lng}`}</small>
${visits.length > 0 && markup`<div class="visits">${visits.map((visit) => renderVisit(context, visit))}</div>`}
</article>`;
}

/** Writes the guide in order of name. Resolves with the section's part of the index page. */
export async function writePlacePages(context: AlbumContext): Promise<HtmlValue> {
  const paginator = createPaginator<Place>(context, {
    section: 'places',
    maxPageSize: MAX_PAGE_SIZE,
    getGroup: () => 'guide',
    formatTitle: () => 'Our guide',
    async renderRecords(places) {
      const visits = await fetchChildRecords<PlaceVerification>(
        context.database,
        context.scope.couple.id,
        'placeVerifications',
        'placeId',
        places,
      );
      const cards = places.map((place) => renderPlace(context, place, visits));
      return markup`<div class="columns">${cards}</div>`;
    },
  });
  const query = createExportQuery<Place>(context.scope.couple.id, 'places', {
    orderBy: ['name', 'asc'],
  });
  await fetchPages(context.database, query, paginator.addRecords);
  const links = await paginator.finish();
  const buttons = links.map(
    ({ file }, index) =>
      markup`<a class="button" href="${file}">${index === 0 ? 'Open our guide' : `Page ${index + 1}`}</a>`,
  );
  return markup`<div class="row">${buttons}</div>`;
}
