import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients } from '@/lib/services/firebaseClients';

import { getPorts, PROJECT_ID } from '../project';

/** Connects to the emulators beside the server at `appUrl`. */
export function createEmulatorClients(appUrl: string, persistence: Persistence, appName?: string) {
  const { hostname, port } = new URL(appUrl);
  const ports = getPorts(Number(port));
  const options = { apiKey: 'demo-key', projectId: PROJECT_ID };
  const clients = createFirebaseClients(options, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, hostname, ports.firestore);
  connectLiteEmulator(clients.firestoreLite, hostname, ports.firestore);
  connectFunctionsEmulator(clients.functions, hostname, ports.functions);
  return clients;
}
