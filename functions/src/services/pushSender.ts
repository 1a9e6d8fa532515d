import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { PUSH_CHANNEL_ID } from '@/lib/domain/notifications';
import { getUserPath } from '@/lib/domain/paths';
import type { User } from '@/types/account';

import type { PushConfiguration } from '../configuration';
import { readRecord } from '../shared/firestore';
import type { PushSender } from '../shared/notifyPartner';

const REQUEST_TIMEOUT_MS = 5_000;

/** In gorush's synchronous mode, a reply with status 200 lists the pushes that APNs or FCM refused. */
const replySchema = z.object({
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

function createIosFields(route: string, topic: string) {
  // On iOS, expo-notifications reads a push's data from the payload's `body` key only.
  return { platform: 1, topic, sound: 'default', data: { body: { route } } };
}

function createAndroidFields(route: string) {
  // A notification that FCM draws keeps only its tag, by which the app later dismisses it.
  const notification = { channel_id: PUSH_CHANNEL_ID, tag: `${route}#${randomUUID()}` };
  const android = { priority: 'high', notification };
  return { platform: 2, android, data: { route } };
}

async function postNotification(
  { url, key }: PushConfiguration,
  notification: object,
): Promise<void> {
  const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${key}` },
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The push gateway replied with status ${response.status}`);
  const { logs } = replySchema.parse(await response.json());
  const failure = logs?.find(({ type }) => type === 'failed-push');
  if (failure) throw new Error(`The push gateway reported the error "${failure.error}"`);
}

/** Sends through a gorush server. A user without a device token gets no push. */
export function createGatewayPushSender(configuration: PushConfiguration | null): PushSender {
  return {
    async send(userId, title, body, route) {
      if (!configuration) return logger.info('PUSH_GATEWAY_URL is not set; no push was sent');
      const user = await readRecord<User>(getUserPath(userId));
      if (!user?.pushToken) return;
      await postNotification(configuration, {
        tokens: [user.pushToken],
        title,
        message: body,
        ...(user.pushPlatform === 'ios'
          ? createIosFields(route, configuration.iosTopic)
          : createAndroidFields(route)),
      });
    },
  };
}
