import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ConnectionNotice } from './ConnectionNotice';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

interface TitleBarProps {
  title: string;
  /** `back` for a pushed screen, `close` for a modal; neither for a tab's first screen. */
  navigation?: 'back' | 'close';
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function TitleBar({ title, navigation, children }: TitleBarProps) {
  return (
    <View className="gap-3 px-6 pb-3.5 pt-4">
      <View className="min-h-11 flex-row items-center gap-3">
        {navigation === 'back' && (
          <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        )}
        {navigation === 'close' && <IconButton icon="close" label="Close" onPress={navigateBack} />}
        <AppText
          role="heading"
          variant={navigation ? 'subtitle' : 'title'}
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </AppText>
        {children}
      </View>
      <ConnectionNotice />
    </View>
  );
}
