import { Map, Marker } from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform, View } from 'react-native';

import { createPlaceServices } from '@/lib/services/placeServices';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const position = { lat: 37.5, lng: 127 };
const STYLE_URL = 'https://tiles.example.test/style.json';

describe('the MapLibre view', () => {
  function renderMap(mapStyleUrl) {
    const { MapView } = createPlaceServices({ mapStyleUrl });
    const markers = [{ ...position, id: 'a', label: 'Pin', view: <View /> }];
    render(<MapView initialCamera={{ ...position, zoom: 10 }} markers={markers} />);
  }
  const getMapProps = () => screen.UNSAFE_getByType(Map).props;

  test('has a plain style that names nothing to download', () => {
    renderMap(undefined);
    expect(getMapProps().mapStyle).toEqual({
      version: 8,
      sources: {},
      layers: [expect.objectContaining({ type: 'background' })],
    });
  });

  test('uses the configured style', () => {
    renderMap(STYLE_URL);
    expect(getMapProps().mapStyle).toBe(STYLE_URL);
  });

  test('falls back to the plain style when the configured one fails', () => {
    renderMap(STYLE_URL);
    act(() => getMapProps().onDidFailLoadingMap());
    expect(getMapProps().mapStyle).toMatchObject({ sources: {} });
  });

  test('gives a marker its longitude first', () => {
    renderMap(undefined);
    expect(screen.UNSAFE_getByType(Marker).props.lngLat).toEqual([127, 37.5]);
  });
});

describe('requestLocation', () => {
  const { requestLocation } = createPlaceServices({});

  test('reports a denial', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await requestLocation()).toEqual({ status: 'denied' });
  });

  test('gives up when no position arrives', async () => {
    jest.useFakeTimers();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = requestLocation();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ status: 'unavailable' });
    jest.useRealTimers();
  });
});

test("the maps link keeps a place's name as text", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await createPlaceServices({}).openMapsApp({ ...position, name: 'Berry & Oat (2F)' });
  const expectedUrls = {
    ios: 'maps://?ll=37.5,127&q=Berry%20%26%20Oat%20(2F)',
    android: 'geo:37.5,127?q=37.5,127(Berry%20%26%20Oat%202F)',
  };
  expect(openUrl).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
