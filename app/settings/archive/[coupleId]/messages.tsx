import { ArchiveEntry } from '@/components/archive/ArchiveEntry';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { formatCalendarDate, formatClockTime, toCalendarDate } from '@/lib/domain/calendar';
import { describeMessage, isCallMessage } from '@/lib/domain/chat';
import { useArchivedMessages } from '@/lib/stores/archiveLists';
import type { Message } from '@/types/chat';

function renderMessage(message: Message) {
  const { documentPath, senderId, sentAt, body, imagePath } = message;
  return (
    <ArchiveEntry
      recordPath={documentPath}
      authorId={senderId}
      dateText={`${formatCalendarDate(toCalendarDate(sentAt))} · ${formatClockTime(sentAt)}`}
      text={isCallMessage(message) ? describeMessage(message) : body}
      photoPath={imagePath}
    />
  );
}

export default function ArchivedMessagesScreen() {
  const list = useArchivedMessages();
  return (
    <ArchiveList section={archiveSections.messages} list={list} renderRecord={renderMessage} />
  );
}
