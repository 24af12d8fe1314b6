import { SYSEX_END, SYSEX_START } from './constants';
import type { MidiMessage } from './messages';

/** The payload of the default ATT MTU, which every device accepts. */
const MAX_PACKET_LENGTH = 20;

// A timestamp of zero: the receiver applies each message on arrival.
const HEADER = 0x80;
const TIMESTAMP = 0x80;

/** Packs `messages` into BLE-MIDI packets, with a full status byte for each message. */
export function encodePackets(messages: readonly MidiMessage[]): Uint8Array[] {
  const packets: number[][] = [];
  for (const segment of messages.flatMap(splitIntoSegments)) {
    const lastPacket = packets[packets.length - 1];
    if (lastPacket !== undefined && lastPacket.length + segment.length <= MAX_PACKET_LENGTH) {
      lastPacket.push(...segment);
    } else {
      packets.push([HEADER, ...segment]);
    }
  }
  return packets.map(bytes => Uint8Array.from(bytes));
}

/** Returns the runs of bytes that a packet boundary must not divide. Only SysEx has several. */
function splitIntoSegments(message: MidiMessage): number[][] {
  if (message[0] !== SYSEX_START) {
    return [[TIMESTAMP, ...message]];
  }
  const dataSegments = message.slice(1, -1).map(byte => [byte]);
  return [[TIMESTAMP, SYSEX_START], ...dataSegments, [TIMESTAMP, SYSEX_END]];
}
