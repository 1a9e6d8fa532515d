import { Redirect } from 'expo-router';

import { getFirstRoute } from '@/lib/stores/firstRoute';

export default function NotFoundScreen() {
  return <Redirect href={getFirstRoute()} />;
}
