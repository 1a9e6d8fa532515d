import type { ComponentProps } from 'react';

import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

interface MissingPlaceProps {
  list: ComponentProps<typeof ListFallback>['list'];
  navigation: 'back' | 'close';
  subject?: 'place' | 'visit';
}

/** The screen for a place or visit that is still loading, failed to load or was deleted. */
export function MissingPlace({ list, navigation, subject = 'place' }: MissingPlaceProps) {
  return (
    <Screen hue="places">
      <TitleBar title={subject} navigation={navigation} />
      <ScrollContent>
        <ListFallback
          list={list}
          skeletonHeights={[170, 120, 120]}
          empty={{
            icon: 'location',
            hue: 'places',
            title: `This ${subject} isn't here anymore`,
            message: 'It was removed from your guide.',
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
