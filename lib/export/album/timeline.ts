import { formatCalendarDate } from '@/lib/domain/calendar';
import { groupByKey } from '@/lib/domain/grouping';
import { formatNumber } from '@/lib/domain/text';
import { fetchPages } from '@/lib/firestore/fetchPages';
import type { RecordQuery } from '@/types/database';
import type { CalendarDate, StoredRecord } from '@/types/records';

import { markup, type HtmlValue } from './html';
import { renderDayHeading, type AlbumContext, type SectionName } from './layout';
import { createPaginator, type PageLink } from './pagination';

export const MAX_TIMELINE_PAGE_SIZE = 500;

type DayRenderer<T> = (dayRecords: T[]) => HtmlValue;

interface TimelineOptions<T extends StoredRecord> {
  section: SectionName;
  /** In ascending order of `getDate`. */
  query: RecordQuery<T>;
  getDate(record: T): CalendarDate;
  /** Can fetch what the page's records refer to. */
  createDayRenderer(pageRecords: T[]): DayRenderer<T> | Promise<DayRenderer<T>>;
}

/** Renders a link to the first page of each month, under a heading for each year. */
function renderMonthLinks(links: PageLink[]): HtmlValue {
  return [...groupByKey(links, ({ group }) => group.slice(0, 4))].map(([year, yearLinks]) => {
    const buttons = [...groupByKey(yearLinks, ({ group }) => group)].map(([month, pages]) => {
      const recordCount = pages.reduce((sum, page) => sum + page.recordCount, 0);
      return markup`<a class="button" href="${pages[0]?.file}">${formatCalendarDate(`${month}-01`, 'MMM')} <small>${formatNumber(recordCount)}</small></a>`;
    });
    return markup`<h3 class="label">${year}</h3><div class="row">${buttons}</div>`;
  });
}

/** Writes one or more pages for each month. Resolves with the section's part of the index page. */
export async function writeTimeline<T extends StoredRecord>(
  context: AlbumContext,
  { section, query, getDate, createDayRenderer }: TimelineOptions<T>,
): Promise<HtmlValue> {
  const paginator = createPaginator<T>(context, {
    section,
    maxPageSize: MAX_TIMELINE_PAGE_SIZE,
    getGroup: (record) => getDate(record).slice(0, 7),
    formatTitle: (month) => formatCalendarDate(`${month}-01`, 'MMMM yyyy'),
    async renderRecords(records) {
      const renderDay = await createDayRenderer(records);
      return [...groupByKey(records, getDate)].map(([date, dayRecords]) => [
        renderDayHeading(date),
        renderDay(dayRecords),
      ]);
    },
  });
  await fetchPages(context.database, query, paginator.addRecords);
  return renderMonthLinks(await paginator.finish());
}
