import {
  createAccount,
  createEmail,
  getField,
  revokeTokens,
  signIn,
  submitSignIn,
} from '../e2e/support/accounts';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

const DRAWING_DURATION_MS = 1200;

test('onboarding', async ({ phone, page }) => {
  await phone.launch({ isFirstLaunch: true });
  for (const [name, action] of [
    ['welcome', 'Begin'],
    ['bluetooth', 'Continue'],
    ['microphone', 'Continue'],
    ['account', 'Continue as guest'],
  ]) {
    await page.waitForTimeout(DRAWING_DURATION_MS);
    await captureScene(page, `onboarding-${name}`);
    await phone.tapButton(action);
  }
  await expect(page.getByRole('tab', { name: 'Connect' })).toBeVisible();
});

test('sign-in and sign-up', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Account');
  await captureScene(page, 'account-guest');
  await phone.tapButton('Sign in');
  await captureScene(page, 'account-sign-in');
  await submitSignIn(phone, createEmail());
  await expect(phone.getText('The email or password is wrong.')).toBeVisible();
  await captureScene(page, 'account-sign-in-refused');
  await phone.tapButton(/Create an account/);
  await phone.setOnline(false);
  await phone.tapButton('Send code');
  await captureScene(page, 'account-sign-up-offline');
  await phone.setOnline(true);
  await phone.tapButton('Send code');
  await expect(getField(phone, 'Code')).toBeVisible();
  await captureScene(page, 'account-code');
});

test('signed in', async ({ phone, page }) => {
  const email = await createAccount(`a.long.address.for.a.touring.keyboard.${createEmail()}`);
  await phone.launch();
  await signIn(phone, email);
  await captureScene(page, 'account-signed-in');
  await phone.setOnline(false);
  await captureScene(page, 'account-offline');
  await phone.setOnline(true);
  await phone.tapButton('Sign out');
  await captureScene(page, 'account-sign-out');
  await phone.tapButton('Cancel');
  await phone.tapButton(/Delete account/);
  await captureScene(page, 'account-delete');
  await phone.tapButton('Back');
  await revokeTokens(email);
  await expect(phone.getText('Sign in again')).toBeVisible();
  await expect(getField(phone, 'Password')).toBeVisible();
  await captureScene(page, 'account-sign-in-expired');
  await phone.tapButton('Back');
  await captureScene(page, 'account-expired');
});
