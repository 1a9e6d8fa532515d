// The guide's order, sections and filters. They run on the phone, over every loaded place.
import type { Place, PlaceStatus } from '@/types/places';

import { getLatestVisit, getPlaceStatus, normalizeSearchText } from './places';

export interface GuideFilter {
  text: string;
  status: PlaceStatus | null;
}

export const EMPTY_GUIDE_FILTER: GuideFilter = { text: '', status: null };

const SECTIONS: { title: string; statuses: PlaceStatus[] }[] = [
  { title: 'Your turn', statuses: ['yourTurn'] },
  { title: 'Our guide', statuses: ['three', 'two', 'one', 'waiting'] },
  { title: 'Up next', statuses: ['wantToTry'] },
  { title: 'Not for us', statuses: ['none'] },
];

export const PLACE_STATUSES = SECTIONS.flatMap(({ statuses }) => statuses);

/** A section title, or a place. */
export type GuideRow = string | Place;

/** Every word of `filter.text` has to occur in the place's name or address. */
export function filterPlaces(places: Place[], userId: string, filter: GuideFilter): Place[] {
  const words = filter.text.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return places.filter((place) => {
    if (filter.status && getPlaceStatus(place, userId) !== filter.status) return false;
    return words.every((word) =>
      [place.name, place.address ?? ''].some((text) => normalizeSearchText(text).includes(word)),
    );
  });
}

function sortByLatestActivity(places: Place[]): Place[] {
  return places
    .map((place) => ({ place, visitTime: Date.parse(getLatestVisit(place)?.visitedOn ?? '') || 0 }))
    .sort(
      (first, second) =>
        second.visitTime - first.visitTime || second.place.createdAt - first.place.createdAt,
    )
    .map(({ place }) => place);
}

/** Leads with the places that wait for `userId`. Within a status, the latest visit is first. */
export function createGuideRows(places: Place[], userId: string): GuideRow[] {
  const sortedPlaces = sortByLatestActivity(places);
  return SECTIONS.flatMap(({ title, statuses }) => {
    const sectionPlaces = statuses.flatMap((status) =>
      sortedPlaces.filter((place) => getPlaceStatus(place, userId) === status),
    );
    return sectionPlaces.length > 0 ? [title, ...sectionPlaces] : [];
  });
}
