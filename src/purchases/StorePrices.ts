import { createStore } from 'zustand/vanilla';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import type { StoreProduct } from '../platform/billing';
import type { Platform } from '../platform/Platform';

export interface PricesState {
  readonly status: 'loading' | 'ready' | 'offline' | 'failed';
  /** The store's own price text by product id. A product that the store does not sell is absent. */
  readonly prices: ReadonlyMap<string, string>;
}

export class StorePrices {
  readonly store = createStore<PricesState>(() => ({ status: 'loading', prices: new Map() }));
  private requestCount = 0;

  constructor(private readonly platform: Pick<Platform, 'billing' | 'network' | 'timer'>) {}

  /** It never rejects: the store holds the outcome of the latest call. */
  async loadPrices(productIds: readonly string[]): Promise<void> {
    const requestNumber = ++this.requestCount;
    if (!this.platform.network.isOnline()) {
      this.store.setState({ status: 'offline' });
      return;
    }
    this.store.setState({ status: 'loading' });
    const products = await this.fetchProducts(productIds).catch(() => null);
    if (requestNumber === this.requestCount) {
      const prices = new Map(products?.map(product => [product.productId, product.displayPrice]));
      this.store.setState({ status: products ? 'ready' : 'failed', prices });
    }
  }

  private fetchProducts(productIds: readonly string[]): Promise<StoreProduct[]> {
    const { billing, timer } = this.platform;
    return new Promise((resolve, reject) => {
      const cancelTimeout = timer.setTimeout(
        () => reject(new Error(`getProducts exceeded ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      billing.getProducts(productIds).then(resolve, reject).finally(cancelTimeout);
    });
  }
}
