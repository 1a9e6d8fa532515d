import type { ReminderServices } from '@/types/reminders';

import { recordingReminderScheduler } from '../fakes/recordingReminderScheduler';
import type { Runtime } from './runtime';

type ProductionModule = typeof import('@/lib/services/reminderServices');

export function createDevReminderServices(runtime: Runtime): ReminderServices {
  if (runtime !== 'developmentBuild') return { reminderScheduler: recordingReminderScheduler };
  const production: ProductionModule = require('@/lib/services/reminderServices');
  return production.createReminderServices();
}
