import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import { createGuideRows, type GuideRow } from '@/lib/domain/placeGuide';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Place } from '@/types/places';

import { PlaceCard } from './PlaceCard';

function renderRow({ item }: { item: GuideRow }) {
  return (
    <View className="pb-3">
      {typeof item === 'string' ? (
        <AppText role="heading" variant="label" className="pt-1.5">
          {item}
        </AppText>
      ) : (
        <PlaceCard place={item} />
      )}
    </View>
  );
}

export function GuideList({ places }: { places: Place[] }) {
  const userId = useCouple().me.id;
  const rows = useMemo(() => createGuideRows(places, userId), [places, userId]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}
