import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { getTranslucentColor } from '@/constants/colors';
import { placeGradeStarCounts } from '@/lib/domain/placeGrade';
import { getPlaceStatus, placeStatusLabels } from '@/lib/domain/places';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Place, PlaceStatus } from '@/types/places';

import { statusAppearances } from './placeAppearance';

const MAX_STAR_COUNT = placeGradeStarCounts.three;

function explainStatus(place: Place, status: PlaceStatus, partnerName: string): string {
  if (status === 'wantToTry') return "It gets a grade once you've both verified a visit.";
  if (status === 'waiting') return `It gets a grade once ${partnerName} verifies a visit too.`;
  if (status === 'yourTurn') return `${partnerName} has been. Add your score to give it a grade.`;
  const scoreSum = Object.values(place.latestVisits).reduce((sum, { score }) => sum + score, 0);
  return `Your latest scores average ${scoreSum / 2} out of 5.`;
}

export function GradeSummary({ place }: { place: Place }) {
  const { me, partner } = useCouple();
  const status = getPlaceStatus(place, me.id);
  const { color, icon, starCount } = statusAppearances[status];
  return (
    <View
      className="gap-1 rounded-card px-4 py-3.5"
      style={{ backgroundColor: getTranslucentColor(color, 0.1) }}
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText testID="place-status" variant="heading" color={color} className="shrink">
          {placeStatusLabels[status]}
        </AppText>
        {starCount > 0 ? (
          <View
            role="img"
            aria-label={`${starCount} of ${MAX_STAR_COUNT} stars`}
            className="flex-row gap-1"
          >
            {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
              <Icon key={index} name={index < starCount ? 'star' : 'star-outline'} color={color} />
            ))}
          </View>
        ) : (
          <Icon name={icon} color={color} size={18} />
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {explainStatus(place, status, partner.displayName)}
      </AppText>
    </View>
  );
}
