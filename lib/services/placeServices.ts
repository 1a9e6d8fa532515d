import type { PlaceServices } from '@/types/places';

export function createPlaceServices(_options: {
  mapStyleUrl?: string;
  placeSearchUrl?: string;
}): PlaceServices {
  return {};
}
