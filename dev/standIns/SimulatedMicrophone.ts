import type { Microphone, MicrophoneListener } from '../../src/platform/microphone';

const SAMPLE_RATE = 48000;
const BLOCK_MS = 20;
const TONE_AMPLITUDE = 0.25;

/** A microphone that hears a sine tone, or silence. */
export class SimulatedMicrophone implements Microphone {
  /** Null is silence. */
  toneHz: number | null = null;
  /** Makes `start` fail, as when another app holds the microphone. */
  isUnavailable = false;
  private listener: MicrophoneListener | null = null;
  private intervalId: ReturnType<typeof setInterval> | undefined;
  private phase = 0;

  get isRecording(): boolean {
    return this.listener !== null;
  }

  async start(listener: MicrophoneListener): Promise<void> {
    if (this.isUnavailable) {
      throw new Error('The simulated microphone has isUnavailable set');
    }
    this.listener = listener;
    this.intervalId = setInterval(() => this.emitInput(BLOCK_MS / 1000), BLOCK_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.intervalId);
    this.listener = null;
  }

  /** Delivers input at once, without waiting for real time to pass. */
  emitInput(durationSeconds: number): void {
    const samples = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
    if (this.toneHz !== null) {
      for (let index = 0; index < samples.length; index++) {
        this.phase += (2 * Math.PI * this.toneHz) / SAMPLE_RATE;
        samples[index] = TONE_AMPLITUDE * Math.sin(this.phase);
      }
    }
    this.listener?.onSamples(samples, SAMPLE_RATE);
  }

  emitError(): void {
    this.listener?.onError(new Error('The simulated microphone failed'));
  }
}
