export type AdapterState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** One scan result. The name and the manufacturer data can arrive in separate results. */
export interface Advertisement {
  readonly deviceId: string;
  readonly name: string | null;
  /** In dBm. Null for a device that the system already holds, which does not advertise. */
  readonly rssi: number | null;
  /** Starts with the little-endian company id. */
  readonly manufacturerData: Uint8Array | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has stopped. */
  onError(): void;
}

export type LinkFailure = 'unreachable' | 'pairingRemoved' | 'notMidiDevice';

/** No method runs inside `openLink`, after `onFailure` or after `BluetoothLink.close`. */
export interface LinkListener {
  onOpen(): void;
  /** Takes one raw BLE-MIDI packet. */
  onPacket(packet: Uint8Array): void;
  /** The attempt failed, or the open link was lost. The link is closed. */
  onFailure(failure: LinkFailure): void;
}

export interface BluetoothLink {
  /** Queues one raw BLE-MIDI packet. Delivery is in order and is not acknowledged. */
  write(packet: Uint8Array): void;
  /** Cancels the attempt or disconnects. */
  close(): void;
}

/**
 * The radio, limited to BLE-MIDI devices. On iOS the first use of the adapter state, a scan or a
 * link shows the permission prompt.
 */
export interface Bluetooth {
  /** Reports the current state, then each change. */
  subscribeToAdapterState(listener: (state: AdapterState) => void): () => void;
  /** Replaces any running scan. Returns a function that stops this scan. */
  startScan(listener: ScanListener): () => void;
  /** Stops the scan and closes the previous link. `timeoutMs` limits the wait for the device. */
  openLink(deviceId: string, timeoutMs: number, listener: LinkListener): BluetoothLink;
}
