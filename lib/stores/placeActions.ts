import { splitRecordPath } from '@/lib/domain/paths';
import { getPlaceChanges } from '@/lib/domain/places';
import { deriveGradeFields, type VerificationInput } from '@/lib/domain/placeVisits';
import type { PhotoValue } from '@/types/media';
import type { Place, PlaceDetails, PlaceVerification } from '@/types/places';

import { getUserId } from './accountStore';
import { outbox } from './outboxStore';
import {
  createPhotoAttachment,
  createRecordPath,
  queueChange,
  queueDeletion,
} from './recordWrites';

/** Resolves with the ID of the new place. */
export async function addPlace(coupleId: string, details: PlaceDetails): Promise<string> {
  const path = createRecordPath(coupleId, 'places');
  const fields = {
    ...details,
    ...deriveGradeFields({}),
    coupleId,
    createdBy: getUserId(),
    createdAt: Date.now(),
  };
  await queueChange(
    { kind: 'create', path, fields, serverTimeFields: ['createdAt'] },
    { label: details.name },
  );
  return splitRecordPath(path).id;
}

/** Sends only what differs from `original`, so the partner's edits to other fields are kept. */
export async function editPlace(original: Place, details: PlaceDetails): Promise<void> {
  const fields = getPlaceChanges(original, details);
  if (Object.keys(fields).length === 0) return;
  await queueChange(
    { kind: 'update', path: original.documentPath, fields },
    { label: details.name },
  );
}

export async function deletePlace({ id, coupleId, name, documentPath }: Place): Promise<void> {
  // The server would refuse a verification or photo that arrives after its place has gone.
  await outbox.discard(({ parentPath }) => parentPath === documentPath);
  await queueDeletion(documentPath, {
    label: `Delete ${name}`,
    callable: { name: 'deletePlace', input: { coupleId, placeId: id } },
  });
}

/** Creates a verification of `place`, or updates `existing`. */
export function saveVerification(
  place: Place,
  { photo: photoValue, ...input }: VerificationInput & { photo: PhotoValue },
  existing?: PlaceVerification,
): Promise<void> {
  const path = existing?.documentPath ?? createRecordPath(place.coupleId, 'placeVerifications');
  const photo = createPhotoAttachment(path, photoValue);
  const fields = { ...input, photoPath: photo.path };
  const options = { label: `Visit to ${place.name}`, parentPath: place.documentPath, photo };
  if (existing) {
    const changedEntries = Object.entries(fields).filter(
      ([field, value]) => existing[field as keyof typeof fields] !== value,
    );
    if (changedEntries.length === 0) return Promise.resolve();
    return queueChange(
      { kind: 'update', path, fields: Object.fromEntries(changedEntries) },
      options,
    );
  }
  return queueChange(
    {
      kind: 'create',
      path,
      fields: { ...fields, placeId: place.id, userId: getUserId(), createdAt: Date.now() },
      serverTimeFields: ['createdAt'],
    },
    options,
  );
}

export function deleteVerification(place: Place, verification: PlaceVerification): Promise<void> {
  return queueDeletion(verification.documentPath, { label: `Delete a visit to ${place.name}` });
}
