import type { AudioBufferSourceNode, GainNode } from 'react-native-audio-api';
import { setInitialValue } from '../envelope';
import { LFO_CYCLE_LENGTH, type LfoShape } from '../lfoTables';
import type { SynthEnvironment } from '../SynthEnvironment';

const FADE_OUT_TIME_CONSTANT_SECONDS = 0.02;
/** After its delay, the LFO fades in with a time constant of this fraction of the delay. */
const FADE_IN_RATIO = 0.5;

export interface LfoSettings {
  readonly shape: LfoShape;
  readonly rateHz: number;
  readonly delaySeconds: number;
}

/** A low-frequency oscillator that starts on construction, with any number of scaled outputs. */
export class Lfo {
  private readonly source: AudioBufferSourceNode;
  private readonly fade: GainNode | null = null;
  /** The engine destroys a modulator that nothing references. */
  private readonly outputs: GainNode[] = [];
  private delayStartTime: number;

  constructor(
    private readonly environment: SynthEnvironment,
    private readonly settings: LfoSettings,
    time: number,
  ) {
    const { nodes, buffers, context } = environment;
    this.source = nodes.bufferSources.take();
    this.source.buffer = buffers.getLfo(settings.shape);
    this.source.loop = true;
    const playbackRate = (settings.rateHz * LFO_CYCLE_LENGTH) / context.sampleRate;
    setInitialValue(this.source.playbackRate, playbackRate);
    this.source.start(time);
    if (settings.delaySeconds > 0) {
      this.fade = nodes.gains.take();
      setInitialValue(this.fade.gain, 0);
      this.scheduleFadeIn(this.fade, time);
      this.source.connect(this.fade);
    }
    this.delayStartTime = context.currentTime;
  }

  /** Returns a node whose output moves between `-depth` and `depth`. */
  createOutput(depth: number): GainNode {
    const output = this.environment.nodes.gains.take();
    setInitialValue(output.gain, depth);
    (this.fade ?? this.source).connect(output);
    this.outputs.push(output);
    return output;
  }

  restartDelay(time: number): void {
    if (this.fade !== null && time > this.delayStartTime) {
      this.delayStartTime = time;
      this.fade.gain.cancelScheduledValues(time);
      this.fade.gain.setTargetAtTime(0, time, FADE_OUT_TIME_CONSTANT_SECONDS);
      this.scheduleFadeIn(this.fade, time);
    }
  }

  dispose(): void {
    this.source.stop();
  }

  private scheduleFadeIn(fade: GainNode, time: number): void {
    const { delaySeconds } = this.settings;
    fade.gain.setTargetAtTime(1, time + delaySeconds, delaySeconds * FADE_IN_RATIO);
  }
}
