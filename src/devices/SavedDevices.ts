import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/Database';
import { createCoalescedTask } from '../utilities/coalescedTask';
import type { Device, SavedDevice } from './device';
import { deleteDevice, readDevices, writeDevice } from './deviceRows';
import {
  DEFAULT_INSTRUMENT_SETTINGS,
  instrumentSettingsSchema,
  type InstrumentSettings,
} from './instrumentSettings';

export interface SavedDevicesState {
  /** The most recently connected first. */
  readonly devices: readonly SavedDevice[];
  /** The last write failed. The changes stay in effect, and the next write includes them. */
  readonly hasSaveFailed: boolean;
}

/** The saved devices and their settings. A change takes effect at once and is then written. */
export class SavedDevices {
  readonly store: StoreApi<SavedDevicesState>;
  /** Writes the unsaved changes. It reports a failure in the store and never rejects. */
  readonly saveChanges = createCoalescedTask(() => this.writeChanges());

  static async load(database: Database): Promise<SavedDevices> {
    return new SavedDevices(database, await readDevices(database));
  }

  private constructor(
    private readonly database: Database,
    private storedDevices: readonly SavedDevice[],
  ) {
    this.store = createStore<SavedDevicesState>(() => ({
      devices: storedDevices,
      hasSaveFailed: false,
    }));
  }

  findDevice(deviceId: string): SavedDevice | undefined {
    return this.store.getState().devices.find(device => device.id === deviceId);
  }

  recordConnection(device: Device, timeMs: number): void {
    const previous = this.findDevice(device.id);
    const savedDevice: SavedDevice = {
      id: device.id,
      name: device.name,
      isSmartInstrument: device.isSmartInstrument,
      lastConnectedAt: new Date(timeMs).toISOString(),
      autoReconnect: true,
      isMpeEnabled: previous?.isMpeEnabled ?? false,
      settings: device.isSmartInstrument ? previous?.settings ?? DEFAULT_INSTRUMENT_SETTINGS : null,
    };
    this.setDevices([savedDevice, ...this.getOtherDevices(device.id)]);
  }

  disableAutoReconnect(deviceId: string): void {
    this.updateDevice(deviceId, { autoReconnect: false });
  }

  setMpeEnabled(deviceId: string, isMpeEnabled: boolean): void {
    this.updateDevice(deviceId, { isMpeEnabled });
  }

  updateSettings(deviceId: string, changes: Partial<InstrumentSettings>): void {
    const settings = this.findDevice(deviceId)?.settings;
    if (!settings) {
      throw new Error(`deviceId must be a saved smart instrument, got ${deviceId}`);
    }
    this.updateDevice(deviceId, {
      settings: instrumentSettingsSchema.parse({ ...settings, ...changes }),
    });
  }

  removeDevice(deviceId: string): void {
    this.setDevices(this.getOtherDevices(deviceId));
  }

  private getOtherDevices(deviceId: string): SavedDevice[] {
    return this.store.getState().devices.filter(device => device.id !== deviceId);
  }

  private updateDevice(deviceId: string, changes: Partial<SavedDevice>): void {
    const { devices } = this.store.getState();
    this.setDevices(
      devices.map(device => (device.id === deviceId ? { ...device, ...changes } : device)),
    );
  }

  private setDevices(devices: readonly SavedDevice[]): void {
    this.store.setState({ devices });
    void this.saveChanges();
  }

  private async writeChanges(): Promise<void> {
    const { devices } = this.store.getState();
    const changedDevices = devices.filter(device => !this.storedDevices.includes(device));
    const removedDevices = this.storedDevices.filter(({ id }) => !this.findDevice(id));
    try {
      await this.database.runTransaction(async transaction => {
        for (const device of removedDevices) {
          await deleteDevice(transaction, device.id);
        }
        for (const device of changedDevices) {
          await writeDevice(transaction, device);
        }
      });
      this.storedDevices = devices;
      this.store.setState({ hasSaveFailed: false });
    } catch (error) {
      console.warn('Writing the saved devices failed', error);
      this.store.setState({ hasSaveFailed: true });
    }
  }
}
