import type { InstrumentSettings } from './instrumentSettings';

export interface Device {
  /** The BLE peripheral id. */
  readonly id: string;
  readonly name: string;
  readonly isSmartInstrument: boolean;
}

/** A device that has connected at least once. */
export interface SavedDevice extends Device {
  /** An ISO UTC date. */
  readonly lastConnectedAt: string;
  readonly autoReconnect: boolean;
  readonly isMpeEnabled: boolean;
  /** Null unless the device is a smart instrument. */
  readonly settings: InstrumentSettings | null;
}

export interface NearbyDevice extends Device {
  /** In dBm. Null for a device that the system already holds. */
  readonly rssi: number | null;
}
