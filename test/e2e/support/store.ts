import { expect } from '@playwright/test';
import { createAccount, signIn } from './accounts';
import type { Phone } from './Phone';
import { openSoundsSection, waitForCatalog } from './sounds';

export const BUY_CHAMBER = 'Buy Chamber for $4.99';
export const DOWNLOAD_CHAMBER = 'Download Chamber';

export async function openStore(phone: Phone) {
  await waitForCatalog(phone);
  await openSoundsSection(phone, 'Store');
}

/** Launches the app with a new account, and returns its address. */
export async function openStoreSignedIn(phone: Phone) {
  const email = await createAccount();
  await phone.launch();
  await signIn(phone, email);
  await openStore(phone);
  return email;
}

export async function buyChamber(phone: Phone) {
  await phone.tapButton(BUY_CHAMBER);
  await expect(phone.getButton(DOWNLOAD_CHAMBER)).toBeVisible();
}

export function configureBilling(
  { page }: Phone,
  switches: { purchaseOutcome?: string; connection?: string },
) {
  return page.evaluate(values => {
    Object.assign(window.preview!.platform.billing, values);
  }, switches);
}

export function listShownSheets({ page }: Phone) {
  return page.evaluate(() => window.preview!.platform.billing.shownSheets);
}

export function refundPurchases({ page }: Phone) {
  return page.evaluate(() => {
    const { apiBaseUrl, billing } = window.preview!.platform;
    return billing.refundPurchases(apiBaseUrl);
  });
}

/** Returns the first sampled sound of the Chamber pack. */
export function findChamberSound({ page }: Phone) {
  return page.evaluate(
    () =>
      [...window.preview!.runtime.catalog.store.getState().sounds.values()].find(
        sound => sound.packId === 'chamber' && sound.sampleUrl,
      )!,
  );
}
