import { State, type BleManager } from 'react-native-ble-plx';
import { MIDI_CHARACTERISTIC_UUID, MIDI_SERVICE_UUID } from '../../../midi/constants';
import { createListenerSet } from '../../../utilities/listenerSet';

type Callback<Value> = (error: object | null, value: Value | null) => void;
type Step = 'connect' | 'discover' | 'read' | 'mtu' | 'priority' | 'write' | 'cancel';

const CANCELLED = { errorCode: 2 };
const NOT_CONNECTED = { errorCode: 205 };
const SCAN_START_FAILED = { errorCode: 600 };
const STEP_DURATION_MS = 10;

export const SCANNED_DEVICE = {
  id: 'simulated-1',
  name: 'Cached name',
  localName: 'Stage Keys 49',
  rssi: -62,
  manufacturerData: null as string | null,
};

/** One BLE-MIDI device behind the behaviour that react-native-ble-plx 3.5.1 has on the phones. */
export class FakeBleManager {
  /** The name of each call, then its arguments. */
  readonly calls: [string, ...unknown[]][] = [];
  readonly writtenPackets: number[][] = [];
  readonly stepErrors: Partial<Record<Step, object>> = {};
  readonly stepDurationsMs: Partial<Record<Step, number>> = {};
  scannedDevice = SCANNED_DEVICE;
  systemDevices: object[] = [];
  serviceUuid = MIDI_SERVICE_UUID;
  isReadable = true;
  isConnected = false;
  /** Android queries the state before it connects, and a cancellation in that time has no effect. */
  canCancelAttempt = true;
  overlappingAttemptCount = 0;
  overlappingWriteCount = 0;
  scanListeners: Callback<object>[] = [];

  private state = State.PoweredOn;
  private readonly stateListeners = createListenerSet<State>();
  private readonly disconnectListeners = createListenerSet();
  private monitorListener: Callback<{ value: string }> | null = null;
  private cancelAttempt: (() => void) | null = null;
  private isWriting = false;
  private scanTimesMs: number[] = [];

  asManager() {
    return this as unknown as BleManager;
  }

  getCallNames() {
    return this.calls.map(([name]) => name);
  }

  setState(state: State) {
    this.state = state;
    this.isConnected &&= state === State.PoweredOn;
    this.stateListeners.emit(state);
  }

  /** A lost link is reported twice: as a monitor error, and as an event with a null error. */
  dropLink() {
    this.isConnected = false;
    this.monitorListener?.({ errorCode: 201 }, null);
    this.emitDisconnection();
  }

  emitDisconnection() {
    this.disconnectListeners.emit();
  }

  /** The monitor's listener stays attached after its subscription is removed. */
  emitNotification(packet: number[]) {
    this.monitorListener?.(null, { value: Buffer.from(packet).toString('base64') });
  }

  emitMonitorError(error: object) {
    this.monitorListener?.(error, null);
  }

  onStateChange(listener: (state: State) => void, emitCurrentState = false) {
    if (emitCurrentState) {
      void Promise.resolve().then(() => listener(this.state));
    }
    return { remove: this.stateListeners.subscribe(listener) };
  }

  onDeviceDisconnected(_deviceId: string, listener: Callback<object>) {
    return { remove: this.disconnectListeners.subscribe(() => listener(null, SCANNED_DEVICE)) };
  }

  async startDeviceScan(uuids: string[], options: object, listener: Callback<object>) {
    this.calls.push(['startScan', uuids, options]);
    this.scanListeners.push(listener);
    this.scanTimesMs = this.scanTimesMs.filter(timeMs => Date.now() - timeMs < 30_000);
    const isThrottled = this.scanTimesMs.length >= 5;
    if (!isThrottled) {
      this.scanTimesMs.push(Date.now());
    }
    setTimeout(() => {
      if (this.scanListeners.includes(listener)) {
        listener(isThrottled ? SCAN_START_FAILED : null, isThrottled ? null : this.scannedDevice);
      }
    }, STEP_DURATION_MS);
  }

  /** Removes only the latest listener. */
  async stopDeviceScan() {
    this.calls.push(['stopScan']);
    this.scanListeners.pop();
  }

  async connectedDevices() {
    return this.systemDevices;
  }

  async connectToDevice(deviceId: string, options: { timeout: number }) {
    if (this.cancelAttempt !== null || this.isConnected) {
      this.overlappingAttemptCount++;
    }
    try {
      await new Promise((resolve, reject) => {
        this.cancelAttempt = () => reject(CANCELLED);
        setTimeout(() => reject(CANCELLED), options.timeout);
        this.runStep('connect', deviceId, options).then(resolve, reject);
      });
      this.isConnected = true;
    } catch (error) {
      this.emitDisconnection();
      throw error;
    } finally {
      this.cancelAttempt = null;
    }
  }

  async cancelDeviceConnection() {
    if (this.isConnected) {
      await this.runStep('cancel');
      this.dropLink();
    } else if (this.cancelAttempt !== null && this.canCancelAttempt) {
      this.cancelAttempt();
    } else {
      throw NOT_CONNECTED;
    }
  }

  async discoverAllServicesAndCharacteristicsForDevice(...parameters: unknown[]) {
    await this.runStep('discover', ...parameters);
    const characteristics = async () => [this.createCharacteristic()];
    return { services: async () => [{ uuid: this.serviceUuid, characteristics }] };
  }

  requestMTUForDevice(...parameters: unknown[]) {
    return this.runStep('mtu', ...parameters);
  }

  requestConnectionPriorityForDevice(...parameters: unknown[]) {
    return this.runStep('priority', ...parameters);
  }

  private createCharacteristic() {
    return {
      uuid: MIDI_CHARACTERISTIC_UUID,
      isReadable: this.isReadable,
      isWritableWithoutResponse: true,
      read: (...parameters: unknown[]) => this.runStep('read', ...parameters),
      monitor: (listener: Callback<{ value: string }>, ...parameters: unknown[]) => {
        this.calls.push(['monitor', ...parameters]);
        this.monitorListener = listener;
        return { remove() {} };
      },
      writeWithoutResponse: async (value: string) => {
        this.overlappingWriteCount += Number(this.isWriting);
        this.isWriting = true;
        await this.runStep('write').finally(() => (this.isWriting = false));
        this.writtenPackets.push([...Buffer.from(value, 'base64')]);
      },
    };
  }

  private async runStep(step: Step, ...parameters: unknown[]) {
    this.calls.push([step, ...parameters]);
    const durationMs = this.stepDurationsMs[step] ?? STEP_DURATION_MS;
    await new Promise(resolve => setTimeout(resolve, durationMs));
    if (this.stepErrors[step]) {
      throw this.stepErrors[step];
    }
  }
}
