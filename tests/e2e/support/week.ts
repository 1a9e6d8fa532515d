export function openWeek(page) {
  return page.getByRole('button', { name: /^Our week/ }).click();
}
