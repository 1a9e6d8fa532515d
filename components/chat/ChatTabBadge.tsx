export function ChatTabBadge() {
  return null;
}
