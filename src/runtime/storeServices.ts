import { PurchaseService } from '../purchases/PurchaseService';
import { StorePrices } from '../purchases/StorePrices';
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
  const purchaseService = new PurchaseService({ ...dependencies, billing: platform.billing });
  const storePrices = new StorePrices(platform);

  function reconcileIf(condition: boolean): void {
    if (condition) {
      void purchaseService.reconcilePurchases();
    }
  }

  let unsubscribers: (() => void)[] = [];
  return {
    services: { purchaseService, storePrices },
    start() {
      unsubscribers = [
        // A reported purchase is unfinished, so reconciliation finds its receipt.
        platform.billing.subscribeToPurchases(purchaseService.reconcilePurchases),
        platform.lifecycle.subscribe(reconcileIf),
        platform.network.subscribe(reconcileIf),
        changeSocket.changes.subscribe(resource => reconcileIf(resource === 'entitlements')),
        session.store.subscribe((state, previousState) => {
          if (state.ownerId !== previousState.ownerId) {
            purchaseService.clearStatuses();
          }
          void purchaseService.reconcilePurchases();
        }),
      ];
      void purchaseService.reconcilePurchases();
    },
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}
