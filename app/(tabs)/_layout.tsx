import { Tabs } from 'expo-router/js-tabs';

import { CallObserver } from '@/components/calls/CallObserver';
import { MinimizedCall } from '@/components/calls/MinimizedCall';
import { TabBar, TABS } from '@/components/navigation/TabBar';
import { TimeZoneObserver } from '@/components/navigation/TimeZoneObserver';
import { CoupleProvider } from '@/components/shared/CoupleProvider';
import { StreakObserver } from '@/components/workouts/StreakObserver';

export default function TabNavigator() {
  return (
    <CoupleProvider>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <MinimizedCall />
            <TabBar {...props} />
          </>
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <CallObserver />
      <StreakObserver />
      <TimeZoneObserver />
    </CoupleProvider>
  );
}
