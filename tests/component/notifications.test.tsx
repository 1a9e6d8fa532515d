import { act, fireEvent, render, screen } from 'expo-router/testing-library';

import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { signOut } from '@/lib/stores/authActions';
import { requestNotificationPermission, unregisterPush } from '@/lib/stores/pushRegistration';

import { createMessage, receiveDocument, sendMessage, setAppState } from './support/chat';
import { pressControl } from './support/interactions';
import { flushUpdates, renderApp, setOffline } from './support/renderApp';

const deviceToken = { token: 'token', platform: 'ios' };

async function renderWithDevice(url, deviceState = {}, options = {}) {
  const callables = { registerPushToken: jest.fn(), unregisterPushToken: jest.fn() };
  const services = await renderApp(url, {
    ...options,
    prepare({ database, notificationClient }) {
      Object.assign(database.callables, callables);
      Object.assign(notificationClient.state, { deviceToken, ...deviceState });
    },
  });
  return { ...services, ...callables, device: services.notificationClient.state };
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { device } = await renderWithDevice('/chat');
    expect(device.promptCount).toBe(0);
  });

  test('the first message asks, and registers the token', async () => {
    const { registerPushToken } = await renderWithDevice('/chat');
    await sendMessage('Hello');
    expect(registerPushToken.mock.calls).toEqual([[deviceToken]]);
  });

  test('a refusal is not followed by another prompt', async () => {
    const { device } = await renderWithDevice('/chat', { promptAnswer: 'denied' });
    await sendMessage('Hello');
    await sendMessage('Again');
    expect(device.promptCount).toBe(1);
  });

  test('a failing notification system resolves as not granted', async () => {
    const { notificationClient } = await renderWithDevice('/chat');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(notificationClient, 'requestPermission').mockRejectedValue(new Error('Unavailable'));
    await expect(requestNotificationPermission()).resolves.toBe(false);
  });

  test("allowing it in the phone's settings registers the token on return", async () => {
    const { device, registerPushToken } = await renderWithDevice('/chat', { permission: 'denied' });
    await setAppState('background');
    device.permission = 'granted';
    await setAppState('active');
    expect(registerPushToken).toHaveBeenCalledTimes(1);
  });

  test("the notice of a refusal opens the phone's settings", async () => {
    const { openSystemSettings } = await renderWithDevice('/chat', { permission: 'denied' });
    render(<NotificationPermissionNotice />);
    fireEvent.press(screen.getByRole('button', { name: /Notifications are off/ }));
    expect(openSystemSettings).toHaveBeenCalled();
  });
});

describe('signing out', () => {
  test('removes the token from the account', async () => {
    const { unregisterPushToken } = await renderWithDevice('/chat', { permission: 'granted' });
    await act(signOut);
    expect(unregisterPushToken).toHaveBeenCalledWith(deviceToken);
  });

  test('offline, unregisters the device without waiting', async () => {
    const { device } = await renderWithDevice('/chat', { permission: 'granted' });
    setOffline();
    await unregisterPush();
    expect(device.isDeviceRegistered).toBe(false);
  });

  test('waits two seconds at most for the server', async () => {
    const { unregisterPushToken } = await renderWithDevice('/chat', { permission: 'granted' });
    unregisterPushToken.mockReturnValue(new Promise(() => {}));
    const request = unregisterPush();
    await flushUpdates(2_000);
    await expect(request).resolves.toBeUndefined();
  });
});

describe('taps', () => {
  test('the tap that launched the app opens its route', async () => {
    await renderWithDevice('/', { launchRoute: '/chat' });
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('a tap while another screen covers the tabs mounts no second set of tabs', async () => {
    const { notificationClient } = await renderWithDevice('/');
    await pressControl('Settings');

    act(() => notificationClient.tapNotification('/chat'));
    await flushUpdates();

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.getAllByText('chat', { includeHiddenElements: true })).toHaveLength(1);
  });

  test("a reminder's tap opens a screen inside the Home tab", async () => {
    const { notificationClient } = await renderWithDevice('/chat');
    act(() => notificationClient.tapNotification('/milestones'));
    await flushUpdates();
    expect(screen.getByRole('heading', { name: 'milestones' })).toBeOnTheScreen();
  });

  test('a tap is ignored while signed out', async () => {
    await renderWithDevice('/', { launchRoute: '/chat' }, { status: 'signedOut' });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('in-app banners', () => {
  const cheer = { workoutId: 'a', fromUserId: 'partner', emoji: '👏', text: null, createdAt: 1 };

  test('a new message shows a banner that opens the chat', async () => {
    const { database } = await renderApp('/workouts');
    await receiveDocument(database, 'messages/a', createMessage('Noodles?'));
    fireEvent.press(screen.getByText('Noodles?'));
    await flushUpdates();
    expect(screen.getByLabelText('Jun: Noodles?')).toBeOnTheScreen();
  });

  test('a new cheer shows a banner', async () => {
    const { database } = await renderApp('/chat');
    await receiveDocument(database, 'cheers/a', cheer);
    expect(screen.getByText('Cheered your workout: 👏')).toBeOnTheScreen();
  });

  test('history at launch shows no banner', async () => {
    const documents = { 'messages/a': createMessage('Noodles?'), 'cheers/a': cheer };
    await renderApp('/workouts', { documents });
    expect(screen.queryByText(/Noodles|Cheered/)).toBeNull();
  });

  test('a message shows no banner while the chat is open', async () => {
    const { database } = await renderApp('/chat');
    await receiveDocument(database, 'messages/a', createMessage('Noodles?'));
    expect(screen.getAllByText('Noodles?')).toHaveLength(1);
  });

  test('deleting the latest message does not announce the one before it', async () => {
    const documents = {
      'messages/a': createMessage('Older', { sentAt: 1 }),
      'messages/b': createMessage('Newer', { sentAt: 2 }),
    };
    const { database } = await renderApp('/workouts', { documents });
    act(() => database.deleteDocument('couples/couple/messages/b'));
    expect(screen.queryByText('Older')).toBeNull();
  });

  test.each([
    ['notifyMessages', 'messages/a', createMessage('Noodles?')],
    ['notifyCheers', 'cheers/a', cheer],
  ])('%s turned off shows no banner', async (preference, path, fields) => {
    const { database } = await renderApp('/workouts');
    act(() => database.setDocument('users/me', { [preference]: false }));
    await receiveDocument(database, path, fields);
    expect(screen.queryByText(/Noodles|Cheered/)).toBeNull();
  });
});
