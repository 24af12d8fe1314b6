import type { BiquadFilterNode } from 'react-native-audio-api';
import { clamp } from '../../utilities/clamp';
import { setInitialValue } from '../envelope';
import { convertResonanceToQ, type FilterSettings } from '../filterResponse';
import { PARAMETERS } from '../parameters';
import type { SynthEnvironment } from '../SynthEnvironment';

/** A biquad becomes silent or transparent at half the sample rate, so the cutoff stays below it. */
const MAX_CUTOFF_RATIO = 0.45;
const EDIT_TIME_CONSTANT_SECONDS = 0.012;

/** The Q parameter of a low-pass or high-pass BiquadFilterNode is in decibels. */
function getQParameter({ type, resonance }: FilterSettings): number {
  const q = convertResonanceToQ(resonance);
  return type === 'bandpass' ? q : 20 * Math.log10(q);
}

/** Owns a biquad's type, frequency and Q. Its `detune` is free for envelopes and modulation. */
export class VoiceFilter {
  readonly node: BiquadFilterNode;

  constructor(
    private readonly environment: SynthEnvironment,
    private settings: FilterSettings,
    private trackingOctaves: number,
  ) {
    this.node = environment.nodes.filters.take();
    if (settings.type !== 'lowpass') {
      this.node.type = settings.type;
    }
    setInitialValue(this.node.frequency, this.getCutoffHz());
    setInitialValue(this.node.Q, getQParameter(settings));
  }

  /** Returns how far modulation can raise the cutoff. */
  getHeadroomOctaves(): number {
    return Math.log2(this.getMaxCutoffHz() / this.getCutoffHz());
  }

  setSettings(settings: FilterSettings, time: number): void {
    const previous = this.settings;
    this.settings = settings;
    if (settings.type !== previous.type) {
      this.node.type = settings.type;
      this.node.Q.setValueAtTime(getQParameter(settings), time);
    } else if (settings.resonance !== previous.resonance) {
      this.node.Q.setTargetAtTime(getQParameter(settings), time, EDIT_TIME_CONSTANT_SECONDS);
    }
    if (settings.cutoffHz !== previous.cutoffHz) {
      this.node.frequency.setTargetAtTime(this.getCutoffHz(), time, EDIT_TIME_CONSTANT_SECONDS);
    }
  }

  setTracking(trackingOctaves: number, time: number, timeConstant: number): void {
    this.trackingOctaves = trackingOctaves;
    this.node.frequency.setTargetAtTime(this.getCutoffHz(), time, timeConstant);
  }

  private getMaxCutoffHz(): number {
    return MAX_CUTOFF_RATIO * this.environment.context.sampleRate;
  }

  private getCutoffHz(): number {
    const cutoffHz = this.settings.cutoffHz * 2 ** this.trackingOctaves;
    return clamp(cutoffHz, PARAMETERS.filter.cutoffHz.minimum, this.getMaxCutoffHz());
  }
}
