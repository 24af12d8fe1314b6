import { yieldToEventLoop } from './yieldToEventLoop';

/** A quarter of a frame. A slice ends with the step that passes it. */
const SLICE_MS = 4;

/** A long computation that yields wherever it can be paused. */
export type Steps<Result = void> = Generator<void, Result>;

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs the steps in short slices, so that notes and touches are handled in between. */
export async function runStepsInSlices(steps: Steps): Promise<void> {
  let sliceStartMs = Date.now();
  while (!steps.next().done) {
    if (Date.now() - sliceStartMs >= SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
}

/** A value that is computed in steps ahead of its use, or else finished on demand. */
export class IncrementalValue<Value extends object> {
  /** Null until the last step has run. */
  value: Value | null = null;

  constructor(private readonly steps: Steps<Value>) {}

  runStep(): void {
    if (this.value === null) {
      const step = this.steps.next();
      this.value = step.done ? step.value : null;
    }
  }

  getValue(): Value {
    this.value ??= runAllSteps(this.steps);
    return this.value;
  }
}
