import { Linking } from 'react-native';

import { showToast } from '@/lib/stores/feedbackStore';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: 'No app on this phone can open that link.', tone: 'error' }),
  );
}
