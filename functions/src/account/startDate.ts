import { updateStartDateSchema } from '@/lib/domain/account';
import { getDateInTimeZone } from '@/lib/domain/calendar';
import type { User } from '@/types/account';
import type { CalendarDate } from '@/types/records';

import { createRefusal, defineCoupleCallable } from '../shared/callable';
import { getDocument } from '../shared/firestore';

export function requirePastStartDate(startDate: CalendarDate, author: User): void {
  if (startDate > getDateInTimeZone(Date.now(), author.timeZone)) {
    throw createRefusal('invalid-argument', "The start date can't be in the future.");
  }
}

export const updateStartDate = defineCoupleCallable(
  updateStartDateSchema,
  async ({ startDate }, { user, couple }) => {
    requirePastStartDate(startDate, user);
    await getDocument(couple.documentPath).update({ startDate });
  },
);
