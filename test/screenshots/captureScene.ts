import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than a control's transition and the redraw after a resize. */
const SETTLE_MS = 400;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } };
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } };
const LANDSCAPE_PHONES = [
  { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
];

/** Saves the current screen in dark and light at both phone sizes, and ends at 390 × 844 in light. */
export async function captureScene(page: Page, name: string, { includesLandscape = false } = {}) {
  const devToolsSession = await page.context().newCDPSession(page);
  const phones = [...(includesLandscape ? LANDSCAPE_PHONES : []), SMALL_PHONE, LARGE_PHONE];
  for (const { width, height, insets } of phones) {
    await page.setViewportSize({ width, height });
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(SETTLE_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${width}x${height}.${colorScheme}.png`,
      });
    }
  }
}
