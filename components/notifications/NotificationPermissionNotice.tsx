export function NotificationPermissionNotice() {
  return null;
}
