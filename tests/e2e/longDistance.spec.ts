import { seedCouple } from '@/dev/seed/accounts';
import { getCoupleCollection, readRecord } from '@/functions/src/shared/firestore';

import { checkScreen } from './support/checkScreen';
import { expect, getVisibleText, openTab, signIn, test } from './support/fixtures';
import { logWorkout } from './support/workouts';

/** Sunday 07:00 in Seoul, Saturday 14:00 in Los Angeles, and Saturday in UTC. */
const NOW = new Date('2026-01-11T07:00:00+09:00');

async function openDistantPhones(openPhone) {
  const couple = await seedCouple({
    first: { timeZone: 'Asia/Seoul' },
    second: { timeZone: 'America/Los_Angeles' },
    startDate: '2025-01-01',
  });
  const [seoul, losAngeles] = await Promise.all(
    [couple.first, couple.second].map(async (user) => {
      const phone = await openPhone(undefined, { timezoneId: user.timeZone });
      await phone.clock.setSystemTime(NOW);
      await phone.reload();
      await signIn(phone, user);
      return phone;
    }),
  );
  return { couple, seoul, losAngeles };
}

test("long distance: Home shows the partner's local time", async ({ openPhone }) => {
  const { seoul, losAngeles } = await openDistantPhones(openPhone);
  await expect(seoul.getByText(/^2:0\d\sPM for Jun$/)).toBeVisible();
  await expect(losAngeles.getByText(/^7:0\d\sAM for Mina$/)).toBeVisible();
  await checkScreen(seoul, 'home-long-distance');
});

test('long distance: the streak card says how long the day stays open', async ({ openPhone }) => {
  const { seoul } = await openDistantPhones(openPhone);
  await expect(seoul.getByText('Saturday stays open for 9 more hours')).toBeVisible();
});

test("long distance: a workout keeps its author's date on both phones", async ({ openPhone }) => {
  const { couple, seoul, losAngeles } = await openDistantPhones(openPhone);

  await logWorkout(seoul);

  await expect(
    losAngeles.getByRole('button', { name: /Their Sunday Mina: Run · 32 min/ }),
  ).toBeVisible();
  await openTab(losAngeles, 'workouts');
  await expect(getVisibleText(losAngeles, "Sunday, Jan 11 · Mina's today")).toBeVisible();
  const { docs } = await getCoupleCollection(couple.coupleId, 'workouts').get();
  expect(docs.map((document) => document.get('performedOn'))).toEqual(['2026-01-11']);
});

test('a new time zone reaches the partner', async ({ openPhone, couple }) => {
  await openPhone(couple.first, { timezoneId: 'Europe/Lisbon' });
  await expect
    .poll(
      async () =>
        (await readRecord(`couples/${couple.coupleId}`)).profiles[couple.first.id].timeZone,
    )
    .toBe('Europe/Lisbon');
});
