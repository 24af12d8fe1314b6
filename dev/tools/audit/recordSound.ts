import { createMidiRouter } from '../../../src/midiRouting/createMidiRouter';
import type { AudioDecoder } from '../../../src/packs/packFile';
import type { EngineParams } from '../../../src/synth/engineParams';
import type { PlayableSound } from '../../../src/synth/playableSound';
import { concatenateAudio } from '../../../test/audioEngine/analysis';
import { createAudioHarness } from '../../../test/audioEngine/harness';
import { collectGarbage, type RenderedAudio } from '../../../test/audioEngine/hostContext';
import { SAMPLE_RATE } from '../rendering/renderPerformance';

export const MIN_HOLD_SECONDS = 1.2;
export const TAIL_SECONDS = 0.6;

const VELOCITY = 100;
const FULL_VELOCITY = 127;
/** Not all Cs: those would share a phase at the note-off, and a position in their sample zones. */
const DRY_NOTES = [36, 47, 61, 74, 84];
const PLAYED_NOTES = [48, 60, 72];
const BASS_NOTES = [36, 48, 60];
const CHORD_NOTES = [48, 55, 60, 64, 67, 72];
const DRUM_KEYS = Array.from({ length: 47 }, (_, index) => 35 + index);
const DRUM_CHORD_KEYS = [36, 38, 39, 42, 45, 49];
/** The keys of each eighth note: a beat, a tom fill, then hand percussion and a crash. */
const DRUM_PATTERNS = [
  [[36, 42], [42], [38, 42], [42], [36, 42], [36, 46], [38, 39], [42]],
  [[50], [47], [43], [37, 51], [63, 69], [56], [75, 54], [36, 49]],
];
const DRUM_STEP_SECONDS = 0.2;
/** A slow sound is held for this long after its slowest attack. */
const SUSTAIN_SECONDS = 0.5;
const SETTLING_SECONDS = 0.15;
/** The output driver clips at full scale, so the sound is attenuated and then restored. */
const HEADROOM_FACTOR = 64;

export interface Recording {
  /** Names the recording in a failure, as in "note 60". */
  readonly label: string;
  readonly note: number;
  readonly audio: RenderedAudio;
  readonly releaseFrame: number;
}

/** Every recording is taken before the limiter. */
export interface SoundRecordings {
  /** The complete sound: three notes an octave apart, or two drum patterns. */
  readonly played: readonly Recording[];
  /** Five notes or every drum key, without effects, arpeggiator or LFO. */
  readonly dry: readonly Recording[];
  /** Six notes at full velocity. */
  readonly chord: Recording;
}

export function isDrumKit({ sources }: EngineParams): boolean {
  return sources[0].type === 'drums';
}

function getHoldSeconds({ envelope, sources, modulation }: EngineParams): number {
  const attackSeconds = Math.max(
    envelope.attackSeconds,
    modulation.filterEnvelope?.attackSeconds ?? 0,
    ...sources.map(source => (source.type === 'drums' ? 0 : source.envelope?.attackSeconds ?? 0)),
  );
  return Math.max(MIN_HOLD_SECONDS, attackSeconds + SUSTAIN_SECONDS);
}

/** Removes what would hide a click, or move the pitch on purpose. */
function createDryParams(params: EngineParams): EngineParams {
  return {
    ...params,
    effects: [],
    groove: { ...params.groove, arpeggiatorMode: 'off' },
    modulation: { ...params.modulation, lfo: undefined },
  };
}

function restoreLevel(samples: Float32Array): void {
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] *= HEADROOM_FACTOR;
  }
}

/** Plays a sound through the app's note path, on the phone's audio engine. */
export async function recordSound(
  loadSound: (decoder: AudioDecoder) => Promise<PlayableSound>,
  isBass: boolean,
): Promise<SoundRecordings> {
  const harness = await createAudioHarness({ sampleRate: SAMPLE_RATE });
  const { context } = harness.engine;
  const router = createMidiRouter({ ...harness.engine, input: context.destination });

  /** Each step holds its notes for `stepSeconds`. */
  function record(
    label: string,
    steps: readonly number[][],
    stepSeconds: number,
    velocity = VELOCITY,
  ): Recording {
    const parts = steps.map(notes => {
      notes.forEach(note => router.pressKey(note, velocity));
      const part = harness.render(stepSeconds);
      notes.forEach(note => router.releaseKey(note));
      return part;
    });
    const tail = harness.render(TAIL_SECONDS);
    const audio = concatenateAudio([...parts, tail]);
    [audio.left, audio.right].forEach(restoreLevel);
    router.silenceAll();
    harness.render(SETTLING_SECONDS);
    return { label, note: steps[0][0], audio, releaseFrame: audio.left.length - tail.left.length };
  }

  try {
    const { engineParams, sampleZones } = await loadSound(context);
    const selectParams = (params: EngineParams): void => {
      const level = params.level / HEADROOM_FACTOR;
      router.selectSound({ engineParams: { ...params, level }, sampleZones });
      harness.render(SETTLING_SECONDS);
    };
    const isKit = isDrumKit(engineParams);
    const holdSeconds = isKit ? DRUM_STEP_SECONDS : getHoldSeconds(engineParams);
    const recordNote = (note: number): Recording => record(`note ${note}`, [[note]], holdSeconds);

    selectParams(engineParams);
    const played = isKit
      ? DRUM_PATTERNS.map((steps, index) => record(`pattern ${index + 1}`, steps, holdSeconds))
      : (isBass ? BASS_NOTES : PLAYED_NOTES).map(recordNote);
    const chordNotes = isKit ? DRUM_CHORD_KEYS : CHORD_NOTES;
    const chord = record('the chord', [chordNotes], holdSeconds, FULL_VELOCITY);
    selectParams(createDryParams(engineParams));
    return { played, chord, dry: (isKit ? DRUM_KEYS : DRY_NOTES).map(recordNote) };
  } finally {
    router.dispose();
    await harness.dispose();
    await collectGarbage();
  }
}
