import { getField, openTab, tapButton } from './fixtures';

export async function openChat(page) {
  await openTab(page, 'chat');
  await getField(page, 'Message').waitFor();
  return page;
}

export async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send');
}

export function getBubble(page, text) {
  return page.getByTestId('message-bubble').filter({ hasText: text });
}

/** The list recycles its rows, so the document's order is not the order on screen. */
export function listBubbleTexts(page) {
  return page
    .getByTestId('message-bubble')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((bubble) => bubble.textContent),
    );
}

export function pressAndHold(locator) {
  return locator.click({ delay: 700 });
}

export function scrollMessages(page, distance) {
  return page.getByTestId('message-list').evaluate(async (list, offset) => {
    list.scrollTop += offset;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);
}

export function isWriteUrl(url) {
  return url.pathname.endsWith('documents:commit');
}
