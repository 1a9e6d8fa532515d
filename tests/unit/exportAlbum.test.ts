import { MAX_TIMELINE_PAGE_SIZE } from '@/lib/export/album/timeline';

import { createExportFixture, SENT_AT } from './support/exportFixture';

const MARKUP = '<u>&"x"';
const ESCAPED_MARKUP = '&lt;u&gt;&amp;&quot;x&quot;';

let fixture;
beforeEach(() => {
  fixture = createExportFixture();
});

const listPages = (zip) => ['index.html', ...zip.listFiles('album/')];
const readAlbum = (zip) => listPages(zip).map(zip.readText).join('');

const nutrition = { dishes: ['Bibimbap'], kcal: 610, proteinG: 24, carbsG: 86, fatG: 18 };

test.each([
  ['a name', () => (fixture.user.displayName = MARKUP)],
  ['a workout note', () => fixture.addRecord('workouts', { note: MARKUP })],
  [
    'a cheer',
    () => fixture.addRecord('cheers', { workoutId: fixture.addRecord('workouts'), text: MARKUP }),
  ],
  ['a dish', () => fixture.addRecord('meals', { correction: { ...nutrition, dishes: [MARKUP] } })],
  ['coaching', () => fixture.addRecord('meals', { analysis: { ...nutrition, coaching: MARKUP } })],
  ['a message', () => fixture.addRecord('messages', { body: MARKUP })],
  ['a place name', () => fixture.addRecord('places', { name: MARKUP })],
  [
    'a visit comment',
    () =>
      fixture.addRecord('placeVerifications', {
        placeId: fixture.addRecord('places'),
        comment: MARKUP,
      }),
  ],
  ['a trip title', () => fixture.addRecord('trips', { title: MARKUP })],
  [
    'a caption',
    () => fixture.addRecord('tripPhotos', { tripId: fixture.addRecord('trips'), caption: MARKUP }),
  ],
])('markup in %s stays text', async (_, addText) => {
  addText();
  const album = readAlbum(await fixture.runExport());
  expect(album).toContain(ESCAPED_MARKUP);
  expect(album).not.toContain('<u>');
});

test('every link and image is a file in the ZIP', async () => {
  fixture.addRecord('meals', { photoPath: fixture.addPhoto('couples/c/media/a') });
  fixture.addRecord('meals', { eatenOn: '2026-10-01' });
  fixture.addRecord('tripPhotos', { tripId: fixture.addRecord('trips') });
  fixture.addRecord('places');
  fixture.addRecord('messages', { body: 'https://example.test' });
  const zip = await fixture.runExport();
  const targets = [...readAlbum(zip).matchAll(/<(?:a|img) [^>]*(?:href|src)="([^"#]+)"/g)].map(
    ([, target]) => target,
  );
  expect([...new Set(targets)].sort()).toEqual(
    [...listPages(zip), ...zip.listFiles('photos/')].sort(),
  );
});

test('a busy month continues on further pages, with every message in order', async () => {
  const bodies = Array.from({ length: 2 * MAX_TIMELINE_PAGE_SIZE + 1 }, (_, index) => `m${index}`);
  bodies.forEach((body, index) => fixture.addRecord('messages', { body, sentAt: SENT_AT + index }));
  const zip = await fixture.runExport();
  expect(zip.listFiles('album/chat')).toHaveLength(3);
  expect(readAlbum(zip).match(/(?<=>)m\d+(?=<)/g)).toEqual(bodies);
});

test("a meal shows its author's correction instead of the analysis", async () => {
  fixture.addRecord('meals', {
    analysis: { ...nutrition, coaching: 'Nice' },
    correction: { ...nutrition, kcal: 777 },
  });
  expect(readAlbum(await fixture.runExport()).match(/\d+(?= <small>kcal)/g)).toEqual(['777']);
});

test('the index page names a photo that could not be fetched', async () => {
  fixture.addRecord('meals');
  expect((await fixture.runExport()).readText('index.html')).toContain(
    'Meal photo by Jun, Sep 16, 2026',
  );
});

test("an archive's cover has no day count", async () => {
  fixture.couple.status = 'unlinked';
  expect((await fixture.runExport()).readText('index.html')).not.toContain('D+');
});

test('every workout of a busy month has its cheer', async () => {
  for (let index = 0; index < 65; index += 1) {
    fixture.addRecord('cheers', { workoutId: fixture.addRecord('workouts'), emoji: '👏' });
  }
  expect(readAlbum(await fixture.runExport()).match(/👏/g)).toHaveLength(65);
});
