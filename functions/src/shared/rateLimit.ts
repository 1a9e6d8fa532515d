import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { formatCount } from '@/lib/domain/text';
import type { Instant, StoredRecord } from '@/types/records';

import { createRefusal } from './callable';
import { getDocument, readRecord, runTransaction } from './firestore';
import { hashToDocumentId } from './hash';

export interface RateLimit {
  /** Identifies the action and its subject, such as `invite:user:abc`. Only its hash is stored. */
  key: string;
  maxCount: number;
}

interface RateLimitRecord extends StoredRecord {
  count: number;
  expiresAt: Instant;
}

const getRateLimitPath = ({ key }: RateLimit) => `rateLimits/${hashToDocumentId(key)}`;

/** Google's front end appends the caller's address; earlier entries come from the caller. */
export function getClientAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

/** Counts one attempt against every limit, or refuses with the time at which to retry. */
export function consumeRateLimits(
  limits: RateLimit[],
  windowMs = millisecondsInHour,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const now = Date.now();
    const windows = await Promise.all(
      limits.map(async (limit) => {
        const record = await readRecord<RateLimitRecord>(getRateLimitPath(limit), transaction);
        const isCurrent = record !== null && record.expiresAt > now;
        return { limit, ...(isCurrent ? record : { count: 0, expiresAt: now + windowMs }) };
      }),
    );
    const exhaustedWindows = windows.filter(({ limit, count }) => count >= limit.maxCount);
    if (exhaustedWindows.length > 0) {
      const retryAt = Math.max(...exhaustedWindows.map(({ expiresAt }) => expiresAt));
      const minuteCount = Math.ceil((retryAt - now) / millisecondsInMinute);
      const delay =
        minuteCount > 90
          ? formatCount(Math.ceil(minuteCount / 60), 'hour')
          : formatCount(minuteCount, 'minute');
      throw createRefusal('resource-exhausted', `Too many attempts. Try again in ${delay}.`);
    }
    for (const { limit, count, expiresAt } of windows) {
      transaction.set(getDocument(getRateLimitPath(limit)), {
        count: count + 1,
        expiresAt: new Date(expiresAt),
      });
    }
  });
}

/** Takes back an attempt that succeeded. Counting first keeps parallel guesses within the limit. */
export async function refundRateLimits(limits: RateLimit[]): Promise<void> {
  await Promise.all(
    limits.map((limit) =>
      getDocument(getRateLimitPath(limit)).update({ count: FieldValue.increment(-1) }),
    ),
  );
}
