import type { AudioNode, GainNode } from 'react-native-audio-api';
import { setAudioTimeout } from '../audio/audioTimer';
import type { Steps } from '../utilities/steps';
import { buildEffectChain, type EffectChain } from './effects/effectChain';
import type { EngineParams } from './engineParams';
import {
  getDecayTimeConstant,
  getSecondsToSilence,
  setInitialValue,
  STOP_SECONDS,
} from './envelope';
import type { ExpressionSource } from './ExpressionSource';
import type { SoundSource } from './sources/SoundSource';
import type { SynthEnvironment } from './SynthEnvironment';
import { SoundLfo } from './voices/SoundLfo';
import { Voice, type VoiceOptions } from './voices/Voice';
import { VoiceBus } from './voices/VoiceBus';
import { VoiceFilter } from './voices/VoiceFilter';

const VOLUME_TIME_CONSTANT_SECONDS = 0.01;
/** FM leaves a DC offset while its index moves. */
const DC_BLOCKER = { type: 'highpass', cutoffHz: 20, resonance: 0 } as const;

/**
 * The audio graph of one sound: voices, buses, the LFO, effects and the output level. While it is
 * disconnected from the output, the engine does not render it and its parameters are not changed.
 */
export class SoundChain {
  voices: Voice[] = [];
  isConnected = false;
  /** When the current fade-out ends; null without one. */
  fadeEndTime: number | null = null;
  /** When the last voice ended; null when the effects hold no tail. */
  tailStartTime: number | null = null;
  private buses: VoiceBus[] = [];
  private lfo: SoundLfo | null = null;
  private readonly input: AudioNode;
  private readonly output: GainNode;
  private gain = 0;
  private cancelFilterChange: (() => void) | null = null;

  static *build(
    environment: SynthEnvironment,
    sources: readonly SoundSource[],
    params: EngineParams,
  ): Steps<SoundChain> {
    const effects = yield* buildEffectChain(environment, params.effects);
    return new SoundChain(environment, sources, params, effects);
  }

  private constructor(
    private readonly environment: SynthEnvironment,
    private readonly sources: readonly SoundSource[],
    private params: EngineParams,
    private readonly effects: EffectChain,
  ) {
    this.input = this.effects.input;
    if (params.sources.some(source => source.type === 'fm')) {
      this.input = new VoiceFilter(environment, DC_BLOCKER, 0).node;
      this.input.connect(this.effects.input);
    }
    this.output = environment.context.createGain();
    setInitialValue(this.output.gain, 0);
    this.effects.output.connect(this.output);
  }

  /** Connects the chain, or reverses its fade-out. */
  fadeIn(params: EngineParams, volume: number, fadeSeconds: number, now: number): void {
    this.fadeEndTime = null;
    this.gain = params.level * volume;
    if (fadeSeconds === 0 && !this.isConnected) {
      this.output.gain.setValueAtTime(this.gain, now);
    } else {
      const timeConstant = getDecayTimeConstant(fadeSeconds) || VOLUME_TIME_CONSTANT_SECONDS;
      this.output.gain.setTargetAtTime(this.gain, now, timeConstant);
    }
    if (!this.isConnected) {
      this.isConnected = true;
      this.output.connect(this.environment.destination);
    }
    this.update(params, volume, now);
  }

  fadeOut(fadeSeconds: number, now: number): void {
    this.fadeEndTime = now + getSecondsToSilence(fadeSeconds);
    this.output.gain.setTargetAtTime(0, now, getDecayTimeConstant(fadeSeconds));
  }

  disconnect(): void {
    this.output.disconnect();
    this.isConnected = false;
    this.fadeEndTime = null;
    this.tailStartTime = null;
  }

  isOpen(): boolean {
    return this.isConnected && this.fadeEndTime === null;
  }

  update(params: EngineParams, volume: number, now: number): void {
    if (params !== this.params) {
      if (params.effects !== this.params.effects) {
        this.effects.update(params.effects);
      }
      if (params.filter.type !== this.params.filter.type) {
        this.muteForFilterChange(now);
      }
      this.params = params;
      if (this.cancelFilterChange === null) {
        this.updateVoices(now);
      }
    }
    if (params.level * volume !== this.gain) {
      this.gain = params.level * volume;
      this.output.gain.setTargetAtTime(this.gain, now, VOLUME_TIME_CONSTANT_SECONDS);
    }
  }

  startVoice(options: VoiceOptions): Voice {
    const { environment, params } = this;
    const { note, time } = options;
    if (params.modulation.lfo && this.lfo === null) {
      this.lfo = new SoundLfo(environment, params.modulation.lfo, this.input, time);
    } else if (this.lfo !== null && this.voices.every(voice => voice.isReleased)) {
      this.lfo.restartDelay(time);
    }
    const bus = this.getBus(note.expressionSource);
    const newVoice = new Voice(environment, params, this.sources, bus, options);
    const chokeGroup = newVoice.oneShot?.chokeGroup;
    if (chokeGroup) {
      this.voices
        .filter(voice => voice.oneShot?.chokeGroup === chokeGroup)
        .forEach(voice => voice.stop(time));
    }
    this.voices.push(newVoice);
    return newVoice;
  }

  /** Frees the voices that have ended by `time`, and the buses and LFO that they leave unused. */
  removeEndedVoices(time: number): void {
    const endedVoices = this.voices.filter(voice => voice.endTime <= time);
    if (endedVoices.length === 0) {
      return;
    }
    this.voices = this.voices.filter(voice => voice.endTime > time);
    endedVoices.forEach(voice => voice.dispose());
    this.buses.filter(bus => bus.voiceCount === 0).forEach(bus => bus.dispose());
    this.buses = this.buses.filter(bus => bus.voiceCount > 0);
    if (this.voices.length === 0) {
      this.lfo?.dispose();
      this.lfo = null;
      this.tailStartTime = time;
    }
  }

  isSounding(now: number): boolean {
    return this.voices.length > 0 || this.hasTail(now);
  }

  /** Returns false while the effects hold no signal, although a voice may be about to start. */
  hasRenderedSignal(now: number): boolean {
    return this.voices.some(voice => voice.startTime < now) || this.hasTail(now);
  }

  dispose(): void {
    this.cancelFilterChange?.();
    this.removeEndedVoices(Infinity);
    this.disconnect();
    this.effects.dispose();
  }

  private hasTail(now: number): boolean {
    return this.tailStartTime !== null && now < this.tailStartTime + this.effects.getTailSeconds();
  }

  private updateVoices(now: number): void {
    this.voices.forEach(voice => voice.setParams(this.params, now));
    this.buses.forEach(bus => bus.setFilterSettings(this.params.filter, now));
  }

  /** A filter's type changes in one step, which would click, so the voices are muted meanwhile. */
  private muteForFilterChange(now: number): void {
    this.buses.forEach(bus => bus.mute(now));
    this.cancelFilterChange?.();
    this.cancelFilterChange = setAudioTimeout(this.environment, STOP_SECONDS, () => {
      const time = this.environment.context.currentTime;
      this.cancelFilterChange = null;
      this.updateVoices(time);
      this.buses.forEach(bus => bus.unmute(time));
    });
  }

  private getBus(source: ExpressionSource): VoiceBus {
    let bus = this.buses.find(candidate => candidate.canAcceptVoice(source, this.params.filter));
    if (bus === undefined) {
      const destination = this.lfo?.input ?? this.input;
      bus = new VoiceBus(this.environment, this.params, source, this.lfo, destination);
      this.buses.push(bus);
    }
    return bus;
  }
}
