import { Redirect } from 'expo-router';

import { useAccountStatus } from '@/lib/stores/accountStore';

const firstRoutes = {
  linked: '/',
  unlinked: '/pairing',
  signedOut: '/sign-in',
  needsProfile: '/welcome',
  loading: '/welcome',
};

export default function NotFoundScreen() {
  return <Redirect href={firstRoutes[useAccountStatus()]} />;
}
