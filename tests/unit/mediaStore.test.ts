import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { createMemoryMediaStore } from '@/dev/fakes/memoryMediaStore';
import { parseExifDate } from '@/lib/domain/exifDate';
import { storePhotoFiles, uploadPhotoFiles } from '@/lib/outbox/photoFiles';
import { createMediaStore } from '@/lib/services/mediaStore';

const BYTES = new Uint8Array(10);

function createStores(maxCacheBytes) {
  const fileStore = createMemoryFileStore();
  const database = {
    write: jest.fn(async () => {}),
    fetchDocument: jest.fn(async () => ({ bytes: { toUint8Array: () => BYTES } })),
  };
  return { fileStore, database, mediaStore: createMediaStore(database, fileStore, maxCacheBytes) };
}

async function queuePhoto(fileStore) {
  const uri = await fileStore.writeFile('cache', 'picked.jpg', BYTES);
  await storePhotoFiles(fileStore, { uri, thumbnailUri: uri }, 'media/a');
}

test('a photo that was seen is not downloaded again', async () => {
  const { database, mediaStore } = createStores();
  await mediaStore.urlFor('media/a');
  await mediaStore.urlFor('media/a');
  expect(database.fetchDocument).toHaveBeenCalledTimes(1);
});

test('simultaneous requests share one download', async () => {
  const { database, mediaStore } = createStores();
  await Promise.all([mediaStore.urlFor('media/a'), mediaStore.urlFor('media/a')]);
  expect(database.fetchDocument).toHaveBeenCalledTimes(1);
});

test('a photo that this phone uploaded is not downloaded', async () => {
  const { database, fileStore, mediaStore } = createStores();
  await mediaStore.upload(await fileStore.writeFile('outbox', 'source.jpg', BYTES), 'media/a');
  await mediaStore.urlFor('media/a');
  expect(database.fetchDocument).not.toHaveBeenCalled();
});

test('a full cache evicts the least recently used photo', async () => {
  const { fileStore, mediaStore } = createStores(2 * BYTES.length);
  for (const id of ['a', 'b', 'a', 'c']) await mediaStore.urlFor(`media/${id}`);
  expect((await fileStore.listFiles('cache')).map(({ name }) => name)).toEqual(['a.jpg', 'c.jpg']);
});

test('a queued photo uploads after the cache directory was cleared', async () => {
  const fileStore = createMemoryFileStore();
  const mediaStore = createMemoryMediaStore();
  await queuePhoto(fileStore);
  await fileStore.clearArea('cache');
  await uploadPhotoFiles(fileStore, mediaStore, 'media/a');
  expect(await fileStore.readBytes(await mediaStore.urlFor('media/a'))).toEqual(BYTES);
});

test('a failed upload can be repeated', async () => {
  const fileStore = createMemoryFileStore();
  const mediaStore = createMemoryMediaStore({ latencyMs: 5, failureCount: 1 });
  await queuePhoto(fileStore);
  await expect(uploadPhotoFiles(fileStore, mediaStore, 'media/a')).rejects.toMatchObject({
    isTransient: true,
  });
  await expect(uploadPhotoFiles(fileStore, mediaStore, 'media/a')).resolves.toBeUndefined();
});

test('an EXIF date is read as local time', () => {
  expect(parseExifDate('2008:10:22 16:28:39')).toBe(new Date(2008, 9, 22, 16, 28, 39).getTime());
});

test.each([undefined, '', '0000:00:00 00:00:00'])(
  'the EXIF date %j gives no taken date',
  (value) => {
    expect(parseExifDate(value)).toBeNull();
  },
);
