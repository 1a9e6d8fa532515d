import { router } from 'expo-router';

export function openPlace(placeId: string): void {
  router.push(`/places/${placeId}`);
}

/** Without `editId`, the form adds a place. */
export function openPlaceForm(params: { editId?: string } = {}): void {
  router.push({ pathname: '/place-form', params });
}

/** `editId` names one of the user's own verifications of the place. */
export function openVerificationForm(params: { placeId: string; editId?: string }): void {
  router.push({ pathname: '/verification-form', params });
}
