import type { RenderedAudio } from '../../../test/audioEngine/hostContext';

const FILTER_SAMPLE_RATE = 48000;
/** The K-weighting of ITU-R BS.1770 at 48 kHz, as b0, b1, b2, a1, a2: a shelf, then a high-pass. */
const K_WEIGHTING_STAGES = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const LOUDNESS_OFFSET_DB = -0.691;
const WINDOW_SECONDS = 0.4;

function applyKWeighting(samples: Float32Array): Float64Array {
  const output = new Float64Array(samples);
  for (const [b0, b1, b2, a1, a2] of K_WEIGHTING_STAGES) {
    let firstState = 0;
    let secondState = 0;
    for (let frame = 0; frame < output.length; frame++) {
      const input = output[frame];
      output[frame] = b0 * input + firstState;
      firstState = b1 * input - a1 * output[frame] + secondState;
      secondState = b2 * input - a2 * output[frame];
    }
  }
  return output;
}

/**
 * Returns the maximum momentary loudness of BS.1770 in LUFS. Unlike integrated loudness, it does
 * not depend on how long a decaying note is held.
 */
export function measureLoudness({ left, right, sampleRate }: RenderedAudio): number {
  if (sampleRate !== FILTER_SAMPLE_RATE) {
    throw new Error(`sampleRate must be ${FILTER_SAMPLE_RATE}, got ${sampleRate}`);
  }
  const [weightedLeft, weightedRight] = [left, right].map(applyKWeighting);
  // Babel turns `**` into Math.pow, and each lookup of a global is slow in Jest's sandbox.
  const getPower = (frame: number): number =>
    weightedLeft[frame] * weightedLeft[frame] + weightedRight[frame] * weightedRight[frame];
  const windowFrames = WINDOW_SECONDS * sampleRate;
  let energy = 0;
  let maxEnergy = 0;
  for (let frame = 0; frame < left.length; frame++) {
    energy += getPower(frame) - (frame < windowFrames ? 0 : getPower(frame - windowFrames));
    maxEnergy = energy > maxEnergy ? energy : maxEnergy;
  }
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(maxEnergy / windowFrames);
}
