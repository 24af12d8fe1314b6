import type { RenderedAudio } from './hostContext';

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function getRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Returns the largest difference between adjacent samples; a click raises it. */
export function getLargestStep(samples: Float32Array): number {
  return getPeak(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

export function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function getCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

/** Returns the index of the first sample whose magnitude exceeds `threshold`, or -1. */
export function findOnsetFrame(samples: Float32Array, threshold = 1e-4): number {
  return samples.findIndex(sample => Math.abs(sample) > threshold);
}

/** Returns the correlation coefficient of two signals with zero mean, from -1 to 1. */
export function getCorrelation(first: Float32Array, second: Float32Array): number {
  const productSum = first.reduce((sum, sample, index) => sum + sample * second[index], 0);
  return productSum / (first.length * getRms(first) * getRms(second));
}

export function sliceAudio(
  { left, right, sampleRate }: RenderedAudio,
  startSeconds: number,
  endSeconds = Infinity,
): RenderedAudio {
  const startFrame = Math.round(startSeconds * sampleRate);
  const endFrame = Math.round(endSeconds * sampleRate);
  return {
    left: left.subarray(startFrame, endFrame),
    right: right.subarray(startFrame, endFrame),
    sampleRate,
  };
}

export function concatenateAudio(parts: readonly RenderedAudio[]): RenderedAudio {
  const left = new Float32Array(parts.reduce((sum, part) => sum + part.left.length, 0));
  const right = new Float32Array(left.length);
  let startFrame = 0;
  for (const part of parts) {
    left.set(part.left, startFrame);
    right.set(part.right, startFrame);
    startFrame += part.left.length;
  }
  return { left, right, sampleRate: parts[0].sampleRate };
}
