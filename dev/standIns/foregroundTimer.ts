import type { Timer } from '../../src/platform/timer';

/** Uses the global timer, so Jest's fake timers and Playwright's clock control it. */
export const foregroundTimer: Timer = {
  getTimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
