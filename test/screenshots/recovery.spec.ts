import { injectSetupListError } from '../e2e/support/recovery';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

test('recovery view', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Live');
  await injectSetupListError(phone);
  await expect(phone.getText('This screen ran into a problem')).toBeVisible();
  await captureScene(page, 'recovery');
});

test('start-up failure', async ({ phone, page }) => {
  await phone.loadPage({
    configurePlatform: platform => {
      platform.openSqlConnection = () => Promise.reject(new Error('disk full'));
    },
  });
  await expect(phone.getText('Versine could not start')).toBeVisible();
  await captureScene(page, 'startup-failed');
  // The preview's entry point awaits the runtime, so it reports the same error.
  expect(phone.uncaughtErrors.splice(0)).toMatchObject([{ message: 'disk full' }]);
});
