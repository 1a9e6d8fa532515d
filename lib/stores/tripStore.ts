import { splitRecordPath } from '@/lib/domain/paths';
import { pickChangedFields, type TripInput } from '@/lib/domain/trips';
import { createTripsQuery } from '@/lib/firestore/trips';
import type { OutboxItem } from '@/types/outbox';
import type { Trip, TripPhoto } from '@/types/trips';

import { getUserId } from './accountStore';
import { useCouple } from './coupleScope';
import { outbox } from './outboxStore';
import { stopPhotoImport } from './photoImportStore';
import { useAutoPagination, useRecordList } from './recordList';
import { createRecordPath, queueChange, queueDeletion } from './recordWrites';
import { listUnsentPhotoPaths, removeTripPhoto } from './tripPhotoStore';

export function useTrips() {
  return useRecordList(createTripsQuery(useCouple().couple.id), 'trips');
}

/** Finds a trip in the shared list, loading older pages as needed. `ready` without one is final. */
export function useTrip(tripId: string) {
  const list = useTrips();
  const { records, status, hasMore, isFromServer, retry } = list;
  const trip = records.find(({ id }) => id === tripId);
  useAutoPagination(list, !trip);

  const isSearching = !trip && status === 'ready' && (hasMore || !isFromServer);
  return { trip, status: isSearching ? 'loading' : status, retry };
}

/** Resolves with the new trip's ID. */
export async function createTrip(coupleId: string, input: TripInput): Promise<string> {
  const path = createRecordPath(coupleId, 'trips');
  const fields = {
    ...input,
    coupleId,
    coverPhotoId: null,
    coverPath: null,
    photoCount: 0,
    monthDays: [],
    createdBy: getUserId(),
    createdAt: Date.now(),
  };
  await queueChange(
    { kind: 'create', path, fields, serverTimeFields: ['createdAt'] },
    { label: `Trip: ${input.title}` },
  );
  return splitRecordPath(path).id;
}

async function queueTripUpdate(trip: Trip, fields: Partial<Trip>, label: string) {
  if (Object.keys(fields).length === 0) return;
  await queueChange({ kind: 'update', path: trip.documentPath, fields }, { label });
}

function isRefusedDateEdit({ recordPath, status, operation }: OutboxItem, trip: Trip): boolean {
  if (recordPath !== trip.documentPath || status !== 'failed') return false;
  if (operation.queue !== 'records' || operation.change.kind !== 'update') return false;
  return 'startDate' in operation.change.fields || 'endDate' in operation.change.fields;
}

/**
 * Sends only the fields of `input` that differ from `original`, so the partner's edits of other
 * fields are kept. Dates are a separate change: the rules refuse one that would cross the
 * partner's new date, and that refusal must not hold back the text.
 */
export async function updateTrip(original: Trip, input: TripInput): Promise<void> {
  const { title, startDate, endDate } = input;
  const textFields = pickChangedFields(original, input, ['title', 'description']);
  await queueTripUpdate(original, textFields, `Trip: ${title}`);

  // `original` shows a refused date that the server lacks, so the form's dates replace that edit.
  const { items } = outbox.store.getState();
  const refusedEdits = items.filter((item) => isRefusedDateEdit(item, original));
  const dateFields =
    refusedEdits.length > 0
      ? { startDate, endDate }
      : pickChangedFields(original, input, ['startDate', 'endDate']);
  await queueTripUpdate(original, dateFields, `New dates for ${title}`);
  await outbox.discard((item) => refusedEdits.includes(item));
}

export function setTripCover(trip: Trip, photo: TripPhoto): Promise<void> {
  const fields = { coverPhotoId: photo.id, coverPath: photo.path };
  return queueChange(
    { kind: 'update', path: trip.documentPath, fields },
    { label: `Cover of ${trip.title}`, parentPath: photo.documentPath },
  );
}

export async function deleteTrip(trip: Trip): Promise<void> {
  await stopPhotoImport(trip);
  // Their uploads would be refused once the trip is gone.
  for (const photoPath of listUnsentPhotoPaths(outbox.store.getState().items, trip)) {
    await removeTripPhoto(trip, photoPath);
  }
  await queueDeletion(trip.documentPath, {
    label: `Delete ${trip.title}`,
    callable: { name: 'deleteTrip', input: { coupleId: trip.coupleId, tripId: trip.id } },
  });
}
