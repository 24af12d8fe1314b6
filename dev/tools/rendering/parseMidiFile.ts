import { parseMidi, type MidiData, type MidiEvent, type MidiHeader } from 'midi-file';
import {
  BEND_CENTER,
  CHANNEL_PRESSURE,
  MAX_DATA_VALUE,
  NOTE_OFF,
  POLY_PRESSURE,
} from '../../../src/midi/constants';
import { encodePackets } from '../../../src/midi/encodePackets';
import {
  createControlChange,
  createNoteOn,
  createPitchBend,
  createProgramChange,
  type MidiMessage,
} from '../../../src/midi/messages';
import type { Performance, TimedPacket } from './performance';

const CHUNK_HEADER_BYTES = 8;
const DEFAULT_MICROSECONDS_PER_BEAT = 500000;
/** In this format the tracks play one after another. */
const SEQUENTIAL_FORMAT = 2;

/** midi-file reads a truncated chunk without an error, and rejects the unknown ones that SMF allows. */
function selectMidiChunks(file: Buffer): Buffer {
  const chunks: Buffer[] = [];
  let offset = 0;
  while (offset + CHUNK_HEADER_BYTES <= file.length) {
    const type = file.toString('latin1', offset, offset + 4);
    const endOffset = offset + CHUNK_HEADER_BYTES + file.readUInt32BE(offset + 4);
    if (type === 'MThd' || type === 'MTrk') {
      if (endOffset > file.length) {
        throw new Error(
          `the MIDI file is truncated: a chunk ends at byte ${endOffset} of ${file.length}`,
        );
      }
      chunks.push(file.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return Buffer.concat(chunks);
}

function parseChunks(chunks: Buffer): MidiData {
  let midi: MidiData;
  try {
    midi = parseMidi(chunks);
  } catch (error) {
    throw new Error(`the MIDI file is damaged: ${error}`);
  }
  const { numTracks, ticksPerBeat, ticksPerFrame } = midi.header;
  if (midi.tracks.length < numTracks) {
    throw new Error(
      `the MIDI file is truncated: it has ${midi.tracks.length} of ${numTracks} tracks`,
    );
  }
  if (!ticksPerBeat && !ticksPerFrame) {
    throw new Error('the MIDI file is damaged: its time division is 0');
  }
  return midi;
}

function mergeTracks({ header, tracks }: MidiData): { tick: number; event: MidiEvent }[] {
  let tick = 0;
  return tracks
    .flatMap(track => {
      tick = header.format === SEQUENTIAL_FORMAT ? tick : 0;
      return track.map(event => {
        tick += event.deltaTime;
        return { tick, event };
      });
    })
    .sort((first, second) => first.tick - second.tick);
}

function getSecondsPerTick(header: MidiHeader, microsecondsPerBeat: number): number {
  if (header.ticksPerBeat) {
    return microsecondsPerBeat / 1e6 / header.ticksPerBeat;
  }
  // A frame rate of 29 stands for drop-frame time code.
  const framesPerSecond = header.framesPerSecond === 29 ? 29.97 : header.framesPerSecond!;
  return 1 / (framesPerSecond * header.ticksPerFrame!);
}

function convertToMessage(event: MidiEvent): MidiMessage | null {
  switch (event.type) {
    case 'noteOn':
      return createNoteOn(event.noteNumber, event.velocity, event.channel);
    case 'noteOff':
      return [NOTE_OFF | event.channel, event.noteNumber, event.velocity];
    case 'controller':
      return createControlChange(event.controllerType, event.value, event.channel);
    case 'programChange':
      return createProgramChange(event.programNumber, event.channel);
    case 'pitchBend':
      return createPitchBend(event.value + BEND_CENTER, event.channel);
    case 'channelAftertouch':
      return [CHANNEL_PRESSURE | event.channel, event.amount];
    case 'noteAftertouch':
      return [POLY_PRESSURE | event.channel, event.noteNumber, event.amount];
    default:
      return null;
  }
}

/** In a packet, a data byte with its high bit set would be read as a timestamp. */
function checkDataBytes(message: MidiMessage, tick: number): void {
  const invalidByte = message.slice(1).find(byte => byte > MAX_DATA_VALUE);
  if (invalidByte !== undefined) {
    throw new Error(
      `the MIDI file is damaged: a data byte must be at most ${MAX_DATA_VALUE}, ` +
        `got ${invalidByte} at tick ${tick}`,
    );
  }
}

/** Converts a Standard MIDI File to the packets that an instrument playing it would send. */
export function parseMidiFile(file: Buffer): Performance {
  const midi = parseChunks(selectMidiChunks(file));
  const packets: TimedPacket[] = [];
  let secondsPerTick = getSecondsPerTick(midi.header, DEFAULT_MICROSECONDS_PER_BEAT);
  let timeSeconds = 0;
  let previousTick = 0;
  for (const { tick, event } of mergeTracks(midi)) {
    timeSeconds += (tick - previousTick) * secondsPerTick;
    previousTick = tick;
    const message = convertToMessage(event);
    if (message) {
      checkDataBytes(message, tick);
      packets.push({ timeSeconds, bytes: encodePackets([message])[0] });
    } else if (event.type === 'setTempo') {
      secondsPerTick = getSecondsPerTick(midi.header, event.microsecondsPerBeat);
    }
  }
  return { packets, durationSeconds: timeSeconds };
}
