import type { DownloadJob } from '../../src/packs/downloadStatus';
import { openSegment } from '../e2e/support/sounds';
import {
  BUY_CHAMBER,
  buyChamber,
  configureBilling,
  DOWNLOAD_CHAMBER,
  openStore,
  openStoreSignedIn,
} from '../e2e/support/store';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

test('prices', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ billing }) => {
      billing.connection = 'slow';
    },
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
  await openSegment(phone, 'My Library');
  await openSegment(phone, 'Store');
  for (const [purchaseOutcome, message] of [
    ['cancel', 'Purchase cancelled.'],
    ['fail', 'did not go through'],
    ['pending', 'Waiting for approval'],
  ]) {
    await configureBilling(phone, { purchaseOutcome });
    await phone.tapButton(BUY_CHAMBER);
    await captureScene(page, `store-purchase-${purchaseOutcome}`, {
      scrollTarget: phone.getText(message),
    });
  }
});

test('verification', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  // The request is never answered, so it ends at the request timeout.
  await page.route('**/purchases/verify', () => {});
  await phone.tapButton(BUY_CHAMBER);
  await expect(phone.getText('Verifying')).toBeVisible();
  await captureScene(page, 'store-verifying', { scrollTarget: phone.getButton(/^Chamber\./) });
  await expect(phone.getText('Paid, but not confirmed yet.')).toBeVisible();
  await captureScene(page, 'store-unconfirmed', { scrollTarget: phone.getText('Paid, but') });
});

test('owned', async ({ phone, page }) => {
  await openStoreSignedIn(phone);
  await buyChamber(phone);
  await phone.tapButton('Restore purchases');
  await expect(phone.getText('Your packs are unlocked.')).toBeVisible();
  await captureScene(page, 'store-owned', { scrollTarget: phone.getButton(DOWNLOAD_CHAMBER) });
});

test('downloads', async ({ phone, page }) => {
  await phone.launch();
  await openStore(phone);
  await phone.tapButton('Download Stage Essentials');
  await expect(phone.getText(/^Downloaded$/)).toBeVisible();
  await page.evaluate(() => {
    const { inventory, packDownloads } = window.preview!.runtime;
    const { packs, installedPacks } = inventory.getState();
    const [installedPack] = [...packs.values()].filter(pack => installedPacks.has(pack.id));
    const paidPacks = [...packs.values()].filter(pack => !pack.free && pack.sizeBytes > 0);
    inventory.setState({
      packs: new Map(packs).set(installedPack.id, { ...installedPack, sha256: 'newer' }),
      entitledPackIds: new Set(paidPacks.map(pack => pack.id)),
    });
    packDownloads.store.setState({
      jobs: new Map<string, DownloadJob>([
        [paidPacks[0].id, { state: 'downloading', receivedBytes: paidPacks[0].sizeBytes * 0.55 }],
        [paidPacks[1].id, { state: 'failed', failure: 'interrupted' }],
        [paidPacks[2].id, { state: 'queued' }],
      ]),
    });
  });
  await expect(phone.getButton('Update Stage Essentials')).toBeVisible();
  await captureScene(page, 'store-downloads-update-progress');
  await captureScene(page, 'store-downloads-failed-queued', {
    scrollTarget: phone.getText('Download failed'),
  });
});
