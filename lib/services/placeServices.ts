import type { PlaceServices } from '@/types/places';

import { requestDeviceLocation } from './deviceLocation';
import { createMapLibreView } from './MapLibreView';
import { openDeviceMapsApp } from './mapsApp';
import { createPhotonSearch } from './photonSearch';

export function createPlaceServices(options: {
  mapStyleUrl?: string;
  placeSearchUrl?: string;
}): PlaceServices {
  const { mapStyleUrl, placeSearchUrl } = options;
  return {
    MapView: createMapLibreView(mapStyleUrl),
    placeSearch: placeSearchUrl ? createPhotonSearch(placeSearchUrl) : null,
    requestLocation: requestDeviceLocation,
    openMapsApp: openDeviceMapsApp,
  };
}
