import { act, screen } from 'expo-router/testing-library';

import { seedArchive, stubCallable } from './support/account';
import { pressControl, typeText } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp } from './support/renderApp';

async function updateOnServer(database, documents) {
  act(() =>
    Object.entries(documents).forEach(([path, fields]) => database.setDocument(path, fields)),
  );
  await flushUpdates();
}

function linkWithSora(database, coupleFields = {}) {
  act(() => seedArchive(database, { status: 'active', purgeAt: null, ...coupleFields }));
  return updateOnServer(database, { 'users/me': { coupleId: 'old', archivedCoupleIds: [] } });
}

test('the share button sends the code', async () => {
  const { shareText } = await renderApp('/pairing', { status: 'unlinked' });
  await pressControl('Share code');
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2QX'));
});

test("a pasted code leads to the owner's name", async () => {
  const prepare = stubCallable('previewInvite', { partnerName: 'Jun', archivedStartDate: null });
  const { database } = await renderApp('/pairing', { status: 'unlinked', prepare });
  typeText("Partner's code", ' r4t-2qx ');
  await pressControl('Continue');
  expect(database.callables.previewInvite).toHaveBeenCalledWith({ inviteCode: 'R4T2QX' });
  expect(screen.getByText('You and Jun')).toBeOnTheScreen();
});

test("the code's owner moves from Settings to Home with a celebration", async () => {
  const { database } = await renderApp('/pairing', { status: 'unlinked' });
  await pressControl('Settings');
  await linkWithSora(database);
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Your journal with Sora starts now.')).toBeOnTheScreen();
});

test('a restored couple is told that the records are back', async () => {
  const { database } = await renderApp('/pairing', { status: 'unlinked' });
  await linkWithSora(database, { restoredAt: 1 });
  expect(screen.getByText('Your records are back.')).toBeOnTheScreen();
});

test('a launch while linked has no celebration', async () => {
  await renderApp('/');
  expect(screen.queryByText("you're linked")).toBeNull();
});

test('a partner who is unlinked while in Settings sees a neutral notice', async () => {
  const { database } = await renderApp('/settings/profile');
  await updateOnServer(database, {
    'users/me': { coupleId: null, archivedCoupleIds: [COUPLE_ID] },
  });
  expect(screen.getByText(/^You're no longer linked\./)).toBeOnTheScreen();
});
