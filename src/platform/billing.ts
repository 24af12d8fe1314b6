export const BILLING_ERROR_CODES = ['unavailable', 'network', 'productNotFound', 'failed'] as const;

export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

export interface StoreProduct {
  readonly productId: string;
  /** Formatted by the store, in the buyer's currency. */
  readonly displayPrice: string;
}

export interface Receipt {
  readonly store: 'apple' | 'google';
  readonly productId: string;
  readonly transactionId: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  readonly payload: string;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly receipt: Receipt }
  | { readonly status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The app store's billing. Every method rejects with a BillingError. */
export interface Billing {
  /** Omits ids that the store does not sell. */
  getProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Shows the store's sheet. `accountId` is the signed-in user's UUID. */
  buy(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Returns every owned receipt. It can ask for the store password, so only Restore calls it. */
  restore(): Promise<Receipt[]>;
  /** Returns paid receipts that are not finished, without a prompt. */
  getUnfinishedReceipts(): Promise<Receipt[]>;
  /** Call this only after the server has recorded the purchase. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `buy`. The same receipt can arrive twice. */
  subscribeToPurchases(listener: (receipt: Receipt) => void): () => void;
}
