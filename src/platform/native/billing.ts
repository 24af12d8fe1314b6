import type { NativePurchaseResult, NativeReceipt, Spec } from '../../specs/NativeBilling';
import {
  BILLING_ERROR_CODES,
  BillingError,
  type Billing,
  type PurchaseResult,
  type Receipt,
} from '../billing';

function throwBillingError(error: { code?: string; message?: string }): never {
  const code = BILLING_ERROR_CODES.find(candidate => candidate === error.code) ?? 'failed';
  throw new BillingError(code, error.message ?? `Billing rejected with code ${error.code}`);
}

export function createNativeBilling(nativeModule: Spec, store: Receipt['store']): Billing {
  function convertReceipt({ productId, transactionId, payload }: NativeReceipt): Receipt {
    return { store, productId, transactionId, payload };
  }

  function convertReceipts(receipts: NativeReceipt[]): Receipt[] {
    return receipts.map(convertReceipt);
  }

  function convertPurchaseResult({ status, receipt }: NativePurchaseResult): PurchaseResult {
    if (status === 'purchased' && receipt) {
      return { status, receipt: convertReceipt(receipt) };
    }
    if (status === 'pending' || status === 'cancelled' || status === 'alreadyOwned') {
      return { status };
    }
    throw new BillingError('failed', `Billing.buy returned status ${status} without a receipt`);
  }

  return {
    getProducts: productIds => nativeModule.getProducts([...productIds]).catch(throwBillingError),
    buy: (productId, accountId) =>
      nativeModule.buy(productId, accountId).then(convertPurchaseResult, throwBillingError),
    restore: () => nativeModule.restore().then(convertReceipts, throwBillingError),
    getUnfinishedReceipts: () =>
      nativeModule.getUnfinishedReceipts().then(convertReceipts, throwBillingError),
    finishTransaction: receipt =>
      nativeModule.finishTransaction(receipt.transactionId).catch(throwBillingError),
    subscribeToPurchases(listener) {
      const subscription = nativeModule.onPurchaseUpdate(receipt =>
        listener(convertReceipt(receipt)),
      );
      return () => subscription.remove();
    },
  };
}
