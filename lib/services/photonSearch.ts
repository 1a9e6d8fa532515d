// Place search through a Photon server (github.com/komoot/photon), which serves OpenStreetMap data.
import { z } from 'zod';

import type { Coordinates, PlaceDetails, PlaceSearch } from '@/types/places';

const RESULT_LIMIT = 8;
const NEARBY_RADIUS_KM = 1;
const DEFAULT_TIMEOUT_MS = 10_000;

const RESTAURANT_TAGS = [
  'amenity:restaurant',
  'amenity:cafe',
  'amenity:fast_food',
  'amenity:food_court',
  'amenity:ice_cream',
  'amenity:bar',
  'amenity:pub',
  'amenity:biergarten',
  'shop:bakery',
];

const responseSchema = z.object({ features: z.array(z.unknown()) });

const featureSchema = z.object({
  // GeoJSON puts the longitude first.
  geometry: z.object({
    coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]),
  }),
  properties: z.object({
    osm_type: z.string(),
    osm_id: z.number(),
    name: z.string().trim().min(1),
    housenumber: z.string().optional(),
    street: z.string().optional(),
    district: z.string().optional(),
    city: z.string().optional(),
  }),
});

function toPlaceDetails({ geometry, properties }: z.output<typeof featureSchema>): PlaceDetails {
  const { osm_type, osm_id, name, housenumber, street, district, city } = properties;
  const [lng, lat] = geometry.coordinates;
  const streetAddress = street && [housenumber, street].filter(Boolean).join(' ');
  const address = [...new Set([streetAddress, district, city])].filter(Boolean).join(', ');
  return { providerPlaceId: `osm:${osm_type}${osm_id}`, name, address: address || null, lat, lng };
}

/** Skips features that cannot be a place, such as one without a name, and repeated ones. */
function parseResponse(body: unknown): PlaceDetails[] {
  const places = responseSchema.parse(body).features.flatMap((feature) => {
    const { data } = featureSchema.safeParse(feature);
    return data ? [toPlaceDetails(data)] : [];
  });
  return [...new Map(places.map((place) => [place.providerPlaceId, place])).values()];
}

/** Four decimals, about 10 m, are all that the server needs to know. */
function toOriginParameters({ lat, lng }: Coordinates) {
  return { lat: lat.toFixed(4), lon: lng.toFixed(4) };
}

export function createPhotonSearch(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PlaceSearch {
  async function fetchPlaces(endpoint: 'api' | 'reverse', parameters: Record<string, string>) {
    const query = new URLSearchParams({ ...parameters, limit: String(RESULT_LIMIT) });
    for (const tag of RESTAURANT_TAGS) query.append('osm_tag', tag);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const url = `${baseUrl.replace(/\/+$/, '')}/${endpoint}?${query}`;
      const response = await fetch(url, { signal: controller.signal });
      if (!response.ok) {
        throw new Error(`Photon endpoint "/${endpoint}" answered with status ${response.status}`);
      }
      return parseResponse(await response.json());
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    attribution: '© OpenStreetMap contributors',
    searchByText: (text, origin) =>
      fetchPlaces('api', { q: text, ...(origin && toOriginParameters(origin)) }),
    searchNearby: (origin) =>
      fetchPlaces('reverse', { ...toOriginParameters(origin), radius: String(NEARBY_RADIUS_KM) }),
  };
}
