import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon, type IconName } from '@/components/shared/Icon';

const tones = {
  neutral: { className: 'bg-borderDefault', iconColor: 'textPrimary' },
  selected: { className: 'bg-textPrimary', iconColor: 'onAccent' },
  positive: { className: 'bg-success', iconColor: 'onAccent' },
  negative: { className: 'bg-danger', iconColor: 'onAccent' },
} as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: keyof typeof tones;
  isLarge?: boolean;
  isDisabled?: boolean;
}

/** A captioned call control. Buttons in a row share its width equally. */
export function RoundButton(props: RoundButtonProps) {
  const { icon, label, onPress, tone = 'neutral', isLarge = false, isDisabled = false } = props;
  const { className, iconColor } = tones[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`flex-1 items-center gap-2 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`items-center justify-center rounded-full ${isLarge ? 'h-[72px] w-[72px]' : 'h-14 w-14'} ${className}`}
      >
        <Icon name={icon} color={iconColor} size={isLarge ? 30 : 24} />
      </View>
      <AppText
        variant={isLarge ? 'secondary' : 'caption'}
        color="textSecondary"
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
