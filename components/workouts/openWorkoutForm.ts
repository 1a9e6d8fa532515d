import { router } from 'expo-router';

/** `editId` edits the user's own workout; `copyId` prefills a new one from the partner's. */
export function openWorkoutForm(params: { editId?: string; copyId?: string } = {}): void {
  router.push({ pathname: '/workout-form', params });
}
