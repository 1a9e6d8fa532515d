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
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
