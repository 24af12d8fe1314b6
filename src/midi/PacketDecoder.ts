import {
  CHANNEL_PRESSURE,
  MESSAGE_TYPE_MASK,
  PROGRAM_CHANGE,
  SONG_POSITION,
  SONG_SELECT,
  SYSEX_END,
  SYSEX_START,
  TIME_CODE,
  TIMING_CLOCK,
  TUNE_REQUEST,
} from './constants';
import type { MidiMessage } from './messages';

/** Includes the start and end bytes. A longer SysEx is discarded. */
export const MAX_SYSEX_LENGTH = 4096;

const HIGH_BIT = 0x80;
const NO_STATUS = 0;
const NO_DATA = -1;
const UNDEFINED_REAL_TIME_STATUSES = [0xf9, 0xfd];

/**
 * Turns the BLE-MIDI packets of one connection into complete MIDI messages, in arrival order.
 * Timestamps are skipped, because some devices never advance them. Malformed input is dropped.
 */
export class PacketDecoder {
  private runningStatus = NO_STATUS;
  /** The status that the next data byte belongs to. */
  private status = NO_STATUS;
  private firstDataByte = NO_DATA;
  private sysexBytes: number[] | null = null;

  constructor(private readonly onMessage: (message: MidiMessage) => void) {}

  decodePacket(packet: ArrayLike<number>): void {
    const length = packet.length;
    if (length < 2 || packet[0] < HIGH_BIT) {
      return;
    }
    // Only SysEx spans packets.
    this.beginMessage(NO_STATUS);

    // A timestamp can equal any status byte, so only the position tells the two apart.
    let followsTimestamp = false;
    for (let index = 1; index < length; index++) {
      const byte = packet[index];
      if (byte < HIGH_BIT) {
        if (followsTimestamp) {
          this.beginMessage(this.runningStatus);
          followsTimestamp = false;
        }
        this.readDataByte(byte);
      } else if (followsTimestamp) {
        this.readStatusByte(byte);
        followsTimestamp = false;
      } else {
        followsTimestamp = true;
      }
    }
  }

  private beginMessage(status: number): void {
    this.status = status;
    this.firstDataByte = NO_DATA;
  }

  private readStatusByte(status: number): void {
    if (status < SYSEX_START) {
      this.sysexBytes = null;
      this.runningStatus = status;
      this.beginMessage(status);
    } else if (status < TIMING_CLOCK) {
      this.readSystemCommonStatus(status);
    } else if (!UNDEFINED_REAL_TIME_STATUSES.includes(status)) {
      this.onMessage([status]);
    }
  }

  private readSystemCommonStatus(status: number): void {
    const sysexBytes = this.sysexBytes;
    this.sysexBytes = null;
    this.beginMessage(NO_STATUS);

    switch (status) {
      case SYSEX_START:
        this.sysexBytes = [SYSEX_START];
        this.runningStatus = NO_STATUS;
        break;
      case SYSEX_END:
        if (sysexBytes !== null) {
          sysexBytes.push(SYSEX_END);
          this.onMessage(sysexBytes);
        }
        break;
      case TUNE_REQUEST:
        this.onMessage([status]);
        break;
      case TIME_CODE:
      case SONG_POSITION:
      case SONG_SELECT:
        this.beginMessage(status);
        break;
    }
  }

  private readDataByte(byte: number): void {
    const { status, firstDataByte, sysexBytes } = this;
    if (sysexBytes !== null) {
      if (sysexBytes.push(byte) >= MAX_SYSEX_LENGTH) {
        this.sysexBytes = null;
      }
    } else if (firstDataByte !== NO_DATA) {
      this.beginMessage(this.runningStatus);
      this.onMessage([status, firstDataByte, byte]);
    } else if (hasOneDataByte(status)) {
      this.beginMessage(this.runningStatus);
      this.onMessage([status, byte]);
    } else if (status !== NO_STATUS) {
      this.firstDataByte = byte;
    }
  }
}

function hasOneDataByte(status: number): boolean {
  const type = status & MESSAGE_TYPE_MASK;
  return (
    type === PROGRAM_CHANGE ||
    type === CHANNEL_PRESSURE ||
    status === TIME_CODE ||
    status === SONG_SELECT
  );
}
