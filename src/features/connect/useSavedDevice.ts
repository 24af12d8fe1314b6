import { useStore } from 'zustand';
import type { SavedDevice } from '../../devices/device';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useSavedDevice(deviceId: string | undefined): SavedDevice | undefined {
  return useStore(useRuntime().savedDevices.store, state =>
    state.devices.find(device => device.id === deviceId),
  );
}
