import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCurrentOwner, type Session } from '../account/session';
import type { ApiClient } from '../api/apiClient';
import { isOfflineError } from '../api/ApiError';
import type { Database } from '../database/Database';
import { createCoalescedTask } from '../utilities/coalescedTask';
import type { PerformanceGate } from '../utilities/performanceGate';
import { pullChanges } from './pullChanges';
import { pushChanges, type RejectedRecord } from './pushChanges';
import { createRecordApi } from './recordApi';
import type { SyncedTable, TableSync } from './tableSync';

export interface SyncState {
  readonly status: 'idle' | 'syncing' | 'synced' | 'offline' | 'failed';
  /** Records that the server refused in the last sync. They stay on this phone. */
  readonly rejectedRecords: readonly RejectedRecord[];
}

export interface LibrarySync {
  readonly store: StoreApi<SyncState>;
  /** Pushes, then pulls, one sync at a time. It never rejects: the store holds the outcome. */
  synchronize(): Promise<void>;
}

export interface LibrarySyncDependencies {
  readonly api: ApiClient;
  readonly database: Database;
  readonly session: Session;
  readonly performanceGate: PerformanceGate;
  /** In sync order: presets come before the setups that refer to them. */
  readonly tables: readonly SyncedTable[];
}

const IDLE_STATE: SyncState = { status: 'idle', rejectedRecords: [] };

export function createLibrarySync({
  api,
  database,
  session,
  performanceGate,
  tables,
}: LibrarySyncDependencies): LibrarySync {
  const store = createStore(() => IDLE_STATE);

  async function exchangeRecords(ownerId: string, token: string): Promise<RejectedRecord[]> {
    const tableSyncs = tables.map(
      (table): TableSync => ({
        database,
        table,
        ownerId,
        recordApi: createRecordApi(api, table.tableName, token),
        async waitUntilAllowed() {
          await performanceGate.waitUntilIdle();
          if (!isCurrentOwner(session, ownerId)) {
            throw new Error(`ownerId ${ownerId} signed out during the sync`);
          }
        },
      }),
    );
    const rejectedRecords: RejectedRecord[] = [];
    for (const tableSync of tableSyncs) {
      rejectedRecords.push(...(await pushChanges(tableSync)));
    }
    for (const tableSync of tableSyncs) {
      await pullChanges(tableSync);
    }
    return rejectedRecords;
  }

  async function runSync(): Promise<void> {
    await performanceGate.waitUntilIdle();
    const { ownerId, token } = session.store.getState();
    if (token === null) {
      store.setState(IDLE_STATE);
      return;
    }
    store.setState({ status: 'syncing', rejectedRecords: [] });
    let outcome: SyncState;
    try {
      outcome = { status: 'synced', rejectedRecords: await exchangeRecords(ownerId, token) };
    } catch (error) {
      outcome = { status: isOfflineError(error) ? 'offline' : 'failed', rejectedRecords: [] };
    }
    store.setState(isCurrentOwner(session, ownerId) ? outcome : IDLE_STATE);
  }

  return { store, synchronize: createCoalescedTask(runSync) };
}
