import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { ensureProfile } from '@/functions/src/account/profile';
import { getDocument } from '@/functions/src/shared/firestore';
import { addCalendarDays, getDateInTimeZone, getDeviceTimeZone } from '@/lib/domain/calendar';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import type { CalendarDate } from '@/types/records';

import { initializeAdminApp } from '../adminApp';
import { TEST_PASSWORD } from '../testLogins';

export interface SeededUser {
  id: string;
  email: string;
  displayName: string;
  timeZone: string;
  inviteCode: string;
}

export interface SeededCouple {
  coupleId: string;
  first: SeededUser;
  second: SeededUser;
  /** The first member's date. */
  today: CalendarDate;
}

type UserOptions = Partial<Pick<SeededUser, 'email' | 'displayName' | 'timeZone'>>;

/** Creates an unlinked account with `TEST_PASSWORD`; by default its email is unique. */
export async function seedUser(options: UserOptions = {}): Promise<SeededUser> {
  initializeAdminApp();
  const {
    email = `${randomUUID()}@example.test`,
    displayName = 'Mina',
    timeZone = getDeviceTimeZone(),
  } = options;
  const { uid } = await getAuth().createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  await ensureProfile(uid, { email, displayName, timeZone });
  const inviteCode = (await getDocument(getUserPath(uid)).get()).get('inviteCode');
  return { id: uid, email, displayName, timeZone, inviteCode };
}

/** Creates two linked accounts, by default Mina and Jun at D+482. */
export async function seedCouple(
  options: { first?: UserOptions; second?: UserOptions; startDate?: CalendarDate } = {},
): Promise<SeededCouple> {
  const first = await seedUser(options.first);
  const second = await seedUser({ displayName: 'Jun', ...options.second });
  const coupleId = randomUUID();
  const today = getDateInTimeZone(Date.now(), first.timeZone);
  const profiles = [first, second].map(({ id, displayName, timeZone }) => [
    id,
    { displayName, timeZone, avatarPath: null },
  ]);
  await getDocument(getCouplePath(coupleId)).set({
    memberA: first.id,
    memberB: second.id,
    memberIds: [first.id, second.id],
    profiles: Object.fromEntries(profiles),
    startDate: options.startDate ?? addCalendarDays(today, -481),
    status: 'active',
    purgeAt: null,
    createdAt: new Date(),
  });
  await Promise.all(
    [first, second].map(({ id }) => getDocument(getUserPath(id)).update({ coupleId })),
  );
  return { coupleId, first, second, today };
}
