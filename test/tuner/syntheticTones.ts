import { PitchDetector } from '../../src/tuner/PitchDetector';

export const LOWEST_NOTE = 23;
export const HIGHEST_NOTE = 108;
export const ALL_NOTES = Array.from(
  { length: HIGHEST_NOTE - LOWEST_NOTE + 1 },
  (_, index) => LOWEST_NOTE + index,
);

export interface ToneOptions {
  frequencyHz: number;
  sampleRate?: number;
  durationSeconds?: number;
  /** The relative amplitude of each partial. */
  amplitudes?: readonly number[];
  /** The coefficient B of a stiff string. The first partial stays at `frequencyHz`. */
  inharmonicity?: number;
  levelDbfs?: number;
  snrDb?: number;
  random?: () => number;
}

export const FALLING_AMPLITUDES = Array.from({ length: 10 }, (_, index) => 1 / (index + 1));

/** Returns a seeded generator of uniform values in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

export function sampleGaussian(random: () => number): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

export function getNoteFrequency(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

/** A missing reading counts as an infinite error. */
export function getErrorCents(actualHz: number | null, expectedHz: number): number {
  return actualHz ? Math.abs(1200 * Math.log2(actualHz / expectedHz)) : Infinity;
}

/** Synthesises partials of random phase, omitting those above the Nyquist frequency. */
export function synthesizeTone({
  frequencyHz,
  sampleRate = 48000,
  durationSeconds = 0.4,
  amplitudes = FALLING_AMPLITUDES,
  inharmonicity = 0,
  levelDbfs = -18,
  snrDb = Infinity,
  random = createRandom(1),
}: ToneOptions): Float32Array {
  const partials = amplitudes
    .map((amplitude, index) => {
      const stretch = Math.sqrt((1 + inharmonicity * (index + 1) ** 2) / (1 + inharmonicity));
      const step = (2 * Math.PI * frequencyHz * (index + 1) * stretch) / sampleRate;
      return { amplitude, step, phase: 2 * Math.PI * random() };
    })
    .filter(({ step }) => step < Math.PI);
  const rms = 10 ** (levelDbfs / 20);
  const gain =
    rms / Math.sqrt(partials.reduce((sum, { amplitude }) => sum + amplitude ** 2 / 2, 0));
  const { sin } = Math;
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  for (const { amplitude, step, phase } of partials) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] += gain * amplitude * sin(phase + step * index);
    }
  }
  const noiseRms = rms * 10 ** (-snrDb / 20);
  return noiseRms > 0 ? samples.map(sample => sample + noiseRms * sampleGaussian(random)) : samples;
}

/** Sums signals of equal length. */
export function mixSamples(...signals: Float32Array[]): Float32Array {
  return signals.reduce((mix, signal) => mix.map((sample, index) => sample + signal[index]));
}

/** Returns the detector's reading after each frame of `samples`. */
export function detectFrames(samples: Float32Array, sampleRate = 48000): (number | null)[] {
  const readings: (number | null)[] = [];
  new PitchDetector(sampleRate, frequencyHz => readings.push(frequencyHz)).processSamples(samples);
  return readings;
}

export function detectFrequency(samples: Float32Array, sampleRate = 48000): number | null {
  return detectFrames(samples, sampleRate).at(-1) ?? null;
}
