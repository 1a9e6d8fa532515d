import { parseCoordinatePair } from '@/lib/domain/coordinates';
import { createGuideRows, filterPlaces } from '@/lib/domain/placeGuide';
import { findDuplicatePlace, getPlaceChanges, placeFormSchema } from '@/lib/domain/places';
import { deriveGradeFields } from '@/lib/domain/placeVisits';

function createPlace(name, scores = {}, overrides = {}) {
  const visits = Object.entries(scores).map(([userId, score]) => [
    userId,
    { score, visitedOn: '2027-01-05', createdAt: 1 },
  ]);
  const details = { providerPlaceId: null, name, address: null, lat: 37.5, lng: 127 };
  return {
    ...details,
    ...deriveGradeFields(Object.fromEntries(visits)),
    createdAt: 1,
    ...overrides,
  };
}

describe('parseCoordinatePair', () => {
  test.each([
    ['37.5665, 126.9780', 37.5665, 126.978],
    ['37.5665,126.978', 37.5665, 126.978],
    [' (37.5665 126.978)\n', 37.5665, 126.978],
    ['37,5665; 126,978', 37.5665, 126.978],
    ['37,5665, 126,978', 37.5665, 126.978],
    ['３７.５，１２７.０', 37.5, 127],
    ['−33.85, −70.6', -33.85, -70.6],
    ['33.85° S, 70.6° W', -33.85, -70.6],
    [`37°30'00.0"N 126°45'00.0"E`, 37.5, 126.75],
    ['37°30′N 126°45′E', 37.5, 126.75],
    ['geo:37.5665,126.978?z=15', 37.5665, 126.978],
    ['https://maps.example/?ll=37.5665%2C126.978&q=Cafe', 37.5665, 126.978],
    ['https://maps.example/place/Cafe/@37.1,126.1,17z/data=!3d37.5665!4d126.978', 37.5665, 126.978],
  ])('reads %j', (text, lat, lng) => expect(parseCoordinatePair(text)).toEqual({ lat, lng }));

  test.each(['37,5665', '37.5665', "37° 30' N", '126.9° E, 37.5° N', '1.5, 2.5, 3.5', 'Seoul', ''])(
    'finds no pair in %j',
    (text) => expect(parseCoordinatePair(text)).toBeNull(),
  );
});

describe('placeFormSchema', () => {
  const parseForm = (values) =>
    placeFormSchema.safeParse({
      providerPlaceId: null,
      name: 'Cafe',
      address: '',
      lat: '1',
      lng: '2',
      ...values,
    });

  test.each([
    ['lat', '90.1', 'Enter a latitude from -90 to 90.'],
    ['lng', '-181', 'Enter a longitude from -180 to 180.'],
    ['lat', '', 'Enter the latitude as a number, like 37.5665.'],
    ['lng', '12 N', 'Enter the longitude as a number, like 126.978.'],
    ['name', '  ', 'Enter the name of the place.'],
    ['name', 'x'.repeat(101), 'Keep it to 100 characters or fewer.'],
  ])('gives %s %j a field error', (field, text, message) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test('reads a decimal comma', () => expect(parseForm({ lat: '37,5' }).data.lat).toBe(37.5));

  test('splits a pair that was typed into the latitude', () => {
    expect(parseForm({ lat: '37.5, 126.9', lng: '' }).data).toMatchObject({
      lat: 37.5,
      lng: 126.9,
    });
  });
});

describe('findDuplicatePlace', () => {
  const place = createPlace('Café Lumière', {}, { providerPlaceId: 'osm:N1' });

  test.each([
    ['the same provider ID', { name: 'Renamed', providerPlaceId: 'osm:N1', lat: 0 }, place],
    ['the same name 89 m away', { name: 'cafe lumiere', lat: 37.5008 }, place],
    ['the same name 111 m away', { name: 'Café Lumière', lat: 37.501 }, undefined],
    ['another name at the same spot', { name: 'Next Door' }, undefined],
  ])('judges %s', (_, fields, expected) => {
    expect(findDuplicatePlace([place], createPlace('', {}, fields))).toBe(expected);
  });
});

describe('getPlaceChanges', () => {
  const place = createPlace('Cafe');

  test('omits unchanged fields', () => {
    expect(getPlaceChanges(place, { ...place, name: 'Bar' })).toEqual({ name: 'Bar' });
  });

  test('sends both coordinates when one changes', () => {
    expect(getPlaceChanges(place, { ...place, lat: 1 })).toEqual({ lat: 1, lng: 127 });
  });
});

describe('the guide', () => {
  const places = [
    createPlace('Midnight Taco', { me: 1, partner: 2 }),
    createPlace('Café Lumière', {}, { address: 'Seochon' }),
    createPlace("Berry's", { me: 4 }),
    createPlace('달빛 만두', { me: 4, partner: 4 }),
    createPlace('Stone Pot', { me: 5, partner: 5 }),
    createPlace('Morning Table', { partner: 5 }),
  ];
  const listMatches = (filter) =>
    filterPlaces(places, 'me', { text: '', status: null, ...filter }).map(({ name }) => name);

  test('leads with the places that wait for the user, then the best grades', () => {
    expect(createGuideRows(places, 'me').map((row) => row.name ?? row)).toEqual([
      ...['Your turn', 'Morning Table'],
      ...['Our guide', 'Stone Pot', '달빛 만두', "Berry's"],
      ...['Up next', 'Café Lumière'],
      ...['Not for us', 'Midnight Taco'],
    ]);
  });

  test.each([
    ['CAFE', 'Café Lumière'],
    ['seochon lumi', 'Café Lumière'],
    ['berry’s', "Berry's"],
    ['달빛만ㄷ', '달빛 만두'],
  ])('a search for %j finds %s', (text, name) => expect(listMatches({ text })).toEqual([name]));

  test('the Not recommended filter leaves out places that only lack a verification', () => {
    expect(listMatches({ status: 'none' })).toEqual(['Midnight Taco']);
  });
});
