import { createTaskQueue } from './taskQueue';

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and requests made during
 * one run share the next, so each caller gets a run that started after its request.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
