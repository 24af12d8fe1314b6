import type { AudioTiming } from './AudioEngine';

/** Runs `callback` once, on the first clock tick after `delaySeconds`. Returns a cancel function. */
export function setAudioTimeout(
  { context, clock }: AudioTiming,
  delaySeconds: number,
  callback: () => void,
): () => void {
  const dueTime = context.currentTime + delaySeconds;
  const unsubscribe = clock.subscribe(() => {
    if (context.currentTime >= dueTime) {
      unsubscribe();
      callback();
    }
  });
  return unsubscribe;
}

export interface AudioThrottle {
  /** Runs the task now, or else on the first clock tick that the rate allows. */
  request(): void;
  cancel(): void;
}

/** Runs `task` once an interval on average, and up to `burstCount` times at once after a pause. */
export function createAudioThrottle(
  timing: AudioTiming,
  intervalSeconds: number,
  task: () => void,
  burstCount = 1,
): AudioThrottle {
  let nextRunTime = 0;
  let cancelTimeout: (() => void) | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function runTask(): void {
    cancel();
    nextRunTime = Math.max(nextRunTime, timing.context.currentTime) + intervalSeconds;
    task();
  }

  return {
    request() {
      const burstSeconds = (burstCount - 1) * intervalSeconds;
      const remainingSeconds = nextRunTime - burstSeconds - timing.context.currentTime;
      if (remainingSeconds <= 0) {
        runTask();
      } else {
        cancelTimeout ??= setAudioTimeout(timing, remainingSeconds, runTask);
      }
    },
    cancel,
  };
}
