import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenRoute } from '@/components/navigation/useOpenRoute';
import { durationsMs } from '@/constants/motion';
import { dismissToast, useFeedbackStore, type Toast } from '@/lib/stores/feedbackStore';

import { AppText } from './AppText';
import { IconTile } from './Icon';

const toneIcons = {
  info: { name: 'heart', color: 'partner' },
  success: { name: 'checkmark', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

export function ToastOverlay() {
  const toast = useFeedbackStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const openRoute = useOpenRoute();
  if (!toast) return null;

  function openToast(shownToast: Toast) {
    dismissToast(shownToast);
    if (shownToast.route) openRoute(shownToast.route);
  }

  return (
    <Animated.View
      role="alert"
      aria-live="polite"
      entering={FadeInUp.duration(durationsMs.standard)}
      style={{ position: 'absolute', top: insets.top + 8, left: 12, right: 12 }}
    >
      <Pressable
        role="button"
        onPress={() => openToast(toast)}
        className="flex-row items-center gap-3 rounded-card border border-borderDefault bg-surfaceRaised p-3"
      >
        <IconTile {...toneIcons[toast.tone ?? 'info']} size={36} />
        <View className="flex-1">
          {toast.title ? (
            <AppText variant="secondary" weight="semiBold" numberOfLines={1}>
              {toast.title}
            </AppText>
          ) : null}
          <AppText variant="secondary" numberOfLines={4}>
            {toast.message}
          </AppText>
        </View>
      </Pressable>
    </Animated.View>
  );
}
