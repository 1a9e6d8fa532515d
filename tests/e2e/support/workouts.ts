import { getField, openTab, tapButton } from './fixtures';

export async function logWorkout(page, minutes = '32') {
  await openTab(page, 'workouts');
  await tapButton(page, 'Add workout');
  await getField(page, 'Minutes').fill(minutes);
  await tapButton(page, 'Save');
}
