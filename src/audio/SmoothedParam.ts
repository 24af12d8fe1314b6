import type { AudioParam } from 'react-native-audio-api';
import type { AudioTiming } from './AudioEngine';
import { setAudioTimeout } from './audioTimer';
import { RENDER_QUANTUM_FRAMES } from './renderQuantum';

const DEFAULT_TIME_CONSTANT_SECONDS = 0.01;
const MAX_WRITES_PER_QUANTUM = 4;

/**
 * Moves an AudioParam without a click. The engine drops control events when its queue is full, so
 * a burst of changes within one quantum is coalesced, and the last applies on the next clock tick.
 */
export class SmoothedParam {
  private readonly timing: AudioTiming;
  private readonly param: AudioParam;
  private readonly quantumSeconds: number;
  private targetValue: number;
  private timeConstantSeconds = DEFAULT_TIME_CONSTANT_SECONDS;
  private lastWriteTime = -1;
  private writeCount = 0;
  private cancelDeferredWrite: (() => void) | null = null;

  constructor(timing: AudioTiming, param: AudioParam, initialValue: number) {
    this.timing = timing;
    this.param = param;
    this.quantumSeconds = RENDER_QUANTUM_FRAMES / timing.context.sampleRate;
    this.targetValue = initialValue;
    param.value = initialValue;
  }

  /** Approaches `value` exponentially, from one quantum after now. */
  setTarget(value: number, timeConstantSeconds: number = DEFAULT_TIME_CONSTANT_SECONDS): void {
    if (value === this.targetValue) {
      return;
    }
    this.targetValue = value;
    this.timeConstantSeconds = timeConstantSeconds;
    this.writeTarget();
  }

  private writeTarget(): void {
    const now = this.timing.context.currentTime;
    this.writeCount = now === this.lastWriteTime ? this.writeCount + 1 : 1;
    this.lastWriteTime = now;
    if (this.writeCount > MAX_WRITES_PER_QUANTUM) {
      this.cancelDeferredWrite ??= setAudioTimeout(this.timing, this.quantumSeconds, () =>
        this.writeTarget(),
      );
      return;
    }
    this.cancelDeferredWrite?.();
    this.cancelDeferredWrite = null;
    // The audio thread may already be rendering the current quantum. An event inside it would step.
    const startTime = now + this.quantumSeconds;
    this.param.setTargetAtTime(this.targetValue, startTime, this.timeConstantSeconds);
  }
}
