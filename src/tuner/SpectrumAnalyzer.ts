import FFT from 'fft.js';

export interface SpectralPeak {
  readonly frequencyHz: number;
  readonly energy: number;
}

export interface Spectrum {
  /** The peaks above the noise floor, in ascending frequency. */
  readonly peaks: readonly SpectralPeak[];
  /** The energy of the whole band, including noise. */
  readonly energy: number;
}

export interface SpectrumOptions {
  /** A power of two. */
  readonly windowLength: number;
  readonly sampleRate: number;
  readonly minimumHz: number;
  readonly maximumHz: number;
}

/** The mean of sin⁸. Dividing by it puts energies on the scale of the signal's mean square. */
const TAPER_MEAN_SQUARE = 35 / 128;
/** Energy below this frequency counts for less, because room rumble and mains hum lie there. */
const RUMBLE_CORNER_HZ = 120;
/** The noise floor is a low percentile, so that it falls between the partials of a low note. */
const NOISE_FLOOR_PERCENTILE = 0.1;
const NOISE_FLOOR_BIN_STRIDE = 3;
const MINIMUM_PEAK_TO_FLOOR_RATIO = 300;
/** Half the width of the taper's main lobe. A lobe at the edge of the band needs these bins. */
const MARGIN_BIN_COUNT = 4;

/** Finds the spectral peaks of the most recent `windowLength` samples of a stream. */
export class SpectrumAnalyzer {
  private readonly fft: FFT;
  private readonly samples: Float32Array;
  private readonly taper: Float64Array;
  private readonly taperedSamples: Float64Array;
  private readonly transform: Float64Array;
  private readonly powers: Float64Array;
  private readonly binWidthHz: number;
  private readonly firstBin: number;

  constructor(private readonly options: SpectrumOptions) {
    const { windowLength, sampleRate, minimumHz, maximumHz } = options;
    this.fft = new FFT(windowLength);
    this.samples = new Float32Array(windowLength);
    const taperGain = Math.sqrt(2 / TAPER_MEAN_SQUARE) / windowLength;
    // The sidelobes of sin⁴ fall fast enough to separate the partials of B0, five bins apart.
    this.taper = Float64Array.from(
      { length: windowLength },
      (_, index) => Math.sin((Math.PI * index) / windowLength) ** 4 * taperGain,
    );
    this.taperedSamples = new Float64Array(windowLength);
    this.transform = new Float64Array(2 * windowLength);
    this.binWidthHz = sampleRate / windowLength;
    this.firstBin = Math.max(0, Math.floor(minimumHz / this.binWidthHz) - MARGIN_BIN_COUNT);
    const endBin = Math.min(
      Math.ceil(maximumHz / this.binWidthHz) + MARGIN_BIN_COUNT,
      windowLength / 2,
    );
    this.powers = new Float64Array(Math.max(0, endBin - this.firstBin));
  }

  appendSamples(block: Float32Array): void {
    const recent = block.subarray(Math.max(0, block.length - this.samples.length));
    this.samples.copyWithin(0, recent.length);
    this.samples.set(recent, this.samples.length - recent.length);
  }

  /** Splits the spectrum into lobes at its local minima. A lobe's centroid is its frequency. */
  analyzeSpectrum(): Spectrum {
    this.computePowers();
    const { powers, firstBin, binWidthHz } = this;
    const { minimumHz, maximumHz } = this.options;
    const minimumPeakEnergy = MINIMUM_PEAK_TO_FLOOR_RATIO * this.estimateNoiseFloor();
    const peaks: SpectralPeak[] = [];
    let totalEnergy = 0;
    let lobeEnergy = 0;
    let lobeMoment = 0;
    const lastIndex = powers.length - 1;
    for (let index = 1; index <= lastIndex; index++) {
      const power = powers[index];
      const isLobeEnd =
        index === lastIndex || (power < powers[index - 1] && power <= powers[index + 1]);
      // Neighbouring lobes share the bin between them equally.
      const share = isLobeEnd ? power / 2 : power;
      lobeEnergy += share;
      lobeMoment += share * index;
      if (isLobeEnd && lobeEnergy > 0) {
        const frequencyHz = (firstBin + lobeMoment / lobeEnergy) * binWidthHz;
        const energy = lobeEnergy / (1 + (RUMBLE_CORNER_HZ / frequencyHz) ** 2);
        const isInBand = frequencyHz >= minimumHz && frequencyHz < maximumHz;
        totalEnergy += isInBand ? energy : 0;
        if (isInBand && lobeEnergy > minimumPeakEnergy) {
          peaks.push({ frequencyHz, energy });
        }
        lobeEnergy = share;
        lobeMoment = share * index;
      }
    }
    return { peaks, energy: totalEnergy };
  }

  private computePowers(): void {
    const { samples, taper, taperedSamples, transform, powers, firstBin } = this;
    const windowLength = samples.length;
    for (let index = 0; index < windowLength; index++) {
      taperedSamples[index] = samples[index] * taper[index];
    }
    this.fft.realTransform(transform, taperedSamples);
    for (let index = 0; index < powers.length; index++) {
      const real = transform[2 * (firstBin + index)];
      const imaginary = transform[2 * (firstBin + index) + 1];
      powers[index] = real * real + imaginary * imaginary;
    }
  }

  private estimateNoiseFloor(): number {
    const { powers } = this;
    const sampledPowers = new Float64Array(Math.floor(powers.length / NOISE_FLOOR_BIN_STRIDE));
    for (let index = 0; index < sampledPowers.length; index++) {
      sampledPowers[index] = powers[index * NOISE_FLOOR_BIN_STRIDE];
    }
    return sampledPowers.sort()[Math.floor(sampledPowers.length * NOISE_FLOOR_PERCENTILE)];
  }
}
