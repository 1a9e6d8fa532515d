import { act } from 'expo-router/testing-library';

import { addCalendarDays } from '@/lib/domain/calendar';

import { COUPLE_ID, flushUpdates, today } from './renderApp';

/** Runs `change` and lets the app react to it. */
export async function applyChange(change) {
  await act(async () => change());
  await flushUpdates();
}

/** Changes fields of the document at `path` as the server would. */
export function changeDocument(database, path, fields) {
  database.setDocument(path, { ...database.records.get(path), ...fields });
}

/** Moves the start date so that today is day `dayCount`. Returns the start date. */
export function setDayCount(database, dayCount) {
  const startDate = addCalendarDays(today, 1 - dayCount);
  changeDocument(database, `couples/${COUPLE_ID}`, { startDate });
  return startDate;
}
