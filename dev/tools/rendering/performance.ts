export interface TimedPacket {
  readonly timeSeconds: number;
  /** One BLE-MIDI packet. */
  readonly bytes: Uint8Array;
}

export interface Performance {
  /** In order of time. */
  readonly packets: readonly TimedPacket[];
  /** The time of the last event. */
  readonly durationSeconds: number;
}
