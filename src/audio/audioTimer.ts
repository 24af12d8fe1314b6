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
  /** Runs the task now, or when the interval since its last run has passed. */
  request(): void;
  cancel(): void;
}

export function createAudioThrottle(
  timing: AudioTiming,
  intervalSeconds: number,
  task: () => void,
): AudioThrottle {
  let nextRunTime = 0;
  let cancelTimeout: (() => void) | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function runTask(): void {
    cancel();
    nextRunTime = timing.context.currentTime + intervalSeconds;
    task();
  }

  return {
    request() {
      const remainingSeconds = nextRunTime - timing.context.currentTime;
      if (remainingSeconds <= 0) {
        runTask();
      } else {
        cancelTimeout ??= setAudioTimeout(timing, remainingSeconds, runTask);
      }
    },
    cancel,
  };
}
