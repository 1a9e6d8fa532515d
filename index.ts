import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createDatabase } from '@/lib/firestore/database';
import { createAuthClient } from '@/lib/services/authClient';
import { createCallServices } from '@/lib/services/callServices';
import { parseConfiguration } from '@/lib/services/configuration';
import { deviceServices } from '@/lib/services/deviceServices';
import { createExportServices } from '@/lib/services/exportServices';
import { createFirebaseClients } from '@/lib/services/firebaseClients';
import { createMediaStore } from '@/lib/services/mediaStore';
import { createNotificationServices } from '@/lib/services/notificationServices';
import { createPlaceServices } from '@/lib/services/placeServices';
import { createReminderServices } from '@/lib/services/reminderServices';
import { createWidgetServices } from '@/lib/services/widgetServices';
import { startApp } from '@/lib/startApp';

// Expo inlines a variable only where it is written out in full.
const configuration = parseConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_MAP_STYLE_URL: process.env.EXPO_PUBLIC_MAP_STYLE_URL,
  EXPO_PUBLIC_PLACE_SEARCH_URL: process.env.EXPO_PUBLIC_PLACE_SEARCH_URL,
});

const clients = createFirebaseClients(
  configuration.firebase,
  getReactNativePersistence(AsyncStorage),
);
const database = createDatabase(clients);

startApp({
  auth: createAuthClient(clients.auth),
  database,
  mediaStore: createMediaStore(database, deviceServices.fileStore),
  ...deviceServices,
  ...createCallServices(),
  ...createExportServices(),
  ...createNotificationServices(),
  ...createPlaceServices(configuration),
  ...createReminderServices(),
  ...createWidgetServices(),
});
