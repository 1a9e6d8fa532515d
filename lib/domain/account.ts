import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Instant } from '@/types/records';

import { isValidTimeZone } from './calendar';
import { calendarDateSchema, createRequiredTextSchema, documentIdSchema } from './fieldSchemas';
import { inviteCodeSchema } from './inviteCode';

export const MAX_NAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;
export const MAGIC_LINK_LIFETIME_MINUTES = 15;

const RECENT_SIGN_IN_MS = 5 * millisecondsInMinute;

/** Deleting an account and changing its address need a recent sign-in. */
export function isRecentSignIn(signedInAt: Instant, now: Instant): boolean {
  return now - signedInAt <= RECENT_SIGN_IN_MS;
}

export const displayNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .max(254, 'That email is too long.')
  .pipe(z.email('Enter an email like name@example.com.'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const createProfileSchema = z.object({
  displayName: displayNameSchema,
  timeZone: z.string().max(64).refine(isValidTimeZone),
});

export const previewInviteSchema = z.object({ inviteCode: inviteCodeSchema });

export const acceptInviteSchema = previewInviteSchema.extend({ startDate: calendarDateSchema });

export const emailInputSchema = z.object({ email: emailSchema });

export const redeemMagicLinkSchema = z.object({ token: z.string() });

export const coupleInputSchema = z.object({ coupleId: documentIdSchema });

export const updateStartDateSchema = coupleInputSchema.extend({ startDate: calendarDateSchema });
