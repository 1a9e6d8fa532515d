// Field rules that forms and functions share. The messages are shown to users.
import { z } from 'zod';

import type { CalendarDate } from '@/types/records';

import { parseDecimal } from './decimal';
import { UserFacingError } from './errors';
import { countCodePoints, formatNumber } from './text';

export const MAX_NOTE_LENGTH = 500;

export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);

export const calendarDateSchema = z.iso.date('Choose a date.');

export function createPastDateSchema(today: CalendarDate) {
  return calendarDateSchema.refine((date) => date <= today, "The date can't be in the future.");
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Keep it to ${formatNumber(maxLength)} characters or fewer.`,
    );
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string) {
  return createTextSchema(maxLength).min(1, missingMessage);
}

/** Blank text becomes `null`. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** Parses typed text as a number, or as `null` when blank. `example` appears in the error. */
export function createTypedNumberSchema(example: string) {
  return z.string().transform((input, context) => {
    if (input.trim() === '') return null;
    const value = parseDecimal(input);
    if (value !== null) return value;
    const hasSeveralSeparators = /[.,].*[.,]/.test(input.normalize('NFKC'));
    context.addIssue(
      hasSeveralSeparators
        ? `Use only one decimal point or comma, like ${example}.`
        : `Enter just a number, like ${example}.`,
    );
    return z.NEVER;
  });
}

/** Parses a single input outside a form; throws a `UserFacingError` with the first issue's message. */
export function parseUserInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new UserFacingError('Input failed validation', result.error.issues[0]?.message ?? '');
}
