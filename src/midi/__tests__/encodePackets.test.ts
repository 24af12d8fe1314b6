import { encodePackets } from '../encodePackets';
import { createNoteOn, createPitchBend } from '../messages';

test('repeats the status byte for each message', () => {
  const [packet] = encodePackets([createNoteOn(60, 100), createNoteOn(64, 90)]);

  expect([...packet]).toEqual([0x80, 0x80, 0x90, 60, 100, 0x80, 0x90, 64, 90]);
});

test('starts a new packet instead of dividing a channel message', () => {
  const packets = encodePackets(new Array(5).fill(createNoteOn(60, 100)));

  expect(packets.map(packet => packet.length)).toEqual([17, 5]);
});

test('continues a long SysEx in packets of at most 20 bytes', () => {
  const packets = encodePackets([[0xf0, ...new Array(40).fill(1), 0xf7]]);

  expect(packets.map(packet => packet.length)).toEqual([20, 20, 7]);
});

test('writes the low seven bits of a pitch bend first', () => {
  const [packet] = encodePackets([createPitchBend(8193, 2)]);

  expect([...packet]).toEqual([0x80, 0x80, 0xe2, 1, 64]);
});
