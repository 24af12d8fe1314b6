import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { parsePerformance, readPerformance } from '../readPerformance';

const END_OF_TRACK: MidiEvent = { type: 'endOfTrack', deltaTime: 0, meta: true };

function buildNote(deltaTime: number): MidiEvent {
  return { type: 'noteOn', deltaTime, channel: 2, noteNumber: 69, velocity: 100 };
}

function buildMidiFile(tracks: MidiEvent[][], header: Partial<MidiHeader> = { ticksPerBeat: 100 }) {
  return Buffer.from(
    writeMidi({
      header: { format: 1, numTracks: tracks.length, ...header },
      tracks: tracks.map(track => [...track, END_OF_TRACK]),
    }),
  );
}

function getPacketTimes(file: Buffer) {
  return parsePerformance(file, 'song.mid').packets.map(({ timeSeconds }) => timeSeconds);
}

describe('Standard MIDI File', () => {
  test("applies one track's tempo change to every track", () => {
    const tempo: MidiEvent = { type: 'setTempo', deltaTime: 100, microsecondsPerBeat: 1e6 };
    expect(getPacketTimes(buildMidiFile([[tempo], [buildNote(100), buildNote(100)]]))).toEqual([
      0.5, 1.5,
    ]);
  });

  test('plays the tracks of format 2 in sequence', () => {
    const file = buildMidiFile([[buildNote(100)], [buildNote(100)]], {
      format: 2,
      ticksPerBeat: 100,
    });
    expect(getPacketTimes(file)).toEqual([0.5, 1]);
  });

  test('reads SMPTE time', () => {
    const file = buildMidiFile([[buildNote(250)]], { framesPerSecond: 25, ticksPerFrame: 40 });
    expect(getPacketTimes(file)).toEqual([0.25]);
  });

  test('skips an unknown chunk', () => {
    const file = buildMidiFile([[buildNote(100)]]);
    const unknownChunk = Buffer.from('XFIH\0\0\0\x02ab', 'latin1');
    const extendedFile = Buffer.concat([file.subarray(0, 14), unknownChunk, file.subarray(14)]);
    expect(getPacketTimes(extendedFile)).toEqual([0.5]);
  });

  test('keeps the channel and value of a pitch bend', () => {
    const file = buildMidiFile([[{ type: 'pitchBend', deltaTime: 0, channel: 3, value: 8191 }]]);
    expect([...parsePerformance(file, 'song.mid').packets[0].bytes.slice(2)]).toEqual([
      0xe3, 0x7f, 0x7f,
    ]);
  });

  const validFile = buildMidiFile([[buildNote(100)]]);

  test.each([
    ['is empty', Buffer.alloc(0)],
    ['does not start with "MThd"', Buffer.from('<html>')],
    ['truncated: a chunk ends', validFile.subarray(0, -3)],
    ['truncated: it has 0 of 1 tracks', validFile.subarray(0, 14)],
    ['time division is 0', Buffer.from(validFile).fill(0, 12, 14)],
    ['at most 127, got 200 at tick 100', Buffer.from(validFile).fill(200, 25, 26)],
    ['damaged', Buffer.from(validFile).fill(0xf4, 23, 24)],
  ])('reports that a file %s', (message, file) => {
    expect(() => parsePerformance(file, 'song.mid')).toThrow(message);
  });
});

describe('packet log', () => {
  test.each([
    ['plain text', Buffer.from('250 80 80 90 45 0a')],
    ['CRLF and a byte order mark', Buffer.from('\ufeff250 80 80 90 45 0A\r\n\r\n')],
    ['UTF-16', Buffer.from('\ufeff250 80 80 90 45 0a\r\n', 'utf16le')],
    ['comments and tabs', Buffer.from('# take 1\n  250\t80 80 90 45 a  // A4\n')],
    ['commas and 0x prefixes', Buffer.from('250.0, 0x80, 0x80, 0x90, 0x45, 0x0A')],
    ['dashes', Buffer.from('250ms: 80-80-90-45-0A')],
    ['unseparated bytes', Buffer.from('250 808090450a')],
  ])('reads %s', (_, file) => {
    expect(parsePerformance(file, 'take.txt').packets).toEqual([
      { timeSeconds: 0.25, bytes: Uint8Array.of(0x80, 0x80, 0x90, 0x45, 0x0a) },
    ]);
  });

  test('orders packets by time', () => {
    const { packets } = parsePerformance(Buffer.from('500 80\n250 81'), 'take.txt');
    expect(packets.map(({ timeSeconds }) => timeSeconds)).toEqual([0.25, 0.5]);
  });

  test.each([
    ['0 80 80\n\n250 80 zz', 'line 3 has "zz"'],
    ['250 80 100', 'line 1 has "100"'],
    ['-5 80 80', 'line 1 must be milliseconds'],
    ['250', 'line 1 must be milliseconds'],
    ['# nothing', 'has no packets'],
    ['1700000000000 80 80', 'must be within 14400 s'],
    ['RIFF\0\0', 'neither a Standard MIDI File nor a text packet log'],
  ])('rejects %j', (text, message) => {
    expect(() => parsePerformance(Buffer.from(text), 'take.txt')).toThrow(message);
  });
});

test('names a missing file', () => {
  expect(() => readPerformance('missing.mid')).toThrow('Cannot read missing.mid: no such file');
});
