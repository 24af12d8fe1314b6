import { createAccount, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';

function listPrompts({ page }) {
  return page.evaluate(() => window.preview!.platform.permissions.promptedPermissions);
}

async function advanceToLastStep(phone) {
  await phone.tapButton('Begin');
  await phone.tapButton('Continue');
  await expect(phone.getText('Only the tuner listens')).toBeVisible();
  await phone.tapButton('Continue');
}

test('each permission is explained before its prompt', async ({ phone, page }) => {
  await phone.launch({
    isFirstLaunch: true,
    configurePlatform: ({ permissions }) => {
      permissions.setStatus('bluetooth', 'requestable');
      permissions.setStatus('microphone', 'requestable');
    },
  });

  await phone.tapButton('Begin');
  await expect(phone.getText('Versine uses Bluetooth')).toBeVisible();
  expect(await listPrompts(phone)).toEqual([]);
  expect(await page.evaluate(() => window.preview!.platform.bluetooth.isInUse)).toBe(false);

  await phone.tapButton('Continue');
  await expect(phone.getText('Only the tuner listens')).toBeVisible();
  expect(await listPrompts(phone)).toEqual(['bluetooth']);

  await phone.tapButton('Continue');
  await expect.poll(() => listPrompts(phone)).toEqual(['bluetooth', 'microphone']);
});

test('a guest who refuses both permissions still reaches Connect', async ({ phone, page }) => {
  await phone.launch({
    isFirstLaunch: true,
    configurePlatform: ({ permissions }) => {
      permissions.setStatus('bluetooth', 'denied');
      permissions.setStatus('microphone', 'denied');
    },
  });
  await advanceToLastStep(phone);

  await phone.tapButton('Continue as guest');

  await expect(page.getByRole('tab', { name: 'Connect', selected: true })).toBeVisible();
});

test('signing in during onboarding leads to Connect', async ({ phone, page }) => {
  const email = await createAccount();
  await phone.launch({ isFirstLaunch: true });
  await advanceToLastStep(phone);
  await phone.tapButton('Sign in');

  await submitSignIn(phone, email);

  await expect(page.getByRole('tab', { name: 'Connect', selected: true })).toBeVisible();
});
