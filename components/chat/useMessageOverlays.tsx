import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { playSelectionHaptic } from '@/components/shared/haptics';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import type { Conversation } from '@/lib/domain/chatTimeline';
import type { Message } from '@/types/chat';

import { MessageActionSheet } from './MessageActionSheet';

interface ChatPhotoViewerProps {
  conversation: Conversation;
  message: Message;
  onClose(): void;
}

function ChatPhotoViewer({ conversation, message, onClose }: ChatPhotoViewerProps) {
  // Fixed on opening, so that a new or deleted message cannot change the photo on screen.
  const [photoPaths] = useState(() =>
    [...conversation.delivered, ...conversation.queued].flatMap(({ imagePath }) => imagePath ?? []),
  );
  const initialIndex = photoPaths.findIndex((path) => path === message.imagePath);
  if (initialIndex === -1) return null;
  return <PhotoViewer photoPaths={photoPaths} initialIndex={initialIndex} onClose={onClose} />;
}

/** The action sheet and photo viewer that all rows share. Both callbacks keep their identity. */
export function useMessageOverlays(conversation: Conversation) {
  // The sheet keeps its message after closing, because iOS runs the chosen action on dismissal.
  const [sheet, setSheet] = useState<{ message: Message; isOpen: boolean } | null>(null);
  const [viewedMessage, setViewedMessage] = useState<Message | null>(null);

  const openActions = useCallback((message: Message) => {
    playSelectionHaptic();
    Keyboard.dismiss();
    setSheet({ message, isOpen: true });
  }, []);

  const openPhoto = useCallback((message: Message) => {
    Keyboard.dismiss();
    setViewedMessage(message);
  }, []);

  const overlays = (
    <>
      {sheet && (
        <MessageActionSheet
          {...sheet}
          onOpenPhoto={openPhoto}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
      {viewedMessage && (
        <ChatPhotoViewer
          key={viewedMessage.id}
          conversation={conversation}
          message={viewedMessage}
          onClose={() => setViewedMessage(null)}
        />
      )}
    </>
  );
  return { overlays, openActions, openPhoto };
}
