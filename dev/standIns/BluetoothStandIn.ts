import { MANUFACTURER_DATA_PREFIX } from '../../src/devices/smartInstrumentProtocol';
import type {
  AdapterState,
  Bluetooth,
  BluetoothLink,
  LinkFailure,
  LinkListener,
  ScanListener,
} from '../../src/platform/bluetooth';
import { SimulatedInstrument } from './SimulatedInstrument';

const ADVERTISING_INTERVAL_MS = 250;
const DEFAULT_CONNECTION_DELAY_MS = 150;

interface SimulatedLink extends BluetoothLink {
  fail(failure: LinkFailure): void;
}

/** A simulated radio that delivers advertisements and raw packets. */
export class BluetoothStandIn implements Bluetooth {
  readonly instruments: SimulatedInstrument[] = [];
  readonly keyboard = this.addInstrument('Stage Keys 49', -62);
  readonly violin = this.addInstrument('Versine Violin', -48, MANUFACTURER_DATA_PREFIX);

  /** The device id of each connection attempt, oldest first. */
  readonly connectionAttempts: string[] = [];

  private adapterState: AdapterState = 'on';
  private areInstrumentsInRange = true;
  private isScanFailing = false;
  private connectionFailure: LinkFailure | null = null;
  private connectionDelayMs = DEFAULT_CONNECTION_DELAY_MS;
  private readonly stateListeners = new Set<(state: AdapterState) => void>();
  private scanInterval: ReturnType<typeof setInterval> | null = null;
  private link: SimulatedLink | null = null;

  get isScanning(): boolean {
    return this.scanInterval !== null;
  }

  /** True while the app observes the adapter, which on iOS would have shown the prompt. */
  get isInUse(): boolean {
    return this.stateListeners.size > 0;
  }

  addInstrument(name: string, rssi: number, manufacturerData?: number[]): SimulatedInstrument {
    const instrument = new SimulatedInstrument({
      deviceId: `simulated-${this.instruments.length + 1}`,
      name,
      rssi,
      manufacturerData: manufacturerData ? Uint8Array.from(manufacturerData) : null,
    });
    this.instruments.push(instrument);
    return instrument;
  }

  setAdapterState(state: AdapterState): void {
    this.adapterState = state;
    this.stateListeners.forEach(listener => listener(state));
    if (state !== 'on') {
      this.dropLink();
    }
  }

  /** Out of range, nothing advertises, the link drops and every attempt fails. */
  setInstrumentsInRange(areInRange: boolean): void {
    this.areInstrumentsInRange = areInRange;
    if (!areInRange) {
      this.dropLink();
    }
  }

  /** Drops the link once. The next attempt can succeed. */
  dropLink(): void {
    this.link?.fail('unreachable');
  }

  setConnectionFailure(failure: LinkFailure | null): void {
    this.connectionFailure = failure;
  }

  setConnectionDelay(delayMs: number): void {
    this.connectionDelayMs = delayMs;
  }

  setScanFailing(isFailing: boolean): void {
    this.isScanFailing = isFailing;
  }

  subscribeToAdapterState(listener: (state: AdapterState) => void): () => void {
    this.stateListeners.add(listener);
    listener(this.adapterState);
    return () => this.stateListeners.delete(listener);
  }

  startScan(listener: ScanListener): () => void {
    this.stopScan();
    const scanInterval = setInterval(() => this.advertise(listener), ADVERTISING_INTERVAL_MS);
    this.scanInterval = scanInterval;
    return () => {
      if (this.scanInterval === scanInterval) {
        this.stopScan();
      }
    };
  }

  openLink(deviceId: string, timeoutMs: number, listener: LinkListener): BluetoothLink {
    this.stopScan();
    this.link?.close();
    this.connectionAttempts.push(deviceId);
    const instrument = this.instruments.find(item => item.advertisement.deviceId === deviceId);
    const isTimedOut = this.connectionDelayMs > timeoutMs;

    const link: SimulatedLink = {
      write: packet => {
        if (this.link === link && instrument?.isConnected) {
          instrument.receivePacket(packet);
        }
      },
      close: () => {
        if (this.link === link) {
          this.link = null;
          clearTimeout(attemptTimeout);
          instrument?.setPacketListener(null);
        }
      },
      fail: failure => {
        link.close();
        listener.onFailure(failure);
      },
    };
    const attemptTimeout = setTimeout(() => {
      if (!instrument || isTimedOut || !this.canReachInstruments()) {
        link.fail('unreachable');
      } else if (this.connectionFailure !== null) {
        link.fail(this.connectionFailure);
      } else {
        instrument.setPacketListener(packet => listener.onPacket(packet));
        listener.onOpen();
      }
    }, Math.min(this.connectionDelayMs, timeoutMs));
    this.link = link;
    return link;
  }

  private canReachInstruments(): boolean {
    return this.adapterState === 'on' && this.areInstrumentsInRange;
  }

  private advertise(listener: ScanListener): void {
    if (this.isScanFailing) {
      this.stopScan();
      listener.onError();
    } else if (this.canReachInstruments()) {
      this.instruments
        .filter(instrument => !instrument.isConnected)
        .forEach(instrument => listener.onAdvertisement(instrument.advertisement));
    }
  }

  private stopScan(): void {
    if (this.scanInterval !== null) {
      clearInterval(this.scanInterval);
      this.scanInterval = null;
    }
  }
}
