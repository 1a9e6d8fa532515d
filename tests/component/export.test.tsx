import { act, screen } from 'expo-router/testing-library';

import { discardExport } from '@/lib/stores/exportStore';
import { queueDeletion } from '@/lib/stores/recordWrites';

import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline } from './support/renderApp';

const EXPORT_URL = `/settings/export?coupleId=${COUPLE_ID}`;

const imageMessage = {
  senderId: 'partner',
  kind: 'image',
  body: null,
  imagePath: `couples/${COUPLE_ID}/media/absent`,
  sentAt: new Date(2026, 8, 16, 12).getTime(),
  readAt: 1,
};

async function startExport(options) {
  const services = await renderApp(EXPORT_URL, options);
  await pressControl('Create export');
  return services;
}

const blockTrips = ({ database }) => database.setMode('offline', '/tripPhotos');

afterEach(() => act(discardExport));

test('a finished export goes to the share sheet', async () => {
  const { exportFiles } = await startExport();
  await pressControl('Save or share');
  expect(exportFiles.shareFile.mock.calls).toEqual([[...exportFiles.fileNames]]);
});

test('a running export shows its progress', async () => {
  await startExport({ prepare: blockTrips });
  expect(screen.getByLabelText('Export progress')).toBeOnTheScreen();
});

test('cancelling deletes the partial file', async () => {
  const { exportFiles } = await startExport({ prepare: blockTrips });
  await pressControl('Cancel');
  expect(exportFiles.fileNames.size).toBe(0);
});

test('a new export deletes the previous file', async () => {
  const { exportFiles } = await startExport({
    prepare: (services) => services.exportFiles.fileNames.add('previous.zip'),
  });
  expect(exportFiles.fileNames).not.toContain('previous.zip');
});

test('signing out deletes the export file', async () => {
  const { auth, exportFiles } = await startExport();
  await act(auth.signOut);
  await flushUpdates();
  expect(exportFiles.fileNames.size).toBe(0);
});

test('a finished export can be removed from the phone', async () => {
  const { exportFiles } = await startExport();
  await pressControl('Remove from this phone');
  expect(exportFiles.fileNames.size).toBe(0);
});

test('an export that finishes after its screen was closed shows a toast', async () => {
  const { database } = await startExport({ prepare: blockTrips });
  await pressControl('Back');
  act(() => database.setMode('online', '/tripPhotos'));
  await flushUpdates(2_000);
  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
});

test('a running export pauses while offline', async () => {
  await startExport({ prepare: blockTrips });
  setOffline();
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
});

test('an export cannot start while offline', async () => {
  await renderApp(EXPORT_URL);
  setOffline();
  expect(screen.getByRole('button', { name: 'Reconnect to export' })).toBeDisabled();
});

test('the result names a photo that could not be fetched', async () => {
  await startExport({ documents: { 'messages/a': imageMessage } });
  expect(screen.getByText('Chat photo by Jun, Sep 16, 2026')).toBeOnTheScreen();
});

test('a full disk is named as the cause', async () => {
  await startExport({
    prepare({ exportFiles }) {
      const write = () => Promise.reject(new Error('ENOSPC'));
      exportFiles.createFile = async () => ({ write, close: async () => undefined });
    },
  });
  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
});

test('a failed export leaves no file', async () => {
  const { exportFiles } = await startExport({ prepare: blockTrips });
  await flushUpdates(10_000);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(exportFiles.fileNames.size).toBe(0);
});

test('unsent changes are pointed out', async () => {
  await renderApp(EXPORT_URL, {
    prepare: ({ database }) => database.setMode('offline', '/workouts/'),
  });
  await act(() => queueDeletion(`couples/${COUPLE_ID}/workouts/a`, { label: 'Delete' }));
  expect(screen.getByText(/^1 change not sent yet/)).toBeOnTheScreen();
});

test("an archive's export shows its purge date", async () => {
  await renderApp('/settings/export?coupleId=former', {
    status: 'unlinked',
    prepare: ({ database }) =>
      database.setDocument('couples/former', {
        memberA: 'me',
        memberB: 'partner',
        profiles: {},
        status: 'unlinked',
        purgeAt: new Date(2099, 1, 9, 12).getTime(),
      }),
  });
  expect(screen.getByText('Available until Feb 9, 2099')).toBeOnTheScreen();
});

test('an expired archive has nothing to export', async () => {
  await renderApp('/settings/export?coupleId=former', {
    prepare: ({ database }) => database.setMode('refusing', 'couples/former'),
  });
  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});
