import { formatCoordinates } from '@/lib/domain/coordinates';
import { requestDeviceLocation } from '@/lib/services/deviceLocation';
import { openDeviceMapsApp } from '@/lib/services/mapsApp';
import { showToast } from '@/lib/stores/feedbackStore';
import type { PlaceDetails, PlaceServices } from '@/types/places';

import { DrawnMap } from '../fakes/DrawnMap';
import { fakePlaceSearch } from '../fakes/fakePlaceSearch';
import type { Runtime } from './runtime';

/** MapLibre throws at import without its native module. */
function loadMapLibreView() {
  const {
    createMapLibreView,
  }: typeof import('@/lib/services/MapLibreView') = require('@/lib/services/MapLibreView');
  return createMapLibreView(process.env.EXPO_PUBLIC_MAP_STYLE_URL || undefined);
}

async function describeMapsLink(place: PlaceDetails) {
  const { lat, lng } = formatCoordinates(place);
  showToast({ message: `On a phone, this opens the maps app at ${lat}, ${lng}.` });
}

export function createDevPlaceServices(runtime: Runtime): PlaceServices {
  return {
    MapView: runtime === 'developmentBuild' ? loadMapLibreView() : DrawnMap,
    placeSearch: fakePlaceSearch,
    requestLocation: requestDeviceLocation,
    openMapsApp: runtime === 'browser' ? describeMapsLink : openDeviceMapsApp,
  };
}
