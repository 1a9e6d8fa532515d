export async function requestNotificationPermission(): Promise<boolean> {
  return false;
}

export async function unregisterPush(): Promise<void> {}
