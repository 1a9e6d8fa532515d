import { formatCalendarDate } from '@/lib/domain/calendar';
import type { MissingPhoto } from '@/types/export';
import type { CalendarDate } from '@/types/records';

const photoKindLabels = {
  profiles: 'Profile photo',
  workouts: 'Workout photo',
  meals: 'Meal photo',
  chat: 'Chat photo',
  places: 'Place photo',
  trips: 'Trip photo',
};

export interface PhotoMetadata {
  /** Also the photo's directory in the ZIP. */
  kind: keyof typeof photoKindLabels;
  date: CalendarDate;
  authorName: string;
}

export interface IndexedPhoto extends PhotoMetadata {
  photoPath: string;
  file: string;
  isWritten: boolean;
}

export type PhotoIndex = ReturnType<typeof createPhotoIndex>;

export function describePhoto({ kind, authorName, date }: PhotoMetadata): string {
  return `${photoKindLabels[kind]} by ${authorName}, ${formatCalendarDate(date)}`;
}

/** Maps the media path of each exported photo to its file in the ZIP. It holds no bytes. */
export function createPhotoIndex() {
  const photosByPath = new Map<string, IndexedPhoto>();
  const listPhotos = () => [...photosByPath.values()];

  return {
    listPhotos,
    countPhotos: () => photosByPath.size,
    findPhoto: (photoPath: string) => photosByPath.get(photoPath),

    /** Returns the photo's file. Its name has a sequence number and no text from a user. */
    addPhoto(photoPath: string, details: PhotoMetadata): string {
      const sequenceNumber = String(photosByPath.size + 1).padStart(5, '0');
      const file = `photos/${details.kind}/${details.date}_${sequenceNumber}.jpg`;
      const photo = photosByPath.get(photoPath) ?? {
        ...details,
        photoPath,
        file,
        isWritten: false,
      };
      photosByPath.set(photoPath, photo);
      return photo.file;
    },

    listMissingPhotos: (): MissingPhoto[] =>
      listPhotos()
        .filter(({ isWritten }) => !isWritten)
        .map((photo) => ({ file: photo.file, description: describePhoto(photo) })),
  };
}
