import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPhotonSearch } from '@/lib/services/photonSearch';

const feature = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [126.978, 37.5665] },
  properties: {
    osm_type: 'N',
    osm_id: 42,
    name: 'Noodle Alley',
    housenumber: '7',
    street: 'Eulji-ro',
    district: 'Jung-gu',
    city: 'Seoul',
  },
};
const origin = { lat: 37.566512345, lng: 126.978 };

let server;

/** Starts a mock Photon server. Without `body`, it never answers. */
async function startServer({ body, status = 200, timeoutMs = undefined }) {
  const requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(new URL(request.url, 'http://127.0.0.1'));
    if (body) response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}/photon/`;
  return { search: createPhotonSearch(baseUrl, timeoutMs), requestUrls };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a feature becomes a place, with the longitude read first', async () => {
  const { search } = await startServer({ body: { features: [feature] } });
  expect(await search.searchByText('noodle', null)).toEqual([
    {
      providerPlaceId: 'osm:N42',
      name: 'Noodle Alley',
      address: '7 Eulji-ro, Jung-gu, Seoul',
      lat: 37.5665,
      lng: 126.978,
    },
  ]);
});

test('the text is sent as one parameter, whatever it contains', async () => {
  const { search, requestUrls } = await startServer({ body: { features: [] } });
  await search.searchByText('만두 & limit=1#', null);
  expect(requestUrls[0].pathname).toBe('/photon/api');
  expect(requestUrls[0].searchParams.get('q')).toBe('만두 & limit=1#');
});

test('the origin is rounded to about 10 m', async () => {
  const { search, requestUrls } = await startServer({ body: { features: [] } });
  await search.searchByText('noodle', origin);
  expect(Object.fromEntries(requestUrls[0].searchParams)).toMatchObject({
    lat: '37.5665',
    lon: '126.9780',
  });
});

test('a nearby search asks the reverse endpoint for restaurants', async () => {
  const { search, requestUrls } = await startServer({ body: { features: [] } });
  await search.searchNearby(origin);
  expect(requestUrls[0].pathname).toBe('/photon/reverse');
  expect(requestUrls[0].searchParams.getAll('osm_tag')).toContain('amenity:restaurant');
});

test('unnamed and repeated features are skipped', async () => {
  const unnamed = { ...feature, properties: { osm_type: 'W', osm_id: 1 } };
  const { search } = await startServer({ body: { features: [unnamed, feature, feature] } });
  expect(await search.searchByText('noodle', null)).toHaveLength(1);
});

test.each([
  ['an error status', { body: { message: 'overloaded' }, status: 503 }, /status 503/],
  ['a body that is not GeoJSON', { body: { results: [] } }, /features/],
  ['no answer within the timeout', { body: undefined, timeoutMs: 50 }, /abort/],
])('%s rejects', async (_, options, expectedMessage) => {
  const { search } = await startServer(options);
  await expect(search.searchByText('noodle', null)).rejects.toMatchObject({
    message: expect.stringMatching(expectedMessage),
  });
});
