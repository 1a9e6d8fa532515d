import { formatCalendarDate, toCalendarDate } from '@/lib/domain/calendar';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { formatCount, formatNumber } from '@/lib/domain/text';

import type { ExportContext } from '../context';
import type { RecordCounts } from '../writeRecords';
import { writeChatPages } from './chat';
import { markup, type Html, type HtmlValue } from './html';
import { INDEX_FILE, renderAvatar, sectionHues, writePage, type AlbumContext } from './layout';
import { writeMealPages } from './meals';
import { writePlacePages } from './places';
import { writeTripPages } from './trips';
import { writeWorkoutPages } from './workouts';

const sections = [
  { name: 'trips', collection: 'trips', noun: 'trip', writePages: writeTripPages },
  { name: 'places', collection: 'places', noun: 'place', writePages: writePlacePages },
  { name: 'workouts', collection: 'workouts', noun: 'workout', writePages: writeWorkoutPages },
  { name: 'meals', collection: 'meals', noun: 'meal', writePages: writeMealPages },
  { name: 'chat', collection: 'messages', noun: 'message', writePages: writeChatPages },
] as const;

function renderCover(context: ExportContext): Html {
  const { couple, me, partner } = context.scope;
  const startDate = formatCalendarDate(couple.startDate, 'MMMM d, yyyy');
  // An unlinked couple's days are no longer counted.
  const dates =
    couple.status === 'active'
      ? markup`<b>D+${calculateDayCount(couple.startDate, toCalendarDate(context.exportedAt))}</b><p>Together since ${startDate}</p>`
      : markup`<p>From ${startDate}</p>`;
  return markup`<div class="card cover">
<div class="row">${renderAvatar(context, me)}${renderAvatar(context, partner)}</div>
<h1><bdi>${me.displayName}</bdi> &amp; <bdi>${partner.displayName}</bdi></h1>${dates}
</div>`;
}

function renderTotal(count: number, noun: string): Html {
  return markup`<p class="statistic">${formatNumber(count)}</p><span class="muted">${count === 1 ? noun : `${noun}s`}</span>`;
}

function renderPhotoTotal({ photos }: ExportContext): Html {
  const photoCount = photos.listPhotos().filter(({ isWritten }) => isWritten).length;
  return markup`<div class="card">${renderTotal(photoCount, 'photo')}</div>`;
}

function renderMissingPhotos({ photos }: ExportContext): HtmlValue {
  const items = photos
    .listMissingPhotos()
    .map(({ description }) => markup`<li>${description}</li>`);
  if (items.length === 0) return null;
  return markup`<h2>not included</h2><div class="card content">
<p>We couldn't fetch ${formatCount(items.length, 'photo')}:</p><ul class="muted">${items}</ul></div>`;
}

/** Writes the pages of each section that has records, then the index page that links to them. */
export async function writeAlbum(
  exportContext: ExportContext,
  counts: RecordCounts,
): Promise<void> {
  const filledSections = sections.filter(({ collection }) => counts[collection] > 0);
  const totalCount = filledSections.reduce((sum, { collection }) => sum + counts[collection], 0);
  let renderedCount = 0;
  const context: AlbumContext = {
    ...exportContext,
    reportRendered(recordCount) {
      renderedCount += recordCount;
      exportContext.reportProgress({ stageFraction: Math.min(1, renderedCount / totalCount) });
    },
  };

  const totals: Html[] = [];
  const contents: Html[] = [];
  for (const { name, collection, noun, writePages } of filledSections) {
    totals.push(
      markup`<a class="card" href="#${name}" style="--hue:var(--${sectionHues[name]})">${renderTotal(counts[collection], noun)}</a>`,
    );
    contents.push(
      markup`<section id="${name}"><h2>${name}</h2>${await writePages(context)}</section>`,
    );
  }

  const { me, partner } = context.scope;
  const exportDate = formatCalendarDate(toCalendarDate(context.exportedAt), 'MMMM d, yyyy');
  await writePage(context, {
    file: INDEX_FILE,
    title: `${me.displayName} & ${partner.displayName}`,
    hue: 'accent',
    content: markup`${renderCover(context)}
<div class="totals">${totals}${renderPhotoTotal(context)}</div>
${contents}${renderMissingPhotos(context)}
<footer><small>Exported on ${exportDate}. Your pictures are in the photos folder, and your data is in the records folder.</small></footer>`,
  });
}
