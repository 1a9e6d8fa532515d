import { z } from 'zod';

import { isValidTimeZone } from './calendar';
import { calendarDateSchema, createRequiredTextSchema } from './fieldSchemas';
import { inviteCodeSchema } from './inviteCode';

export const MAX_NAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;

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
