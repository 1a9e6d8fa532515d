import { millisecondsInDay } from 'date-fns/constants';

import type { Couple, CoupleScope, Member, PublicProfile, User } from '@/types/account';
import type { Instant } from '@/types/records';

import { formatCalendarDate, isValidTimeZone, toCalendarDate } from './calendar';

/** How long an unlinked couple's records are kept. */
export const ARCHIVE_DAY_COUNT = 30;

/** Replaces the ID of a member whose account has been deleted. */
export const DELETED_MEMBER_ID = 'deleted';

/** Stands in for the profile of a former partner whose account has been deleted. */
const DELETED_PROFILE: PublicProfile = {
  displayName: 'Former partner',
  avatarPath: null,
  timeZone: 'UTC',
};

export function getPartnerId(couple: Couple, userId: string): string {
  return couple.memberA === userId ? couple.memberB : couple.memberA;
}

export function getPublicProfile({ displayName, avatarPath, timeZone }: PublicProfile) {
  return { displayName, avatarPath, timeZone };
}

export function toOwnMember(user: User): Member {
  return { ...getPublicProfile(user), id: user.id, role: 'me' };
}

export function createCoupleScope(couple: Couple, user: User): CoupleScope {
  const partnerId = getPartnerId(couple, user.id);
  const profile = couple.profiles[partnerId] ?? DELETED_PROFILE;
  // This phone's time zone database can be older than the partner's.
  const timeZone = isValidTimeZone(profile.timeZone) ? profile.timeZone : 'UTC';
  return {
    couple,
    me: toOwnMember(user),
    partner: { ...profile, timeZone, id: partnerId, role: 'partner' },
  };
}

export function getMember({ me, partner }: CoupleScope, userId: string): Member {
  return userId === me.id ? me : partner;
}

export function calculatePurgeTime(unlinkedAt: Instant): Instant {
  return unlinkedAt + ARCHIVE_DAY_COUNT * millisecondsInDay;
}

/** Whether `couple` is unlinked and can still be read and restored at `now`. */
export function isOpenArchive(couple: Couple, now: Instant): boolean {
  return couple.status === 'unlinked' && couple.purgeAt !== null && now < couple.purgeAt;
}

/** Returns the purge date in this device's time zone, such as `Feb 9, 2027`. */
export function formatPurgeDate({ purgeAt }: Couple): string {
  return purgeAt === null ? '' : formatCalendarDate(toCalendarDate(purgeAt));
}
