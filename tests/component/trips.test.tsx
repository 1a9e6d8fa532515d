import { act, fireEvent, screen } from 'expo-router/testing-library';

import { chooseSheetAction, pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline } from './support/renderApp';
import { createPhoto, trip } from './support/trips';

const TRIP_PATH = `couples/${COUPLE_ID}/trips/a`;

function renderAlbum(uploaderIds = [], options = {}) {
  const photos = uploaderIds.map((id, index) => [`tripPhotos/${index}`, createPhoto(index, id)]);
  return renderApp('/trips/a', {
    documents: { 'trips/a': { ...trip, photoCount: photos.length }, ...Object.fromEntries(photos) },
    ...options,
  });
}

const setMode = (mode, pathPart) => ({
  prepare: ({ database }) => database.setMode(mode, pathPart),
});

describe('the list', () => {
  test('invites the first trip', async () => {
    await renderApp('/trips');
    expect(screen.getByRole('button', { name: 'Add a trip' })).toBeOnTheScreen();
  });

  test('shows a skeleton while it loads', async () => {
    await renderApp('/trips', setMode('offline', '/trips'));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows an error when it is refused', async () => {
    await renderApp('/trips', setMode('refusing', '/trips'));
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test("shows a card's dates and count without reading its photos", async () => {
    await renderApp('/trips', {
      documents: { 'trips/a': { ...trip, photoCount: 48 } },
      ...setMode('refusing', '/tripPhotos'),
    });
    expect(screen.getByText('Oct 9 – 12, 2020 · 48 photos')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('opens the album of a new trip', async () => {
    await renderApp('/trips');
    await pressControl('Add trip');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Kyoto');
    await pressControl('Save');
    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('sends only the edited field', async () => {
    const { database } = await renderApp('/trip-form?editId=a', { documents: { 'trips/a': trip } });
    const write = jest.spyOn(database, 'write');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Udo');
    await pressControl('Save');
    expect(write.mock.calls).toEqual([
      [{ kind: 'update', path: TRIP_PATH, fields: { title: 'Udo' } }],
    ]);
  });
});

describe('the album', () => {
  test('of a deleted trip says so', async () => {
    await renderApp('/trips/deleted');
    expect(screen.getByText("This trip isn't here anymore")).toBeOnTheScreen();
  });

  test('of a trip beyond the first page opens', async () => {
    const laterTrips = Array.from({ length: 35 }, (_, index) => [
      `trips/${index}`,
      { ...trip, title: 'Later', startDate: '2021-01-01', endDate: '2021-01-01' },
    ]);
    await renderApp('/trips/a', {
      documents: { ...Object.fromEntries(laterTrips), 'trips/a': trip },
    });
    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });

  test('that never loaded says so when offline', async () => {
    await renderAlbum(['me'], setMode('offline', '/tripPhotos'));
    setOffline();
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  test('shows an error when its photos are refused', async () => {
    await renderAlbum(['me'], setMode('refusing', '/tripPhotos'));
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('says that it is full instead of opening the picker', async () => {
    await renderAlbum(Array(300).fill('me'));
    await pressControl('Add photos');
    expect(screen.getByText(/^This album is full/)).toBeOnTheScreen();
  });

  test('offers Settings when the camera is denied', async () => {
    const { photoPicker, openSystemSettings } = await renderAlbum();
    photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressControl('Add photos');
    await chooseSheetAction('Take a photo');
    expect(openSystemSettings).toHaveBeenCalled();
  });

  test("explains that the partner's photos prevent its deletion", async () => {
    await renderAlbum(['partner']);
    await pressControl('Trip options');
    await chooseSheetAction('Delete trip');
    expect(screen.getByText(/^This album holds photos from Jun/)).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test("offers the partner's photo only as a cover", async () => {
    await renderAlbum(['partner']);
    await pressControl('Photo 1');
    expect(screen.getByRole('button', { name: 'Set as cover' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove|caption/ })).toBeNull();
  });

  test('stays on its photo when an earlier one is removed', async () => {
    const { database } = await renderAlbum(['partner', 'me', 'partner']);
    await pressControl('Photo 2');
    act(() => database.deleteDocument(`couples/${COUPLE_ID}/tripPhotos/0`));
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Add caption' })).toBeOnTheScreen();
  });

  test('keeps a caption that is too long, with an error', async () => {
    await renderAlbum(['me']);
    await pressControl('Photo 1');
    await pressControl('Add caption');
    fireEvent.changeText(screen.getByLabelText('Caption'), 'x'.repeat(201));
    await pressControl('Save caption');
    expect(screen.getByText('Keep it to 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('x'.repeat(201));
  });
});
