import * as fc from 'fast-check';
import { MAX_SYSEX_LENGTH, PacketDecoder } from '../PacketDecoder';
import { encodePackets } from '../encodePackets';
import type { MidiMessage } from '../messages';
import vectors from './vectors.json';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const dataByte = fc.integer({ min: 0, max: 127 });
const garbagePackets = fc.array(fc.uint8Array({ maxLength: 40 }), { maxLength: 8 });

function decodePackets(packets: readonly ArrayLike<number>[]) {
  const messages: MidiMessage[] = [];
  const decoder = new PacketDecoder(message => messages.push(message));
  packets.forEach(packet => decoder.decodePacket(packet));
  return messages;
}

function parseHex(text: string) {
  return [...Buffer.from(text.replaceAll(' ', ''), 'hex')];
}

function createSysex(length: number) {
  return [0xf0, ...new Array(length - 2).fill(1), 0xf7];
}

test.each(vectors)('decodes: $name', ({ packets, expected }) => {
  expect(decodePackets(packets.map(parseHex))).toEqual(expected.map(parseHex));
});

test('accepts a SysEx of the maximum length', () => {
  const sysex = createSysex(MAX_SYSEX_LENGTH);

  expect(decodePackets(encodePackets([sysex]))).toEqual([sysex]);
});

test('discards a SysEx that is one byte too long', () => {
  expect(decodePackets(encodePackets([createSysex(MAX_SYSEX_LENGTH + 1)]))).toEqual([]);
});

test('decodes the next valid note after any garbage', () => {
  const highByte = fc.integer({ min: 0x80, max: 0xff });
  const noteOn = fc.tuple(fc.integer({ min: 0x90, max: 0x9f }), dataByte, dataByte);

  fc.assert(
    fc.property(garbagePackets, highByte, highByte, noteOn, (garbage, header, timestamp, note) => {
      const messages = decodePackets([...garbage, [header, timestamp, ...note]]);

      expect(messages).toEqual([...decodePackets(garbage), note]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('emits only well-formed channel messages for any garbage', () => {
  fc.assert(
    fc.property(garbagePackets, garbage => {
      const channelMessages = decodePackets(garbage).filter(([status]) => status < 0xf0);

      for (const [status, ...data] of channelMessages) {
        expect(status).toBeGreaterThanOrEqual(0x80);
        expect(data).toHaveLength(status >= 0xc0 && status < 0xe0 ? 1 : 2);
        expect(Math.max(...data)).toBeLessThan(0x80);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('decodes every sequence of messages that the encoder packs', () => {
  const message = fc.oneof(
    fc.tuple(fc.integer({ min: 0x80, max: 0xbf }), dataByte, dataByte),
    fc.tuple(fc.integer({ min: 0xc0, max: 0xdf }), dataByte),
    fc.array(dataByte, { maxLength: 60, size: 'max' }).map(data => [0xf0, ...data, 0xf7]),
  );

  fc.assert(
    fc.property(fc.array(message), messages => {
      expect(decodePackets(encodePackets(messages))).toEqual(messages);
    }),
    PROPERTY_OPTIONS,
  );
});
