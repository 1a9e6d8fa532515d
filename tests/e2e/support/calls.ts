import { expect, openTab, tapButton } from './fixtures';

export const MEDIA_PERMISSIONS = { permissions: ['camera', 'microphone'] };

export function openBothPhones(openPhone, { first, second }) {
  return Promise.all([first, second].map((user) => openPhone(user, MEDIA_PERMISSIONS)));
}

export async function dialPartner(page) {
  await openTab(page, 'chat');
  await tapButton(page, 'Video call');
}

export async function connectPhones(caller, callee) {
  await dialPartner(caller);
  await tapButton(callee, 'Accept');
  for (const page of [caller, callee]) await expect(page.getByRole('timer')).toBeVisible();
}

/** Waits until the video of `partnerName` has decoded ten more frames. */
export async function expectVideoFrames(page, partnerName) {
  const countFrames = () =>
    page
      .getByLabel(`${partnerName}'s video`)
      .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 10);
}
