import { calculateDistanceMeters } from '@/lib/domain/distance';
import { normalizeSearchText } from '@/lib/domain/places';
import type { Coordinates, PlaceDetails, PlaceSearch } from '@/types/places';

/** Searching for this text fails, to show the error state. */
export const FAILING_SEARCH_TEXT = 'error';

const RESULT_LIMIT = 6;

const RESTAURANTS: [name: string, address: string, lat: number, lng: number][] = [
  ['Morning Table', 'Yeonnam, Seoul', 37.5627, 126.9237],
  ['Stone Pot House', 'Bukchon, Seoul', 37.5896, 126.9836],
  ['Noodle Alley', 'Euljiro, Seoul', 37.5661, 126.9961],
  ['Berry & Oat', 'Seongsu, Seoul', 37.5446, 127.0459],
  ['Harbor Grill', 'Aewol, Jeju', 33.4628, 126.3095],
  ['Little Fig', 'Hannam, Seoul', 37.5384, 127.0004],
  ['달빛 만두', 'Mangwon, Seoul', 37.5459, 126.9064],
  ['Midnight Taco', 'Sinchon, Seoul', 37.5481, 126.9568],
  ['Café Lumière', 'Seochon, Seoul', 37.5993, 126.9498],
  ['The Copper Kettle', 'Hyehwa, Seoul', 37.5922, 127.0219],
  ['Noodle Moon', '18 Lantern Lane, Insadong, Seoul', 37.5743, 126.9849],
  ['Cold Noodle Club', '5 Willow Street, Mapo, Seoul', 37.5419, 126.9465],
  ['Paper Crane Sushi', '41 Gingko Road, Jeongdong, Seoul', 37.5657, 126.9731],
  ['Two Spoons', '2 Market Row, Myeongdong, Seoul', 37.5636, 126.9827],
  ['Ember Pizza', '77 Hill Road, Itaewon, Seoul', 37.5345, 126.9946],
  ['할머니 손칼국수', '9 Well Street, Jongno, Seoul', 37.5704, 126.9921],
];

export const fictionalRestaurants: PlaceDetails[] = RESTAURANTS.map(
  ([name, address, lat, lng], index) => ({
    providerPlaceId: `sample:${index}`,
    name,
    address,
    lat,
    lng,
  }),
);

function selectNearest(places: PlaceDetails[], origin: Coordinates | null): PlaceDetails[] {
  const getDistance = (place: PlaceDetails) =>
    origin ? calculateDistanceMeters(origin, place) : 0;
  return [...places]
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, RESULT_LIMIT);
}

export const fakePlaceSearch: PlaceSearch = {
  attribution: 'Fictional sample restaurants',
  async searchByText(text, origin) {
    if (text === FAILING_SEARCH_TEXT) throw new Error(`Simulated failure for text "${text}"`);
    const matches = fictionalRestaurants.filter(({ name, address }) =>
      normalizeSearchText(`${name}${address}`).includes(normalizeSearchText(text)),
    );
    return selectNearest(matches, origin);
  },
  searchNearby: async (origin) => selectNearest(fictionalRestaurants, origin),
};
