import type { ColorName } from '@/constants/colors';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { getMember } from '@/lib/domain/couple';
import { getInitial } from '@/lib/domain/text';
import type { Member } from '@/types/account';
import type { CalendarDate } from '@/types/records';

import type { ExportContext } from '../context';
import { describePhoto } from '../photoIndex';
import { markup, type Html, type HtmlValue } from './html';
import { albumStyles } from './styles';

export const INDEX_FILE = 'index.html';

export const sectionHues = {
  trips: 'trips',
  places: 'places',
  workouts: 'workouts',
  meals: 'meals',
  chat: 'partner',
} as const satisfies Record<string, ColorName>;

export type SectionName = keyof typeof sectionHues;

export interface AlbumContext extends ExportContext {
  /** Advances the progress by `recordCount` rendered records. */
  reportRendered(recordCount: number): void;
}

interface AlbumPage {
  /** The page's path in the ZIP. Every link is relative to the ZIP's root. */
  file: string;
  title: string;
  hue: ColorName;
  navigation?: HtmlValue;
  content: HtmlValue;
}

export function writePage({ zip }: ExportContext, page: AlbumPage): Promise<void> {
  const { source } = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
${page.file !== INDEX_FILE && markup`<base href="../">`}
<title>${page.title} · Twofold</title>
<style>${albumStyles}</style>
</head>
<body style="--hue:var(--${page.hue})">
<nav class="bar"><a class="brand" href="${INDEX_FILE}"><i></i><i></i>twofold</a>${page.navigation}</nav>
<main>${page.content}</main>
</body>
</html>
`;
  return zip.addText(page.file, source);
}

/** Renders a user's text with its own line breaks and writing direction. */
export function renderText(text: string | null): HtmlValue {
  return text && markup`<p class="text" dir="auto">${text}</p>`;
}

export function renderDayHeading(date: CalendarDate): Html {
  return markup`<h2 class="label">${formatCalendarDate(date, 'EEEE, MMM d')}</h2>`;
}

export function renderImage({ photos }: ExportContext, photoPath: string): Html {
  const photo = photos.findPhoto(photoPath);
  if (!photo?.isWritten) return markup`<span class="photo">Photo not included</span>`;
  return markup`<img class="photo" loading="lazy" src="${photo.file}" alt="${describePhoto(photo)}">`;
}

/** Renders a cropped image that links to the whole photo. */
export function renderPhoto(context: ExportContext, photoPath: string | null): HtmlValue {
  if (!photoPath) return null;
  const photo = context.photos.findPhoto(photoPath);
  const image = renderImage(context, photoPath);
  return photo?.isWritten ? markup`<a href="${photo.file}">${image}</a>` : image;
}

export function renderAvatar({ photos }: ExportContext, member: Member): Html {
  const photo = photos.findPhoto(member.avatarPath ?? '');
  const content = photo?.isWritten
    ? markup`<img src="${photo.file}" alt="">`
    : getInitial(member.displayName);
  return markup`<span class="avatar ${member.role}" aria-hidden="true">${content}</span>`;
}

export function renderAuthor(context: ExportContext, userId: string, detail: string): Html {
  const member = getMember(context.scope, userId);
  return markup`<div class="author">${renderAvatar(context, member)}<span><bdi>${member.displayName}</bdi> · ${detail}</span></div>`;
}
