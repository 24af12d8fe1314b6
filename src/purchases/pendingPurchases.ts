import { z } from 'zod';
import type { Platform } from '../platform/Platform';
import { loadStoredState } from '../settings/storedState';

/** The app is not told when a pending payment is declined, so its record expires. */
const PENDING_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

const pendingPurchaseSchema = z.object({
  ownerId: z.string(),
  productId: z.string(),
  expiryTimeMs: z.number(),
});
const storedPurchasesSchema = z.object({ purchases: z.array(pendingPurchaseSchema).catch([]) });

/** The purchases that wait for approval or payment, kept across restarts for their message. */
export interface PendingPurchases {
  listProductIds(ownerId: string): string[];
  setPending(ownerId: string, productId: string, isPending: boolean): void;
}

export async function loadPendingPurchases({
  keyValueStorage,
  timer,
}: Pick<Platform, 'keyValueStorage' | 'timer'>): Promise<PendingPurchases> {
  const stored = await loadStoredState(keyValueStorage, 'pendingPurchases', storedPurchasesSchema);

  function listUnexpiredPurchases(): z.infer<typeof pendingPurchaseSchema>[] {
    const { purchases } = stored.store.getState();
    return purchases.filter(purchase => purchase.expiryTimeMs > timer.getTimeMs());
  }

  return {
    listProductIds: ownerId =>
      listUnexpiredPurchases()
        .filter(purchase => purchase.ownerId === ownerId)
        .map(purchase => purchase.productId),
    setPending(ownerId, productId, isPending) {
      const purchases = listUnexpiredPurchases().filter(
        purchase => purchase.ownerId !== ownerId || purchase.productId !== productId,
      );
      if (isPending) {
        const expiryTimeMs = timer.getTimeMs() + PENDING_LIFETIME_MS;
        purchases.push({ ownerId, productId, expiryTimeMs });
      }
      void stored.update({ purchases });
    },
  };
}
