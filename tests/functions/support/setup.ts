import { getFirestore } from 'firebase-admin/firestore';

import { initializeAdminApp } from '@/dev/adminApp';
import { disconnectClients } from '@/tests/support/clients';

initializeAdminApp();

afterAll(async () => {
  await disconnectClients();
  await getFirestore().terminate();
});
