import { Pressable, View } from 'react-native';

import { getTranslucentColor, type ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** Makes the pill a button, with a 44-point touch target that does not enlarge its layout. */
  onPress?(): void;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  color = 'textSecondary',
  icon,
  onPress,
  accessibilityLabel,
}: PillProps) {
  const content = (
    <View
      className="max-w-full shrink flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: getTranslucentColor(color, 0.14) }}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="caption" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="-my-2.5 max-w-full self-start py-2.5 active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
