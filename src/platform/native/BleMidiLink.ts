import { fromByteArray, toByteArray } from 'base64-js';
import {
  ConnectionPriority,
  State,
  type BleManager,
  type Characteristic,
  type Subscription,
} from 'react-native-ble-plx';
import { MIDI_CHARACTERISTIC_UUID, MIDI_SERVICE_UUID } from '../../midi/constants';
import { createTaskQueue } from '../../utilities/taskQueue';
import type { BluetoothLink, LinkFailure, LinkListener } from '../bluetooth';
import type { Timer } from '../timer';

/** Some instruments open a pairing dialog on the first read, and the user needs time to answer. */
const SETUP_TIMEOUT_MS = 30_000;
/** A disconnection that the system never confirms must not block the next link. */
const RELEASE_TIMEOUT_MS = 2_000;
const REQUESTED_MTU = 185;

/** CBError.peerRemovedPairingInformation, which the library's enum lacks. */
const IOS_PAIRING_REMOVED = 14;

/** One connection attempt and, if it succeeds, the connection. */
export class BleMidiLink implements BluetoothLink {
  /** Resolves when this link no longer uses the radio. */
  released: Promise<void> = Promise.resolve();

  private isClosed = false;
  private hasStarted = false;
  /** Settles with the native connection attempt. */
  private attempt: Promise<void> = Promise.resolve();
  private characteristic: Characteristic | null = null;
  private readonly subscriptions: Subscription[] = [];
  private readonly enqueueWrite = createTaskQueue();

  constructor(
    private readonly manager: BleManager,
    private readonly timer: Timer,
    private readonly deviceId: string,
    private readonly listener: LinkListener,
  ) {}

  /** Starts the attempt once `previousRelease` has resolved. */
  open(timeoutMs: number, previousRelease: Promise<void> = Promise.resolve()): void {
    this.released = previousRelease;
    this.attempt = previousRelease.then(() => this.connect(timeoutMs));
    this.attempt.then(() => this.setUp()).catch(error => this.fail(classifyError(error)));
  }

  write(packet: Uint8Array): void {
    // A write fails when the link drops, and the disconnection event reports that.
    this.enqueueWrite(() => this.writeValue(fromByteArray(packet))).catch(error =>
      console.warn(`Writing to device ${this.deviceId} failed`, error),
    );
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.characteristic = null;
    this.subscriptions.forEach(subscription => subscription.remove());
    if (this.hasStarted) {
      this.released = this.release();
    }
  }

  private fail(failure: LinkFailure): void {
    if (!this.isClosed) {
      this.close();
      this.listener.onFailure(failure);
    }
  }

  private async connect(timeoutMs: number): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.hasStarted = true;
    this.subscriptions.push(
      this.manager.onStateChange(state => {
        if (state !== State.PoweredOn) {
          this.fail('unreachable');
        }
      }),
    );
    await this.manager.connectToDevice(this.deviceId, { timeout: timeoutMs });
  }

  private async setUp(): Promise<void> {
    const { manager, deviceId } = this;
    this.throwIfClosed();
    // The event also fires for failed and cancelled attempts, so it counts only from here.
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => this.fail('unreachable')));
    const cancelTimeout = this.timer.setTimeout(() => this.fail('unreachable'), SETUP_TIMEOUT_MS);
    this.subscriptions.push({ remove: cancelTimeout });

    const characteristic = await this.discoverCharacteristic();
    this.throwIfClosed();
    if (characteristic === undefined) {
      this.fail('notMidiDevice');
      return;
    }
    // iOS discards notifications while a read is pending, so the monitor waits for it.
    if (characteristic.isReadable) {
      await characteristic.read();
      this.throwIfClosed();
    }
    // Both requests only lower the latency, and a device may refuse either.
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(ignoreError);
    this.throwIfClosed();
    await manager
      .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
      .catch(ignoreError);
    this.throwIfClosed();

    cancelTimeout();
    this.characteristic = characteristic;
    this.subscriptions.push(this.monitorPackets(characteristic));
    this.listener.onOpen();
  }

  private async discoverCharacteristic(): Promise<Characteristic | undefined> {
    const device = await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.deviceId);
    const services = await device.services();
    const service = services.find(({ uuid }) => uuid === MIDI_SERVICE_UUID);
    const characteristics = await service?.characteristics();
    return characteristics?.find(({ uuid }) => uuid === MIDI_CHARACTERISTIC_UUID);
  }

  private monitorPackets(characteristic: Characteristic): Subscription {
    return characteristic.monitor((error, notification) => {
      // A removed monitor can still deliver data, and then a cancellation error.
      if (this.isClosed) {
        return;
      }
      if (error) {
        this.fail(classifyError(error));
      } else if (notification?.value) {
        this.listener.onPacket(toByteArray(notification.value));
      }
    });
  }

  private async writeValue(base64Value: string): Promise<void> {
    if (this.characteristic?.isWritableWithoutResponse) {
      await this.characteristic.writeWithoutResponse(base64Value);
    } else {
      await this.characteristic?.writeWithResponse(base64Value);
    }
  }

  private async release(): Promise<void> {
    const cancellation = this.cancelConnection();
    // Android starts the attempt only after a state query, so it can miss the first cancellation.
    await this.attempt.catch(ignoreError);
    await cancellation;
    await this.cancelConnection();
  }

  /** The library rejects when the device is already disconnected, which is the intended result. */
  private cancelConnection(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimeout = this.timer.setTimeout(resolve, RELEASE_TIMEOUT_MS);
      void this.manager
        .cancelDeviceConnection(this.deviceId)
        .catch(ignoreError)
        .then(() => {
          cancelTimeout();
          resolve();
        });
    });
  }

  private throwIfClosed(): void {
    if (this.isClosed) {
      throw new Error(`The link to device ${this.deviceId} was closed during setup`);
    }
  }
}

function ignoreError(): void {}

function classifyError(error: { iosErrorCode?: number | null }): LinkFailure {
  return error.iosErrorCode === IOS_PAIRING_REMOVED ? 'pairingRemoved' : 'unreachable';
}
