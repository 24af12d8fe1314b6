import { v4 as createUuid } from 'uuid';
import {
  BillingError,
  type Billing,
  type PurchaseResult,
  type Receipt,
  type StoreProduct,
} from '../../src/platform/billing';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createListenerSet } from '../../src/utilities/listenerSet';

export const FAKE_PRICE = '$4.99';
export const STORE_ACCOUNT_KEY = 'fakeStoreAccount';
export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'fail', 'pending'] as const;
export const STORE_CONNECTIONS = ['normal', 'slow', 'unreachable'] as const;

const SLOW_DELAY_MS = 20000;

interface FakePurchase {
  readonly receipt: Receipt;
  readonly state: 'pending' | 'unfinished' | 'finished';
}

/** An app store whose account lives in `storage`. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'succeed';
  connection: (typeof STORE_CONNECTIONS)[number] = 'normal';
  /** The product of each billing sheet that has been shown, oldest first. */
  readonly shownSheets: string[] = [];
  private readonly purchaseUpdates = createListenerSet<Receipt>();
  readonly subscribeToPurchases = this.purchaseUpdates.subscribe;

  constructor(private readonly storage: KeyValueStorage) {}

  async getProducts(productIds: readonly string[]): Promise<StoreProduct[]> {
    await this.reachStore();
    return productIds.map(productId => ({ productId, displayPrice: FAKE_PRICE }));
  }

  async buy(productId: string): Promise<PurchaseResult> {
    await this.reachStore();
    this.shownSheets.push(productId);
    const purchases = await this.readPurchases();
    if (purchases.some(purchase => purchase.receipt.productId === productId)) {
      return { status: 'alreadyOwned' };
    }
    if (this.purchaseOutcome === 'fail') {
      throw new BillingError('failed', `purchaseOutcome is "fail" for ${productId}`);
    }
    if (this.purchaseOutcome === 'cancel') {
      return { status: 'cancelled' };
    }
    const transactionId = createUuid();
    const receipt: Receipt = {
      store: 'apple',
      productId,
      transactionId,
      payload: `fake:${productId}:${transactionId}`,
    };
    const isPending = this.purchaseOutcome === 'pending';
    await this.writePurchases([
      ...purchases,
      { receipt, state: isPending ? 'pending' : 'unfinished' },
    ]);
    return isPending ? { status: 'pending' } : { status: 'purchased', receipt };
  }

  async restore(): Promise<Receipt[]> {
    await this.reachStore();
    return this.listReceipts(['unfinished', 'finished']);
  }

  getUnfinishedReceipts(): Promise<Receipt[]> {
    return this.listReceipts(['unfinished']);
  }

  async finishTransaction(receipt: Receipt): Promise<void> {
    await this.changeState(receipt, 'finished');
  }

  async approvePendingPurchases(): Promise<void> {
    for (const receipt of await this.listReceipts(['pending'])) {
      await this.changeState(receipt, 'unfinished');
      this.purchaseUpdates.emit(receipt);
    }
  }

  /** Empties the store account, and tells the dev server at `apiBaseUrl` as a store would. */
  async refundPurchases(apiBaseUrl: string): Promise<void> {
    for (const receipt of await this.listReceipts(['unfinished', 'finished'])) {
      await fetch(`${apiBaseUrl}/dev/refund`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ receipt: receipt.payload }),
      });
    }
    await this.writePurchases([]);
  }

  private async reachStore(): Promise<void> {
    if (this.connection === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (this.connection === 'unreachable') {
      throw new BillingError('network', 'connection is "unreachable"');
    }
  }

  private async listReceipts(states: readonly FakePurchase['state'][]): Promise<Receipt[]> {
    const purchases = await this.readPurchases();
    return purchases
      .filter(purchase => states.includes(purchase.state))
      .map(purchase => purchase.receipt);
  }

  private async changeState(
    { transactionId }: Receipt,
    state: FakePurchase['state'],
  ): Promise<void> {
    const purchases = await this.readPurchases();
    await this.writePurchases(
      purchases.map(purchase =>
        purchase.receipt.transactionId === transactionId ? { ...purchase, state } : purchase,
      ),
    );
  }

  private async readPurchases(): Promise<FakePurchase[]> {
    return JSON.parse((await this.storage.getItem(STORE_ACCOUNT_KEY)) ?? '[]');
  }

  private writePurchases(purchases: readonly FakePurchase[]): Promise<void> {
    return this.storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(purchases));
  }
}
