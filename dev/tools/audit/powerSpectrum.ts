import FFT from 'fft.js';
import type { RenderedAudio } from '../../../test/audioEngine/hostContext';

export interface PowerSpectrum {
  /** The sum of both channels, so that a stereo spread does not cancel any partial. */
  readonly powers: Float64Array;
  readonly binWidthHz: number;
}

export type SpectrumAnalyzer = (audio: RenderedAudio, startFrame: number) => PowerSpectrum;

export function createHannWindow(frameCount: number): Float64Array {
  return new Float64Array(frameCount).map(
    (_, frame) => Math.sin((Math.PI * (frame + 0.5)) / frameCount) ** 2,
  );
}

/** `frameCount` is a power of two. Frames outside the audio count as silence. */
export function createSpectrumAnalyzer(frameCount: number): SpectrumAnalyzer {
  const fft = new FFT(frameCount);
  const window = createHannWindow(frameCount);
  const input = new Float64Array(frameCount);
  const output = new Float64Array(2 * frameCount);

  return ({ left, right, sampleRate }, startFrame) => {
    const powers = new Float64Array(frameCount / 2);
    for (const samples of [left, right]) {
      for (let frame = 0; frame < frameCount; frame++) {
        input[frame] = (samples[startFrame + frame] ?? 0) * window[frame];
      }
      fft.realTransform(output, input);
      for (let bin = 0; bin < powers.length; bin++) {
        const real = output[2 * bin];
        const imaginary = output[2 * bin + 1];
        powers[bin] += real * real + imaginary * imaginary;
      }
    }
    return { powers, binWidthHz: sampleRate / frameCount };
  };
}

/** Returns the power from `lowHz` up to `highHz`, and its mean frequency. */
export function measureBand(
  { powers, binWidthHz }: PowerSpectrum,
  lowHz: number,
  highHz: number,
): { power: number; centroidHz: number } {
  const endBin = Math.min(powers.length, Math.ceil(highHz / binWidthHz));
  let power = 0;
  let weightedSum = 0;
  for (let bin = Math.ceil(lowHz / binWidthHz); bin < endBin; bin++) {
    power += powers[bin];
    weightedSum += powers[bin] * bin * binWidthHz;
  }
  return { power, centroidHz: power > 0 ? weightedSum / power : (lowHz + highHz) / 2 };
}
