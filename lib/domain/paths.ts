export type CoupleCollection =
  | 'workouts'
  | 'cheers'
  | 'streak'
  | 'meals'
  | 'messages'
  | 'presence'
  | 'calls'
  | 'places'
  | 'placeVerifications'
  | 'trips'
  | 'tripPhotos'
  | 'media';

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getCouplePath(coupleId: string): string {
  return `couples/${coupleId}`;
}

export function getCollectionPath(coupleId: string, collection: CoupleCollection): string {
  return `${getCouplePath(coupleId)}/${collection}`;
}

export function getRecordPath(coupleId: string, collection: CoupleCollection, id: string): string {
  return `${getCollectionPath(coupleId, collection)}/${id}`;
}

export function getStreakPath(coupleId: string): string {
  return getRecordPath(coupleId, 'streak', 'summary');
}

export function splitRecordPath(path: string): { collectionPath: string; id: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}
