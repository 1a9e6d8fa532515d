/** Text limits count code points, so that an emoji is not two characters. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getInitial(name: string): string {
  return (Array.from(name)[0] ?? '').toUpperCase();
}

/** Returns `1,200` in every locale. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns `1 day`, `2 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
