import { PitchDetector } from 'pitchy';

const WINDOW_LENGTH = 4096;
const detector = PitchDetector.forFloat32Array(WINDOW_LENGTH);

/** Runs plain pitchy on the last 4,096 samples. */
export function detectWithPitchy(samples: Float32Array, sampleRate = 48000): number {
  const [frequencyHz] = detector.findPitch(samples.subarray(-WINDOW_LENGTH), sampleRate);
  return frequencyHz;
}
