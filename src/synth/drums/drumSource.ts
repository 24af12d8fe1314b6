import type { AudioNode } from 'react-native-audio-api';
import { createShaperCurve } from '../../audio/shaperCurve';
import { CENTS_PER_SEMITONE, SEMITONES_PER_OCTAVE } from '../../midi/pitch';
import { DRUM_PIECE_NAMES, type SourceOfType } from '../engineParams';
import { getSecondsToSilence, scheduleDecay, scheduleEnvelope } from '../envelope';
import { getPanCompensation } from '../pan';
import { getMaxPartialHz } from '../sources/bandLimit';
import type { SoundSource } from '../sources/SoundSource';
import type { SynthEnvironment } from '../SynthEnvironment';
import type { VoiceGraph } from '../voices/VoiceGraph';
import { resolveDrumPiece, type DrumPiece } from './drumPieces';
import { getDrumKey } from './generalMidiMap';

const BURST_INTERVAL_SECONDS = 0.011;
const BURST_DECAY_SECONDS = 0.03;
const TONE_ATTACK_SECONDS = 0.001;
const DRIVE_CURVE_LENGTH = 513;
const MAX_DRIVE_GAIN = 12;

/** One hit of a piece, with the variations of its key and the slot's transpose. */
interface DrumHit {
  readonly piece: DrumPiece;
  readonly semitones: number;
  readonly decayScale: number;
  readonly level: number;
}

function createDriveCurve(drive: number): Float32Array<ArrayBuffer> {
  const gain = 1 + drive * MAX_DRIVE_GAIN;
  return createShaperCurve(DRIVE_CURVE_LENGTH, input => Math.tanh(gain * input));
}

/** Adds one or two decaying sines that sweep to their pitch. Returns their duration in seconds. */
function addTone(
  graph: VoiceGraph,
  { piece, semitones, decayScale, level }: DrumHit,
  driveCurve: Float32Array<ArrayBuffer> | undefined,
  destination: AudioNode,
): number {
  const toneLevel = level * piece.toneLevel;
  const gainNode = graph.addGain(
    driveCurve
      ? graph.addWaveShaper(driveCurve, graph.addLevel(toneLevel, destination))
      : destination,
  );
  const peak = (driveCurve ? 1 : toneLevel) / (1 + piece.overtoneLevel);
  const decaySeconds = piece.toneDecaySeconds;
  const shape = { attackSeconds: TONE_ATTACK_SECONDS, decaySeconds, sustainLevel: 0 };
  scheduleEnvelope(gainNode.gain, peak, shape, decayScale, graph.time);

  const addSine = (ratio: number, output: AudioNode): void => {
    const maxHz = getMaxPartialHz(output.context.sampleRate);
    const frequencyHz = piece.frequencyHz * ratio * 2 ** (semitones / SEMITONES_PER_OCTAVE);
    if (frequencyHz < maxHz) {
      const startHz = frequencyHz * 2 ** (piece.sweepSemitones / SEMITONES_PER_OCTAVE);
      const oscillator = graph.addOscillator(Math.min(startHz, maxHz), 0, output);
      scheduleDecay(oscillator.frequency, frequencyHz, piece.sweepSeconds, graph.time);
    }
  };
  addSine(1, gainNode);
  if (piece.overtoneLevel > 0) {
    addSine(piece.overtoneRatio, graph.addLevel(piece.overtoneLevel, gainNode));
  }
  // Drive amplifies the end of the decay, which then takes longer to become silent.
  return getSecondsToSilence(decaySeconds * decayScale) * (1 + piece.drive / 4);
}

/** Adds filtered noise and metal, after any short bursts. Returns their duration in seconds. */
function addNoise(
  graph: VoiceGraph,
  { piece, semitones, decayScale, level }: DrumHit,
  destination: AudioNode,
): number {
  const gainNode = graph.addGain(destination);
  const { noiseAttackSeconds: attackSeconds, noiseDecaySeconds, burstCount } = piece;
  const decaySeconds = noiseDecaySeconds * decayScale;
  const firstDecaySeconds = burstCount > 1 ? BURST_DECAY_SECONDS : decaySeconds;
  const shape = { attackSeconds, decaySeconds: firstDecaySeconds, sustainLevel: 0 };
  scheduleEnvelope(gainNode.gain, level, shape, 1, graph.time);
  for (let burstIndex = 1; burstIndex < burstCount; burstIndex++) {
    const time = graph.time + attackSeconds + burstIndex * BURST_INTERVAL_SECONDS;
    const isLast = burstIndex === burstCount - 1;
    gainNode.gain.setValueAtTime(level, time);
    scheduleDecay(gainNode.gain, 0, isLast ? decaySeconds : BURST_DECAY_SECONDS, time);
  }

  const filter = graph.addFilter(
    { type: piece.noiseFilterType, cutoffHz: piece.noiseCutoffHz, resonance: piece.noiseResonance },
    semitones / SEMITONES_PER_OCTAVE,
    gainNode,
  );
  if (piece.noiseLevel > 0) {
    graph.addNoise('white', graph.addLevel(piece.noiseLevel, filter.node));
  }
  if (piece.metalLevel > 0) {
    const metal = graph.addNoise('metal', graph.addLevel(piece.metalLevel, filter.node));
    graph.followPitch(metal.detune, (semitones + piece.metalSemitones) * CENTS_PER_SEMITONE);
  }
  return attackSeconds + burstCount * BURST_INTERVAL_SECONDS + getSecondsToSilence(decaySeconds);
}

/** A synthesised kit on the General MIDI note map. */
export function createDrumSource(
  { buffers }: SynthEnvironment,
  kit: SourceOfType<'drums'>,
): SoundSource {
  const pieces = Object.fromEntries(
    DRUM_PIECE_NAMES.map(name => {
      const piece = resolveDrumPiece(kit, name);
      const driveCurve = piece.drive > 0 ? createDriveCurve(piece.drive) : undefined;
      return [name, { piece, driveCurve }];
    }),
  );

  return {
    prepare: () => buffers.prepareNoise(['white', 'metal']),

    render(graph, { note }, destination) {
      const { semitones = 0, decayScale = 1, pan = 0, ...drumKey } = getDrumKey(note.key);
      const { piece, driveCurve } = pieces[drumKey.piece];
      const level = piece.level * getPanCompensation(pan);
      const hit = { piece, semitones: semitones + note.transpose, decayScale, level };
      const output = graph.addPanner(pan, destination);
      const toneSeconds = piece.toneLevel > 0 ? addTone(graph, hit, driveCurve, output) : 0;
      const hasNoise = piece.noiseLevel > 0 || piece.metalLevel > 0;
      const noiseSeconds = hasNoise ? addNoise(graph, hit, output) : 0;
      return {
        durationSeconds: Math.max(toneSeconds, noiseSeconds),
        chokeGroup: drumKey.chokeGroup ?? null,
      };
    },
  };
}
