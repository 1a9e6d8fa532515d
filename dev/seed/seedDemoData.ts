import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { testLogins } from '../testLogins';
import { seedCouple, seedUser, type SeededCouple } from './accounts';
import { seedDemoChat } from './chat';
import { seedDemoMeals } from './meals';
import { seedDemoMemories } from './memories';
import { seedDemoPlaces } from './places';
import { seedDemoTrips } from './trips';
import { seedDemoWorkouts } from './workouts';

/** Each feature's seed also writes the fields that its triggers would. */
export async function seedDemoHistory(couple: SeededCouple): Promise<void> {
  const seeds = [
    seedDemoWorkouts,
    seedDemoMeals,
    seedDemoChat,
    seedDemoPlaces,
    seedDemoTrips,
    seedDemoMemories,
  ];
  await Promise.all(seeds.map((seed) => seed(couple)));
}

export function seedDemoData(): Promise<void> {
  return withFunctionTriggersDisabled(async () => {
    await seedDemoHistory(await seedCouple({ first: testLogins.mina, second: testLogins.jun }));
    await seedUser(testLogins.alex);
    await seedUser(testLogins.sam);
  });
}
