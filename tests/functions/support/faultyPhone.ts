import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { BackendError } from '@/lib/domain/errors';
import { createOutbox } from '@/lib/outbox/createOutbox';
import { deletePhotoFiles } from '@/lib/outbox/photoFiles';
import { sendOperation } from '@/lib/outbox/sendOperation';
import { createMediaStore } from '@/lib/services/mediaStore';
import { connectAs } from '@/tests/support/clients';

const NEVER = new Promise(() => {});

/**
 * The app's outbox and adapters on the emulator, behind a connection that drops one request in ten
 * and loses one acknowledgement in ten. Storage and files outlive a restart.
 */
export async function startFaultyPhone(user, random) {
  const connection = await connectAs(user);
  const storage = createMemoryStorage();
  const fileStore = createMemoryFileStore();
  const activeRequests = new Set();
  const faultCounts = {
    droppedRequests: 0,
    lostAcknowledgements: 0,
    failedUploads: 0,
    disconnects: 0,
    restarts: 0,
  };
  let isOnline = true;
  let outbox;

  function throwFault(name) {
    faultCounts[name] += 1;
    throw new BackendError('unavailable', true, 'Offline');
  }

  async function writeWithFaults(change, isAlive) {
    const roll = random.getInteger(1, 10);
    if (!isAlive()) return NEVER;
    if (!isOnline || roll === 1)
      throwFault(change.path.includes('/media/') ? 'failedUploads' : 'droppedRequests');
    const request = connection.write(change);
    activeRequests.add(request);
    await Promise.allSettled([request]);
    activeRequests.delete(request);
    if (!isAlive()) return NEVER;
    return roll === 2 ? throwFault('lostAcknowledgements') : request;
  }

  async function launch() {
    const database = {
      write: (change) => writeWithFaults(change, () => outbox === launchedOutbox),
    };
    const services = { database, fileStore, mediaStore: createMediaStore(database, fileStore) };
    const launchedOutbox = createOutbox({
      storage,
      createId: randomUUID,
      send: (operation) => sendOperation(services, operation),
      onRemove: async ({ operation }) =>
        operation.photoPath && deletePhotoFiles(fileStore, operation.photoPath),
      onRefusal: () => {},
    });
    outbox = launchedOutbox;
    await outbox.load();
    outbox.setSender(user.id);
  }

  await launch();
  return {
    user,
    faultCounts,
    getContext: () => ({ outbox, fileStore, userId: user.id }),
    listUnsentItems: () => outbox.store.getState().items.filter(({ status }) => status !== 'sent'),
    flush: () => outbox.flush(),
    setOnline(value) {
      if (isOnline && !value) faultCounts.disconnects += 1;
      isOnline = value;
    },
    /** Kills the app mid-request: the server still applies the write, and the app never hears of it. */
    async restart() {
      faultCounts.restarts += 1;
      outbox.setSender(null);
      outbox = undefined;
      await Promise.allSettled(activeRequests);
      await launch();
    },
  };
}
