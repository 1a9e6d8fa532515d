import { router } from 'expo-router';

export function openTripForm(params: { editId?: string } = {}): void {
  router.push({ pathname: '/trip-form', params });
}

/** From another tab too, Back leads to the list of trips. */
export function openTripAlbum(tripId: string): void {
  router.push(`/trips/${tripId}`, { withAnchor: true });
}
