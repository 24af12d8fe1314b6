import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCurrentOwner } from '../account/session';
import { isOfflineError } from '../api/ApiError';
import type { Receipt } from '../platform/billing';
import { createCoalescedTask } from '../utilities/coalescedTask';
import type { PerformanceGate } from '../utilities/performanceGate';
import {
  EntitlementClient,
  type EntitlementClientDependencies,
  type ReceiptOutcome,
} from './EntitlementClient';
import type { PendingPurchases } from './pendingPurchases';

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
  readonly pendingPurchases: PendingPurchases;
  readonly performanceGate: PerformanceGate;
}

interface Submission {
  /** The account for which the user bought or restored. */
  readonly ownerId: string;
  readonly receipt: Receipt;
  readonly isRestore: boolean;
}

const RETRYABLE_OUTCOMES: readonly ReceiptOutcome[] = ['unconfirmed', 'invalid'];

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
  if (outcomes.some(outcome => RETRYABLE_OUTCOMES.includes(outcome))) {
    return 'failed';
  }
  return entitlementCount > 0 ? 'restored' : 'nothingToRestore';
}

/** Buys and restores packs for the signed-in account. No method rejects: the store holds each outcome. */
export class PurchaseService {
  readonly store: StoreApi<PurchasesState>;
  private readonly client: EntitlementClient;
  /** By transaction id. The store does not offer a restored receipt again, because it is finished. */
  private readonly failedSubmissions = new Map<string, Submission>();

  constructor(private readonly dependencies: PurchaseDependencies) {
    this.client = new EntitlementClient(dependencies);
    this.store = createStore(() => this.createInitialState());
  }

  /** Completes every interrupted purchase or restore, and refreshes the entitlements. */
  readonly reconcilePurchases = createCoalescedTask(async () => {
    const { billing, performanceGate, session } = this.dependencies;
    await performanceGate.waitUntilIdle();
    const { ownerId, token } = session.store.getState();
    if (token === null) {
      return;
    }
    // Both steps run again on the next open, and the mirror holds until then.
    await this.client.refreshEntitlements().catch(() => undefined);
    const submissions = new Map(this.failedSubmissions);
    for (const receipt of await billing.getUnfinishedReceipts().catch(() => [])) {
      submissions.set(receipt.transactionId, { ownerId, receipt, isRestore: false });
    }
    for (const submission of submissions.values()) {
      await this.verifyReceipt(submission);
    }
  });

  async buyPack(packId: string, productId: string): Promise<void> {
    const { billing, entitlements, performanceGate, session } = this.dependencies;
    const { account, ownerId } = session.store.getState();
    if (account === null || this.store.getState().purchaseStatuses.get(productId) === 'buying') {
      return;
    }
    const gateStateAtTap = performanceGate.store.getState();
    this.setPurchaseStatus(ownerId, productId, 'buying');
    try {
      // Nobody is charged while the server is unreachable, or for a pack bought on another phone.
      await this.client.refreshEntitlements();
      const isOwned = entitlements.store.getState().entitledPackIds.has(packId);
      const hasLiveModeOpened = performanceGate.store.getState() !== gateStateAtTap;
      if (isOwned || hasLiveModeOpened || !isCurrentOwner(session, ownerId)) {
        this.setPurchaseStatus(ownerId, productId, null);
        return;
      }
      const result = await billing.buy(productId, account.id);
      if (result.status === 'purchased') {
        await this.verifyReceipt({ ownerId, receipt: result.receipt, isRestore: false });
      } else if (result.status === 'alreadyOwned') {
        await this.claimOwnedProduct(ownerId, productId);
      } else {
        this.setPurchaseStatus(ownerId, productId, result.status);
      }
    } catch (error) {
      this.setPurchaseStatus(ownerId, productId, classifyFailure(error));
    }
  }

  async restorePurchases(): Promise<void> {
    const { session } = this.dependencies;
    const { ownerId } = session.store.getState();
    this.store.setState({ restoreStatus: 'restoring' });
    const restoreStatus = await this.submitOwnedReceipts(ownerId).catch(classifyFailure);
    if (isCurrentOwner(session, ownerId)) {
      this.store.setState({ restoreStatus });
    }
  }

  /** Call this when the account changes: it hides one account's purchases from the next. */
  resetState(): void {
    this.failedSubmissions.clear();
    this.store.setState(this.createInitialState());
  }

  private createInitialState(): PurchasesState {
    const { pendingPurchases, session } = this.dependencies;
    const productIds = pendingPurchases.listProductIds(session.store.getState().ownerId);
    return {
      purchaseStatuses: new Map(productIds.map(productId => [productId, 'pending'])),
      restoreStatus: 'idle',
    };
  }

  private async submitOwnedReceipts(ownerId: string): Promise<RestoreStatus> {
    const { billing, entitlements } = this.dependencies;
    await this.client.refreshEntitlements();
    const outcomes: ReceiptOutcome[] = [];
    for (const receipt of await billing.restore()) {
      outcomes.push(await this.verifyReceipt({ ownerId, receipt, isRestore: true }));
    }
    return summarizeRestore(outcomes, entitlements.store.getState().entitledPackIds.size);
  }

  private async claimOwnedProduct(ownerId: string, productId: string): Promise<void> {
    const receipts = await this.dependencies.billing.restore();
    const receipt = receipts.find(candidate => candidate.productId === productId);
    if (receipt) {
      await this.verifyReceipt({ ownerId, receipt, isRestore: false });
    } else {
      // Google Play also reports a purchase whose payment is pending as already owned.
      this.setPurchaseStatus(ownerId, productId, 'pending');
    }
  }

  private async verifyReceipt(submission: Submission): Promise<ReceiptOutcome> {
    const { ownerId, receipt, isRestore } = submission;
    if (!isCurrentOwner(this.dependencies.session, ownerId)) {
      return 'unconfirmed';
    }
    this.setPurchaseStatus(ownerId, receipt.productId, 'verifying');
    const outcome = await this.client.submitReceipt(receipt, isRestore);
    if (RETRYABLE_OUTCOMES.includes(outcome)) {
      this.failedSubmissions.set(receipt.transactionId, submission);
    } else {
      this.failedSubmissions.delete(receipt.transactionId);
    }
    this.setPurchaseStatus(ownerId, receipt.productId, outcome === 'granted' ? null : outcome);
    return outcome;
  }

  private setPurchaseStatus(
    ownerId: string,
    productId: string,
    status: PurchaseStatus | null,
  ): void {
    const { pendingPurchases, session } = this.dependencies;
    pendingPurchases.setPending(ownerId, productId, status === 'pending');
    if (!isCurrentOwner(session, ownerId)) {
      return;
    }
    const purchaseStatuses = new Map(this.store.getState().purchaseStatuses);
    if (status) {
      purchaseStatuses.set(productId, status);
    } else {
      purchaseStatuses.delete(productId);
    }
    this.store.setState({ purchaseStatuses });
  }
}
