import * as Clipboard from 'expo-clipboard';

import { ActionSheet, type SheetAction } from '@/components/shared/ActionSheet';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { formatClockTime, formatDayHeading, toCalendarDate } from '@/lib/domain/calendar';
import { splitLinks } from '@/lib/domain/messageText';
import { deleteMessage } from '@/lib/stores/chatStore';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { showErrorToast, showToast } from '@/lib/stores/feedbackStore';
import type { Message } from '@/types/chat';

import { openLink } from './openLink';

const DELETE_DIALOG = {
  title: 'Delete this message?',
  message: 'It will be removed for both of you.',
};

function copyText(text: string) {
  Clipboard.setStringAsync(text)
    .then(() => showToast({ message: 'Copied', tone: 'success' }))
    .catch(showErrorToast);
}

/** A screen reader treats a bubble as one element, and reaches its links here. */
function createTextActions(text: string): SheetAction[] {
  const linkTexts = new Map(splitLinks(text).map((segment) => [segment.url, segment.text]));
  const actions: SheetAction[] = [
    { icon: 'copy-outline', label: 'Copy', onPress: () => copyText(text) },
  ];
  for (const [url, linkText] of linkTexts) {
    if (!url) continue;
    actions.push({ icon: 'open-outline', label: `Open ${linkText}`, onPress: () => openLink(url) });
  }
  return actions;
}

interface MessageActionSheetProps {
  message: Message;
  isOpen: boolean;
  onOpenPhoto(message: Message): void;
  onClose(): void;
}

export function MessageActionSheet({
  message,
  onOpenPhoto,
  ...sheetProps
}: MessageActionSheetProps) {
  const { me } = useCouple();
  const day = formatDayHeading(toCalendarDate(message.sentAt), useToday());
  const actions: SheetAction[] = message.body
    ? createTextActions(message.body)
    : [{ icon: 'expand-outline', label: 'View photo', onPress: () => onOpenPhoto(message) }];
  if (message.senderId === me.id) {
    actions.push({
      icon: 'trash-outline',
      label: 'Delete message',
      isDestructive: true,
      onPress: () => void confirmDeletion(DELETE_DIALOG, () => deleteMessage(message)),
    });
  }
  return (
    <ActionSheet
      {...sheetProps}
      title={`${day} · ${formatClockTime(message.sentAt)}`}
      actions={actions}
    />
  );
}
