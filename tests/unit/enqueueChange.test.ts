import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createOutbox } from '@/lib/outbox/createOutbox';
import { enqueueChange, enqueueDeletion } from '@/lib/outbox/enqueueChange';
import { waitUntil } from '@/tests/support/waitUntil';

const PATH = 'workouts/a';

/** The outbox sends nothing until it has a sender, and then everything is refused. */
async function createPhone() {
  const fileStore = createMemoryFileStore();
  const uri = await fileStore.writeFile('cache', 'picked.jpg', new Uint8Array(1));
  const outbox = createOutbox({
    storage: createMemoryStorage(),
    createId: randomUUID,
    send: () => Promise.reject(new Error('Refused')),
    onRemove: async () => {},
    onRefusal: () => {},
  });
  const context = { outbox, fileStore, userId: 'me' };
  const getItems = () => outbox.store.getState().items;
  return {
    context,
    getItems,
    listUploads: () => getItems().flatMap(({ operation }) => operation.photoPath ?? []),
    savePhoto: (kind, path) =>
      enqueueChange(
        context,
        { kind, path: PATH, fields: { photoPath: path } },
        { label: '', photo: { path, newPhoto: { uri, thumbnailUri: uri } } },
      ),
    update: (fields) =>
      enqueueChange(context, { kind: 'update', path: PATH, fields }, { label: '' }),
    async refuseItems() {
      outbox.setSender('me');
      await waitUntil(() => expect(getItems()[0].status).toBe('failed'));
      outbox.setSender(null);
    },
  };
}

test('replacing an unsent photo uploads the new one only', async () => {
  const { savePhoto, listUploads } = await createPhone();
  await savePhoto('create', 'media/old');
  await savePhoto('update', 'media/new');
  expect(listUploads()).toEqual(['media/new']);
});

test("deleting a record drops its photo's upload", async () => {
  const { context, savePhoto, listUploads } = await createPhone();
  await savePhoto('create', 'media/old');
  await enqueueDeletion(context, PATH, { label: '' });
  expect(listUploads()).toEqual([]);
});

test('an update of the same fields replaces a refused one', async () => {
  const { update, refuseItems, getItems } = await createPhone();
  await update({ note: 'Old' });
  await refuseItems();
  await update({ note: 'New' });
  expect(getItems()).toMatchObject([{ operation: { change: { fields: { note: 'New' } } } }]);
});

test('an update of other fields keeps a refused one', async () => {
  const { update, refuseItems, getItems } = await createPhone();
  await update({ note: 'Old' });
  await refuseItems();
  await update({ durationMin: 5 });
  expect(getItems().map(({ status }) => status)).toEqual(['failed', 'pending']);
});
