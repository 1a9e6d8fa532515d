import { markup, type Html, type HtmlValue } from './html';
import { sectionHues, writePage, type AlbumContext, type SectionName } from './layout';

export interface PageLink {
  file: string;
  /** Consecutive pages share a group, such as a month, when it exceeds the page size. */
  group: string;
  recordCount: number;
}

export interface PaginatorOptions<T> {
  section: SectionName;
  maxPageSize: number;
  /** A new group starts a new page. */
  getGroup(record: T): string;
  formatTitle(group: string): string;
  renderRecords(records: T[]): HtmlValue | Promise<HtmlValue>;
}

function renderPageLinks(previousFile?: string, nextFile?: string): Html {
  return markup`<div class="row">${[
    previousFile &&
      markup`<a class="button" rel="prev" aria-label="Previous" href="${previousFile}">←<span>Previous</span></a>`,
    nextFile &&
      markup`<a class="button" rel="next" aria-label="Next" href="${nextFile}"><span>Next</span>→</a>`,
  ]}</div>`;
}

/** Splits ordered records into linked album pages, holding one page in memory at a time. */
export function createPaginator<T>(context: AlbumContext, options: PaginatorOptions<T>) {
  const { section, maxPageSize, getGroup, formatTitle, renderRecords } = options;
  const links: PageLink[] = [];
  const getFile = (pageIndex: number) => `album/${section}-${pageIndex + 1}.html`;
  let pageRecords: T[] = [];
  let pageGroup = '';

  async function flushPage(hasNextPage: boolean) {
    const file = getFile(links.length);
    const previousLink = links.at(-1);
    const navigation = renderPageLinks(
      previousLink?.file,
      hasNextPage ? getFile(links.length + 1) : undefined,
    );
    const title = formatTitle(pageGroup);
    const label = previousLink?.group === pageGroup ? `${section}, continued` : section;
    const content = markup`<header><p class="label">${label}</p><h1>${title}</h1></header>
${await renderRecords(pageRecords)}
<footer>${navigation}</footer>`;
    await writePage(context, { file, title, hue: sectionHues[section], navigation, content });
    links.push({ file, group: pageGroup, recordCount: pageRecords.length });
    context.reportRendered(pageRecords.length);
    pageRecords = [];
  }

  return {
    async addRecords(records: T[]) {
      for (const record of records) {
        const group = getGroup(record);
        const isPageComplete = group !== pageGroup || pageRecords.length === maxPageSize;
        if (pageRecords.length > 0 && isPageComplete) await flushPage(true);
        pageGroup = group;
        pageRecords.push(record);
      }
    },

    async finish(): Promise<PageLink[]> {
      if (pageRecords.length > 0) await flushPage(false);
      return links;
    },
  };
}
