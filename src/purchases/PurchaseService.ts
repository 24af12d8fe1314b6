import { createStore } from 'zustand/vanilla';
import { isOfflineError } from '../api/ApiError';
import type { Receipt } from '../platform/billing';
import { createCoalescedTask } from '../utilities/coalescedTask';
import type { PerformanceGate } from '../utilities/performanceGate';
import {
  EntitlementClient,
  type EntitlementClientDependencies,
  type ReceiptOutcome,
} from './EntitlementClient';

type RequestFailure = 'offline' | 'failed';

export type PurchaseStatus =
  | 'buying'
  | 'verifying'
  | 'pending'
  | 'cancelled'
  | RequestFailure
  | Exclude<ReceiptOutcome, 'granted'>;

export type RestoreStatus =
  | 'idle'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'rateLimited'
  | RequestFailure;

export interface PurchasesState {
  /** By product id, for each purchase that has begun and has not been granted. */
  readonly purchaseStatuses: ReadonlyMap<string, PurchaseStatus>;
  readonly restoreStatus: RestoreStatus;
}

export interface PurchaseDependencies extends EntitlementClientDependencies {
  readonly performanceGate: PerformanceGate;
}

const INITIAL_STATE: PurchasesState = { purchaseStatuses: new Map(), restoreStatus: 'idle' };

function classifyFailure(error: unknown): RequestFailure {
  return isOfflineError(error) ? 'offline' : 'failed';
}

function summarizeRestore(
  outcomes: readonly ReceiptOutcome[],
  entitlementCount: number,
): RestoreStatus {
  if (outcomes.includes('rateLimited')) {
    return 'rateLimited';
  }
  if (outcomes.includes('unconfirmed') || outcomes.includes('invalid')) {
    return 'failed';
  }
  return entitlementCount > 0 ? 'restored' : 'nothingToRestore';
}

/** Buys and restores packs for the signed-in account. No method rejects: the store holds each outcome. */
export class PurchaseService {
  readonly store = createStore<PurchasesState>(() => INITIAL_STATE);
  private readonly client: EntitlementClient;

  constructor(private readonly dependencies: PurchaseDependencies) {
    this.client = new EntitlementClient(dependencies);
  }

  /** Completes every interrupted purchase, and refreshes the entitlements. */
  readonly reconcilePurchases = createCoalescedTask(async () => {
    const { billing, performanceGate, session } = this.dependencies;
    await performanceGate.waitUntilIdle();
    if (session.store.getState().token === null) {
      return;
    }
    // Both steps run again on the next open, and the mirror holds until then.
    await this.client.refreshEntitlements().catch(() => undefined);
    for (const receipt of await billing.getUnfinishedReceipts().catch(() => [])) {
      await this.verifyReceipt(receipt, false);
    }
  });

  async buyPack(packId: string, productId: string): Promise<void> {
    const { billing, entitlements, performanceGate, session } = this.dependencies;
    const { account } = session.store.getState();
    if (account === null || this.store.getState().purchaseStatuses.get(productId) === 'buying') {
      return;
    }
    this.setPurchaseStatus(productId, 'buying');
    try {
      // Nobody is charged while the server is unreachable, or for a pack bought on another phone.
      await this.client.refreshEntitlements();
      const isOwned = entitlements.store.getState().entitledPackIds.has(packId);
      if (isOwned || performanceGate.store.getState().isLive) {
        this.setPurchaseStatus(productId, null);
        return;
      }
      const result = await billing.buy(productId, account.id);
      if (result.status === 'purchased') {
        await this.verifyReceipt(result.receipt, false);
      } else if (result.status === 'alreadyOwned') {
        await this.claimOwnedProduct(productId);
      } else {
        this.setPurchaseStatus(productId, result.status);
      }
    } catch (error) {
      this.setPurchaseStatus(productId, classifyFailure(error));
    }
  }

  async restorePurchases(): Promise<void> {
    const { billing, entitlements } = this.dependencies;
    this.store.setState({ restoreStatus: 'restoring' });
    try {
      await this.client.refreshEntitlements();
      const outcomes: ReceiptOutcome[] = [];
      for (const receipt of await billing.restore()) {
        outcomes.push(await this.verifyReceipt(receipt, true));
      }
      const entitlementCount = entitlements.store.getState().entitledPackIds.size;
      this.store.setState({ restoreStatus: summarizeRestore(outcomes, entitlementCount) });
    } catch (error) {
      this.store.setState({ restoreStatus: classifyFailure(error) });
    }
  }

  /** Hides one account's messages from the next. */
  clearStatuses(): void {
    this.store.setState(INITIAL_STATE);
  }

  private async claimOwnedProduct(productId: string): Promise<void> {
    const receipts = await this.dependencies.billing.restore();
    const receipt = receipts.find(candidate => candidate.productId === productId);
    if (receipt) {
      await this.verifyReceipt(receipt, false);
    } else {
      // Google Play also reports a purchase whose payment is pending as already owned.
      this.setPurchaseStatus(productId, 'pending');
    }
  }

  private async verifyReceipt(receipt: Receipt, isRestore: boolean): Promise<ReceiptOutcome> {
    this.setPurchaseStatus(receipt.productId, 'verifying');
    const outcome = await this.client.submitReceipt(receipt, isRestore);
    this.setPurchaseStatus(receipt.productId, outcome === 'granted' ? null : outcome);
    return outcome;
  }

  private setPurchaseStatus(productId: string, status: PurchaseStatus | null): void {
    const purchaseStatuses = new Map(this.store.getState().purchaseStatuses);
    if (status) {
      purchaseStatuses.set(productId, status);
    } else {
      purchaseStatuses.delete(productId);
    }
    this.store.setState({ purchaseStatuses });
  }
}
