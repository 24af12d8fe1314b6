import { PitchDetector } from 'pitchy';

const WINDOW_LENGTH = 4096;
const detector = PitchDetector.forFloat32Array(WINDOW_LENGTH);

/** Runs plain pitchy on the last 4,096 samples, after silence if there are fewer. */
export function detectWithPitchy(samples: Float32Array, sampleRate = 48000): number {
  const recent = samples.subarray(-WINDOW_LENGTH);
  const input = new Float32Array(WINDOW_LENGTH);
  input.set(recent, WINDOW_LENGTH - recent.length);
  const [frequencyHz] = detector.findPitch(input, sampleRate);
  return frequencyHz;
}
