import type { AudioParam } from 'react-native-audio-api';
import type { AudioTiming } from './AudioEngine';
import { createAudioThrottle, type AudioThrottle } from './audioTimer';
import { RENDER_QUANTUM_FRAMES } from './renderQuantum';

const DEFAULT_TIME_CONSTANT_SECONDS = 0.01;
const WRITE_BURST_COUNT = 4;

/**
 * Moves an AudioParam without a click. The engine drops control events when its queue is full, so
 * a burst of changes within one quantum is coalesced, and the last applies on the next clock tick.
 */
export class SmoothedParam {
  private readonly write: AudioThrottle;
  private targetValue: number;
  private timeConstantSeconds = DEFAULT_TIME_CONSTANT_SECONDS;

  constructor(timing: AudioTiming, param: AudioParam, initialValue: number) {
    const quantumSeconds = RENDER_QUANTUM_FRAMES / timing.context.sampleRate;
    const writeTarget = (): void => {
      // The audio thread may already be rendering the current quantum. An event inside it would step.
      const startTime = timing.context.currentTime + quantumSeconds;
      param.setTargetAtTime(this.targetValue, startTime, this.timeConstantSeconds);
    };
    this.write = createAudioThrottle(timing, quantumSeconds, writeTarget, WRITE_BURST_COUNT);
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
    this.write.request();
  }
}
