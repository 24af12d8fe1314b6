import type { Session } from '../account/session';
import type { ApiClient, ApiRequest } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import type { components } from '../api/generated/schema';
import type { Billing, Receipt } from '../platform/billing';
import { createTaskQueue } from '../utilities/taskQueue';
import type { Entitlements } from './entitlements';

type Schemas = components['schemas'];

/** `unconfirmed` is any outcome that a later attempt can change. */
export type ReceiptOutcome =
  | 'granted'
  | 'unconfirmed'
  | 'invalid'
  | 'refunded'
  | 'ownedByAnotherAccount'
  | 'rateLimited';

const OUTCOMES_BY_ERROR_CODE: Record<string, ReceiptOutcome | undefined> = {
  invalid_receipt: 'invalid',
  purchase_revoked: 'refunded',
  purchase_owned_by_another_account: 'ownedByAnotherAccount',
  rate_limited: 'rateLimited',
};

/** The server has recorded the purchase. Any other receipt stays unfinished, so the store offers it again. */
const RECORDED_OUTCOMES: readonly ReceiptOutcome[] = [
  'granted',
  'refunded',
  'ownedByAnotherAccount',
];

export interface EntitlementClientDependencies {
  readonly api: ApiClient;
  readonly billing: Billing;
  readonly entitlements: Entitlements;
  readonly session: Session;
}

/** Asks the server what the signed-in account owns, and stores each answer in the local mirror. */
export class EntitlementClient {
  // One request at a time, so that an older list never replaces a newer one.
  private readonly enqueue = createTaskQueue();

  constructor(private readonly dependencies: EntitlementClientDependencies) {}

  /** Rejects with an `ApiError`, and then leaves the mirror unchanged. */
  refreshEntitlements(): Promise<void> {
    return this.requestEntitlements({ url: '/entitlements' });
  }

  /** With `isRestore`, a purchase that another account owns moves to this one. */
  async submitReceipt(receipt: Receipt, isRestore: boolean): Promise<ReceiptOutcome> {
    const { store, productId, payload } = receipt;
    const data: Schemas['PurchaseVerificationRequest'] = {
      store,
      productId,
      receipt: payload,
      isRestore,
    };
    let outcome: ReceiptOutcome = 'granted';
    try {
      await this.requestEntitlements({ method: 'POST', url: '/purchases/verify', data });
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : null;
      outcome = OUTCOMES_BY_ERROR_CODE[errorCode ?? ''] ?? 'unconfirmed';
    }
    if (RECORDED_OUTCOMES.includes(outcome)) {
      // If this fails the store delivers the receipt again, and verification is idempotent.
      await this.dependencies.billing.finishTransaction(receipt).catch(() => undefined);
    }
    return outcome;
  }

  private requestEntitlements(request: ApiRequest): Promise<void> {
    const { api, entitlements, session } = this.dependencies;
    const { ownerId, token } = session.store.getState();
    return this.enqueue(async () => {
      const response = await api.sendRequest<Schemas['EntitlementList']>({ ...request, token });
      await entitlements.replaceAll(ownerId, response.entitlements);
    });
  }
}
