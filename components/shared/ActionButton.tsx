import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const variants = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-borderDefault bg-surfaceRaised', color: 'textPrimary' },
  danger: { className: 'border border-danger/30 bg-danger/10', color: 'danger' },
  text: { className: '', color: 'accent' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const { className, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full px-6 py-2 active:opacity-70 ${variant === 'text' ? 'min-h-11' : 'min-h-[52px]'} ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <AppText weight="semiBold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
