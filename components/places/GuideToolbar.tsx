import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ChoiceChips } from '@/components/shared/form/ChoiceChips';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { filterPlaces, PLACE_STATUSES, type GuideFilter } from '@/lib/domain/placeGuide';
import { placeStatusLabels } from '@/lib/domain/places';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Place, PlaceStatus } from '@/types/places';

import { statusAppearances } from './placeAppearance';
import { SearchInput } from './SearchInput';

const VIEWS = ['List', 'Map'] as const;

export type GuideView = (typeof VIEWS)[number];

interface GuideToolbarProps {
  places: Place[];
  view: GuideView;
  filter: GuideFilter;
  onViewChange(view: GuideView): void;
  onFilterChange(filter: GuideFilter): void;
}

function ViewSwitch({ view, onViewChange }: Pick<GuideToolbarProps, 'view' | 'onViewChange'>) {
  return (
    <View
      role="radiogroup"
      aria-label="View"
      className="flex-1 flex-row rounded-full bg-surfaceBase"
    >
      {VIEWS.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === view}
          onPress={() => {
            playSelectionHaptic();
            onViewChange(option);
          }}
          className="min-h-11 flex-1 p-1 active:opacity-70"
        >
          <View
            className={`grow items-center justify-center rounded-full ${option === view ? 'bg-borderDefault' : ''}`}
          >
            <AppText
              variant="secondary"
              weight="medium"
              color={option === view ? 'textPrimary' : 'textSecondary'}
            >
              {option}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function StatusChoices(props: Pick<GuideToolbarProps, 'places' | 'filter' | 'onFilterChange'>) {
  const { places, filter, onFilterChange } = props;
  const userId = useCouple().me.id;
  const choices = [null, ...PLACE_STATUSES].map((status) => {
    const placeCount = filterPlaces(places, userId, { ...filter, status }).length;
    return {
      value: status,
      label: `${status ? placeStatusLabels[status] : 'All places'} · ${placeCount}`,
      icon: status ? statusAppearances[status].icon : undefined,
    };
  });
  return (
    <ChoiceChips<PlaceStatus | null>
      label="Grade or status"
      choices={choices}
      value={filter.status}
      onChange={(status) => onFilterChange({ ...filter, status })}
    />
  );
}

export function GuideToolbar({ places, filter, onFilterChange, ...viewProps }: GuideToolbarProps) {
  const [isSearching, setIsSearching] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const statusLabel = filter.status && placeStatusLabels[filter.status];

  function toggleSearch() {
    setIsSearching(!isSearching);
    onFilterChange({ ...filter, text: '' });
  }

  return (
    <View className="gap-3 px-6 pb-3">
      <View className="flex-row gap-2">
        <ViewSwitch {...viewProps} />
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={toggleSearch}
        />
        <IconButton
          icon="options-outline"
          label="Filter"
          variant={filter.status ? 'primary' : 'secondary'}
          onPress={() => setIsFilterOpen(true)}
        />
      </View>
      {isSearching && (
        <SearchInput
          autoFocus
          label="Search your guide"
          value={filter.text}
          onChangeText={(text) => onFilterChange({ ...filter, text })}
        />
      )}
      {statusLabel && (
        <Pill
          icon="close"
          color="accent"
          label={statusLabel}
          accessibilityLabel={`Remove filter: ${statusLabel}`}
          onPress={() => onFilterChange({ ...filter, status: null })}
        />
      )}
      <BottomSheet isOpen={isFilterOpen} title="Show" onClose={() => setIsFilterOpen(false)}>
        <StatusChoices
          places={places}
          filter={filter}
          onFilterChange={(changedFilter) => {
            setIsFilterOpen(false);
            onFilterChange(changedFilter);
          }}
        />
      </BottomSheet>
    </View>
  );
}
