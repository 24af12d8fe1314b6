import { Decimator } from './Decimator';
import { estimatePitch } from './pitchEstimate';
import { PitchSmoother } from './PitchSmoother';
import { SpectrumAnalyzer, type Spectrum } from './SpectrumAnalyzer';

export const FRAME_INTERVAL_SECONDS = 0.04;

const MINIMUM_SAMPLE_RATE = 8000;
const MAXIMUM_SAMPLE_RATE = 384000;
const MINIMUM_LEVEL_DBFS = -50;
const MINIMUM_MEAN_SQUARE = 10 ** (MINIMUM_LEVEL_DBFS / 10);

/** The low band holds every fundamental. Its window is about 180 ms of the decimated signal. */
const LOW_BAND = { windowLength: 2048, minimumHz: 20, maximumHz: 4500 };
const MINIMUM_DECIMATED_RATE = 10500;
/** The high band holds the overtones of the top octaves, which a short window resolves. */
const HIGH_BAND = { windowLength: 512, minimumHz: LOW_BAND.maximumHz, maximumHz: 14000 };
/** With this share of the energy in its lower half, the low band alone identifies the note. */
const SUFFICIENT_LOW_ENERGY_SHARE = 0.03;

/** Excludes any DC offset. */
function measureMeanSquare(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
  }
  return squareSum / sampleCount - (sum / sampleCount) ** 2;
}

/** Follows the pitch of a mono stream, from B0 to C8. */
export class PitchDetector {
  /** The number of samples between two readings. */
  readonly frameLength: number;
  private readonly decimator: Decimator;
  private readonly lowBand: SpectrumAnalyzer;
  private readonly highBand: SpectrumAnalyzer;
  private readonly smoother = new PitchSmoother();
  private readonly frame: Float32Array;
  private bufferedSampleCount = 0;

  /** `onFrame` receives the smoothed pitch in hertz, or null for silence or no clear pitch. */
  constructor(
    readonly sampleRate: number,
    private readonly onFrame: (frequencyHz: number | null) => void,
  ) {
    if (!(sampleRate >= MINIMUM_SAMPLE_RATE && sampleRate <= MAXIMUM_SAMPLE_RATE)) {
      throw new RangeError(
        `sampleRate must be between ${MINIMUM_SAMPLE_RATE} and ${MAXIMUM_SAMPLE_RATE}, got ${sampleRate}`,
      );
    }
    const factor = Math.max(1, Math.floor(sampleRate / MINIMUM_DECIMATED_RATE));
    this.decimator = new Decimator(factor);
    this.lowBand = new SpectrumAnalyzer({ ...LOW_BAND, sampleRate: sampleRate / factor });
    this.highBand = new SpectrumAnalyzer({ ...HIGH_BAND, sampleRate });
    this.frameLength = factor * Math.round((FRAME_INTERVAL_SECONDS * sampleRate) / factor);
    this.frame = new Float32Array(this.frameLength);
  }

  /** Takes a block of any length, and calls `onFrame` once for each frame that it completes. */
  processSamples(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + this.frameLength - this.bufferedSampleCount);
      this.frame.set(part, this.bufferedSampleCount);
      this.bufferedSampleCount += part.length;
      offset += part.length;
      if (this.bufferedSampleCount === this.frameLength) {
        this.bufferedSampleCount = 0;
        this.analyzeFrame();
      }
    }
  }

  private analyzeFrame(): void {
    this.lowBand.appendSamples(this.decimator.decimateBlock(this.frame));
    this.highBand.appendSamples(this.frame);
    const meanSquare = measureMeanSquare(this.frame);
    if (meanSquare >= MINIMUM_MEAN_SQUARE) {
      this.smoother.addEstimate(estimatePitch(this.analyzeBands(meanSquare)));
    } else {
      this.smoother.addSilence();
    }
    this.onFrame(this.smoother.getFrequency());
  }

  private analyzeBands(meanSquare: number): Spectrum {
    const low = this.lowBand.analyzeSpectrum();
    const lowerHalfEnergy = low.peaks
      .filter(peak => peak.frequencyHz < LOW_BAND.maximumHz / 2)
      .reduce((sum, peak) => sum + peak.energy, 0);
    if (lowerHalfEnergy > SUFFICIENT_LOW_ENERGY_SHARE * meanSquare) {
      return low;
    }
    const high = this.highBand.analyzeSpectrum();
    return { peaks: [...low.peaks, ...high.peaks], energy: low.energy + high.energy };
  }
}
