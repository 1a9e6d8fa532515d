export function MilestoneObserver() {
  return null;
}
