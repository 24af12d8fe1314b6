export interface Spectrum {
  /** A sine of amplitude 1 at the centre of a bin reads 1. */
  readonly amplitudes: Float64Array;
  readonly binWidthHz: number;
}

const ZERO_PADDING_FACTOR = 2;
/** The four-term Blackman-Harris window: side lobes at -92 dB, a main lobe of ±4 unpadded bins. */
const WINDOW_COEFFICIENTS = [0.35875, -0.48829, 0.14128, -0.01168];

function getWindowValue(index: number, length: number): number {
  return WINDOW_COEFFICIENTS.reduce(
    (sum, coefficient, order) =>
      sum + coefficient * Math.cos((2 * Math.PI * order * index) / length),
    0,
  );
}

/** An in-place radix-2 FFT. The length is a power of two. */
function transform(real: Float64Array, imaginary: Float64Array): void {
  const size = real.length;
  for (let index = 1, reversedIndex = 0; index < size; index++) {
    let bit = size >> 1;
    for (; reversedIndex & bit; bit >>= 1) {
      reversedIndex ^= bit;
    }
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      [real[index], real[reversedIndex]] = [real[reversedIndex], real[index]];
      [imaginary[index], imaginary[reversedIndex]] = [imaginary[reversedIndex], imaginary[index]];
    }
  }
  for (let halfSize = 1; halfSize < size; halfSize *= 2) {
    for (let offset = 0; offset < halfSize; offset++) {
      const cosine = Math.cos((Math.PI * offset) / halfSize);
      const sine = -Math.sin((Math.PI * offset) / halfSize);
      for (let even = offset; even < size; even += 2 * halfSize) {
        const odd = even + halfSize;
        const oddReal = real[odd] * cosine - imaginary[odd] * sine;
        const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - oddReal;
        imaginary[odd] = imaginary[even] - oddImaginary;
        real[even] += oddReal;
        imaginary[even] += oddImaginary;
      }
    }
  }
}

export function computeSpectrum(samples: Float32Array, sampleRate: number): Spectrum {
  const size = ZERO_PADDING_FACTOR * 2 ** Math.ceil(Math.log2(samples.length));
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  samples.forEach((sample, index) => {
    real[index] = sample * getWindowValue(index, samples.length);
  });
  transform(real, imaginary);
  const scale = 2 / (samples.length * WINDOW_COEFFICIENTS[0]);
  const amplitudes = real
    .subarray(0, size / 2)
    .map((value, bin) => scale * Math.sqrt(value * value + imaginary[bin] * imaginary[bin]));
  return { amplitudes, binWidthHz: sampleRate / size };
}

/** Returns the strongest component from `minimumHz` to `maximumHz`, interpolated between bins. */
export function findSpectralPeak(
  { amplitudes, binWidthHz }: Spectrum,
  minimumHz = 20,
  maximumHz = Infinity,
): { frequencyHz: number; amplitude: number } {
  const lastBin = Math.min(amplitudes.length - 2, Math.ceil(maximumHz / binWidthHz));
  let peakBin = Math.max(1, Math.floor(minimumHz / binWidthHz));
  for (let bin = peakBin; bin <= lastBin; bin++) {
    if (amplitudes[bin] > amplitudes[peakBin]) {
      peakBin = bin;
    }
  }
  const [lower, center, upper] = amplitudes.slice(peakBin - 1, peakBin + 2).map(Math.log);
  if (!(center > lower && center > upper)) {
    return { frequencyHz: peakBin * binWidthHz, amplitude: amplitudes[peakBin] };
  }
  const binOffset = (0.5 * (lower - upper)) / (lower - 2 * center + upper);
  return {
    frequencyHz: (peakBin + binOffset) * binWidthHz,
    amplitude: Math.exp(center - 0.25 * (lower - upper) * binOffset),
  };
}

/** Returns the frequency of the strongest partial: the pitch of a sine or a classic wave. */
export function measureFrequency(samples: Float32Array, sampleRate: number): number {
  return findSpectralPeak(computeSpectrum(samples, sampleRate)).frequencyHz;
}

/** Returns the amplitude of the partial within 1 % of `frequencyHz`. */
export function getAmplitudeAt(spectrum: Spectrum, frequencyHz: number): number {
  return findSpectralPeak(spectrum, frequencyHz * 0.99, frequencyHz * 1.01).amplitude;
}

/** Returns the amplitude-weighted mean frequency, a measure of brightness. */
export function getSpectralCentroid({ amplitudes, binWidthHz }: Spectrum): number {
  const weightedSum = amplitudes.reduce((sum, amplitude, bin) => sum + amplitude * bin, 0);
  return (binWidthHz * weightedSum) / amplitudes.reduce((sum, amplitude) => sum + amplitude, 0);
}
