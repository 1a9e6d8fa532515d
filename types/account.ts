import type { Unsubscribe } from './database';
import type { CalendarDate, Instant, StoredRecord } from './records';

export interface PublicProfile {
  displayName: string;
  avatarPath: string | null;
  /** An IANA time zone name. */
  timeZone: string;
}

export interface Preferences {
  notifyCheers: boolean;
  notifyMessages: boolean;
  notifyCalls: boolean;
  notifyMilestones: boolean;
  /** `null` until the user has been asked. */
  mealAnalysisConsent: boolean | null;
}

export interface User extends StoredRecord, PublicProfile, Preferences {
  email: string;
  coupleId: string | null;
  inviteCode: string;
  pushToken: string | null;
  pushPlatform: 'ios' | 'android' | null;
  /** Sign-ins with an earlier `auth_time` (seconds since the epoch) are refused. */
  minimumAuthTime: number;
  /** Unlinked couples that have not been purged. Absent before the first unlinking. */
  archivedCoupleIds?: string[];
  /** Set when a magic link revokes an unverified password, until the user has read why. */
  needsReview?: boolean;
  /** Set when deletion starts, so that an interrupted one is resumed. */
  isBeingDeleted?: boolean;
  createdAt: Instant;
}

export interface Couple extends StoredRecord {
  memberA: string;
  memberB: string;
  memberIds: string[];
  profiles: Record<string, PublicProfile>;
  startDate: CalendarDate;
  status: 'active' | 'unlinked';
  purgeAt: Instant | null;
  /** When the same two members last linked again. */
  restoredAt?: Instant;
  createdAt: Instant;
}

export interface Member extends PublicProfile {
  id: string;
  role: 'me' | 'partner';
}

/** A couple as one of its members sees it. */
export interface CoupleScope {
  couple: Couple;
  me: Member;
  partner: Member;
}

export interface InvitePreview {
  partnerName: string;
  /** The start date of the archive that linking would restore. */
  archivedStartDate: CalendarDate | null;
}

/** Only `redeemed` consumes the link. `otherAccount`: the caller is signed in as someone else. */
export type MagicLinkResult =
  | { status: 'redeemed'; customToken: string }
  | { status: 'expired' | 'used' | 'otherAccount'; email: string }
  | { status: 'unknown' };

export interface SignInDetails {
  isEmailVerified: boolean;
  hasPassword: boolean;
  signedInAt: Instant;
}

export interface AuthUser {
  id: string;
  email: string;
}

/** Firebase Authentication. Every promise rejects with a `BackendError`. */
export interface AuthClient {
  observeUser(onChange: (user: AuthUser | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** Renews the signed-in user's `auth_time`. */
  reauthenticate(password: string): Promise<void>;
  fetchSignInDetails(): Promise<SignInDetails>;
  sendEmailVerification(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
