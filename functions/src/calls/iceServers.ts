import { createHmac } from 'node:crypto';

import { secondsInDay } from 'date-fns/constants';

import type { IceServer } from '@/types/calls';
import type { Instant } from '@/types/records';

import type { IceConfiguration } from '../configuration';

/** An ICE restart authenticates again, so the credential has to outlast the longest call. */
const TURN_CREDENTIAL_LIFETIME_SECONDS = secondsInDay;

/** TURN credentials follow coturn's `use-auth-secret` scheme; the secret stays on the server. */
export function createIceServers(
  { stunUrls, turn }: IceConfiguration,
  userId: string,
  now: Instant,
): IceServer[] {
  const stunServers = stunUrls.length > 0 ? [{ urls: stunUrls }] : [];
  if (!turn) return stunServers;
  const username = `${Math.floor(now / 1_000) + TURN_CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [...stunServers, { urls: turn.urls, username, credential }];
}
