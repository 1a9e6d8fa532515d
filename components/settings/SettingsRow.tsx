import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon, IconTile, type IconName } from '@/components/shared/Icon';
import { colors, type ColorName } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { showErrorToast } from '@/lib/stores/feedbackStore';

interface RowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
}

/** The layout of every row. By itself it only informs. */
export function SettingsRow(props: RowProps & { trailing?: ReactNode }) {
  const { icon, color = 'accent', title, subtitle, trailing } = props;
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 py-3">
      <IconTile name={icon} color={color} size={36} />
      <View className="flex-1">
        <AppText weight="medium">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function ButtonRow({ onPress, ...rowProps }: RowProps & { onPress(): void }) {
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      <SettingsRow
        {...rowProps}
        trailing={<Icon name="chevron-forward" color="textTertiary" size={18} />}
      />
    </Pressable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 18 : 0, { duration: durationsMs.quick }) }],
  }));
  const backgroundColor = isOn ? colors.onAccent : colors.textTertiary;
  return (
    <View
      className={`h-7 w-[46px] justify-center rounded-full px-1 ${isOn ? 'bg-accent' : 'bg-borderDefault'}`}
    >
      <Animated.View
        style={[{ width: 20, height: 20, borderRadius: 10, backgroundColor }, thumbStyle]}
      />
    </View>
  );
}

type SwitchRowProps = RowProps & { isOn: boolean; onChange(isOn: boolean): Promise<void> };

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onChange(!isOn).catch(showErrorToast);
  }
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      className="active:opacity-70"
    >
      <SettingsRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}
