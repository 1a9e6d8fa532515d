import { selectAccountStatus, useAccountStore, type AccountStatus } from './accountStore';
import { getCurrentUser } from './profile';

const routesByStatus: Record<AccountStatus, string> = {
  linked: '/',
  unlinked: '/pairing',
  signedOut: '/sign-in',
  needsProfile: '/welcome',
  loading: '/welcome',
};

/** Returns the route at which the account starts. The routes of other statuses are closed to it. */
export function getFirstRoute(): string {
  if (getCurrentUser()?.needsReview) return '/welcome';
  return routesByStatus[selectAccountStatus(useAccountStore.getState())];
}
