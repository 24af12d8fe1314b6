import { createStore } from 'zustand/vanilla';
import type { Bluetooth, BluetoothLink, LinkFailure } from '../platform/bluetooth';
import { clamp } from '../utilities/clamp';
import type { BluetoothStatus } from './BluetoothStatus';
import { InstrumentSession, type SessionDependencies } from './InstrumentSession';
import type { Device } from './device';

const RECONNECT_INTERVAL_MS = 2_000;
const RECONNECT_WINDOW_MS = 30_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** For an attempt that the user did not ask for, or that starts at the end of the retry window. */
const SHORT_CONNECT_TIMEOUT_MS = 4_000;

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'reconnecting';
export type ConnectionFailure = LinkFailure | 'connectionLost';

export interface ConnectionState {
  readonly status: ConnectionStatus;
  /** While disconnected, the device that `failure` is about, or null. */
  readonly device: Device | null;
  /** While reconnecting, the end of the retry window. An attempt in flight may finish after it. */
  readonly reconnectDeadlineMs: number | null;
  readonly failure: ConnectionFailure | null;
}

const IDLE_STATE: ConnectionState = {
  status: 'disconnected',
  device: null,
  reconnectDeadlineMs: null,
  failure: null,
};

interface ConnectionDependencies extends SessionDependencies {
  readonly bluetooth: Bluetooth;
  readonly bluetoothStatus: BluetoothStatus;
}

/** The state machine of the one instrument connection. At most one attempt is in flight. */
export class Connection {
  readonly store = createStore<ConnectionState>(() => IDLE_STATE);

  private link: BluetoothLink | null = null;
  private session: InstrumentSession | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly dependencies: ConnectionDependencies) {}

  /** Makes one attempt, in place of any current connection. */
  connect(device: Device): void {
    const showFailure = (failure: LinkFailure): void =>
      this.enterState({ ...IDLE_STATE, device, failure });

    if (!this.dependencies.bluetoothStatus.isReady()) {
      showFailure('unreachable');
      return;
    }
    this.enterState({ ...IDLE_STATE, status: 'connecting', device });
    this.openLink(device, CONNECT_TIMEOUT_MS, showFailure);
  }

  /** Starts a new retry window for the device that was lost. */
  reconnect(): void {
    const { status, device } = this.store.getState();
    if (status === 'disconnected' && device !== null) {
      this.beginRetryWindow(device);
    }
  }

  /** Tries the lost or the last device at once, for when it may have become reachable. */
  resume(): void {
    const state = this.store.getState();
    const [lastDevice] = this.dependencies.savedDevices.store.getState().devices;
    if (state.status === 'reconnecting') {
      this.retryNow();
    } else if (
      state.status === 'disconnected' &&
      lastDevice?.autoReconnect &&
      this.dependencies.bluetoothStatus.isReady()
    ) {
      this.enterState({ ...IDLE_STATE, status: 'connecting', device: lastDevice });
      // The user did not ask for this attempt, so an absent instrument is no error.
      this.openLink(lastDevice, SHORT_CONNECT_TIMEOUT_MS, failure =>
        this.enterState(
          failure === 'unreachable' ? state : { ...IDLE_STATE, device: lastDevice, failure },
        ),
      );
    }
  }

  /** Disconnects or cancels. The device then connects again only when the user asks. */
  disconnect(): void {
    const { device } = this.store.getState();
    this.enterState(IDLE_STATE);
    if (device !== null) {
      this.dependencies.savedDevices.disableAutoReconnect(device.id);
    }
  }

  dismissFailure(): void {
    if (this.store.getState().failure !== null) {
      this.enterState(IDLE_STATE);
    }
  }

  forgetDevice(deviceId: string): void {
    if (this.store.getState().device?.id === deviceId) {
      this.enterState(IDLE_STATE);
    }
    this.dependencies.savedDevices.removeDevice(deviceId);
  }

  dispose(): void {
    this.enterState(IDLE_STATE);
  }

  /** Enters a state that starts without a link or a retry timer. */
  private enterState(state: ConnectionState): void {
    this.stopRetrying();
    this.link?.close();
    this.link = null;
    this.session?.close();
    this.session = null;
    this.store.setState(state);
  }

  private openLink(
    device: Device,
    timeoutMs: number,
    onAttemptFailure: (failure: LinkFailure) => void,
  ): void {
    const link = this.dependencies.bluetooth.openLink(device.id, timeoutMs, {
      onOpen: () => this.beginSession(device, link),
      onPacket: packet => this.session?.receivePacket(packet),
      onFailure: failure => {
        this.link = null;
        if (this.session === null) {
          onAttemptFailure(failure);
        } else {
          this.beginRetryWindow(device);
        }
      },
    });
    this.link = link;
  }

  private beginSession(device: Device, link: BluetoothLink): void {
    const { savedDevices, timer } = this.dependencies;
    this.stopRetrying();
    savedDevices.recordConnection(device, timer.getTimeMs());
    this.session = new InstrumentSession(this.dependencies, device.id, link);
    this.store.setState({ ...IDLE_STATE, status: 'connected', device });
  }

  private beginRetryWindow(device: Device): void {
    const reconnectDeadlineMs = this.dependencies.timer.getTimeMs() + RECONNECT_WINDOW_MS;
    this.enterState({ status: 'reconnecting', device, reconnectDeadlineMs, failure: null });
    this.runRetryTick();
  }

  private runRetryTick(): void {
    const remainingMs = this.getRemainingMs();
    if (remainingMs > 0) {
      const delayMs = Math.min(RECONNECT_INTERVAL_MS, remainingMs);
      this.cancelRetry = this.dependencies.timer.setTimeout(() => this.runRetryTick(), delayMs);
      this.retryNow();
    } else if (this.link === null) {
      this.abandonRetries('connectionLost');
    }
  }

  private retryNow(): void {
    const { device } = this.store.getState();
    if (device === null || this.link !== null || !this.dependencies.bluetoothStatus.isReady()) {
      return;
    }
    const timeoutMs = clamp(this.getRemainingMs(), SHORT_CONNECT_TIMEOUT_MS, CONNECT_TIMEOUT_MS);
    this.openLink(device, timeoutMs, failure => {
      if (failure === 'pairingRemoved') {
        this.abandonRetries(failure);
      } else if (this.getRemainingMs() <= 0) {
        this.abandonRetries('connectionLost');
      }
    });
  }

  private abandonRetries(failure: ConnectionFailure): void {
    this.enterState({ ...IDLE_STATE, device: this.store.getState().device, failure });
  }

  private stopRetrying(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  private getRemainingMs(): number {
    return (this.store.getState().reconnectDeadlineMs ?? 0) - this.dependencies.timer.getTimeMs();
  }
}
