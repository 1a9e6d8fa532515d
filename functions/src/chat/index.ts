import type { PushSender } from '../shared/notifyPartner';

export function createChatFunctions(_pushSender: PushSender) {
  return {};
}
