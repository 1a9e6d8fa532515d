import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { DayTotals } from '@/components/meals/DayTotals';
import { MealCard } from '@/components/meals/MealCard';
import { MealDayPicker } from '@/components/meals/MealDayPicker';
import { openNewMealForm } from '@/components/meals/mealNavigation';
import { IconButton } from '@/components/shared/IconButton';
import { ListFallback } from '@/components/shared/ListFallback';
import { Notice } from '@/components/shared/Notice';
import { PhotoSourceSheet } from '@/components/shared/PhotoSourceSheet';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { getMember } from '@/lib/domain/couple';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { selectMealDate, useMealsOn, useMealViewStore } from '@/lib/stores/mealStore';
import { preparePickedPhoto } from '@/lib/stores/photoStore';
import type { PickedPhoto } from '@/types/media';

export default function MealsScreen() {
  const scope = useCouple();
  const today = useToday();
  const partnerToday = useToday(scope.partner.timeZone);
  const date = useMealViewStore(({ selectedDate }) => selectedDate) ?? today;
  const list = useMealsOn(date);
  const scrollView = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  // The next account on this phone starts on today.
  useEffect(() => () => selectMealDate(null), []);

  async function startMeal([photo]: [PickedPhoto, ...PickedPhoto[]]) {
    // The progress notice, and then the new meal, appear at the top.
    scrollView.current?.scrollTo({ y: 0, animated: false });
    setIsPreparingPhoto(true);
    openNewMealForm(await preparePickedPhoto(photo).finally(() => setIsPreparingPhoto(false)));
  }

  return (
    <Screen hue="meals">
      <TitleBar title="meals">
        <IconButton
          variant="primary"
          icon="add"
          label="Add meal"
          isDisabled={isPreparingPhoto}
          onPress={openSheet}
        />
      </TitleBar>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={{ ...SCREEN_CONTENT_STYLE, gap: 14, flexGrow: 1 }}
      >
        <MealDayPicker
          date={date}
          today={today}
          latestDate={[today, partnerToday, date].reduce((first, second) =>
            first > second ? first : second,
          )}
          onChange={(nextDate) => selectMealDate(nextDate === today ? null : nextDate)}
        />
        {isPreparingPhoto && (
          <Notice icon="image-outline" color="meals" message="Preparing photo…" />
        )}
        {date === today && partnerToday !== today && (
          <Notice
            icon="globe-outline"
            color="partner"
            message={`It's ${formatCalendarDate(partnerToday, 'EEEE')} for ${scope.partner.displayName}`}
            onPress={() => selectMealDate(partnerToday)}
          />
        )}
        {list.status === 'ready' && <DayTotals meals={list.records} />}
        {list.records.map((meal) => (
          <MealCard key={meal.id} meal={meal} author={getMember(scope, meal.userId)} />
        ))}
        {(list.records.length === 0 || list.status === 'error') && (
          <ListFallback
            list={list}
            skeletonHeights={[104, 320]}
            empty={{
              icon: 'restaurant',
              hue: 'meals',
              title: date === today ? "What's on your plate?" : 'No meals on this day',
              message: 'One photo logs a meal, with calories, macros and a little coaching.',
              action: { label: 'Log a meal', icon: 'camera-outline', onPress: openSheet },
            }}
          />
        )}
      </ScrollView>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        title="Add a meal"
        onClose={() => setIsSheetOpen(false)}
        onPick={startMeal}
      />
    </Screen>
  );
}
