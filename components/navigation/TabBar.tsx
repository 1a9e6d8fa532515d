import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { ChatTabBadge } from '@/components/chat/ChatTabBadge';
import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon } from '@/components/shared/Icon';

export const TABS = [
  { routeName: '(home)', label: 'home', icon: 'home' },
  { routeName: 'workouts', label: 'workouts', icon: 'barbell' },
  { routeName: 'meals', label: 'meals', icon: 'restaurant' },
  { routeName: 'chat', label: 'chat', icon: 'chatbubble' },
  { routeName: 'places', label: 'places', icon: 'location' },
  { routeName: 'trips', label: 'trips', icon: 'images' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function selectTab(routeName: string) {
    playSelectionHaptic();
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // The event returns a tab that is already open to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-borderDefault bg-surfaceBase px-1.5"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textTertiary';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            className="flex-1 items-center gap-0.5 pb-2 pt-2.5 active:opacity-70"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
            <AppText
              color={color}
              weight="medium"
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 15 }}
            >
              {label}
            </AppText>
            {routeName === 'chat' && <ChatTabBadge />}
          </Pressable>
        );
      })}
    </View>
  );
}
