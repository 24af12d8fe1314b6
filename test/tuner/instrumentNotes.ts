import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeMidi, type MidiEvent } from 'midi-file';

export const INSTRUMENT_SAMPLE_RATE = 48000;
/** At the default MIDI tempo of 120 BPM, a tick is then one millisecond. */
const TICKS_PER_BEAT = 500;
const NOTE_MS = 420;
const REST_MS = 20;
const ALL_SOUND_OFF = 120;

export interface InstrumentNote {
  /** The General MIDI program, from 0. */
  program: number;
  note: number;
  velocity: number;
}

function createNoteEvents({ program, note, velocity }: InstrumentNote): MidiEvent[] {
  const channel = 0;
  return [
    { deltaTime: 0, channel, type: 'programChange', programNumber: program },
    { deltaTime: REST_MS, channel, type: 'noteOn', noteNumber: note, velocity },
    { deltaTime: NOTE_MS, channel, type: 'controller', controllerType: ALL_SOUND_OFF, value: 0 },
  ];
}

/** Returns interleaved stereo samples, without reverb or chorus. */
function renderWithFluidSynth(soundFontPath: string, events: MidiEvent[]): Float32Array {
  // FluidSynth would fall back to its default sound font.
  if (!existsSync(soundFontPath)) {
    throw new Error(`soundFontPath does not exist: ${soundFontPath}`);
  }
  const directory = mkdtempSync(path.join(tmpdir(), 'versine-notes-'));
  try {
    const midiPath = path.join(directory, 'notes.mid');
    const audioPath = path.join(directory, 'notes.raw');
    const header = { format: 0 as const, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT };
    const track: MidiEvent[] = [...events, { deltaTime: REST_MS, meta: true, type: 'endOfTrack' }];
    writeFileSync(midiPath, Uint8Array.from(writeMidi({ header, tracks: [track] })));
    const options =
      `-niq -R 0 -C 0 -o synth.dynamic-sample-loading=1 -T raw -O float -r ${INSTRUMENT_SAMPLE_RATE}`.split(
        ' ',
      );
    execFileSync('fluidsynth', [...options, '-F', audioPath, soundFontPath, midiPath]);
    const bytes = readFileSync(audioPath);
    return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the first 420 ms of each held note, in mono. */
export function renderInstrumentNotes(
  soundFontPath: string,
  notes: readonly InstrumentNote[],
): Float32Array[] {
  const stereo = renderWithFluidSynth(soundFontPath, notes.flatMap(createNoteEvents));
  const framesPerMs = INSTRUMENT_SAMPLE_RATE / 1000;
  return notes.map((_, noteIndex) => {
    const startFrame = (noteIndex * (REST_MS + NOTE_MS) + REST_MS) * framesPerMs;
    const samples = new Float32Array(NOTE_MS * framesPerMs);
    for (let index = 0; index < samples.length; index++) {
      const offset = 2 * (startFrame + index);
      samples[index] = (stereo[offset] + stereo[offset + 1]) / 2;
    }
    return samples;
  });
}
