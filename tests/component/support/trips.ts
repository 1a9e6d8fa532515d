import { COUPLE_ID } from './renderApp';

export const trip = {
  coupleId: COUPLE_ID,
  title: 'Jeju',
  startDate: '2020-10-09',
  endDate: '2020-10-12',
  description: null,
  coverPhotoId: null,
  coverPath: null,
  photoCount: 0,
  monthDays: [],
  createdBy: 'me',
  createdAt: 1,
};

/** The photo at `index` in the album of the trip `a`. */
export function createPhoto(index, uploaderId) {
  return {
    tripId: 'a',
    uploaderId,
    path: `couples/${COUPLE_ID}/media/${index}`,
    caption: null,
    takenAt: null,
    takenOn: null,
    createdAt: index,
  };
}
