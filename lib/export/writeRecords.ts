import { toCalendarDate } from '@/lib/domain/calendar';
import { getMember } from '@/lib/domain/couple';
import type { CoupleCollection } from '@/lib/domain/paths';
import { createExportQuery } from '@/lib/firestore/export';
import { fetchPages } from '@/lib/firestore/fetchPages';
import type { Member, User } from '@/types/account';
import type { Message } from '@/types/chat';
import type { Meal } from '@/types/meals';
import type { PlaceVerification } from '@/types/places';
import type { CalendarDate, StoredRecord } from '@/types/records';
import type { TripPhoto } from '@/types/trips';
import type { Workout } from '@/types/workouts';

import type { ExportContext } from './context';
import type { PhotoMetadata } from './photoIndex';

/** Typing state is not a record, and media is exported as files. */
type ExportedCollection = Exclude<CoupleCollection, 'presence' | 'media'>;

export type RecordCounts = Record<ExportedCollection, number>;

type PhotoReference = [
  kind: PhotoMetadata['kind'],
  photoPath: string | null,
  authorId: string,
  date: CalendarDate,
];

/** Declared as a method, so that each reader can take its own collection's record type. */
interface PhotoReader {
  readPhoto?(record: StoredRecord): PhotoReference;
}

const exportedCollections: Record<ExportedCollection, PhotoReader> = {
  workouts: {
    readPhoto: (workout: Workout) => [
      'workouts',
      workout.photoPath,
      workout.userId,
      workout.performedOn,
    ],
  },
  cheers: {},
  streak: {},
  meals: { readPhoto: (meal: Meal) => ['meals', meal.photoPath, meal.userId, meal.eatenOn] },
  messages: {
    readPhoto: (message: Message) => [
      'chat',
      message.imagePath,
      message.senderId,
      toCalendarDate(message.sentAt),
    ],
  },
  calls: {},
  places: {},
  placeVerifications: {
    readPhoto: (visit: PlaceVerification) => [
      'places',
      visit.photoPath,
      visit.userId,
      visit.visitedOn,
    ],
  },
  trips: {},
  tripPhotos: {
    readPhoto: (photo: TripPhoto) => [
      'trips',
      photo.path,
      photo.uploaderId,
      photo.takenOn ?? toCalendarDate(photo.createdAt),
    ],
  },
};

export function sumRecordCounts(counts: Partial<RecordCounts>): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** Instants become ISO 8601 strings, and `documentPath` is omitted. */
export function serializeJson(value: object, indentation = 2): string {
  const replaceField = (field: string, fieldValue: unknown) => {
    if (field === 'documentPath') return undefined;
    const isInstant = field.endsWith('At') && typeof fieldValue === 'number';
    return isInstant ? new Date(fieldValue).toISOString() : fieldValue;
  };
  return JSON.stringify(value, replaceField, indentation);
}

/** Adds the referenced photo to the index. Returns its file, or `null` if there is no photo. */
function indexPhoto({ scope, photos }: ExportContext, reference: PhotoReference): string | null {
  const [kind, photoPath, authorId, date] = reference;
  const authorName = getMember(scope, authorId).displayName;
  return photoPath && photos.addPhoto(photoPath, { kind, date, authorName });
}

/** Writes the couple and the user's own account, without its invite code or push token. */
export async function writeProfiles(context: ExportContext, user: User): Promise<void> {
  const { couple, me, partner } = context.scope;
  const members = [me, partner].map(({ id, role, displayName, timeZone, avatarPath }: Member) => {
    // The rules refuse a former partner's avatar, so it is not a missing photo.
    const readablePath = role === 'me' || couple.status === 'active' ? avatarPath : null;
    const date = toCalendarDate(context.exportedAt);
    const photoFile = indexPhoto(context, ['profiles', readablePath, id, date]);
    return { id, displayName, timeZone, photoFile };
  });
  const { id, startDate, status, createdAt, purgeAt } = couple;
  await context.zip.addText(
    'records/couple.json',
    serializeJson({ id, startDate, status, createdAt, purgeAt, members }),
  );
  await context.zip.addText(
    'records/account.json',
    serializeJson({
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      createdAt: user.createdAt,
      notifyCheers: user.notifyCheers,
      notifyMessages: user.notifyMessages,
      notifyCalls: user.notifyCalls,
      notifyMilestones: user.notifyMilestones,
      mealAnalysisConsent: user.mealAnalysisConsent,
    }),
  );
}

/** Streams each collection as one JSON array, a record to a line, and indexes its photos. */
export async function writeRecords(context: ExportContext): Promise<RecordCounts> {
  const { database, scope, zip, photos, reportProgress } = context;
  const collections = Object.keys(exportedCollections) as ExportedCollection[];
  const counts = {} as RecordCounts;

  for (const [collectionIndex, collection] of collections.entries()) {
    const { readPhoto } = exportedCollections[collection];
    const entry = zip.openTextEntry(`records/${collection}.json`);
    counts[collection] = 0;
    await entry.append('[');
    await fetchPages(database, createExportQuery(scope.couple.id, collection), async (records) => {
      const lines = records.map((record, index) => {
        const photoFile = readPhoto && indexPhoto(context, readPhoto(record));
        const separator = counts[collection] + index === 0 ? '\n' : ',\n';
        return separator + serializeJson({ ...record, photoFile }, 0);
      });
      await entry.append(lines.join(''));
      counts[collection] += records.length;
      reportProgress({
        stageFraction: collectionIndex / collections.length,
        recordCount: sumRecordCounts(counts),
        photoCount: photos.countPhotos(),
      });
    });
    await entry.close('\n]\n');
  }
  return counts;
}
