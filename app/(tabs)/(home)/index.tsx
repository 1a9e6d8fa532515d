import { LastMessageCard } from '@/components/chat/LastMessageCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { TodayMealsCard } from '@/components/meals/TodayMealsCard';
import { OnThisDayCard } from '@/components/memories/OnThisDayCard';
import { DayCountCard } from '@/components/milestones/DayCountCard';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { NextTripCard } from '@/components/trips/NextTripCard';
import { WeekCard } from '@/components/week/WeekCard';
import { StreakCard } from '@/components/workouts/StreakCard';

export default function HomeScreen() {
  return (
    <Screen hue="accent">
      <ScrollContent>
        <HomeHeader />
        <ConnectionNotice />
        <DayCountCard />
        <StreakCard />
        <TodayMealsCard />
        <LastMessageCard />
        <NextTripCard />
        <WeekCard />
        <OnThisDayCard />
      </ScrollContent>
    </Screen>
  );
}
