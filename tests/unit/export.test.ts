import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { closeSync, openSync, writeSync } from 'node:fs';

import { calculateExportFraction } from '@/lib/export/progress';
import { createZipWriter } from '@/lib/export/zipWriter';

import { createExportFixture, createZipPath, SENT_AT } from './support/exportFixture';

let fixture;
beforeEach(() => {
  fixture = createExportFixture();
});

describe('records', () => {
  test('a couple without records gets empty arrays and an album', async () => {
    const zip = await fixture.runExport();
    expect(zip.readJson('records/messages.json')).toEqual([]);
    expect(zip.listFiles()).toContain('index.html');
  });

  test.each([249, 250, 251, 700])('each of %i records appears once', async (recordCount) => {
    const ids = Array.from({ length: recordCount }, () => fixture.addRecord('messages'));
    const zip = await fixture.runExport();
    expect(zip.readJson('records/messages.json').map(({ id }) => id)).toEqual(ids.sort());
  });

  test('instants are ISO 8601 strings', async () => {
    fixture.addRecord('messages');
    const [message] = (await fixture.runExport()).readJson('records/messages.json');
    expect(message.sentAt).toBe(new Date(SENT_AT).toISOString());
  });

  test('the invite code and push token are in no file', async () => {
    Object.assign(fixture.user, { inviteCode: 'K7M2QX', pushToken: 'device-token' });
    const zip = await fixture.runExport();
    expect(zip.listFiles().map(zip.readText).join()).not.toMatch(/K7M2QX|device-token/);
  });

  test('a collection that cannot be read fails the export', async () => {
    fixture.database.setMode('refusing', '/meals');
    await expect(fixture.runExport()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('photos', () => {
  test("a record's photoFile holds the stored bytes", async () => {
    const bytes = randomBytes(900_000);
    fixture.addRecord('meals', { photoPath: fixture.addPhoto('couples/c/media/a', bytes) });
    const zip = await fixture.runExport();
    const [{ photoFile }] = zip.readJson('records/meals.json');
    expect(zip.readBytes(photoFile).equals(bytes)).toBe(true);
  });

  test('a photo that cannot be fetched is named in the manifest', async () => {
    fixture.addRecord('meals');
    expect((await fixture.runExport()).readJson('manifest.json').missingPhotos).toEqual([
      { file: 'photos/meals/2026-09-16_00001.jpg', description: 'Meal photo by Jun, Sep 16, 2026' },
    ]);
  });

  test('a photo dated before 1980 is exported', async () => {
    const path = fixture.addPhoto('couples/c/media/a');
    fixture.addRecord('tripPhotos', { path, takenOn: '1970-01-01' });
    expect((await fixture.runExport()).summary.photoCount).toBe(1);
  });

  test.each(['cache', 'outbox'])('a photo in the %s needs no download', async (area) => {
    fixture.addRecord('meals');
    await fixture.fileStore.writeFile(area, 'meal.jpg', Uint8Array.of(1));
    expect((await fixture.runExport()).summary.photoCount).toBe(1);
  });

  test('downloaded photos stay out of the photo cache', async () => {
    fixture.addRecord('meals', { photoPath: fixture.addPhoto('couples/c/media/a') });
    await fixture.runExport();
    expect(await fixture.fileStore.listFiles('cache')).toEqual([]);
  });

  test("the current partner's avatar is exported", async () => {
    fixture.couple.profiles.partner.avatarPath = fixture.addPhoto('users/partner/media/a');
    expect((await fixture.runExport()).listFiles('photos/profiles')).toHaveLength(1);
  });

  test("a former partner's avatar is not a missing photo", async () => {
    fixture.couple.status = 'unlinked';
    fixture.couple.profiles.partner.avatarPath = 'users/partner/media/a';
    expect((await fixture.runExport()).summary.missingPhotos).toEqual([]);
  });
});

describe('progress and cancellation', () => {
  beforeEach(() => {
    for (let index = 0; index < 20; index += 1) {
      fixture.addRecord('meals', { photoPath: fixture.addPhoto(`couples/c/media/${index}`) });
    }
  });

  test('progress never decreases and ends at 1', async () => {
    const fractions = [];
    await fixture.runExport({
      onProgress: (progress) => fractions.push(calculateExportFraction(progress)),
    });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('no photo is fetched after an abort', async () => {
    const controller = new AbortController();
    const fetchDocument = jest.spyOn(fixture.database, 'fetchDocument');
    const onProgress = ({ stage }) => stage === 'photos' && controller.abort();
    await expect(fixture.runExport({ signal: controller.signal, onProgress })).rejects.toThrow(
      'aborted',
    );
    expect(fetchDocument).not.toHaveBeenCalled();
  });
});

test('a ZIP with more than 65,535 entries lists all of them', async () => {
  const zipPath = createZipPath();
  const descriptor = openSync(zipPath, 'w');
  const zip = createZipWriter(async (bytes) => void writeSync(descriptor, bytes));
  for (let index = 0; index < 65_540; index += 1) {
    await zip.addPhoto(`${index}.jpg`, Uint8Array.of(1), new Date(SENT_AT));
  }
  await zip.finish();
  closeSync(descriptor);
  expect(execFileSync('unzip', ['-Zt', zipPath]).toString()).toMatch(/^65540 files/);
});
