import type { Steps } from '../../utilities/steps';
import type { SourceOfType } from '../engineParams';
import { createRandomGenerator } from '../random';

/** `metal` is the inharmonic cluster of the drum kits' cymbals. */
export type NoiseKind = SourceOfType<'noise'>['color'] | 'metal';

/** The most used first. */
export const NOISE_KINDS: readonly NoiseKind[] = ['white', 'metal', 'pink', 'brown'];

const NOISE_SEED = 0x1badb002;
const NOISE_LENGTH = 96000;
const METAL_LENGTH = 24000;
/** Unstructured noise has more peaks than a sine, so it is 3 dB below a full-scale one. */
const NOISE_RMS = 0.5;
/** Filters run over the end of the loop first, so that their state is continuous at the seam. */
const WARM_UP_LENGTH = 2048;
const FRAMES_PER_STEP = 8000;
/** Three pairs of square waves, each multiplied together, as whole cycles in the loop. */
const METAL_CYCLE_COUNTS = [
  [103, 1289],
  [185, 1733],
  [271, 2243],
];

type SampleFilter = (input: number) => number;

/** Paul Kellet's three-pole approximation of a -3 dB/octave slope. */
function createPinkFilter(): SampleFilter {
  let low = 0;
  let middle = 0;
  let high = 0;
  return input => {
    low = 0.99765 * low + input * 0.099046;
    middle = 0.963 * middle + input * 0.2965164;
    high = 0.57 * high + input * 1.0526913;
    return low + middle + high + input * 0.1848;
  };
}

function createLeakyIntegrator(): SampleFilter {
  let state = 0;
  return input => (state = 0.99 * state + input);
}

/** A one-pole high-pass filter near 3 kHz, which flattens the spectrum of square waves. */
function createEmphasisFilter(): SampleFilter {
  let state = 0;
  return input => {
    state += 0.33 * (input - state);
    return input - state;
  };
}

const FILTER_FACTORIES: Record<NoiseKind, () => SampleFilter> = {
  white: () => input => input,
  pink: createPinkFilter,
  brown: createLeakyIntegrator,
  metal: createEmphasisFilter,
};

function getMetalSample(index: number): number {
  const halfCycles = (2 * index) / METAL_LENGTH;
  let sum = 0;
  for (const cycleCounts of METAL_CYCLE_COUNTS) {
    sum += ((halfCycles * cycleCounts[0]) ^ (halfCycles * cycleCounts[1])) & 1 ? -1 : 1;
  }
  return sum;
}

function* forEachFrame(length: number, visit: (index: number) => void): Steps {
  for (let startIndex = 0; startIndex < length; startIndex += FRAMES_PER_STEP) {
    const endIndex = Math.min(length, startIndex + FRAMES_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) {
      visit(index);
    }
    yield;
  }
}

/** Computes a seamless loop without DC offset, in steps that each hold the thread briefly. */
export function* generateNoise(kind: NoiseKind): Steps<Float32Array<ArrayBuffer>> {
  const samples = new Float32Array(kind === 'metal' ? METAL_LENGTH : NOISE_LENGTH);
  const getRandom = createRandomGenerator(NOISE_SEED);
  yield* forEachFrame(samples.length, index => {
    samples[index] = kind === 'metal' ? getMetalSample(index) : getRandom() - 0.5;
  });

  const applyFilter = FILTER_FACTORIES[kind]();
  samples.subarray(-WARM_UP_LENGTH).forEach(applyFilter);
  let sum = 0;
  let squareSum = 0;
  yield* forEachFrame(samples.length, index => {
    const sample = applyFilter(samples[index]);
    samples[index] = sample;
    sum += sample;
    squareSum += sample * sample;
  });

  const mean = sum / samples.length;
  const scale = NOISE_RMS / Math.sqrt(squareSum / samples.length - mean * mean);
  yield* forEachFrame(samples.length, index => {
    samples[index] = (samples[index] - mean) * scale;
  });
  return samples;
}
