// FAULT_OPERATION_COUNT and FAULT_SEED choose a longer or another run.
import { setTimeout as sleep } from 'node:timers/promises';

import { listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedCouple } from '@/dev/seed/accounts';
import { createPlaceFields } from '@/dev/seed/places';
import { createRandom } from '@/dev/seed/random';
import { seedRecords } from '@/dev/seed/records';
import { getCoupleCollection, readRecord } from '@/functions/src/shared/firestore';
import { decodeRecord } from '@/lib/domain/fieldCodec';
import { getThumbnailPath } from '@/lib/domain/mediaPath';
import { getStreakPath } from '@/lib/domain/paths';
import { calculatePlaceGrade } from '@/lib/domain/placeGrade';
import { countStreakByBruteForce } from '@/tests/support/bruteForce';
import { waitUntil } from '@/tests/support/waitUntil';

import { startFaultyPhone } from './support/faultyPhone';
import { createOperationGenerator } from './support/randomOperations';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 120);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 500;

let couple, phones, generator;

jest.setTimeout(TIMEOUT_MS);

async function listStored(collection) {
  return (await getCoupleCollection(couple.coupleId, collection).get()).docs.map(decodeRecord);
}

const sortByPath = (records) =>
  [...records].sort((first, second) => first.documentPath.localeCompare(second.documentPath));
const waitForTriggers = (assertion) => waitUntil(assertion, TIMEOUT_MS - 10_000);

beforeAll(async () => {
  const random = createRandom(SEED);
  couple = await seedCouple();
  const places = Array.from({ length: 4 }, () =>
    createPlaceFields(couple.coupleId, couple.first.id),
  );
  await seedRecords(couple.coupleId, 'places', places);
  generator = createOperationGenerator(
    couple,
    places.map(({ id }) => id),
    random,
  );
  phones = [
    await startFaultyPhone(couple.first, createRandom(SEED + 1)),
    await startFaultyPhone(couple.second, createRandom(SEED + 2)),
  ];

  for (let index = 0; index < OPERATION_COUNT; index += 1) {
    const phone = random.getElement(phones);
    await generator.performOperation(phone.getContext());
    if (random.getInteger(1, 8) === 1) phone.setOnline(random.getInteger(1, 3) > 1);
    if (random.getInteger(1, 12) === 1) await phone.restart();
    phone.flush();
    // Requests overlap the next operations by a varying amount.
    await sleep(random.getInteger(0, 40));
  }

  for (const phone of phones) phone.setOnline(true);
  await waitForTriggers(() => {
    for (const phone of phones) phone.flush();
    expect(
      phones
        .flatMap((phone) => phone.listUnsentItems())
        .filter(({ status }) => status === 'pending'),
    ).toHaveLength(0);
  });
}, TIMEOUT_MS);

describe(`after ${OPERATION_COUNT} random operations with faults (seed ${SEED})`, () => {
  test('every kind of fault has occurred', () => {
    const names = Object.keys(phones[0].faultCounts);
    expect(
      names.filter((name) => phones.every(({ faultCounts }) => faultCounts[name] === 0)),
    ).toEqual([]);
  });

  test('no item has failed', () => {
    expect(phones.flatMap((phone) => phone.listUnsentItems())).toEqual([]);
  });

  test.each(['workouts', 'placeVerifications', 'messages'])(
    'no %s are lost, duplicated or stale',
    async (collection) => {
      expect(sortByPath(await listStored(collection))).toMatchObject(
        sortByPath(generator.listExpected(collection)),
      );
    },
  );

  test("each partner's messages are in the order of sending", async () => {
    const stored = (await listStored('messages')).sort(
      (first, second) => first.sentAt - second.sentAt,
    );
    for (const { user } of phones) {
      const listBodies = (messages) =>
        messages.filter(({ senderId }) => senderId === user.id).map(({ body }) => body);
      expect(listBodies(stored)).toEqual(listBodies(generator.listExpected('messages')));
    }
  });

  test('each message has sent exactly one push', () =>
    waitForTriggers(async () => {
      const pushes = await Promise.all(phones.map(({ user }) => listRecordedPushes(user.id)));
      expect(pushes.flat()).toHaveLength(generator.countSentMessages());
    }));

  test('the stored photos are exactly those that records name', () =>
    waitForTriggers(async () => {
      const records = ['workouts', 'placeVerifications'].flatMap(generator.listExpected);
      const expectedPaths = records.flatMap(({ photoPath }) =>
        photoPath ? [photoPath, getThumbnailPath(photoPath)] : [],
      );
      expect((await listStored('media')).map(({ documentPath }) => documentPath).sort()).toEqual(
        expectedPaths.sort(),
      );
    }));

  test('the streak equals a brute-force count', () =>
    waitForTriggers(async () => {
      const { current } = await readRecord(getStreakPath(couple.coupleId));
      expect(current).toBe(countStreakByBruteForce(generator.listExpected('workouts')));
    }));

  test('every grade follows from the two latest scores', () =>
    waitForTriggers(async () => {
      // The sort is stable, so visits on one date stay in the order of creation.
      const visits = generator
        .listExpected('placeVerifications')
        .sort((first, second) => first.visitedOn.localeCompare(second.visitedOn));
      for (const place of await listStored('places')) {
        const [first, second] = phones.map(({ user }) =>
          visits.findLast(({ placeId, userId }) => placeId === place.id && userId === user.id),
        );
        expect(place.grade).toBe(
          first && second ? calculatePlaceGrade(first.score, second.score) : 'none',
        );
      }
    }));
});
