import type { EngineParams, Source, SourceOfType } from './engineParams';
import { getFilterMagnitude } from './filterResponse';
import { getHarmonicAmplitude } from './waveSpectrum';

const MIDDLE_C_HZ = 261.63;
const NOISE_SLOPES = { white: 0, pink: 0.5, brown: 1 };
const BESSEL_STEP_COUNT = 32;

interface SpectralLine {
  /** The frequency as a multiple of the source's fundamental. */
  readonly ratio: number;
  readonly amplitude: number;
}

/** Evaluates the Bessel function of the first kind by the midpoint rule on its integral form. */
function computeBessel(order: number, argument: number): number {
  let sum = 0;
  for (let step = 0; step < BESSEL_STEP_COUNT; step++) {
    const angle = (Math.PI * (step + 0.5)) / BESSEL_STEP_COUNT;
    sum += Math.cos(order * angle - argument * Math.sin(angle));
  }
  return sum / BESSEL_STEP_COUNT;
}

function getFmLines({ ratio, index }: SourceOfType<'fm'>): SpectralLine[] {
  const lines = [{ ratio: 1, amplitude: computeBessel(0, index) }];
  for (let order = 1; order <= Math.ceil(index) + 2; order++) {
    const amplitude = computeBessel(order, index);
    lines.push(
      { ratio: 1 + order * ratio, amplitude },
      { ratio: Math.abs(1 - order * ratio), amplitude },
    );
  }
  return lines;
}

/** Returns a stable value from 0.3 to 1, which stands in for a spectrum that the parameters do not give. */
function hashToAmplitude(text: string, harmonic: number): number {
  let hash = harmonic;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index) * harmonic) % 65521;
  }
  return 0.3 + (0.7 * (hash % 101)) / 100;
}

function getSpectralLines(source: Source, count: number): SpectralLine[] {
  const createLines = (getAmplitude: (harmonic: number) => number): SpectralLine[] =>
    Array.from({ length: count }, (_, index) => ({
      ratio: index + 1,
      amplitude: getAmplitude(index + 1),
    }));
  switch (source.type) {
    case 'wave':
    case 'harmonics':
      return createLines(harmonic => getHarmonicAmplitude(source, harmonic));
    case 'fm':
      return getFmLines(source);
    case 'noise':
      return createLines(harmonic => 0.3 / harmonic ** NOISE_SLOPES[source.color]);
    case 'sample':
      return createLines(harmonic => hashToAmplitude(source.sampleSetId, harmonic) / harmonic);
    case 'drums': {
      const description = JSON.stringify(source.pieces);
      return createLines(harmonic => hashToAmplitude(description, harmonic) / harmonic);
    }
  }
}

/**
 * Returns the first `count` partials of middle C after the filter, scaled so that the largest is 1.
 * It is an estimate for drawing: inharmonic lines go to the nearest partial, and sampled sounds and
 * drum kits get a stable, representative spectrum.
 */
export function getPartialAmplitudes(engineParams: EngineParams, count: number): number[] {
  const powers = new Array<number>(count).fill(0);
  const { filterEnvelope } = engineParams.modulation;
  const envelopeOctaves = filterEnvelope
    ? (filterEnvelope.amountOctaves * (1 + filterEnvelope.sustainLevel)) / 2
    : 0;
  const filter = {
    ...engineParams.filter,
    cutoffHz: engineParams.filter.cutoffHz * 2 ** envelopeOctaves,
  };
  for (const source of engineParams.sources) {
    const layer = source.type === 'drums' ? null : source;
    const tuning = 2 ** ((layer?.semitones ?? 0) / 12);
    for (const line of getSpectralLines(source, count * Math.ceil(1 / tuning))) {
      const ratio = line.ratio * tuning;
      const index = Math.max(Math.round(ratio), 1) - 1;
      if (index < count) {
        const frequencyHz = ratio * MIDDLE_C_HZ;
        const layerGain = layer?.filter ? getFilterMagnitude(layer.filter, frequencyHz) : 1;
        const gain = (layer?.level ?? 1) * layerGain * getFilterMagnitude(filter, frequencyHz);
        powers[index] += (line.amplitude * gain) ** 2;
      }
    }
  }
  const maximumPower = Math.max(...powers);
  return powers.map(power => (maximumPower > 0 ? Math.sqrt(power / maximumPower) : 0));
}
