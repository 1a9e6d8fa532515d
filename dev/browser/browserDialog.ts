import { colors } from '@/constants/colors';
import { fontFamilies } from '@/constants/typography';
import type { Confirmation } from '@/types/services';

function createElement(tagName: string, textContent: string, cssText: string): HTMLElement {
  const element = Object.assign(document.createElement(tagName), { textContent });
  element.style.cssText = cssText;
  return element;
}

/** Stands in for the phone's system alert. */
export function requestBrowserConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const dialog = document.createElement('dialog');
  dialog.setAttribute('role', 'alertdialog');
  dialog.setAttribute('aria-label', title);
  dialog.style.cssText = `margin:auto;width:290px;padding:22px 22px 10px;border-radius:22px;text-align:center;
    font:14px/20px ${fontFamilies.regular};color:${colors.textPrimary};background:${colors.surfaceRaised};
    box-shadow:0 0 0 100vmax #0009`;

  function createButton(label: string, color: string, returnValue: string) {
    const cssText = `display:block;width:100%;min-height:44px;font:15px ${fontFamilies.semiBold};color:${color}`;
    const button = createElement('button', label, cssText);
    button.onclick = () => dialog.close(returnValue);
    return button;
  }

  dialog.append(
    createElement('h2', title, `font:17px/24px ${fontFamilies.semiBold}`),
    createElement('p', message, `margin:6px 0 12px;color:${colors.textSecondary}`),
    createButton(confirmLabel, isDestructive ? colors.danger : colors.accent, 'confirmed'),
    createButton(cancelLabel, colors.textSecondary, 'cancelled'),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirmed');
    };
  });
}
