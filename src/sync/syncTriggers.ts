import type { Session } from '../account/session';
import type { Platform } from '../platform/Platform';
import type { ListenerSet } from '../utilities/listenerSet';
import type { ChangedResource } from './ChangeSocket';
import type { LibrarySync } from './librarySync';

/** A run of edits becomes one upload. */
export const EDIT_SYNC_DELAY_MS = 1000;

interface SyncTriggerDependencies {
  readonly librarySync: LibrarySync;
  readonly session: Session;
  readonly platform: Pick<Platform, 'lifecycle' | 'network' | 'timer'>;
  readonly localChanges: readonly ListenerSet<void>[];
  readonly remoteChanges: ListenerSet<ChangedResource>;
}

/** Syncs now and whenever there may be something to exchange. Returns a function that stops it. */
export function startSyncTriggers({
  librarySync,
  session,
  platform,
  localChanges,
  remoteChanges,
}: SyncTriggerDependencies): () => void {
  let cancelDelayedSync: (() => void) | null = null;

  function synchronize(): void {
    void librarySync.synchronize();
  }

  function scheduleSync(): void {
    cancelDelayedSync?.();
    cancelDelayedSync = platform.timer.setTimeout(synchronize, EDIT_SYNC_DELAY_MS);
  }

  const unsubscribers = [
    ...localChanges.map(changes => changes.subscribe(scheduleSync)),
    remoteChanges.subscribe(resource => resource !== 'entitlements' && synchronize()),
    platform.lifecycle.subscribe(isInForeground => isInForeground && synchronize()),
    platform.network.subscribe(synchronize),
    session.store.subscribe(synchronize),
  ];
  synchronize();
  return () => {
    cancelDelayedSync?.();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
