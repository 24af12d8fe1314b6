import { getPeak } from '../../../test/audioEngine/analysis';
import type { AudioHarness } from '../../../test/audioEngine/harness';

const ONSET_THRESHOLD = 0.01;
/** Sound after this much silence is a new onset. */
const MINIMUM_GAP_SECONDS = 0.005;
const PEAK_WINDOW_SECONDS = 0.005;

export interface Onset {
  /** On the audio clock. */
  readonly time: number;
  readonly peak: number;
}

/** Returns a function that renders and returns the onsets in that audio. */
export function createOnsetRecorder(harness: AudioHarness): (seconds: number) => Onset[] {
  let lastSoundTime = -Infinity;
  return seconds => {
    const startTime = harness.engine.context.currentTime;
    const { left, sampleRate } = harness.render(seconds);
    const onsets: Onset[] = [];
    for (let frame = 0; frame < left.length; frame++) {
      if (left[frame] > ONSET_THRESHOLD || left[frame] < -ONSET_THRESHOLD) {
        const time = startTime + frame / sampleRate;
        if (time - lastSoundTime > MINIMUM_GAP_SECONDS) {
          const peak = getPeak(left.subarray(frame, frame + PEAK_WINDOW_SECONDS * sampleRate));
          onsets.push({ time, peak });
        }
        lastSoundTime = time;
      }
    }
    return onsets;
  };
}

export function getIntervals(onsets: readonly Onset[]): number[] {
  return onsets.slice(1).map((onset, index) => onset.time - onsets[index].time);
}
