import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useFeedbackStore } from '@/lib/stores/feedbackStore';
import { saveVerification } from '@/lib/stores/placeActions';

import { createPlaceDocuments } from './support/placeRecords';
import { chooseSheetAction, pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline, today } from './support/renderApp';

const ownVisit = { userId: 'me', score: 5 };
const partnerVisit = { userId: 'partner', score: 4 };

async function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

function renderPlace(url, visits, { prepare = undefined, ...overrides } = {}) {
  return renderApp(url, { documents: createPlaceDocuments('a', visits, overrides), prepare });
}

const twoPlaces = {
  ...createPlaceDocuments('a', [ownVisit, partnerVisit]),
  ...createPlaceDocuments('b', [], { name: 'Little Fig', lat: 37.6 }),
};

describe('the guide', () => {
  test('invites the first place when it is empty', async () => {
    await renderApp('/places');
    expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  });

  test.each([
    ['offline', 'Loading'],
    ['refusing', 'Try again'],
  ])('shows, while the server is %s, "%s"', async (mode, label) => {
    await renderApp('/places', { prepare: ({ database }) => database.setMode(mode, '/places') });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each([
    ['Want to try', []],
    ['Waiting for partner', [ownVisit]],
    ['Verify your visit', [partnerVisit]],
    ['Great', [ownVisit, partnerVisit]],
    [
      'Not recommended',
      [
        { ...ownVisit, score: 1 },
        { ...partnerVisit, score: 2 },
      ],
    ],
  ])('shows the badge "%s"', async (badge, visits) => {
    await renderPlace('/places', visits);
    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('filters by grade', async () => {
    await renderApp('/places', { documents: twoPlaces });
    await pressControl('Filter');
    await chooseOption('Great · 1');
    expect(screen.getByText('Corner Bistro')).toBeOnTheScreen();
    expect(screen.queryByText('Little Fig')).toBeNull();
  });

  test('says so when a search matches nothing', async () => {
    await renderApp('/places', { documents: twoPlaces });
    await pressControl('Search');
    fireEvent.changeText(screen.getByLabelText('Search your guide'), 'sushi');
    expect(screen.getByText('No places match')).toBeOnTheScreen();
  });

  test('includes a place beyond the first 500', async () => {
    const newerPlaces = Array.from({ length: 500 }, (_, index) =>
      createPlaceDocuments(`new${index}`, [], { createdAt: 2 }),
    );
    const oldestPlace = createPlaceDocuments('a', [partnerVisit], { name: 'Oldest' });
    await renderApp('/places', { documents: Object.assign(oldestPlace, ...newerPlaces) });
    await flushUpdates();
    expect(screen.getByText('Oldest')).toBeOnTheScreen();
  });

  async function queueOwnVerification() {
    const { database } = await renderPlace('/places', [partnerVisit]);
    act(() => database.setMode('offline', '/placeVerifications'));
    const place = database.records.get(`couples/${COUPLE_ID}/places/a`);
    await act(() =>
      saveVerification(place, { score: 5, visitedOn: today, comment: null, photo: 'photo' }),
    );
  }

  test('grades a place while its verification is still in the outbox', async () => {
    await queueOwnVerification();
    expect(screen.getByText('Great')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('celebrates a new grade', async () => {
    await queueOwnVerification();
    expect(useFeedbackStore.getState().celebration).toMatchObject({ title: 'great' });
  });
});

describe('the map', () => {
  async function showMap(documents) {
    await renderApp('/places', { documents });
    await chooseOption('Map');
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
  }

  test('opens a preview card for a pin', async () => {
    await showMap(twoPlaces);
    await pressControl('Little Fig, Want to try');
    expect(screen.getByTestId('place-card')).toHaveTextContent(/Little Fig/);
  });

  test('previews places at one position in turn', async () => {
    await showMap({
      ...createPlaceDocuments('a'),
      ...createPlaceDocuments('b', [], { name: 'Upstairs', createdAt: 0 }),
    });
    await pressControl('2 places');
    await pressControl('2 places');
    expect(screen.getByTestId('place-card')).toHaveTextContent(/Upstairs/);
  });
});

describe('a place', () => {
  test('lists a superseded visit as an earlier one', async () => {
    await renderPlace('/places/a', [{ ...ownVisit, comment: 'Long queue' }, ownVisit]);
    expect(screen.getByText('Earlier visits')).toBeOnTheScreen();
    expect(screen.getByText('Long queue')).toBeOnTheScreen();
  });

  test("offers no edit of the partner's visit", async () => {
    await renderPlace('/places/a', [partnerVisit]);
    expect(screen.getByLabelText('Score 4 out of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit visit/ })).toBeNull();
  });

  test('shows its scores offline before its visits have loaded', async () => {
    await renderPlace('/places/a', [partnerVisit], {
      prepare: ({ database }) => database.setMode('offline', '/placeVerifications'),
    });
    setOffline();
    expect(screen.getByLabelText('Score 4 out of 5')).toBeOnTheScreen();
    expect(screen.getByText(/Comments and earlier visits load/)).toBeOnTheScreen();
  });

  test('opens in the maps app', async () => {
    const { openMapsApp } = await renderPlace('/places/a', []);
    await pressControl('Open in Maps');
    expect(openMapsApp).toHaveBeenCalledWith(expect.objectContaining({ lat: 37.5, lng: 127 }));
  });

  test("says why it cannot be deleted with the partner's visit", async () => {
    await renderPlace('/places/a', [partnerVisit]);
    await pressControl('Place options');
    await chooseSheetAction('Delete place');
    expect(useFeedbackStore.getState().toast.message).toMatch(/^Jun has verified a visit here/);
  });

  test('says so when it has been deleted', async () => {
    await renderApp('/places/deleted');
    expect(screen.getByText("This place isn't here anymore")).toBeOnTheScreen();
  });
});

describe('the verification form', () => {
  test.each(['Choose a score from 1 to 5.', 'Add a photo from your visit.'])(
    'blocks an empty save with "%s"',
    async (message) => {
      await renderPlace('/verification-form?placeId=a', []);
      await pressControl('Save');
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test('sends only the changed field of an edit', async () => {
    const { database } = await renderPlace('/verification-form?placeId=a&editId=a-visit-0', [
      ownVisit,
    ]);
    const write = jest.spyOn(database, 'write');
    await chooseOption('3, It was fine');
    await pressControl('Save');
    expect(write.mock.calls.map(([{ fields }]) => fields)).toEqual([{ score: 3 }]);
  });
});
