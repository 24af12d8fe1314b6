import { subscribeToOwnerChange } from '../account/session';
import { loadPendingPurchases } from '../purchases/pendingPurchases';
import { PurchaseService } from '../purchases/PurchaseService';
import { StorePrices } from '../purchases/StorePrices';
import { subscribeToResumption } from '../utilities/subscribeToResumption';
import type { AccountServices } from './accountServices';
import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface StoreServices {
  readonly purchaseService: PurchaseService;
  readonly storePrices: StorePrices;
}

export async function createStoreServices(
  dependencies: CoreServices & Pick<AccountServices, 'changeSocket'>,
): Promise<ServiceGroup<StoreServices>> {
  const { changeSocket, platform, session } = dependencies;
  const purchaseService = new PurchaseService({
    ...dependencies,
    billing: platform.billing,
    pendingPurchases: await loadPendingPurchases(platform),
  });
  const storePrices = new StorePrices(platform);
  const { reconcilePurchases } = purchaseService;

  let unsubscribers: (() => void)[] = [];
  return {
    services: { purchaseService, storePrices },
    start() {
      unsubscribers = [
        // A reported purchase is unfinished, so reconciliation finds its receipt.
        platform.billing.subscribeToPurchases(reconcilePurchases),
        subscribeToResumption(platform, reconcilePurchases),
        changeSocket.changes.subscribe(
          resource => resource === 'entitlements' && reconcilePurchases(),
        ),
        subscribeToOwnerChange(session, () => purchaseService.resetState()),
        session.store.subscribe(reconcilePurchases),
      ];
      void reconcilePurchases();
    },
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}
