import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { Skeleton } from '@/components/shared/Skeleton';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { mealTypeLabels } from '@/lib/domain/meals';
import { getNutrition } from '@/lib/domain/nutrition';
import { formatCount } from '@/lib/domain/text';
import { useToday } from '@/lib/stores/clockStore';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useTodayMeals } from '@/lib/stores/mealStore';
import { useIsLongDistance } from '@/lib/stores/partnerTime';
import type { Meal } from '@/types/meals';

import { openMealDay } from './mealNavigation';

/** Below this window width, at the default text size, three thumbnails would crowd the text. */
const MIN_WIDTH_FOR_THREE_THUMBNAILS = 375;

function Thumbnails({ meals }: { meals: Meal[] }) {
  const { width, fontScale } = useWindowDimensions();
  const thumbnailCount = width / fontScale < MIN_WIDTH_FOR_THREE_THUMBNAILS ? 1 : 3;
  return (
    <View className="flex-row-reverse gap-1">
      {meals.slice(0, thumbnailCount).map(({ id, photoPath }) => (
        <Photo key={id} photo={photoPath} className="h-11 w-9 rounded-[10px]" />
      ))}
    </View>
  );
}

export function TodayMealsCard() {
  const { me, partner } = useCouple();
  const { records: meals, status } = useTodayMeals();
  const today = useToday();
  const partnerToday = useToday(partner.timeZone);
  const isLongDistance = useIsLongDistance();
  const isOnline = useIsOnline();
  const [latestMeal] = meals;
  if (!latestMeal && isOnline && status === 'loading') return <Skeleton heights={[78]} />;

  function getSummary() {
    if (!latestMeal) {
      return status === 'ready'
        ? { title: 'No meals yet today', subtitle: 'One photo logs a meal' }
        : { title: "Today's meals", subtitle: 'Not loaded yet' };
    }
    const title = `${formatCount(meals.length, 'meal')} today`;
    const latestName = getNutrition(latestMeal)?.dishes[0] ?? mealTypeLabels[latestMeal.mealType];
    if (!isLongDistance) return { title, subtitle: `Latest: ${latestName}` };
    const ownCount = meals.filter(({ userId }) => userId === me.id).length;
    const lines = [
      `Your ${formatCalendarDate(today, 'EEEE')}: ${ownCount}`,
      `Their ${formatCalendarDate(partnerToday, 'EEEE')}: ${meals.length - ownCount}`,
    ];
    return { title, subtitle: lines.join('\n') };
  }

  return (
    <Surface onPress={openMealDay}>
      <SummaryRow
        {...getSummary()}
        leading={<IconTile name="restaurant" color="meals" />}
        trailing={latestMeal && <Thumbnails meals={meals} />}
      />
    </Surface>
  );
}
