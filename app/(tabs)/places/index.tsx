import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { GuideList } from '@/components/places/GuideList';
import { GuideMap } from '@/components/places/GuideMap';
import { GuideToolbar, type GuideView } from '@/components/places/GuideToolbar';
import { openPlaceForm } from '@/components/places/placeNavigation';
import { IconButton } from '@/components/shared/IconButton';
import { ListFallback } from '@/components/shared/ListFallback';
import { MessagePanel } from '@/components/shared/MessagePanel';
import { Notice } from '@/components/shared/Notice';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { EMPTY_GUIDE_FILTER, filterPlaces } from '@/lib/domain/placeGuide';
import { useCouple } from '@/lib/stores/coupleScope';
import { usePlaces } from '@/lib/stores/placeStore';
import type { Place } from '@/types/places';

function Guide({ places }: { places: Place[] }) {
  const userId = useCouple().me.id;
  const [view, setView] = useState<GuideView>('List');
  const [filter, setFilter] = useState(EMPTY_GUIDE_FILTER);
  const matches = useMemo(() => filterPlaces(places, userId, filter), [places, userId, filter]);

  function renderMatches() {
    if (matches.length === 0) {
      return (
        <ScrollContent>
          <MessagePanel
            icon="search"
            hue="places"
            title="No places match"
            message="Try another name, grade or status."
            action={{ label: 'Show all places', onPress: () => setFilter(EMPTY_GUIDE_FILTER) }}
          />
        </ScrollContent>
      );
    }
    if (view === 'Map') return <GuideMap places={matches} />;
    // The key returns the list to its top when the filter changes.
    return <GuideList key={JSON.stringify(filter)} places={matches} />;
  }

  return (
    <>
      <GuideToolbar
        places={places}
        view={view}
        filter={filter}
        onViewChange={setView}
        onFilterChange={setFilter}
      />
      {renderMatches()}
    </>
  );
}

export default function PlacesScreen() {
  const list = usePlaces();
  const hasPlaces = list.records.length > 0;
  return (
    <Screen hue="places">
      <TitleBar title="places">
        <IconButton variant="primary" icon="add" label="Add place" onPress={openPlaceForm} />
      </TitleBar>
      {hasPlaces && list.status === 'error' && (
        <View className="px-6 pb-3">
          <Notice
            icon="alert-circle"
            color="danger"
            message="We couldn't refresh your guide. Try again."
            onPress={list.retry}
          />
        </View>
      )}
      {hasPlaces ? (
        <Guide places={list.records} />
      ) : (
        <ScrollContent>
          <ListFallback
            list={list}
            skeletonHeights={[44, 110, 110, 110]}
            empty={{
              icon: 'restaurant',
              hue: 'places',
              title: 'Write your own guide',
              message: "A place earns its stars once you've both been.",
              action: { label: 'Add a place', icon: 'add', onPress: openPlaceForm },
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
