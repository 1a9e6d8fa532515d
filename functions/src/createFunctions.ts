import { createAccountFunctions } from './account';
import { createCallFunctions } from './calls';
import { createChatFunctions } from './chat';
import type { IceConfiguration } from './configuration';
import { createMealFunctions } from './meals';
import { createNotificationFunctions } from './notifications';
import { createPlaceFunctions } from './places';
import type { Mailer } from './services/mailer';
import type { MealAnalyzer } from './services/mealAnalyzer';
import type { PushSender } from './shared/notifyPartner';
import { createTripFunctions } from './trips';
import { createWorkoutFunctions } from './workouts';

/** A `null` service is not configured, which disables its feature. */
export interface FunctionServices {
  pushSender: PushSender;
  mailer: Mailer | null;
  mealAnalyzer: MealAnalyzer | null;
  iceConfiguration: IceConfiguration;
}

/** Returns every function by its deployed name. */
export function createFunctions({
  pushSender,
  mailer,
  mealAnalyzer,
  iceConfiguration,
}: FunctionServices) {
  return {
    ...createAccountFunctions(mailer),
    ...createCallFunctions(pushSender, iceConfiguration),
    ...createChatFunctions(pushSender),
    ...createMealFunctions(mealAnalyzer),
    ...createNotificationFunctions(),
    ...createPlaceFunctions(),
    ...createTripFunctions(),
    ...createWorkoutFunctions(pushSender),
  };
}
