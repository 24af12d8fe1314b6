import { createStore } from 'zustand/vanilla';
import type { Advertisement } from '../platform/bluetooth';
import type { Platform } from '../platform/Platform';
import type { BluetoothStatus } from './BluetoothStatus';
import type { Connection } from './Connection';
import type { SavedDevices } from './SavedDevices';
import { ScanResults } from './ScanResults';
import type { NearbyDevice } from './device';

/** The length of a scan that the user requests while connected, and the wait for a first result. */
export const SEARCH_DURATION_MS = 8_000;
/** Android allows five scans in 30 s. */
export const SCAN_RETRY_DELAY_MS = 7_000;
const PUBLISH_INTERVAL_MS = 1_000;

export interface ScannerState {
  readonly status: 'idle' | 'scanning' | 'failed';
  /** The latest scan has run for `SEARCH_DURATION_MS`, so an empty list means "nothing found". */
  readonly isSearchComplete: boolean;
  readonly devices: readonly NearbyDevice[];
}

interface ScannerDependencies extends Pick<Platform, 'bluetooth' | 'lifecycle' | 'timer'> {
  readonly bluetoothStatus: BluetoothStatus;
  readonly connection: Connection;
  readonly savedDevices: SavedDevices;
}

/**
 * Scans while the device list is visible and nothing is connected. A scan delays notes, so with an
 * instrument connected it runs only on request.
 */
export class Scanner {
  readonly store = createStore<ScannerState>(() => ({
    status: 'idle',
    isSearchComplete: false,
    devices: [],
  }));

  private readonly results: ScanResults;
  private readonly unsubscribers: (() => void)[];
  private isListVisible = false;
  private isSearchRequested = false;
  private scanStartMs = 0;
  private stopRadioScan: (() => void) | null = null;
  private cancelTimeout: (() => void) | null = null;

  constructor(private readonly dependencies: ScannerDependencies) {
    const { bluetoothStatus, connection, lifecycle, savedDevices } = dependencies;
    this.results = new ScanResults(deviceId => savedDevices.findDevice(deviceId));
    this.unsubscribers = [
      bluetoothStatus.store.subscribe(() => this.updateScan()),
      connection.store.subscribe(() => this.updateScan()),
      lifecycle.subscribe(() => this.updateScan()),
    ];
  }

  setListVisible(isVisible: boolean): void {
    this.isListVisible = isVisible;
    this.updateScan();
  }

  requestSearch(): void {
    this.stopScan();
    this.isSearchRequested = true;
    this.results.clear();
    this.updateScan();
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.stopScan();
  }

  private updateScan(): void {
    const { bluetoothStatus, connection, lifecycle } = this.dependencies;
    const { status } = connection.store.getState();
    const canScan =
      this.isListVisible &&
      lifecycle.isInForeground() &&
      bluetoothStatus.isReady() &&
      !bluetoothStatus.store.getState().isScanBlockedByLocation;
    const isScanNeeded =
      status === 'disconnected' || (status === 'connected' && this.isSearchRequested);

    if (!canScan || status === 'reconnecting') {
      this.stopScan();
      this.results.clear();
      this.store.setState({ devices: [], isSearchComplete: false });
    } else if (!isScanNeeded) {
      this.stopScan();
      this.store.setState({ isSearchComplete: false });
    } else if (this.store.getState().status === 'idle') {
      this.startScan();
    }
  }

  private startScan(): void {
    const { bluetooth, timer } = this.dependencies;
    this.scanStartMs = timer.getTimeMs();
    this.stopRadioScan = bluetooth.startScan({
      onAdvertisement: advertisement => this.receiveAdvertisement(advertisement),
      onError: () => this.scheduleRetry(),
    });
    this.store.setState({ status: 'scanning' });
    this.publishResults();
  }

  private stopScan(): void {
    this.isSearchRequested = false;
    this.stopRadioScan?.();
    this.stopRadioScan = null;
    this.cancelTimeout?.();
    this.store.setState({ status: 'idle' });
  }

  /** A new device shows at once. Changes of signal strength wait for the next interval. */
  private receiveAdvertisement(advertisement: Advertisement): void {
    const isNewDevice = !this.results.hasDevice(advertisement.deviceId);
    this.results.addAdvertisement(advertisement, this.dependencies.timer.getTimeMs());
    if (isNewDevice) {
      this.store.setState({ devices: this.results.listDevices() });
    }
  }

  private publishResults(): void {
    const { connection, timer } = this.dependencies;
    const timeMs = timer.getTimeMs();
    const isSearchComplete = timeMs - this.scanStartMs >= SEARCH_DURATION_MS;
    this.results.removeExpired(timeMs, this.scanStartMs);
    this.store.setState({ devices: this.results.listDevices(), isSearchComplete });
    this.cancelTimeout = timer.setTimeout(() => this.publishResults(), PUBLISH_INTERVAL_MS);
    if (isSearchComplete && connection.store.getState().status === 'connected') {
      this.stopScan();
    }
  }

  private scheduleRetry(): void {
    const { bluetoothStatus, timer } = this.dependencies;
    this.cancelTimeout?.();
    this.cancelTimeout = timer.setTimeout(() => this.startScan(), SCAN_RETRY_DELAY_MS);
    this.store.setState({ status: 'failed' });
    // A revoked permission or disabled location services also end a scan.
    void bluetoothStatus.refresh();
  }
}
