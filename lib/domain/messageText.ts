import { find } from 'linkifyjs';

import type { TextSegment } from '@/types/chat';

/** A link of any other scheme could open a local file or act inside another app. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

const PICTOGRAPH = String.raw`\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f)?`;
const EMOJI = String.raw`\p{Regional_Indicator}{2}|${PICTOGRAPH}(?:\u200d${PICTOGRAPH})*`;
const FEW_EMOJI_PATTERN = new RegExp(`^(?:${EMOJI}){1,3}$`, 'u');

/** Whether `text` is one to three emoji and nothing else. */
export function isEmojiOnly(text: string): boolean {
  return FEW_EMOJI_PATTERN.test(text);
}

/** Splits `text` at its web and email addresses. The segments join to `text` exactly. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: 'https' })) {
    if (!OPENABLE_URL_PATTERN.test(href)) continue;
    segments.push({ text: text.slice(offset, start), url: null });
    segments.push({ text: text.slice(start, end), url: href });
    offset = end;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}
