import { z } from 'zod';

export const INVITE_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, which are easy to confuse. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\u200B\u2010-\u2015-]/g, '')
    .toUpperCase();
}

export function formatInviteMessage(inviteCode: string): string {
  return `Join me on Twofold. My code: ${inviteCode}`;
}

/** Returns the code in typed or pasted `input`, which may be a whole invite message. */
export function extractInviteCode(input: string): string {
  return normalizeInviteCode(input.slice(input.lastIndexOf(':') + 1));
}

export const inviteCodeSchema = z
  .string()
  .max(100)
  .transform(normalizeInviteCode)
  .pipe(
    z
      .string()
      .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and numbers.`)
      .regex(
        new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`),
        'Codes have only letters and numbers, and never 0, O, 1, I or L.',
      ),
  );
