import { toByteArray } from 'base64-js';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import { MIDI_SERVICE_UUID } from '../../midi/constants';
import type {
  AdapterState,
  Advertisement,
  Bluetooth,
  BluetoothLink,
  LinkListener,
  ScanListener,
} from '../bluetooth';
import type { Timer } from '../timer';
import { BleMidiLink } from './BleMidiLink';

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

// Without allowDuplicates, iOS reports each device once and its signal strength never updates.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

export class NativeBluetooth implements Bluetooth {
  private manager: BleManager | null = null;
  private activeScan: symbol | null = null;
  private lastLink: BleMidiLink | null = null;

  constructor(
    private readonly timer: Timer,
    private readonly createManager: () => BleManager = () => new BleManager(),
  ) {}

  subscribeToAdapterState(listener: (state: AdapterState) => void): () => void {
    const subscription = this.getManager().onStateChange(
      state => listener(ADAPTER_STATES[state]),
      true,
    );
    return () => subscription.remove();
  }

  startScan(listener: ScanListener): () => void {
    this.stopScan();
    const scan = Symbol('scan');
    this.activeScan = scan;

    const stopThisScan = (): void => {
      if (this.activeScan === scan) {
        this.stopScan();
      }
    };
    const reportError = (): void => {
      if (this.activeScan === scan) {
        this.stopScan();
        listener.onError();
      }
    };
    const reportAdvertisement = (advertisement: Advertisement): void => {
      if (this.activeScan === scan) {
        listener.onAdvertisement(advertisement);
      }
    };

    const manager = this.getManager();
    // Android refuses the sixth scan in 30 s through the listener, and still resolves the promise.
    manager
      .startDeviceScan([MIDI_SERVICE_UUID], SCAN_OPTIONS, (_error, device) =>
        device ? reportAdvertisement(toAdvertisement(device)) : reportError(),
      )
      .catch(reportError);
    // An instrument that iOS already holds does not advertise.
    manager
      .connectedDevices([MIDI_SERVICE_UUID])
      .then(devices =>
        devices.forEach(device => reportAdvertisement({ ...toAdvertisement(device), rssi: null })),
      )
      .catch(error => console.warn('Listing the connected MIDI devices failed', error));
    return stopThisScan;
  }

  openLink(deviceId: string, timeoutMs: number, listener: LinkListener): BluetoothLink {
    this.stopScan();
    const previousLink = this.lastLink;
    previousLink?.close();
    this.lastLink = new BleMidiLink(this.getManager(), this.timer, deviceId, listener);
    // Overlapping attempts cancel each other on Android.
    this.lastLink.open(timeoutMs, previousLink?.released);
    return this.lastLink;
  }

  /** Constructing the manager shows the iOS prompt, so it waits for the first use. */
  private getManager(): BleManager {
    this.manager ??= this.createManager();
    return this.manager;
  }

  /** The library keeps the listener of a scan that is not stopped, even of one that failed. */
  private stopScan(): void {
    this.activeScan = null;
    this.getManager()
      .stopDeviceScan()
      .catch(error => console.warn('Stopping the Bluetooth scan failed', error));
  }
}

function toAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    // `name` is the system's cached name, which outlives a rename.
    name: device.localName ?? device.name,
    rssi: device.rssi,
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}
