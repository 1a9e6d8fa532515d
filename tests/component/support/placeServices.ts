import { DrawnMap } from '@/dev/fakes/DrawnMap';
import { fakePlaceSearch } from '@/dev/fakes/fakePlaceSearch';

export function createTestPlaceServices() {
  return {
    MapView: DrawnMap,
    placeSearch: fakePlaceSearch,
    requestLocation: jest.fn(async () => ({
      status: 'found',
      coordinates: { lat: 37.5665, lng: 126.978 },
    })),
    openMapsApp: jest.fn(async () => undefined),
  };
}
