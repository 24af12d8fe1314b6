import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
};

export type NativeReceipt = {
  productId: string;
  /** The StoreKit transaction id, or the Play purchase token. */
  transactionId: string;
  /** The StoreKit signed transaction, or the Play purchase token. */
  payload: string;
};

export type NativePurchaseResult = {
  /** `purchased`, `pending`, `cancelled` or `alreadyOwned`. */
  status: string;
  receipt?: NativeReceipt;
};

/** Promises reject with the code `unavailable`, `network`, `productNotFound` or `failed`. */
export interface Spec extends TurboModule {
  getProducts(productIds: Array<string>): Promise<Array<NativeProduct>>;
  buy(productId: string, accountId: string): Promise<NativePurchaseResult>;
  restore(): Promise<Array<NativeReceipt>>;
  getUnfinishedReceipts(): Promise<Array<NativeReceipt>>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<NativeReceipt>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
