import type { Page } from '@playwright/test';

declare global {
  interface Window {
    emulatedFontScale?: number;
  }
}

/** Library code, as the Vite dev server and the preview build serve it. */
const LIBRARY_SCRIPT_URL = /\/(deps|assets)\/[^/]+\.js/;
const SCALED_TEXT_STYLE = `[data-font-scale] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

/** react-native-web reports a constant `fontScale` of 1. Call this before the app is launched. */
export function installFontScale(page: Page) {
  return page.route(LIBRARY_SCRIPT_URL, async route => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replaceAll('fontScale: 1,', 'fontScale: window.emulatedFontScale ?? 1,');
    await route.fulfill({ response, body });
  });
}

/** Scales each text element as a phone does: by `allowFontScaling` and `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')];
  elements.forEach(element => element.removeAttribute('data-font-scale'));
  const baseSizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  elements.forEach((element, index) => {
    // These props never reach the DOM, so they are read from the nearest component that has one.
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    if (scale !== 1) {
      const { fontSize, lineHeight } = baseSizes[index];
      element.style.setProperty('--font-size', `${fontSize * scale}px`);
      element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
      element.setAttribute('data-font-scale', String(scale));
    }
  });
}

/** Emulates the system's text size on the current screen. */
export async function setFontScale(page: Page, fontScale: number, settleMs: number) {
  await page.addStyleTag({ content: SCALED_TEXT_STYLE });
  await page.evaluate(value => {
    window.emulatedFontScale = value;
    window.visualViewport!.dispatchEvent(new Event('resize'));
  }, fontScale);
  // The app first changes its layout, which mounts new text elements.
  await page.waitForTimeout(settleMs);
  await page.evaluate(scaleTextElements, fontScale);
}
