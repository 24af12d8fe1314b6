import { expect, type Locator, type Page } from '@playwright/test';
import { setFontScale } from './fontScale';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than a control's transition and the redraw after a resize. */
const SETTLE_MS = 400;
const DRAWING_TIMEOUT_MS = 60_000;
/** The largest scale that the app's text follows. */
const LARGE_FONT_SCALE = 2;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } };
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } };
const LANDSCAPE_PHONES = [
  { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
];

interface SceneOptions {
  includesLandscape?: boolean;
  /** Scrolled into view after each change of layout. */
  scrollTarget?: Locator;
}

async function settleLayout(page: Page, scrollTarget?: Locator) {
  await page.waitForTimeout(SETTLE_MS);
  await scrollTarget?.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await expect(page.getByTestId('pending-drawing')).toHaveCount(0, { timeout: DRAWING_TIMEOUT_MS });
}

/**
 * Saves the current screen in dark and light at both phone sizes, and with large text on the larger
 * phone. It ends at 390 × 844, in light, with the default text size.
 */
export async function captureScene(
  page: Page,
  name: string,
  { includesLandscape, scrollTarget }: SceneOptions = {},
) {
  const devToolsSession = await page.context().newCDPSession(page);
  const phones = [...(includesLandscape ? LANDSCAPE_PHONES : []), SMALL_PHONE, LARGE_PHONE];
  for (const { width, height, insets } of phones) {
    await page.setViewportSize({ width, height });
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await settleLayout(page, scrollTarget);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${width}x${height}.${colorScheme}.png`,
      });
    }
  }
  await setFontScale(page, LARGE_FONT_SCALE, SETTLE_MS);
  await settleLayout(page, scrollTarget);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.large-text.png` });
  await setFontScale(page, 1, 0);
}
