import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const backgroundClasses = {
  primary: 'bg-accent',
  secondary: 'bg-surfaceRaised',
  overlay: 'bg-background/70',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `overlay` is for use on a photo or map. */
  variant?: keyof typeof backgroundClasses;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'secondary', isDisabled = false } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${backgroundClasses[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={variant === 'primary' ? 'onAccent' : 'textPrimary'} size={21} />
    </Pressable>
  );
}
