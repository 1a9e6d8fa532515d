import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { ports } from '@/dev/scripts/environment';
import { createEmulatorClients } from '@/dev/services/emulatorClients';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createDatabase } from '@/lib/firestore/database';

/** The app's own `Database` on the emulators, signed in as `user` or, without one, signed out. */
export async function connectAs(user) {
  const clients = createEmulatorClients(
    `http://127.0.0.1:${ports.app}`,
    inMemoryPersistence,
    randomUUID(),
  );
  if (user) await signInWithEmailAndPassword(clients.auth, user.email, TEST_PASSWORD);
  return { ...createDatabase(clients), clients };
}

export function disconnectClients() {
  return Promise.all(getApps().map(deleteApp));
}
