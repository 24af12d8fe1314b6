import {
  createAccount,
  createEmail,
  getField,
  PASSWORD,
  revokeTokens,
  signIn,
  submitSignIn,
  waitForEmailedCode,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { getActiveTile, openLiveMode, seedSetup } from './support/setups';
import { fillName, listPresets, openSoundsSection, searchSounds } from './support/sounds';

async function createPreset(phone, name) {
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'pure sine');
  await phone.tapButton('Pure Sine');
  await phone.tapButton('Add to library');
  await fillName(phone, name);
  await phone.tapButton('Save');
  await expect(phone.getButton(`Options for ${name}`)).toBeVisible();
}

async function submitName(phone, name) {
  await fillName(phone, name);
  await phone.page.keyboard.press('Enter');
}

async function submitCode(phone, code, password, actionLabel) {
  await getField(phone, 'Code').fill(code);
  await getField(phone, 'Password').fill(password);
  await phone.tapButton(actionLabel);
}

async function requestSignUpCode(phone, typedEmail) {
  await phone.openTab('Account');
  await phone.tapButton('Create account');
  await getField(phone, 'Email').fill(typedEmail);
  await phone.tapButton('Send code');
}

async function launchSignedIn(phone) {
  const email = await createAccount();
  await phone.launch();
  await signIn(phone, email);
  return email;
}

test("a guest's preset and setup follow a new account to a second phone, and an edit comes back", async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await phone.launch();
  await createPreset(phone, 'Dark Pad');
  await phone.openTab('Live');
  await phone.tapButton(/^(Create|New).* setup$/);
  await submitName(phone, 'Friday');
  await phone.tapButton('Live');

  await requestSignUpCode(phone, ` ${email.toUpperCase()} `);
  await submitCode(phone, await waitForEmailedCode(email), PASSWORD, 'Create account');
  await expect(phone.getText('Up to date')).toBeVisible();
  await openSoundsSection(phone, 'My Library');

  await secondPhone.launch();
  await signIn(secondPhone, email);
  await secondPhone.openTab('Live');
  await expect(secondPhone.getButton(/^Friday/)).toBeVisible();
  await openSoundsSection(secondPhone, 'My Library');
  await secondPhone.tapButton('Options for Dark Pad');
  await secondPhone.tapButton('Rename');
  await submitName(secondPhone, 'Bright Pad');

  await expect(phone.getButton('Options for Bright Pad')).toBeVisible();
});

test('a wrong code is reported on its form', async ({ phone }) => {
  const email = createEmail();
  await phone.launch();
  await requestSignUpCode(phone, email);
  const wrongCode = (await waitForEmailedCode(email)) === '000000' ? '111111' : '000000';

  await submitCode(phone, wrongCode, PASSWORD, 'Create account');

  await expect(phone.getText('That code is wrong or has expired.')).toBeVisible();
});

test('a password reset signs in', async ({ phone }) => {
  const email = await createAccount();
  await phone.launch();
  await phone.openTab('Account');
  await phone.tapButton('Sign in');
  await getField(phone, 'Email').fill(email);
  await phone.tapButton(/Reset your password/);
  await phone.tapButton('Send code');

  await submitCode(phone, await waitForEmailedCode(email, 2), 'a new password', 'Set password');

  await expect(phone.getText('Up to date')).toBeVisible();
});

test('signing in offline says so, and works when tried again online', async ({ phone }) => {
  const email = await createAccount();
  await phone.launch({ configurePlatform: platform => platform.network.setOnline(false) });
  await phone.openTab('Account');
  await phone.tapButton('Sign in');
  await submitSignIn(phone, email);
  await expect(phone.getText("You're offline")).toBeVisible();

  await phone.setOnline(true);
  await phone.tapButton('Sign in');

  await expect(phone.getText('Up to date')).toBeVisible();
});

test('a revoked token opens sign-in only after Live Mode closes, with the library intact', async ({
  phone,
  page,
}) => {
  const email = await launchSignedIn(phone);
  await seedSetup(phone, 'Friday', [{ name: 'Dark Pad' }]);
  await openLiveMode(phone, 'Friday');

  await revokeTokens(email);
  await page.waitForFunction(() => window.preview!.runtime.session.store.getState().token === null);
  await expect(getActiveTile(phone)).toBeVisible();

  await phone.tapButton('Exit');
  await phone.tapButton('Leave Live Mode');
  await expect(phone.getText('Sign in again')).toBeVisible();
  expect(await listPresets(phone)).toHaveLength(1);
});

test('a deleted account cannot sign in', async ({ phone }) => {
  const email = await launchSignedIn(phone);
  await phone.tapButton(/Delete account/);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
  await expect(phone.getText('This phone only')).toBeVisible();

  await phone.tapButton('Sign in');
  await submitSignIn(phone, email);

  await expect(phone.getText('The email or password is wrong.')).toBeVisible();
});
