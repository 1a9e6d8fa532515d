import type { ComponentProps } from 'react';

import { FallbackScreen } from '@/components/shared/FallbackScreen';

interface MissingPlaceProps {
  list: ComponentProps<typeof FallbackScreen>['list'];
  navigation: 'back' | 'close';
  subject?: 'place' | 'visit';
}

/** The screen for a place or visit that is still loading, failed to load or was deleted. */
export function MissingPlace({ list, navigation, subject = 'place' }: MissingPlaceProps) {
  return (
    <FallbackScreen
      title={subject}
      navigation={navigation}
      list={list}
      skeletonHeights={[170, 120, 120]}
      empty={{
        icon: 'location',
        hue: 'places',
        title: `This ${subject} isn't here anymore`,
        message: 'It was removed from your guide.',
      }}
    />
  );
}
