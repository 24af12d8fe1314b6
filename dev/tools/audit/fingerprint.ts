import { createSpectrumAnalyzer, measureBand } from './powerSpectrum';
import { MIN_HOLD_SECONDS, TAIL_SECONDS, type Recording } from './recordSound';

const WINDOW_FRAMES = 4096;
const HOP_SECONDS = 0.075;
/** The windows that form one spectrum: the attack, the early decay and the sustain. */
const SEGMENT_RANGES = [
  [0, 2],
  [2, 7],
  [7, 16],
];
/** Half-octave bands from 42 Hz to 15 kHz. No octave of C lies on an edge. */
const BAND_EDGES_HZ = Array.from({ length: 18 }, (_, index) => 42 * 2 ** (index / 2));
/** Anything this far below the strongest value is masked, and makes no two sounds different. */
const SPECTRUM_FLOOR_DB = -50;
const ENVELOPE_FLOOR_DB = -40;

/** Levels in decibels below the strongest, so that the `level` of a sound has no effect. */
export interface Fingerprint {
  readonly spectrumDb: readonly number[];
  readonly envelopeDb: readonly number[];
}

/** Root-mean-square differences. */
export interface FingerprintDistance {
  readonly spectrumDb: number;
  readonly envelopeDb: number;
}

const analyzeSpectrum = createSpectrumAnalyzer(WINDOW_FRAMES);

function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function convertToRelativeDecibels(powers: readonly number[], floorDb: number): number[] {
  const maxPower = Math.max(...powers);
  return powers.map(power => Math.max(floorDb, 10 * Math.log10(power / maxPower)));
}

/** Returns the band powers of each window of the start of the note, and then of its release. */
function measureBandPowers({ audio, releaseFrame }: Recording): number[][] {
  const listCenterFrames = (startFrame: number, seconds: number): number[] =>
    Array.from(
      { length: Math.round(seconds / HOP_SECONDS) },
      (_, index) => startFrame + Math.round(index * HOP_SECONDS * audio.sampleRate),
    );
  return [...listCenterFrames(0, MIN_HOLD_SECONDS), ...listCenterFrames(releaseFrame, TAIL_SECONDS)]
    .map(centerFrame => analyzeSpectrum(audio, centerFrame - WINDOW_FRAMES / 2))
    .map(spectrum =>
      BAND_EDGES_HZ.slice(1).map(
        (highHz, band) => measureBand(spectrum, BAND_EDGES_HZ[band], highHz).power,
      ),
    );
}

function averageSegments(windows: readonly number[][]): number[] {
  return SEGMENT_RANGES.flatMap(([start, end]) =>
    windows[0].map(
      (_, band) => getSum(windows.slice(start, end).map(bands => bands[band])) / (end - start),
    ),
  );
}

export function createFingerprint(recordings: readonly Recording[]): Fingerprint {
  const bandPowers = recordings.map(measureBandPowers);
  return {
    spectrumDb: bandPowers.flatMap(windows =>
      convertToRelativeDecibels(averageSegments(windows), SPECTRUM_FLOOR_DB),
    ),
    envelopeDb: bandPowers.flatMap(windows =>
      convertToRelativeDecibels(windows.map(getSum), ENVELOPE_FLOOR_DB),
    ),
  };
}

/** Values at the floor in both lists are left out, or dull and short sounds would all match. */
function getRmsDifference(
  first: readonly number[],
  second: readonly number[],
  floorDb: number,
): number {
  const differences = first
    .map((value, index) => value - second[index])
    .filter((_, index) => first[index] > floorDb || second[index] > floorDb);
  return Math.sqrt(getSum(differences.map(value => value * value)) / differences.length);
}

export function measureDistance(first: Fingerprint, second: Fingerprint): FingerprintDistance {
  return {
    spectrumDb: getRmsDifference(first.spectrumDb, second.spectrumDb, SPECTRUM_FLOOR_DB),
    envelopeDb: getRmsDifference(first.envelopeDb, second.envelopeDb, ENVELOPE_FLOOR_DB),
  };
}
