import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { DatabaseClients } from '@/lib/firestore/database';

export interface FirebaseClients extends DatabaseClients {
  auth: Auth;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore Lite's warnings print whole requests, users' text included, to the device log.
  setLogLevel('error');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
