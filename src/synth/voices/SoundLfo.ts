import type { AudioNode, AudioParam, GainNode } from 'react-native-audio-api';
import type { Modulation } from '../engineParams';
import { setInitialValue } from '../envelope';
import type { SynthEnvironment } from '../SynthEnvironment';
import { CENTS_PER_OCTAVE } from '../tracking';
import { Lfo } from './Lfo';

/** A sound's LFO, which its voices share. It runs from the first voice to the end of the last. */
export class SoundLfo {
  /** The voices connect here, ahead of the tremolo and the auto-pan. */
  readonly input: AudioNode;
  /** In cents. Null when the depth is zero. */
  readonly pitchOutput: GainNode | null = null;
  readonly cutoffOutput: GainNode | null = null;
  private readonly lfo: Lfo;
  private readonly connections: { output: GainNode; param: AudioParam }[] = [];
  private readonly lastNode: AudioNode | null = null;

  constructor(
    environment: SynthEnvironment,
    settings: NonNullable<Modulation['lfo']>,
    destination: AudioNode,
    time: number,
  ) {
    this.lfo = new Lfo(environment, settings, time);
    this.input = destination;
    if (settings.panDepth > 0) {
      const panner = environment.context.createStereoPanner();
      this.modulateParam(panner.pan, settings.panDepth);
      panner.connect(this.input);
      this.input = panner;
      this.lastNode = panner;
    }
    if (settings.amplitudeDepth > 0) {
      const tremolo = environment.nodes.gains.take();
      setInitialValue(tremolo.gain, 1 - settings.amplitudeDepth / 2);
      this.modulateParam(tremolo.gain, settings.amplitudeDepth / 2);
      tremolo.connect(this.input);
      this.input = tremolo;
      this.lastNode ??= tremolo;
    }
    if (settings.pitchCents > 0) {
      this.pitchOutput = this.lfo.createOutput(settings.pitchCents);
    }
    if (settings.cutoffOctaves > 0) {
      this.cutoffOutput = this.lfo.createOutput(settings.cutoffOctaves * CENTS_PER_OCTAVE);
    }
  }

  restartDelay(time: number): void {
    this.lfo.restartDelay(time);
  }

  dispose(): void {
    this.lastNode?.disconnect();
    this.connections.forEach(({ output, param }) => output.disconnect(param));
    this.lfo.dispose();
  }

  private modulateParam(param: AudioParam, depth: number): void {
    const output = this.lfo.createOutput(depth);
    output.connect(param);
    this.connections.push({ output, param });
  }
}
