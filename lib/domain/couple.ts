import type { Couple, CoupleScope, Member, PublicProfile, User } from '@/types/account';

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
  return {
    couple,
    me: toOwnMember(user),
    partner: { ...(couple.profiles[partnerId] ?? DELETED_PROFILE), id: partnerId, role: 'partner' },
  };
}

export function getMember({ me, partner }: CoupleScope, userId: string): Member {
  return userId === me.id ? me : partner;
}
