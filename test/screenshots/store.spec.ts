import { expect, test } from '../e2e/support/fixtures';
import {
  BUY_CHAMBER,
  buyChamber,
  configureBilling,
  openStore,
  openStoreSignedIn,
} from '../e2e/support/store';
import { captureScene } from './captureScene';

test('prices', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: platform => void (platform.billing.connection = 'slow'),
  });
  await openStore(phone);
  await captureScene(page, 'store-loading-prices');
  await expect(phone.getText('The store did not answer')).toBeVisible();
  await captureScene(page, 'store-error');
  await configureBilling(phone, { connection: 'normal' });
  await phone.tapButton('Retry');
  await expect(phone.getButton(BUY_CHAMBER)).toBeVisible();
  await captureScene(page, 'store-prices');
  await phone.setOnline(false);
  await captureScene(page, 'store-prices-offline');
  await phone.setOnline(true);
  await phone.tapButton(BUY_CHAMBER);
  await captureScene(page, 'store-sign-in');
});

test('purchases', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  await phone.tapButton('Restore purchases');
  await expect(phone.getText('Nothing to restore.')).toBeVisible();
  await captureScene(page, 'store-nothing-to-restore');
  for (const [purchaseOutcome, message] of [
    ['cancel', 'Purchase cancelled.'],
    ['fail', 'did not go through'],
    ['pending', 'Waiting for approval'],
  ]) {
    await configureBilling(phone, { purchaseOutcome });
    await phone.tapButton(BUY_CHAMBER);
    await phone.getText(message).scrollIntoViewIfNeeded();
    await captureScene(page, `store-purchase-${purchaseOutcome}`);
  }
});

test('verification', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  // The request is never answered, so it ends at the request timeout.
  await page.route('**/purchases/verify', () => {});
  await phone.tapButton(BUY_CHAMBER);
  await expect(phone.getText('Verifying')).toBeVisible();
  await captureScene(page, 'store-verifying');
  await expect(phone.getText('Paid, but not confirmed yet.')).toBeVisible();
  await captureScene(page, 'store-unconfirmed');
});

test('owned', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  await buyChamber(phone);
  await phone.tapButton('Restore purchases');
  await expect(phone.getText('Your packs are unlocked.')).toBeVisible();
  await captureScene(page, 'store-owned');
});
