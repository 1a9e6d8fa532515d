import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, SCREEN_CONTENT_STYLE, ScrollContent } from '@/components/shared/Screen';
import { Skeleton } from '@/components/shared/Skeleton';
import { TitleBar } from '@/components/shared/TitleBar';
import { TripCard } from '@/components/trips/TripCard';
import { openTripForm } from '@/components/trips/tripNavigation';
import { createTripListRows, type TripListRow } from '@/lib/domain/trips';
import { useToday } from '@/lib/stores/clockStore';
import { useTrips } from '@/lib/stores/tripStore';

function renderRow({ item }: { item: TripListRow }) {
  if (item.kind === 'trip') return <TripCard trip={item.trip} />;
  return (
    <AppText role="heading" variant="label" className="pb-3 pt-1.5">
      {item.text}
    </AppText>
  );
}

export default function TripsScreen() {
  const list = useTrips();
  const today = useToday();
  const rows = useMemo(() => createTripListRows(list.records, today), [list.records, today]);

  return (
    <Screen hue="trips">
      <TitleBar title="trips">
        <IconButton variant="primary" icon="add" label="Add trip" onPress={openTripForm} />
      </TitleBar>
      {rows.length === 0 ? (
        <ScrollContent>
          <ListFallback
            list={list}
            skeletonHeights={[216, 216]}
            empty={{
              icon: 'airplane',
              hue: 'trips',
              title: 'Where to, you two?',
              message: 'Count down to your next trip, or make an album of one you loved.',
              action: { label: 'Add a trip', icon: 'add', onPress: openTripForm },
            }}
          />
        </ScrollContent>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => (row.kind === 'trip' ? row.trip.id : row.text)}
          getItemType={({ kind }) => kind}
          renderItem={renderRow}
          ListFooterComponent={list.isLoadingMore ? <Skeleton heights={[216]} /> : null}
          onEndReached={list.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}
