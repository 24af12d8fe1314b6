import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCurrentOwner, subscribeToOwnerChange, type Session } from '../account/session';
import type { Database } from '../database/Database';
import type { PerformanceGate } from '../utilities/performanceGate';

export interface Entitlement {
  readonly packId: string;
  readonly source: 'free' | 'store';
  readonly transactionId: string | null;
  readonly verifiedAt: string | null;
}

/** The local mirror of the current owner's entitlements. A free pack needs none. */
export interface Entitlements {
  readonly store: StoreApi<{ entitledPackIds: ReadonlySet<string> }>;
  /** Stores the server's complete answer for `ownerId`, once Live Mode is closed. */
  replaceAll(ownerId: string, entitlements: readonly Entitlement[]): Promise<void>;
  /** Removes one entitlement after the server has refused its pack, once Live Mode is closed. */
  revoke(ownerId: string, packId: string): Promise<void>;
  dispose(): void;
}

export async function loadEntitlements(
  database: Database,
  session: Session,
  performanceGate: PerformanceGate,
): Promise<Entitlements> {
  const store = createStore<{ entitledPackIds: ReadonlySet<string> }>(() => ({
    entitledPackIds: new Set(),
  }));

  async function reload(): Promise<void> {
    const { ownerId } = session.store.getState();
    const rows = await database.execute<{ pack_id: string }>(
      'SELECT pack_id FROM entitlements WHERE owner_id = ?',
      [ownerId],
    );
    if (isCurrentOwner(session, ownerId)) {
      store.setState({ entitledPackIds: new Set(rows.map(row => row.pack_id)) });
    }
  }

  await reload();
  const unsubscribe = subscribeToOwnerChange(session, () => {
    store.setState({ entitledPackIds: new Set() });
    // The next answer from the server reloads them.
    reload().catch(error => console.warn('Reading the entitlements failed', error));
  });

  return {
    store,
    async replaceAll(ownerId, entitlements) {
      await performanceGate.waitUntilIdle();
      await database.runTransaction(async transaction => {
        await transaction.execute('DELETE FROM entitlements WHERE owner_id = ?', [ownerId]);
        for (const { packId, source, transactionId, verifiedAt } of entitlements) {
          await transaction.execute('INSERT OR REPLACE INTO entitlements VALUES (?, ?, ?, ?, ?)', [
            ownerId,
            packId,
            source,
            transactionId,
            verifiedAt,
          ]);
        }
      });
      await reload();
    },
    async revoke(ownerId, packId) {
      await performanceGate.waitUntilIdle();
      await database.execute('DELETE FROM entitlements WHERE owner_id = ? AND pack_id = ?', [
        ownerId,
        packId,
      ]);
      await reload();
    },
    dispose: unsubscribe,
  };
}
