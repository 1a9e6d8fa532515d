import { getMember } from '@/lib/domain/couple';
import { formatCount } from '@/lib/domain/text';
import { selectCoverPath, sortAlbumPhotos } from '@/lib/domain/tripAlbum';
import { formatTripDates } from '@/lib/domain/trips';
import { createExportQuery, fetchChildRecords } from '@/lib/firestore/export';
import { fetchPages } from '@/lib/firestore/fetchPages';
import type { Trip, TripPhoto } from '@/types/trips';

import { markup, type Html, type HtmlValue } from './html';
import { renderImage, renderPhoto, renderText, writePage, type AlbumContext } from './layout';

const EMPTY_COVER = markup`<span class="photo">No photos</span>`;

function renderFigure(context: AlbumContext, photo: TripPhoto): Html {
  const { displayName } = getMember(context.scope, photo.uploaderId);
  return markup`<figure>${renderPhoto(context, photo.path)}<figcaption>${renderText(photo.caption)}<small dir="auto">${displayName}</small></figcaption></figure>`;
}

/** Writes the trip's page to `file`. Resolves with the card that links to it. */
async function writeTripPage(context: AlbumContext, trip: Trip, file: string): Promise<Html> {
  const unsortedPhotos = await fetchChildRecords<TripPhoto>(
    context.database,
    context.scope.couple.id,
    'tripPhotos',
    'tripId',
    [trip],
  );
  const photos = sortAlbumPhotos(unsortedPhotos);
  const coverPath = selectCoverPath(trip, photos);
  const coverImage = coverPath && renderImage(context, coverPath);
  const details = `${formatTripDates(trip)} · ${formatCount(photos.length, 'photo')}`;

  const content = markup`<div class="banner">${coverImage}</div>
<header><p class="label">trips</p><h1 dir="auto">${trip.title}</h1><p class="muted">${details}</p>${renderText(trip.description)}</header>
<div class="gallery">${photos.map((photo) => renderFigure(context, photo))}</div>`;
  await writePage(context, { file, title: trip.title, hue: 'trips', content });
  context.reportRendered(1);
  return markup`<a class="card" href="${file}">${coverImage ?? EMPTY_COVER}<div class="content"><h3 dir="auto">${trip.title}</h3><small>${details}</small></div></a>`;
}

/** Writes a page for each trip. Resolves with the section's part of the index page. */
export async function writeTripPages(context: AlbumContext): Promise<HtmlValue> {
  const cards: Html[] = [];
  const query = createExportQuery<Trip>(context.scope.couple.id, 'trips', {
    orderBy: ['startDate', 'asc'],
  });
  await fetchPages(context.database, query, async (trips) => {
    for (const trip of trips) {
      cards.push(await writeTripPage(context, trip, `album/trips-${cards.length + 1}.html`));
    }
  });
  return markup`<div class="grid">${cards}</div>`;
}
