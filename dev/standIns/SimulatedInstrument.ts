import { SETTINGS_SYSEX_PREFIX } from '../../src/devices/smartInstrumentProtocol';
import { PacketDecoder } from '../../src/midi/PacketDecoder';
import { encodePackets } from '../../src/midi/encodePackets';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
  createProgramChange,
  type MidiMessage,
} from '../../src/midi/messages';
import type { Advertisement } from '../../src/platform/bluetooth';

const DEFAULT_VELOCITY = 100;

/** The far end of a simulated link. What it sends while it is not connected is lost. */
export class SimulatedInstrument {
  /** Every packet that the app has written to this instrument, oldest first. */
  readonly writtenPackets: number[][] = [];
  private channelIndex = 0;
  private onPacket: ((packet: Uint8Array) => void) | null = null;
  private readonly decoder = new PacketDecoder(message => this.applySettings(message));

  constructor(readonly advertisement: Advertisement) {}

  get isConnected(): boolean {
    return this.onPacket !== null;
  }

  pressKey(note: number, velocity = DEFAULT_VELOCITY): void {
    this.sendMessages([createNoteOn(note, velocity, this.channelIndex)]);
  }

  releaseKey(note: number): void {
    this.sendMessages([createNoteOff(note, this.channelIndex)]);
  }

  /** `bend` is 0 to 16383. */
  sendPitchBend(bend: number): void {
    this.sendMessages([createPitchBend(bend, this.channelIndex)]);
  }

  sendControlChange(controller: number, value: number): void {
    this.sendMessages([createControlChange(controller, value, this.channelIndex)]);
  }

  sendProgramChange(program: number): void {
    this.sendMessages([createProgramChange(program, this.channelIndex)]);
  }

  sendMessages(messages: readonly MidiMessage[]): void {
    encodePackets(messages).forEach(packet => this.sendPacket(packet));
  }

  sendPacket(packet: ArrayLike<number>): void {
    this.onPacket?.(Uint8Array.from(packet));
  }

  /** For the Bluetooth stand-in: attaches the open link, or detaches it with null. */
  setPacketListener(onPacket: ((packet: Uint8Array) => void) | null): void {
    this.onPacket = onPacket;
  }

  /** For the Bluetooth stand-in: delivers a packet that the app wrote. */
  receivePacket(packet: Uint8Array): void {
    this.writtenPackets.push(Array.from(packet));
    this.decoder.decodePacket(packet);
  }

  /** The channel is the only setting that changes what the simulation sends. */
  private applySettings(message: MidiMessage): void {
    if (SETTINGS_SYSEX_PREFIX.every((byte, index) => message[index] === byte)) {
      this.channelIndex = message[message.length - 2];
    }
  }
}
