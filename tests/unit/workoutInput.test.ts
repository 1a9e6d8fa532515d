import { cheerTextSchema, createWorkoutSchema } from '@/lib/domain/workouts';

const TODAY = '2027-01-10';

function parseWorkout(values) {
  const defaults = { type: 'run', durationMin: '30', distanceKm: '', performedOn: TODAY, note: '' };
  return createWorkoutSchema(TODAY).safeParse({ ...defaults, ...values });
}

test.each(['5,2', ' 5.2 ', '５.２', '５．２'])('the distance %j is 5.2', (distanceKm) => {
  expect(parseWorkout({ distanceKm }).data.distanceKm).toBe(5.2);
});

test('blank optional fields become null', () => {
  expect(parseWorkout({ distanceKm: ' ', note: ' \n' }).data).toMatchObject({
    distanceKm: null,
    note: null,
  });
});

test.each(['1', '600'])('a duration of %s minutes is accepted', (durationMin) => {
  expect(parseWorkout({ durationMin }).data.durationMin).toBe(Number(durationMin));
});

test.each([
  [{ distanceKm: '5,2,1' }, 'Use only one decimal point or comma, like 5.2.'],
  [{ distanceKm: '1e2' }, 'Enter just a number, like 5.2.'],
  [{ distanceKm: '-1' }, 'Enter 0 to 300 km.'],
  [{ distanceKm: '300.1' }, 'Enter 0 to 300 km.'],
  [{ durationMin: '1.5' }, 'Use whole minutes, like 30.'],
  [{ durationMin: '' }, 'Enter how many minutes it took.'],
  [{ durationMin: '0' }, 'Enter 1 to 600 minutes.'],
  [{ durationMin: '601' }, 'Enter 1 to 600 minutes.'],
  [{ performedOn: '2027-01-11' }, "The date can't be in the future."],
  [{ note: 'a'.repeat(501) }, 'Keep it to 500 characters or fewer.'],
])('invalid input %# gets an error that names the cause', (values, message) => {
  expect(parseWorkout(values).error.issues).toMatchObject([{ path: Object.keys(values), message }]);
});

test('a cheer of 99 letters and an emoji is within the limit', () => {
  expect(cheerTextSchema.safeParse(`${'a'.repeat(99)}👏`).success).toBe(true);
});

test('a cheer of 100 letters and an emoji is over the limit', () => {
  expect(cheerTextSchema.safeParse(`${'a'.repeat(100)}👏`).success).toBe(false);
});
