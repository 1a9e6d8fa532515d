import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';

import { createMemoryDatabase } from '@/dev/fakes/memoryDatabase';
import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { createMemoryMediaStore } from '@/dev/fakes/memoryMediaStore';
import { addCalendarDays, getDeviceTimeZone, toCalendarDate } from '@/lib/domain/calendar';
import { DeviceDatePicker } from '@/lib/services/DeviceDatePicker';
import { registerServices } from '@/lib/services/registry';
import { UNKNOWN_ACCOUNT, useAccountStore } from '@/lib/stores/accountStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useFeedbackStore } from '@/lib/stores/feedbackStore';
import { resetRecordLists } from '@/lib/stores/recordList';

import { createTestAuth } from './authServices';
import { createTestCallServices } from './callServices';
import { createTestExportServices } from './exportServices';
import { createTestNotificationServices } from './notificationServices';
import { createTestPlaceServices } from './placeServices';
import { createTestReminderServices } from './reminderServices';
import { createTestWidgetServices } from './widgetServices';

export const COUPLE_ID = 'couple';
export const today = toCalendarDate(Date.now());

function seedAccount(database, status) {
  const createProfile = (displayName) => ({
    displayName,
    avatarPath: null,
    timeZone: getDeviceTimeZone(),
  });
  if (status === 'signedOut' || status === 'needsProfile') return;
  database.setDocument('users/me', {
    ...createProfile('Mina'),
    email: 'mina@example.test',
    inviteCode: 'K7M2QX',
    coupleId: status === 'linked' ? COUPLE_ID : null,
    pushToken: null,
    notifyCheers: true,
    notifyMessages: true,
    notifyCalls: true,
    notifyMilestones: true,
    mealAnalysisConsent: null,
  });
  if (status !== 'linked') return;
  database.setDocument(`couples/${COUPLE_ID}`, {
    memberA: 'me',
    memberB: 'partner',
    memberIds: ['me', 'partner'],
    profiles: { me: createProfile('Mina'), partner: createProfile('Jun') },
    startDate: addCalendarDays(today, -481),
    status: 'active',
    purgeAt: null,
    createdAt: 0,
  });
}

/**
 * Starts the whole app on in-memory services as user `me` (Mina), whose partner is `partner` (Jun),
 * and opens `url`. `documents` maps paths below the couple, such as `workouts/a`, to their fields.
 * `prepare(services)` runs before the launch. Resolves with the services.
 */
export async function renderApp(
  url,
  { status = 'linked', documents = {}, prepare = (_services) => {} } = {},
) {
  const database = createMemoryDatabase();
  seedAccount(database, status);
  for (const [path, fields] of Object.entries(documents)) {
    database.setDocument(`couples/${COUPLE_ID}/${path}`, fields);
  }
  const services = {
    database,
    auth: createTestAuth(status !== 'signedOut'),
    fileStore: createMemoryFileStore(),
    mediaStore: createMemoryMediaStore(),
    photoPicker: { pickPhotos: jest.fn(), recoverPhoto: async () => null },
    DatePicker: DeviceDatePicker,
    requestConfirmation: jest.fn(async () => true),
    shareText: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    ...createTestCallServices(),
    ...createTestExportServices(),
    ...createTestNotificationServices(),
    ...createTestPlaceServices(),
    ...createTestReminderServices(),
    ...createTestWidgetServices(),
  };
  prepare(services);
  registerServices(services);
  resetRecordLists();
  useAccountStore.setState(UNKNOWN_ACCOUNT);
  useConnectionStore.setState({ hasNetwork: true, isServerReachable: true });
  useFeedbackStore.setState({ toast: null, celebration: null });

  // As for a returning user, the account is already on the phone.
  await AsyncStorage.clear();
  const cachedAccount = {
    authUser: status === 'signedOut' ? null : { id: 'me', email: 'mina@example.test' },
    user: database.records.get('users/me') ?? null,
    couple: database.records.get(`couples/${COUPLE_ID}`) ?? null,
  };
  await AsyncStorage.setItem('cache:v1:account', JSON.stringify(cachedAccount));

  renderRouter('./app', { initialUrl: url });
  await flushUpdates();
  return services;
}

/** Runs the promises and timers that are due within `durationMs`. Timers are fake in these tests. */
export function flushUpdates(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOffline() {
  act(() => useConnectionStore.setState({ hasNetwork: false }));
}
