import { defineConfig } from '@playwright/test';
import { requireServerPython, SERVER_DIRECTORY } from './dev/tools/serverPython';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './test/e2e/support/addresses';
import { CHROMIUM_ARGUMENTS, findChromium } from './test/e2e/support/chromium';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

export default defineConfig({
  outputDir: `build/playwright/${process.env.E2E_RUN_NAME ?? 'results'}`,
  forbidOnly: Boolean(process.env.CI),
  // Browser audio and drags run in real time. The report marks a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      // One test captures many scenes.
      timeout: 300000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: `"${requireServerPython()}" -m dev --port ${API_PORT} --database versine_e2e --temporary --rate-limit-multiplier 1000`,
      cwd: SERVER_DIRECTORY,
      url: `${API_URL}/health`,
      reuseExistingServer: API_URL === process.env.E2E_API_URL,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15000 },
      // The first start renders the sampled packs.
      timeout: 600000,
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/phone.html`,
      reuseExistingServer: PREVIEW_URL === process.env.E2E_PREVIEW_URL,
      timeout: 600000,
    },
  ],
});
