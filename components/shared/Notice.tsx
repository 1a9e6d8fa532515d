import { Pressable, View } from 'react-native';

import { getTranslucentColor, type ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  onPress?(): void;
}

/** A tinted line of information inside a screen. */
export function Notice({ icon, message, color = 'textSecondary', onPress }: NoticeProps) {
  const content = (
    <View
      role={color === 'danger' ? 'alert' : 'status'}
      className="min-h-11 flex-row items-center gap-2.5 rounded-inner px-3.5 py-2.5"
      style={{ backgroundColor: getTranslucentColor(color, 0.12) }}
    >
      <Icon name={icon} color={color} size={18} />
      <AppText variant="secondary" color={color} className="min-w-0 flex-1">
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" color={color} size={16} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}

export function ErrorNotice({ message }: { message: string | null | undefined }) {
  return message ? <Notice icon="alert-circle" color="danger" message={message} /> : null;
}
