import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { getRecordPath } from '@/lib/domain/paths';
import { getLatestVisit, getPlaceStatus } from '@/lib/domain/places';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useSyncState } from '@/lib/stores/outboxStore';
import type { Place } from '@/types/places';

import { openPlace } from './placeNavigation';
import { StatusBadge } from './StatusBadge';

/** The partner's score stays off the card until the user has given one, so it cannot sway them. */
function MemberScores({ place: { latestVisits } }: { place: Place }) {
  const { me, partner } = useCouple();
  const hasOwnScore = me.id in latestVisits;
  return (
    <View className="flex-row gap-1.5">
      {[me, partner].map((member) => {
        const score = latestVisits[member.id]?.score;
        if (score === undefined) return null;
        return (
          <View
            key={member.id}
            role="img"
            aria-label={`${member.displayName} ${hasOwnScore ? `gave ${score}` : 'has verified'}`}
            className="flex-row items-center gap-1"
          >
            <Avatar member={member} size={18} />
            {hasOwnScore ? (
              <AppText variant="caption" color="textSecondary">
                {score}
              </AppText>
            ) : (
              <Icon name="checkmark" color="textSecondary" size={13} />
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Shows the state of the place if that is unsent, and otherwise of the user's latest visit. */
function PlaceSyncStatus({ place }: { place: Place }) {
  const ownVisit = place.latestVisits[useCouple().me.id];
  const isPlaceSynced = useSyncState(place.documentPath) === 'synced';
  const recordPath =
    isPlaceSynced && ownVisit
      ? getRecordPath(place.coupleId, 'placeVerifications', ownVisit.id)
      : place.documentPath;
  return <SyncStatus recordPath={recordPath} />;
}

export const PlaceCard = memo(function PlaceCard({ place }: { place: Place }) {
  const { me } = useCouple();
  const year = useToday().slice(0, 4);
  const visit = getLatestVisit(place);
  const visitDate =
    visit &&
    formatCalendarDate(visit.visitedOn, visit.visitedOn.startsWith(year) ? 'MMM d' : 'MMM d, yyyy');
  return (
    <Surface className="gap-2 p-3">
      <Pressable
        role="button"
        testID="place-card"
        onPress={() => openPlace(place.id)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        {visit ? (
          <Photo photo={visit.photoPath} className="h-[84px] w-[84px] rounded-inner" />
        ) : (
          <View className="h-[84px] w-[84px] items-center justify-center rounded-inner bg-places/10">
            <Icon name="restaurant-outline" color="places" size={26} />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText variant="caption" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
            {[place.address, visitDate].filter(Boolean).join(' · ') || 'No visits yet'}
          </AppText>
          <View className="mt-2 flex-row flex-wrap items-center justify-between gap-1.5">
            <StatusBadge status={getPlaceStatus(place, me.id)} />
            <MemberScores place={place} />
          </View>
        </View>
      </Pressable>
      <PlaceSyncStatus place={place} />
    </Surface>
  );
});
