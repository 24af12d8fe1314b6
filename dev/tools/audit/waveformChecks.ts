import { findOnsetFrame } from '../../../test/audioEngine/analysis';
import type { RenderedAudio } from '../../../test/audioEngine/hostContext';
import type { Recording } from './recordSound';

/** A click stands out from the note's peak (-34 dB), and from the note's own treble (12 dB). */
const MIN_CLICK_TO_PEAK_RATIO = 0.02;
const MIN_CLICK_TO_CONTEXT_RATIO = 4;
const BLOCK_FRAMES = 48;
/** Longer than a period of the lowest note, so that it always holds an edge of a sawtooth. */
const CONTEXT_BLOCK_COUNT = 40;

// Jest's sandbox makes each lookup of a global slow, and these run for every sample.
const { abs, max } = Math;

/** Returns NaN if any sample is NaN. */
export function measurePeak({ left, right }: RenderedAudio): number {
  let peak = 0;
  for (let frame = 0; frame < left.length; frame++) {
    peak = max(peak, abs(left[frame]), abs(right[frame]));
  }
  return peak;
}

/** Returns the larger channel mean. A parabolic window keeps a partial cycle out of it. */
export function measureDcOffset({ left, right }: RenderedAudio): number {
  let leftSum = 0;
  let rightSum = 0;
  let weightSum = 0;
  for (let frame = 0; frame < left.length; frame++) {
    const weight = frame * (left.length - frame);
    leftSum += weight * left[frame];
    rightSum += weight * right[frame];
    weightSum += weight;
  }
  return max(abs(leftSum), abs(rightSum)) / weightSum;
}

/** Returns each block's largest second difference, which a jump in level or in slope raises. */
function measureBlockCurvatures(samples: Float32Array, startFrame: number): number[] {
  const curvatures: number[] = [];
  let previous = samples[startFrame - 1] ?? 0;
  let previousStep = previous - (samples[startFrame - 2] ?? 0);
  for (let first = startFrame; first + BLOCK_FRAMES <= samples.length; first += BLOCK_FRAMES) {
    let curvature = 0;
    for (let frame = first; frame < first + BLOCK_FRAMES; frame++) {
      const step = samples[frame] - previous;
      curvature = max(curvature, abs(step - previousStep));
      previous = samples[frame];
      previousStep = step;
    }
    curvatures.push(curvature);
  }
  return curvatures;
}

function isClick(curvature: number, contextCurvatures: number[], peak: number): boolean {
  return (
    curvature > MIN_CLICK_TO_PEAK_RATIO * peak &&
    curvature > MIN_CLICK_TO_CONTEXT_RATIO * max(...contextCurvatures)
  );
}

/** Compares the first millisecond with the next 40, so that a designed transient passes. */
export function hasStartClick({ audio }: Recording, peak: number): boolean {
  return [audio.left, audio.right].some(samples => {
    const onsetFrame = max(0, findOnsetFrame(samples));
    const start = samples.subarray(0, onsetFrame + (1 + CONTEXT_BLOCK_COUNT) * BLOCK_FRAMES);
    const [curvature, ...context] = measureBlockCurvatures(start, onsetFrame);
    return isClick(curvature, context, peak);
  });
}

/** Compares each millisecond from the note-off onwards with the 40 before it. */
export function hasEndClick({ audio, releaseFrame }: Recording, peak: number): boolean {
  return [audio.left, audio.right].some(samples => {
    const startFrame = releaseFrame - CONTEXT_BLOCK_COUNT * BLOCK_FRAMES;
    const curvatures = measureBlockCurvatures(samples, startFrame);
    return curvatures
      .slice(CONTEXT_BLOCK_COUNT)
      .some((curvature, index) =>
        isClick(curvature, curvatures.slice(index, index + CONTEXT_BLOCK_COUNT), peak),
      );
  });
}
