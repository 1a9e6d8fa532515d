import { formatClockTime, toCalendarDate } from '@/lib/domain/calendar';
import { describeMessage, isCallMessage } from '@/lib/domain/chat';
import { buildTimeline } from '@/lib/domain/chatTimeline';
import { getMember } from '@/lib/domain/couple';
import { createExportQuery } from '@/lib/firestore/export';
import type { Message, MessageItem } from '@/types/chat';

import { markup, type Html, type HtmlValue } from './html';
import { renderPhoto, renderText, type AlbumContext } from './layout';
import { writeTimeline } from './timeline';

function renderMessage(context: AlbumContext, { message, isGroupEnd }: MessageItem): Html {
  const { role, displayName } = getMember(context.scope, message.senderId);
  const renderCaption = () =>
    markup`<bdi>${displayName}</bdi> · ${formatClockTime(message.sentAt)}`;
  if (isCallMessage(message)) {
    return markup`<p class="pill ${role}">${describeMessage(message)} · ${renderCaption()}</p>\n`;
  }
  return markup`<div class="message ${role}">${[
    renderPhoto(context, message.imagePath),
    renderText(message.body),
    isGroupEnd && markup`<small>${renderCaption()}</small>`,
  ]}</div>\n`;
}

function renderMessages(context: AlbumContext, messages: Message[]): Html {
  const items = buildTimeline({ delivered: messages, queued: [] }, context.scope.me.id, false);
  const rows = items.map((item) => item.type === 'message' && renderMessage(context, item));
  return markup`<div class="chat">${rows}</div>`;
}

export function writeChatPages(context: AlbumContext): Promise<HtmlValue> {
  return writeTimeline<Message>(context, {
    section: 'chat',
    query: createExportQuery(context.scope.couple.id, 'messages', { orderBy: ['sentAt', 'asc'] }),
    getDate: ({ sentAt }) => toCalendarDate(sentAt),
    createDayRenderer: () => (messages) => renderMessages(context, messages),
  });
}
