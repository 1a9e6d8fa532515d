import axe from 'axe-core';

import { expect } from './fixtures';

const SCREENSHOT_SIZES = [
  { suffix: 'small', width: 320, height: 568, textScale: 1.3 },
  { suffix: 'large', width: 430, height: 932, textScale: 1 },
  { suffix: 'medium', width: 390, height: 844, textScale: 1 },
];

/** Rules about the structure of a web page, which a phone app does not have. */
const WEB_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Imitates the phone's text size setting, with the limits of `maxFontScales`, in a style sheet. */
function createTextScaleStyles(scale) {
  const rules = [...document.querySelectorAll('[dir=auto][style*=font-size]')].map((element) => {
    const fontSize = parseFloat(element.style.fontSize);
    const isFixed =
      fontSize > 36 ||
      element.closest('[role=tablist], [aria-hidden=true], [data-testid=day-count]');
    if (isFixed) return '';
    const factor = fontSize >= 28 ? Math.min(scale, 1.15) : scale;
    return `[dir=auto][style='${element.getAttribute('style')}']:not([role=tablist] *, [aria-hidden=true] *) {
      font-size: ${fontSize * factor}px !important;
      line-height: calc(${element.style.lineHeight} * ${factor}) !important;
    }`;
  });
  return `/* Scaled text */${rules.join('')}`;
}

function waitForAnimations(page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finite = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map(({ finished }) => finished));
  });
}

async function saveScreenshots(page, pathPrefix) {
  // Photos have no event that says that all of them have arrived.
  await page.waitForTimeout(1_000);
  for (const { suffix, width, height, textScale } of SCREENSHOT_SIZES) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(200);
    const content = await page.evaluate(createTextScaleStyles, textScale);
    const styleElement = await page.addStyleTag({ content });
    await page.waitForTimeout(200);
    await page.screenshot({ path: `${pathPrefix}.${suffix}.png` });
    await styleElement.evaluate((element) => element.remove());
  }
}

/** Runs axe on the current screen. With SCREENSHOT_DIRECTORY set, also saves it at three sizes. */
export async function checkScreen(page, name) {
  await waitForAnimations(page);
  if (process.env.SCREENSHOT_DIRECTORY)
    await saveScreenshots(page, `${process.env.SCREENSHOT_DIRECTORY}/${name}`);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (disabledRules) =>
      // react-native-web removes the role of a modal that another one covers.
      window.axe.run(
        { exclude: ['[aria-modal]:not([role])'] },
        {
          runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
          rules: Object.fromEntries(disabledRules.map((id) => [id, { enabled: false }])),
        },
      ),
    WEB_ONLY_RULES,
  );
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `Accessibility of "${name}"`).toEqual([]);
}
