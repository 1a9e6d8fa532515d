export function LastMessageCard() {
  return null;
}
