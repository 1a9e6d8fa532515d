export function CallButton() {
  return null;
}
