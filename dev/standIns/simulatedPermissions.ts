import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  SettingsPage,
} from '../../src/platform/permissions';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface SimulatedPermissions extends Permissions {
  readonly store: StoreApi<PermissionStatuses>;
  /** Every prompt that has been shown, oldest first. A prompt is always accepted. */
  readonly promptedPermissions: PermissionName[];
  readonly openedSettingsPages: SettingsPage[];
  setStatus(name: PermissionName, status: PermissionStatus): void;
}

export function createSimulatedPermissions(
  initialStatuses: Partial<PermissionStatuses> = {},
): SimulatedPermissions {
  const store = createStore<PermissionStatuses>(() => ({
    bluetooth: 'granted',
    microphone: 'granted',
    ...initialStatuses,
  }));
  const promptedPermissions: PermissionName[] = [];
  const openedSettingsPages: SettingsPage[] = [];
  return {
    store,
    promptedPermissions,
    openedSettingsPages,
    setStatus: (name, status) => store.setState({ [name]: status }),
    checkPermission: async name => store.getState()[name],
    async requestPermission(name) {
      if (store.getState()[name] === 'requestable') {
        promptedPermissions.push(name);
        store.setState({ [name]: 'granted' });
      }
      return store.getState()[name];
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
  };
}
