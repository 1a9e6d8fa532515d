import { z } from 'zod';

/** The Android channel that the app creates and that pushes name. */
export const PUSH_CHANNEL_ID = 'partner';

export const deviceTokenSchema = z.object({
  token: z.string().min(1).max(1024),
  platform: z.enum(['ios', 'android']),
});

/** Only a path inside the app: the router would open any other URL in a browser. */
const notificationDataSchema = z.object({ route: z.string().regex(/^\/(?![/\\])/) });

export function parseNotificationRoute(data: unknown): string | null {
  return notificationDataSchema.safeParse(data).data?.route ?? null;
}
