import { fireEvent, screen } from 'expo-router/testing-library';

import { FAILING_SEARCH_TEXT } from '@/dev/fakes/fakePlaceSearch';

import { createPlaceDocuments } from './support/placeRecords';
import { pressControl } from './support/interactions';
import { flushUpdates, renderApp, setOffline } from './support/renderApp';

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates(400);
  await flushUpdates();
}

async function savePlace(coordinates = '37.5, 127.0') {
  await enterText('Name', 'Corner Bistro');
  await enterText('Latitude', coordinates);
  await pressControl('Save');
}

const listPlaces = (database) =>
  [...database.records.values()].filter(({ documentPath }) => documentPath.includes('/places/'));

test('a pasted pair fills both coordinates', async () => {
  await renderApp('/place-form');
  await enterText('Latitude', '37.5665, 126.9780');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('37.5665');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('126.978');
});

test('a pair typed one key at a time is saved whole', async () => {
  const { database } = await renderApp('/place-form');
  await enterText('Name', 'Corner Bistro');
  for (const character of '37.5, 126.9') {
    const field = screen.getByLabelText('Latitude');
    fireEvent.changeText(field, field.props.value + character);
  }
  await pressControl('Save');
  expect(listPlaces(database)).toMatchObject([{ lat: 37.5, lng: 126.9 }]);
});

test('a latitude out of range gets a field error', async () => {
  await renderApp('/place-form');
  await savePlace('126.978, 37.5665');
  expect(screen.getByText('Enter a latitude from -90 to 90.')).toBeOnTheScreen();
});

test('a search result is saved with its provider ID', async () => {
  const { database } = await renderApp('/place-form');
  await enterText('Search restaurants', 'ember');
  await pressControl(/Ember Pizza/);
  await pressControl('Save');
  expect(listPlaces(database)).toMatchObject([
    { name: 'Ember Pizza', providerPlaceId: 'sample:14', lat: 37.5345 },
  ]);
});

test('a search without results carries its text into the name', async () => {
  await renderApp('/place-form');
  await enterText('Search restaurants', 'Secret Supper');
  await pressControl(/^Nothing found/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Secret Supper');
});

test('a failed search offers another attempt', async () => {
  await renderApp('/place-form');
  await enterText('Search restaurants', FAILING_SEARCH_TEXT);
  expect(screen.getByRole('button', { name: /^Search isn't working/ })).toBeOnTheScreen();
});

test('a search offline says that it needs a connection', async () => {
  await renderApp('/place-form');
  setOffline();
  await enterText('Search restaurants', 'noodle');
  expect(screen.getByText(/^Search needs a connection/)).toBeOnTheScreen();
});

test('without a search server the form says so', async () => {
  await renderApp('/place-form', {
    prepare: (services) => Object.assign(services, { placeSearch: null }),
  });
  expect(screen.getByText(/^Place search isn't set up/)).toBeOnTheScreen();
});

test('opening the form does not ask for the location', async () => {
  const { requestLocation } = await renderApp('/place-form');
  expect(requestLocation).not.toHaveBeenCalled();
});

test('a nearby search shows distances', async () => {
  await renderApp('/place-form');
  await pressControl('Search near me');
  await flushUpdates();
  expect(screen.getByText(/^440 m · 41 Gingko Road/)).toBeOnTheScreen();
});

test('a denied location leaves manual entry working', async () => {
  const { database, requestLocation } = await renderApp('/place-form');
  requestLocation.mockResolvedValue({ status: 'denied' });
  await pressControl("I'm here");
  expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
  await savePlace();
  expect(listPlaces(database)).toHaveLength(1);
});

test('a duplicate opens the existing place instead of being added', async () => {
  const { database } = await renderApp('/place-form', { documents: createPlaceDocuments('a') });
  await savePlace();
  expect(screen).toHavePathname('/places/a');
  expect(listPlaces(database)).toHaveLength(1);
});

test('a search result that is in the guide opens the existing place', async () => {
  const documents = createPlaceDocuments('a', [], { providerPlaceId: 'sample:14' });
  await renderApp('/place-form', { documents });
  await enterText('Search restaurants', 'ember');
  await pressControl(/In your guide/);
  expect(screen).toHavePathname('/places/a');
});

test('choosing a search result clears the errors of the fields that it fills', async () => {
  await renderApp('/place-form');
  await pressControl('Save');
  expect(screen.getAllByText(/^Enter the/)).toHaveLength(3);
  await enterText('Search restaurants', 'ember');
  await pressControl(/Ember Pizza/);
  expect(screen.queryAllByText(/^Enter the/)).toEqual([]);
});
