import type { PlaceServices } from '@/types/places';

import type { Runtime } from './runtime';

export function createDevPlaceServices(_runtime: Runtime): PlaceServices {
  return {};
}
