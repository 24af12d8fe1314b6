import type { AudioNode, GainNode } from 'react-native-audio-api';
import type { EngineParams, Modulation } from '../engineParams';
import { scheduleDecay, setInitialValue, STOP_SECONDS } from '../envelope';
import type { Expression, ExpressionSource } from '../ExpressionSource';
import { getResonanceCompensation, type FilterSettings } from '../filterResponse';
import type { SynthEnvironment } from '../SynthEnvironment';
import { CENTS_PER_OCTAVE } from '../tracking';
import { ControlSignal } from './ControlSignal';
import { Lfo, type LfoSettings } from './Lfo';
import type { SoundLfo } from './SoundLfo';
import { VoiceFilter } from './VoiceFilter';

const CONTROLLER_TIME_CONSTANT_SECONDS = 0.008;
/** The shortest time constant that hides the steps between bend messages. */
const MIN_BEND_TIME_CONSTANT_SECONDS = 0.002;
const VIBRATO: LfoSettings = { shape: 'sine', rateHz: 5.5, delaySeconds: 0 };

function needsFilterPerVoice(modulation: Modulation): boolean {
  return (
    modulation.filterEnvelope !== undefined ||
    modulation.keyToCutoff > 0 ||
    modulation.velocityToCutoffOctaves > 0
  );
}

/**
 * Applies one ExpressionSource to a group of voices, so that a controller message costs the same for
 * a chord as for a note. It also holds the filter when every voice would have an identical one.
 */
export class VoiceBus {
  readonly input: AudioNode;
  /** In cents. */
  readonly pitchSignal: ControlSignal;
  readonly cutoffSignal: ControlSignal;
  readonly sharedFilter: VoiceFilter | null = null;
  voiceCount = 0;
  private readonly output: GainNode;
  private readonly breathToCutoffOctaves: number;
  private filterSettings: FilterSettings;
  private expression: Expression;
  private gain: number;
  private vibrato: { lfo: Lfo; depth: GainNode } | null = null;
  private hasChanged = false;
  private isMuted = false;

  constructor(
    private readonly environment: SynthEnvironment,
    { filter, modulation }: EngineParams,
    private readonly source: ExpressionSource,
    lfo: SoundLfo | null,
    destination: AudioNode,
  ) {
    this.expression = source.expression;
    this.filterSettings = filter;
    this.breathToCutoffOctaves = modulation.breathToCutoffOctaves;
    this.pitchSignal = new ControlSignal(environment.context, this.expression.bendCents);
    this.cutoffSignal = new ControlSignal(environment.context, this.getCutoffCents());
    if (lfo?.pitchOutput) {
      this.pitchSignal.addModulator(lfo.pitchOutput);
    }
    if (lfo?.cutoffOutput) {
      this.cutoffSignal.addModulator(lfo.cutoffOutput);
    }
    if (this.expression.vibratoCents > 0) {
      this.getVibratoDepth(this.expression.vibratoCents);
    }

    this.output = environment.nodes.gains.take();
    this.gain = this.computeGain();
    setInitialValue(this.output.gain, this.gain);
    this.input = this.output;
    if (!needsFilterPerVoice(modulation)) {
      this.sharedFilter = new VoiceFilter(environment, filter, 0);
      this.sharedFilter.node.connect(this.output);
      this.cutoffSignal.addTarget(this.sharedFilter.node.detune);
      this.input = this.sharedFilter.node;
    }
    this.output.connect(destination);
    source.listeners.add(this.setExpression);
  }

  /** A bus that has changed may still be smoothing, and a new note must start at the final values. */
  canAcceptVoice(source: ExpressionSource, filterSettings: FilterSettings): boolean {
    return (
      !this.hasChanged &&
      source === this.source &&
      source.expression === this.expression &&
      filterSettings === this.filterSettings
    );
  }

  setFilterSettings(filterSettings: FilterSettings, time: number): void {
    if (filterSettings !== this.filterSettings) {
      this.hasChanged = true;
      this.filterSettings = filterSettings;
      this.sharedFilter?.setSettings(filterSettings, time);
      this.updateGain(time);
    }
  }

  mute(time: number): void {
    this.hasChanged = true;
    this.isMuted = true;
    this.gain = 0;
    scheduleDecay(this.output.gain, 0, STOP_SECONDS, time);
  }

  unmute(time: number): void {
    this.isMuted = false;
    this.updateGain(time);
  }

  /** Moves to the current bend in step with a glide, so that the two never overshoot together. */
  glideToBend(time: number, timeConstant: number): void {
    if (this.source.expression !== this.expression) {
      this.setExpression(this.source.expression);
    }
    this.pitchSignal.setTimeConstant(timeConstant, time);
  }

  dispose(): void {
    this.source.listeners.delete(this.setExpression);
    this.output.disconnect();
    this.pitchSignal.dispose();
    this.cutoffSignal.dispose();
    this.vibrato?.lfo.dispose();
  }

  private readonly setExpression = (expression: Expression): void => {
    const previous = this.expression;
    const time = this.environment.context.currentTime;
    this.expression = expression;
    this.hasChanged = true;
    const bendTimeConstant = Math.max(expression.smoothingSeconds, MIN_BEND_TIME_CONSTANT_SECONDS);
    this.pitchSignal.setValue(expression.bendCents, time, bendTimeConstant);
    this.cutoffSignal.setValue(this.getCutoffCents(), time, CONTROLLER_TIME_CONSTANT_SECONDS);
    this.updateGain(time);
    if (expression.vibratoCents !== previous.vibratoCents) {
      const { gain } = this.getVibratoDepth(previous.vibratoCents);
      gain.setTargetAtTime(expression.vibratoCents, time, CONTROLLER_TIME_CONSTANT_SECONDS);
    }
  };

  private getCutoffCents(): number {
    const { cutoffOctaves, breath } = this.expression;
    return (cutoffOctaves + (breath - 1) * this.breathToCutoffOctaves) * CENTS_PER_OCTAVE;
  }

  private computeGain(): number {
    return this.expression.level * getResonanceCompensation(this.filterSettings);
  }

  private updateGain(time: number): void {
    const gain = this.isMuted ? 0 : this.computeGain();
    if (gain !== this.gain) {
      this.gain = gain;
      this.output.gain.setTargetAtTime(gain, time, CONTROLLER_TIME_CONSTANT_SECONDS);
    }
  }

  private getVibratoDepth(initialCents: number): GainNode {
    if (this.vibrato === null) {
      const lfo = new Lfo(this.environment, VIBRATO, 0);
      this.vibrato = { lfo, depth: lfo.createOutput(initialCents) };
      this.pitchSignal.addModulator(this.vibrato.depth);
    }
    return this.vibrato.depth;
  }
}
