import { createStore } from 'zustand/vanilla';
import type { AdapterState } from '../platform/bluetooth';
import { isLocationRequiredForScan } from '../platform/deviceInfo';
import type { PermissionStatus } from '../platform/permissions';
import type { Platform } from '../platform/Platform';

export type BluetoothAvailability =
  | 'checking'
  | 'permissionNeeded'
  | 'permissionDenied'
  | 'unsupported'
  | 'off'
  | 'ready';

export interface BluetoothStatusState {
  readonly availability: BluetoothAvailability;
  /** Location services are off on a phone that needs them to scan. Connecting still works. */
  readonly isScanBlockedByLocation: boolean;
}

const AVAILABILITY_BY_ADAPTER_STATE: Record<AdapterState, BluetoothAvailability> = {
  unknown: 'checking',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
  off: 'off',
  on: 'ready',
};

/** Tracks whether Bluetooth is usable. It touches the radio only once permission is granted. */
export class BluetoothStatus {
  readonly store = createStore<BluetoothStatusState>(() => ({
    availability: 'checking',
    isScanBlockedByLocation: false,
  }));

  private unsubscribeFromAdapter: (() => void) | null = null;
  private isDisposed = false;

  constructor(
    private readonly platform: Pick<Platform, 'bluetooth' | 'deviceInfo' | 'permissions'>,
  ) {}

  isReady(): boolean {
    return this.store.getState().availability === 'ready';
  }

  /** Rereads the permission and the location services. It never shows a prompt. */
  async refresh(): Promise<void> {
    const { permissions, deviceInfo } = this.platform;
    const isScanBlockedByLocation =
      isLocationRequiredForScan(deviceInfo) && !(await deviceInfo.isLocationEnabled());
    this.store.setState({ isScanBlockedByLocation });

    const permission = await permissions.checkPermission('bluetooth');
    // An Android check reports a permanent refusal as requestable.
    const isKnownRefusal =
      permission === 'requestable' && this.store.getState().availability === 'permissionDenied';
    this.applyPermission(isKnownRefusal ? 'denied' : permission);
  }

  /** May show the system prompt, so the caller explains it first. */
  async requestPermission(): Promise<void> {
    this.applyPermission(await this.platform.permissions.requestPermission('bluetooth'));
  }

  dispose(): void {
    this.isDisposed = true;
    this.stopObservingAdapter();
  }

  private applyPermission(permission: PermissionStatus): void {
    if (this.isDisposed) {
      return;
    }
    if (permission === 'granted') {
      this.unsubscribeFromAdapter ??= this.platform.bluetooth.subscribeToAdapterState(state =>
        this.store.setState({ availability: AVAILABILITY_BY_ADAPTER_STATE[state] }),
      );
    } else {
      this.stopObservingAdapter();
      this.store.setState({
        availability: permission === 'denied' ? 'permissionDenied' : 'permissionNeeded',
      });
    }
  }

  private stopObservingAdapter(): void {
    this.unsubscribeFromAdapter?.();
    this.unsubscribeFromAdapter = null;
  }
}
