import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

export interface MessagePanelProps {
  icon: IconName;
  hue: ColorName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Fills a screen or list that has nothing else to show, and says what to do next. */
export function MessagePanel({ icon, hue, title, message, action }: MessagePanelProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconTile name={icon} color={hue} size={72} />
      <AppText variant="heading" className="mt-3 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" color="textSecondary" className="max-w-[300px] text-center">
          {message}
        </AppText>
      ) : null}
      {action && (
        <View className="mt-4">
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}
