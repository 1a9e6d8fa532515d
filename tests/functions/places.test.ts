import { seedCouple } from '@/dev/seed/accounts';
import { drawMeal } from '@/dev/seed/illustrations';
import { createPlaceFields, createVerificationFields } from '@/dev/seed/places';
import { seedPhoto, seedRecords } from '@/dev/seed/records';
import { recomputeGrade } from '@/functions/src/places/grade';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';
import { addCalendarDays } from '@/lib/domain/calendar';
import { getCouplePath } from '@/lib/domain/paths';
import { connectAs } from '@/tests/support/clients';
import { waitUntil } from '@/tests/support/waitUntil';

/** A couple with one place, which the first member added. */
async function seedGuide() {
  const couple = await seedCouple();
  const { coupleId, first, today } = couple;
  const place = createPlaceFields(coupleId, first.id);
  const [placePath] = await seedRecords(coupleId, 'places', [place]);
  return {
    ...couple,
    placeId: place.id,
    placePath,
    async verifyPlace(user, score, { daysAgo = 0, ...overrides } = {}) {
      const visitedOn = addCalendarDays(today, -daysAgo);
      const fields = { placeId: place.id, userId: user.id, score, visitedOn, ...overrides };
      const [path] = await seedRecords(coupleId, 'placeVerifications', [
        createVerificationFields(coupleId, fields),
      ]);
      return getDocument(path);
    },
    waitForPlace: (expected) =>
      waitUntil(async () => expect(await readRecord(placePath)).toMatchObject(expected)),
    deletePlaceAs: async (user) =>
      (await connectAs(user)).call('deletePlace', { coupleId, placeId: place.id }),
  };
}

async function seedGradedGuide() {
  const guide = await seedGuide();
  const [firstVerification] = await Promise.all([
    guide.verifyPlace(guide.first, 5),
    guide.verifyPlace(guide.second, 5),
  ]);
  await guide.waitForPlace({ grade: 'three' });
  return { ...guide, firstVerification };
}

async function attachPhoto(verification, user) {
  const photoPath = await seedPhoto(verification.path, user.id, drawMeal(1));
  await verification.update({ photoPath });
  return photoPath;
}

describe('grade', () => {
  test('is dated by the later of the two visits', async () => {
    const { first, second, today, verifyPlace, waitForPlace } = await seedGuide();
    await verifyPlace(first, 5, { daysAgo: 2 });
    await verifyPlace(second, 4, { daysAgo: 9 });
    await waitForPlace({ grade: 'two', gradedOn: addCalendarDays(today, -2) });
  });

  test('stays none after two visits by one member', async () => {
    const { first, verifyPlace, waitForPlace } = await seedGuide();
    await verifyPlace(first, 5, { daysAgo: 1 });
    await verifyPlace(first, 4);
    await waitForPlace({ grade: 'none', latestVisits: { [first.id]: { score: 4 } } });
  });

  test('ignores a backdated visit', async () => {
    const { coupleId, placeId, placePath, first, verifyPlace } = await seedGradedGuide();
    await verifyPlace(first, 1, { daysAgo: 30, createdAt: Date.now() + 1 });
    await recomputeGrade(coupleId, placeId, first.id);
    expect(await readRecord(placePath)).toMatchObject({ grade: 'three' });
  });

  test('uses the later entry of two visits on one date', async () => {
    const { first, verifyPlace, waitForPlace } = await seedGradedGuide();
    await verifyPlace(first, 1, { createdAt: Date.now() + 1 });
    await waitForPlace({ grade: 'one' });
  });

  test('follows an edited score', async () => {
    const { firstVerification, waitForPlace } = await seedGradedGuide();
    await firstVerification.update({ score: 3 });
    await waitForPlace({ grade: 'two' });
  });

  test('falls back to the earlier visit when the latest is deleted', async () => {
    const { first, firstVerification, verifyPlace, waitForPlace } = await seedGradedGuide();
    await verifyPlace(first, 1, { daysAgo: 30 });
    await firstVerification.delete();
    await waitForPlace({ grade: 'one' });
  });

  test("is cleared, with the member's summary, in an unlinked couple", async () => {
    const { coupleId, placePath, second, firstVerification, waitForPlace } =
      await seedGradedGuide();
    await getDocument(getCouplePath(coupleId)).update({ status: 'unlinked' });
    await firstVerification.delete();
    await waitForPlace({ grade: 'none', gradedOn: null });
    expect(Object.keys((await readRecord(placePath)).latestVisits)).toEqual([second.id]);
  });

  test('is not written to a deleted place', async () => {
    const { coupleId, placeId, placePath, first } = await seedGradedGuide();
    await getDocument(placePath).delete();
    await recomputeGrade(coupleId, placeId, first.id);
    expect(await readRecord(placePath)).toBeNull();
  });
});

test("replacing a verification's photo deletes the old bytes", async () => {
  const { first, verifyPlace } = await seedGuide();
  const verification = await verifyPlace(first, 5);
  const oldPhotoPath = await attachPhoto(verification, first);
  await attachPhoto(verification, first);
  await waitUntil(async () => expect(await readRecord(oldPhotoPath)).toBeNull());
});

describe('deletePlace', () => {
  test("removes the place with the creator's verifications and photos", async () => {
    const { coupleId, first, verifyPlace, deletePlaceAs } = await seedGuide();
    await attachPhoto(await verifyPlace(first, 5), first);
    await attachPhoto(await verifyPlace(first, 4), first);
    await deletePlaceAs(first);
    for (const collection of ['places', 'placeVerifications', 'media']) {
      await waitUntil(async () =>
        expect((await getCoupleCollection(coupleId, collection).get()).size).toBe(0),
      );
    }
  });

  test('succeeds when it is replayed', async () => {
    const { first, deletePlaceAs } = await seedGuide();
    await deletePlaceAs(first);
    await expect(deletePlaceAs(first)).resolves.toBeNull();
  });

  test('refuses, with the reason, while the partner has a verification', async () => {
    const { first, second, verifyPlace, deletePlaceAs } = await seedGuide();
    await verifyPlace(second, 4);
    await expect(deletePlaceAs(first)).rejects.toMatchObject({
      isTransient: false,
      userMessage: expect.stringContaining('Jun has verified a visit here'),
    });
  });

  test('refuses the member who did not add the place', async () => {
    const { second, deletePlaceAs } = await seedGuide();
    await expect(deletePlaceAs(second)).rejects.toMatchObject({
      userMessage: 'Mina added this place, so only they can delete it.',
    });
  });

  test('refuses a member of another couple', async () => {
    const { deletePlaceAs } = await seedGuide();
    const { first: outsider } = await seedCouple();
    await expect(deletePlaceAs(outsider)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

test('a visit that confirms the grade keeps the date of the grade', async () => {
  const guide = await seedGuide();
  await guide.verifyPlace(guide.first, 5, { daysAgo: 9 });
  await guide.verifyPlace(guide.second, 5, { daysAgo: 9 });
  await guide.waitForPlace({ grade: 'three' });

  await guide.verifyPlace(guide.first, 5);

  await guide.waitForPlace({
    latestVisits: { [guide.first.id]: { visitedOn: guide.today } },
    gradedOn: addCalendarDays(guide.today, -9),
  });
});
