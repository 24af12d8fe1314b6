import { STORE_ACCOUNT_KEY } from '../../dev/standIns/FakeBilling';
import { createAccount, getField, signIn, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openSetupEditor, seedSetup } from './support/setups';
import { expectKeyToSound, openSoundsSection, searchSounds } from './support/sounds';
import {
  BUY_CHAMBER,
  buyChamber,
  configureBilling,
  DOWNLOAD_CHAMBER,
  findChamberSound,
  listShownSheets,
  openStore,
  openStoreSignedIn,
  refundPurchases,
} from './support/store';

async function shareStoreAccount(sourcePhone, targetPhone) {
  const purchases = await sourcePhone.page.evaluate(
    key => localStorage.getItem(key),
    STORE_ACCOUNT_KEY,
  );
  await targetPhone.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORE_ACCOUNT_KEY, purchases],
  );
}

test('acceptance 11: a guest who taps Buy sees sign-in before any billing sheet', async ({
  phone,
}) => {
  await phone.launch();
  await openStore(phone);

  await phone.tapButton(BUY_CHAMBER);

  await expect(phone.getText('Sign in to buy')).toBeVisible();
  await expect(getField(phone, 'Password')).toBeVisible();
  expect(await listShownSheets(phone)).toEqual([]);
});

test('a guest returns to the pack after signing in', async ({ phone }) => {
  const email = await createAccount();
  await phone.launch();
  await openStore(phone);
  await phone.tapButton(/^Chamber\./);
  await expect(phone.getText('Sound pack')).toBeVisible();
  await phone.tapButton(BUY_CHAMBER);

  await submitSignIn(phone, email);

  await expect(phone.page.getByRole('heading', { name: 'Chamber' })).toBeVisible();
  await buyChamber(phone);
});

test('acceptance 12: Restore purchases on a second device unlocks owned packs and offers the download', async ({
  phone,
  secondPhone,
}) => {
  const email = await openStoreSignedIn(phone);
  await buyChamber(phone);
  await secondPhone.launch();
  await shareStoreAccount(phone, secondPhone);
  await signIn(secondPhone, email);
  await openStore(secondPhone);

  await secondPhone.tapButton('Restore purchases');

  await expect(secondPhone.getText('Your packs are unlocked.')).toBeVisible();
  await expect(secondPhone.getButton(DOWNLOAD_CHAMBER)).toBeVisible();
});

test('Restore purchases moves a purchase to a new account', async ({ phone, secondPhone }) => {
  await openStoreSignedIn(phone);
  await buyChamber(phone);
  await openStoreSignedIn(secondPhone);
  await shareStoreAccount(phone, secondPhone);
  await expect(secondPhone.getButton(BUY_CHAMBER)).toBeVisible();

  await secondPhone.tapButton('Restore purchases');

  await expect(secondPhone.getButton(DOWNLOAD_CHAMBER)).toBeVisible();
  await expect(phone.getButton(BUY_CHAMBER)).toBeVisible();
});

test('a bought pack plays after a restart with the network off', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  await buyChamber(phone);
  await phone.tapButton(DOWNLOAD_CHAMBER);
  await expect(phone.getButton('Remove Chamber')).toBeVisible();
  const sound = await findChamberSound(phone);

  await phone.launch({ configurePlatform: platform => platform.network.setOnline(false) });
  await page.context().setOffline(true);
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, sound.name);
  await phone.tapButton(sound.name);

  await expect(phone.getButton('Add to library')).toBeEnabled();
  await expectKeyToSound(phone);
});

test('a purchase that does not reach the server completes on the next open', async ({
  phone,
  page,
}) => {
  await openStoreSignedIn(phone);
  await page.route('**/purchases/verify', route => route.abort());
  await phone.tapButton(BUY_CHAMBER);
  await expect(phone.getText('Paid, but not confirmed yet.')).toBeVisible();
  await page.unrouteAll();

  await phone.launch();
  await openStore(phone);

  await expect(phone.getButton(DOWNLOAD_CHAMBER)).toBeVisible();
  expect(await listShownSheets(phone)).toEqual([]);
});

test('a pending purchase unlocks when it is approved', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  await configureBilling(phone, { purchaseOutcome: 'pending' });
  await phone.tapButton(BUY_CHAMBER);
  await expect(phone.getText('Waiting for approval or payment.')).toBeVisible();

  await page.evaluate(() => window.preview!.platform.billing.approvePendingPurchases());

  await expect(phone.getButton(DOWNLOAD_CHAMBER)).toBeVisible();
});

test('a refund disables a preset and its slot, and deletes neither', async ({ phone }) => {
  await openStoreSignedIn(phone);
  await buyChamber(phone);
  await seedSetup(phone, 'Recital', [
    { name: 'My Strings', soundId: (await findChamberSound(phone)).id },
  ]);

  await refundPurchases(phone);

  await openSoundsSection(phone, 'My Library');
  await expect(phone.getText('My Strings')).toBeVisible();
  await expect(phone.getText('You don’t own the Chamber pack.')).toBeVisible();
  await openSetupEditor(phone, 'Recital');
  await expect(phone.getText('My Strings')).toBeVisible();
  await expect(phone.getButton('Play live')).toBeDisabled();
});

test('an unreachable store shows an error, and Retry loads the prices', async ({ phone }) => {
  await phone.launch({
    configurePlatform: ({ billing }) => {
      billing.connection = 'unreachable';
    },
  });
  await openStore(phone);
  await expect(phone.getText('The store did not answer')).toBeVisible();
  await configureBilling(phone, { connection: 'normal' });

  await phone.tapButton('Retry');

  await expect(phone.getButton(BUY_CHAMBER)).toBeVisible();
});
