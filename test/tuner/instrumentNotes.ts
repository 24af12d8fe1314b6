import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeMidi, type MidiEvent } from 'midi-file';

const SOUND_FONT_PATH = process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
export const INSTRUMENT_SAMPLE_RATE = 48000;
/** At the default MIDI tempo of 120 BPM, a tick is then one millisecond. */
const TICKS_PER_BEAT = 500;
const NOTE_MS = 480;
const REST_MS = 120;
const ALL_SOUND_OFF = 120;

export interface Instrument {
  name: string;
  /** The General MIDI program, from 0. */
  program: number;
  lowNote: number;
  highNote: number;
}

export interface InstrumentNote {
  instrument: Instrument;
  note: number;
  /** The first 480 ms of the held note. */
  samples: Float32Array;
}

function createNoteEvents(program: number, noteNumber: number): MidiEvent[] {
  const channel = 0;
  return [
    { deltaTime: 0, channel, type: 'programChange', programNumber: program },
    { deltaTime: REST_MS, channel, type: 'noteOn', noteNumber, velocity: 96 },
    { deltaTime: NOTE_MS, channel, type: 'controller', controllerType: ALL_SOUND_OFF, value: 0 },
  ];
}

/** Returns interleaved stereo samples, without reverb or chorus. */
function renderWithFluidSynth(events: MidiEvent[]): Float32Array {
  const directory = mkdtempSync(path.join(tmpdir(), 'versine-notes-'));
  try {
    const midiPath = path.join(directory, 'notes.mid');
    const audioPath = path.join(directory, 'notes.raw');
    const header = { format: 0 as const, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT };
    const track: MidiEvent[] = [...events, { deltaTime: REST_MS, meta: true, type: 'endOfTrack' }];
    writeFileSync(midiPath, Uint8Array.from(writeMidi({ header, tracks: [track] })));
    const options = `-niq -R 0 -C 0 -g 2 -T raw -O float -r ${INSTRUMENT_SAMPLE_RATE}`.split(' ');
    execFileSync('fluidsynth', [...options, '-F', audioPath, SOUND_FONT_PATH, midiPath]);
    const bytes = readFileSync(audioPath);
    return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Renders every `noteStep`th semitone of each instrument's range. */
export function renderInstrumentNotes(
  instruments: readonly Instrument[],
  noteStep: number,
): InstrumentNote[] {
  const notes = instruments.flatMap(instrument =>
    Array.from(
      { length: Math.floor((instrument.highNote - instrument.lowNote) / noteStep) + 1 },
      (_, index) => ({ instrument, note: instrument.lowNote + index * noteStep }),
    ),
  );
  const stereo = renderWithFluidSynth(
    notes.flatMap(({ instrument, note }) => createNoteEvents(instrument.program, note)),
  );
  const framesPerMs = INSTRUMENT_SAMPLE_RATE / 1000;
  return notes.map((entry, noteIndex) => {
    const startFrame = (noteIndex * (REST_MS + NOTE_MS) + REST_MS) * framesPerMs;
    const samples = new Float32Array(NOTE_MS * framesPerMs);
    for (let index = 0; index < samples.length; index++) {
      const offset = 2 * (startFrame + index);
      samples[index] = (stereo[offset] + stereo[offset + 1]) / 2;
    }
    return { ...entry, samples };
  });
}
