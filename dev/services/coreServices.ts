import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';

import { createDatabase } from '@/lib/firestore/database';
import { createAuthClient } from '@/lib/services/authClient';
import { deviceServices } from '@/lib/services/deviceServices';
import { createMediaStore } from '@/lib/services/mediaStore';
import type { CoreServices } from '@/types/services';

import { browserServices } from '../browser/browserServices';
import { createEmulatorClients } from './emulatorClients';
import { measureDatabase } from './measureDatabase';
import type { Runtime } from './runtime';

export function createDevCoreServices(runtime: Runtime): CoreServices {
  const isBrowser = runtime === 'browser';
  const platformServices = isBrowser ? browserServices : deviceServices;
  const clients = isBrowser
    ? createEmulatorClients(window.location.origin, browserLocalPersistence)
    : createEmulatorClients(
        `http://${Constants.expoConfig?.hostUri}`,
        getReactNativePersistence(AsyncStorage),
      );
  const database = measureDatabase(createDatabase(clients));
  return {
    ...platformServices,
    auth: createAuthClient(clients.auth),
    database,
    mediaStore: createMediaStore(database, platformServices.fileStore),
  };
}
