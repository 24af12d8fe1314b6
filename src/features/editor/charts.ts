import { getFilterMagnitude } from '../../synth/filterResponse';
import { PARAMETERS } from '../../synth/parameters';
import type { SoundSettings } from '../../synth/soundSettings';
import type { Point } from '../soundDrawing/curveGeometry';

/** Every coordinate runs from 0 to 1, with y = 0 at the bottom. */
export interface Chart {
  readonly line: readonly Point[];
  readonly markers: readonly Point[];
  /** Pairs of end points. */
  readonly gridLines: readonly (readonly [Point, Point])[];
}

const SEGMENT_STEP_COUNT = 16;
const SUSTAIN_WIDTH = 0.2;
/** Times span four orders of magnitude, so a segment's width grows with the logarithm of its duration. */
const REFERENCE_SECONDS = 0.01;
const MIN_SEGMENT_WEIGHT = 0.3;
/** Decay and release reach -60 dB in their stated time. */
const FALL_RATE = Math.log(1000);
const ATTACK_RATE = 1;

const FILTER_STEP_COUNT = 96;
const MIN_GAIN_DB = -36;
const MAX_GAIN_DB = 24;
const { minimum: MIN_FREQUENCY_HZ, maximum: MAX_FREQUENCY_HZ } = PARAMETERS.filter.cutoffHz;

function sampleExponential(start: Point, end: Point, rate: number): Point[] {
  return Array.from({ length: SEGMENT_STEP_COUNT + 1 }, (_, step) => {
    const fraction = step / SEGMENT_STEP_COUNT;
    const progress = (1 - Math.exp(-rate * fraction)) / (1 - Math.exp(-rate));
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * progress };
  });
}

export function createEnvelopeChart(envelope: SoundSettings['envelope']): Chart {
  const [attack, decay, release] = [
    envelope.attackSeconds,
    envelope.decaySeconds,
    envelope.releaseSeconds,
  ].map(seconds => MIN_SEGMENT_WEIGHT + Math.log1p(seconds / REFERENCE_SECONDS));
  const scale = (1 - SUSTAIN_WIDTH) / (attack + decay + release);
  const start = { x: 0, y: 0 };
  const peak = { x: attack * scale, y: 1 };
  const sustainStart = { x: peak.x + decay * scale, y: envelope.sustainLevel };
  const sustainEnd = { x: sustainStart.x + SUSTAIN_WIDTH, y: envelope.sustainLevel };
  const end = { x: 1, y: 0 };
  return {
    line: [
      ...sampleExponential(start, peak, ATTACK_RATE),
      ...sampleExponential(peak, sustainStart, FALL_RATE),
      ...sampleExponential(sustainEnd, end, FALL_RATE),
    ],
    markers: [peak, sustainStart, sustainEnd, end],
    gridLines: [[start, end]],
  };
}

function convertFrequencyToX(frequencyHz: number): number {
  return Math.log(frequencyHz / MIN_FREQUENCY_HZ) / Math.log(MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ);
}

/** 20, 30 … 100, 200 … 20,000 Hz, as on logarithmic graph paper. */
const FREQUENCY_GRID_LINES = [10, 100, 1000, 10000]
  .flatMap(decadeHz => [1, 2, 3, 4, 5, 6, 7, 8, 9].map(multiple => decadeHz * multiple))
  .filter(frequencyHz => frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ)
  .map(convertFrequencyToX)
  .map((x): [Point, Point] => [
    { x, y: 0 },
    { x, y: 1 },
  ]);

/** The line goes below y = 0 where the gain is under the chart's range. */
export function createFilterChart(filter: SoundSettings['filter']): Chart {
  const cutoffX = convertFrequencyToX(filter.cutoffHz);
  const getPoint = (x: number): Point => {
    const frequencyHz = MIN_FREQUENCY_HZ * (MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ) ** x;
    const gainDb = 20 * Math.log10(getFilterMagnitude(filter, frequencyHz));
    return { x, y: (gainDb - MIN_GAIN_DB) / (MAX_GAIN_DB - MIN_GAIN_DB) };
  };
  // The cutoff is always sampled, so that a narrow resonance keeps its height.
  const positions = Array.from(
    { length: FILTER_STEP_COUNT + 1 },
    (_, step) => step / FILTER_STEP_COUNT,
  );
  return {
    line: [...positions, cutoffX].sort((first, second) => first - second).map(getPoint),
    markers: [getPoint(cutoffX)],
    gridLines: FREQUENCY_GRID_LINES,
  };
}
