import { summarizeVerifications } from '@/lib/domain/placeVisits';

import { COUPLE_ID, today } from './renderApp';

/** Returns the documents of place `id` and its `visits`, with the fields that the server derives. */
export function createPlaceDocuments(id, visits = [], overrides = {}) {
  const verifications = visits.map((visit, index) => ({
    id: `${id}-visit-${index}`,
    placeId: id,
    photoPath: `couples/${COUPLE_ID}/media/${id}-photo-${index}`,
    comment: null,
    visitedOn: today,
    createdAt: index,
    ...visit,
  }));
  return {
    [`places/${id}`]: {
      coupleId: COUPLE_ID,
      providerPlaceId: null,
      name: 'Corner Bistro',
      address: null,
      lat: 37.5,
      lng: 127,
      createdBy: 'me',
      createdAt: 1,
      ...summarizeVerifications(verifications),
      ...overrides,
    },
    ...Object.fromEntries(
      verifications.map((fields) => [`placeVerifications/${fields.id}`, fields]),
    ),
  };
}
