import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const { SCREENSHOT_DIR } = process.env;

export const SMALL_PHONE = { width: 360, height: 640 };

/** Text on the screen in front. Playwright takes the tabs behind it for visible too. */
export const shown = (page, text, options) =>
  page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .filter({ visible: true });

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Saves a picture if `SCREENSHOT_DIR` is set. */
export async function screenshot(page, name) {
  if (SCREENSHOT_DIR) await page.screenshot({ path: path.join(SCREENSHOT_DIR, `${name}.png`) });
}

/** Takes the screenshot, and fails on any serious or critical finding of axe. */
export async function checkScreen(page, name) {
  await screenshot(page, name);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(serious, `accessibility of ${name}`).toEqual([]);
}

/** Enlarges the text now on the page, as a phone's text size setting would. */
export const enlargeText = (page, scale = 1.3) =>
  page.evaluate((factor) => {
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => !element.dataset.enlarged && !element.ariaHidden)
      .map((element) => [element, parseFloat(getComputedStyle(element).fontSize)]);
    for (const [element, size] of texts) {
      element.style.fontSize = `${size * factor}px`;
      element.dataset.enlarged = 'true';
    }
  }, scale);

/** Makes the API unreachable while the app's own files still load. Gives the way to restore it. */
export async function cutApi(page) {
  const refuse = (route) => route.abort('internetdisconnected');
  await page.route('**/api/**', refuse);
  return () => page.unroute('**/api/**', refuse);
}
