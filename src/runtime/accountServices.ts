import { AccountService } from '../account/AccountService';
import { ChangeSocket } from '../sync/ChangeSocket';
import { createLibrarySync, type LibrarySync } from '../sync/librarySync';
import { startSyncTriggers } from '../sync/syncTriggers';
import { subscribeToResumption } from '../utilities/subscribeToResumption';
import type { CoreServices } from './coreServices';
import type { LibraryServices } from './libraryServices';
import type { LiveServices } from './liveServices';
import type { ServiceGroup } from './ServiceGroup';

export interface AccountServices {
  readonly accountService: AccountService;
  readonly librarySync: LibrarySync;
  readonly changeSocket: ChangeSocket;
}

export async function createAccountServices(
  dependencies: CoreServices &
    Pick<LibraryServices, 'presetCollection'> &
    Pick<LiveServices, 'setupCollection'>,
): Promise<ServiceGroup<AccountServices>> {
  const { platform, presetCollection, setupCollection } = dependencies;
  const tables = [presetCollection, setupCollection];
  const accountService = new AccountService({ ...dependencies, timer: platform.timer });
  const librarySync = createLibrarySync({ ...dependencies, tables });
  const changeSocket = new ChangeSocket(dependencies);

  let unsubscribers: (() => void)[] = [];
  return {
    services: { accountService, librarySync, changeSocket },
    start() {
      unsubscribers = [
        startSyncTriggers({
          ...dependencies,
          librarySync,
          localChanges: tables.map(table => table.localChanges),
          remoteChanges: changeSocket.changes,
        }),
        subscribeToResumption(platform, () => accountService.renewToken()),
      ];
      changeSocket.start();
      void accountService.renewToken();
    },
    dispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      changeSocket.dispose();
    },
  };
}
