import { getFirestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/shared/notifyPartner';

export interface RecordedPush {
  title: string;
  body: string;
  route: string;
}

/** Each function runs in its own process, so the list is a Firestore collection. */
const getPushList = (userId: string) => getFirestore().collection(`devPushes/${userId}/pushes`);

export const fakePushSender: PushSender = {
  async send(userId, title, body, route) {
    await getPushList(userId).add({ push: { title, body, route }, sentAt: new Date() });
  },
};

export async function listRecordedPushes(userId: string): Promise<RecordedPush[]> {
  const { docs } = await getPushList(userId).orderBy('sentAt').get();
  return docs.map((document) => document.get('push'));
}
