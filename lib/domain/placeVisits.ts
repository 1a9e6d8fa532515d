// Derives a place's grade fields from verifications, on the server and for the outbox overlay.
import { z } from 'zod';

import type { Place, VisitSummary } from '@/types/places';
import type { CalendarDate } from '@/types/records';

import { createOptionalTextSchema, createPastDateSchema, MAX_NOTE_LENGTH } from './fieldSchemas';
import { calculatePlaceGrade } from './placeGrade';

export type GradeFields = Pick<Place, 'grade' | 'gradedOn' | 'latestVisits'>;

export const SCORES = [1, 2, 3, 4, 5] as const;

const MISSING_SCORE_MESSAGE = 'Choose a score from 1 to 5.';

/** Parses the verification form's values. `today` is the author's date. */
export function createVerificationSchema(today: CalendarDate) {
  return z.object({
    score: z.number().nullable().pipe(z.literal(SCORES, MISSING_SCORE_MESSAGE)),
    visitedOn: createPastDateSchema(today),
    comment: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

export type VerificationInput = z.output<ReturnType<typeof createVerificationSchema>>;

/** Orders by `visitedOn`, then by creation time, latest first. */
export function sortVisits<Visit extends VisitSummary>(visits: Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) =>
      second.visitedOn.localeCompare(first.visitedOn) || second.createdAt - first.createdAt,
  );
}

export function toVisitSummary(verification: VisitSummary): VisitSummary {
  const { id, score, visitedOn, photoPath, createdAt } = verification;
  return { id, score, visitedOn, photoPath, createdAt };
}

export function deriveGradeFields(latestVisits: Place['latestVisits']): GradeFields {
  const [laterVisit, earlierVisit] = sortVisits(Object.values(latestVisits));
  if (!laterVisit || !earlierVisit) return { latestVisits, grade: 'none', gradedOn: null };
  const grade = calculatePlaceGrade(laterVisit.score, earlierVisit.score);
  return { latestVisits, grade, gradedOn: laterVisit.visitedOn };
}

/** `verifications` are those of one place, in any order. */
export function summarizeVerifications(
  verifications: (VisitSummary & { userId: string })[],
): GradeFields {
  const latestVisits: Place['latestVisits'] = {};
  for (const verification of sortVisits(verifications)) {
    latestVisits[verification.userId] ??= toVisitSummary(verification);
  }
  return deriveGradeFields(latestVisits);
}
