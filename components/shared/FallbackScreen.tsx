import type { ComponentProps } from 'react';

import { ListFallback } from './ListFallback';
import { Screen, ScrollContent } from './Screen';
import { TitleBar } from './TitleBar';

interface FallbackScreenProps extends ComponentProps<typeof ListFallback> {
  title: string;
  navigation: 'back' | 'close';
  edges?: ComponentProps<typeof Screen>['edges'];
}

/** The screen for a record that is still loading, failed to load or was deleted. */
export function FallbackScreen({
  title,
  navigation,
  edges,
  ...fallbackProps
}: FallbackScreenProps) {
  return (
    <Screen hue={fallbackProps.empty.hue} edges={edges}>
      <TitleBar title={title} navigation={navigation} />
      <ScrollContent>
        <ListFallback {...fallbackProps} />
      </ScrollContent>
    </Screen>
  );
}
