import { onDocumentCreated, onDocumentDeleted } from 'firebase-functions/firestore';

import { CHAT_ROUTE, describeMessage, isCallMessage } from '@/lib/domain/chat';
import type { Message } from '@/types/chat';

import { decodeSnapshot } from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';
import { notifyPartner, type PushSender } from '../shared/notifyPartner';
import { markMessagesRead } from './readReceipts';

const MESSAGE_PATH = 'couples/{coupleId}/messages/{messageId}';

const onMessageDeleted = onDocumentDeleted({ document: MESSAGE_PATH, retry: true }, ({ data }) =>
  deleteReplacedPhoto(decodeSnapshot<Message>(data)?.imagePath),
);

export function createChatFunctions(pushSender: PushSender) {
  const onMessageCreated = onDocumentCreated(MESSAGE_PATH, async ({ data, params }) => {
    const message = decodeSnapshot<Message>(data);
    // A call has already sent its own push.
    if (!message || isCallMessage(message)) return;
    await notifyPartner(pushSender, {
      coupleId: params.coupleId,
      senderId: message.senderId,
      recordPath: message.documentPath,
      preference: 'notifyMessages',
      body: describeMessage(message),
      route: CHAT_ROUTE,
    });
  });
  return { markMessagesRead, onMessageCreated, onMessageDeleted };
}
