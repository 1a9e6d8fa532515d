import { getApps, initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from './project';

/** Initializes the Admin SDK for the emulators, with no look-up of the cloud metadata address. */
export function initializeAdminApp(): void {
  process.env.METADATA_SERVER_DETECTION = 'none';
  if (getApps().length > 0) return;
  // Without a service account ID, task queues ask that address for one.
  initializeApp({ projectId: PROJECT_ID, serviceAccountId: `emulator@${PROJECT_ID}.example.test` });
}
