import type { AudioNode, GainNode } from 'react-native-audio-api';
import { CENTS_PER_SEMITONE, convertFrequencyToPitch, A4_NOTE } from '../../midi/pitch';
import { clamp } from '../../utilities/clamp';
import type { EngineParams } from '../engineParams';
import {
  getDecayTimeConstant,
  getSecondsToSilence,
  rescheduleDecay,
  scheduleAttack,
  scheduleDecay,
  scheduleEnvelope,
  setInitialValue,
  STOP_SECONDS,
} from '../envelope';
import { getNotePitch, type Note } from '../Note';
import { getPanCompensation } from '../pan';
import type { OneShot, SoundSource } from '../sources/SoundSource';
import type { SynthEnvironment } from '../SynthEnvironment';
import { CENTS_PER_OCTAVE, getOctavesFromMiddleC, getVelocityGain } from '../tracking';
import type { VoiceBus } from './VoiceBus';
import type { VoiceFilter } from './VoiceFilter';
import { VoiceGraph } from './VoiceGraph';

/** The peak of one sine voice at full velocity. Six of them stay below the limiter's knee. */
export const VOICE_LEVEL = 0.11;
/** A note that ends in the packet that started it is still heard. */
const MIN_GATE_SECONDS = 0.01;
/** Cancelling at the time of a parameter's first event would restore its default value. */
const FIRST_EVENT_MARGIN_SECONDS = 1e-6;
/** A glide covers 95 % of its interval in `glideSeconds`. */
const TIME_CONSTANTS_PER_GLIDE = 3;
const MIN_GLIDE_SECONDS = 0.003;
const MONO_RANGE_SEMITONES = 48;
/** `keyToPan` reaches its full value this far from middle C. */
const PAN_RANGE_OCTAVES = 3;
/** The filter closes more slowly than the amplitude falls, so that the release keeps its colour. */
const FILTER_RELEASE_RATIO = 2;

export interface VoiceOptions {
  readonly note: Note;
  readonly time: number;
  /** The pitch from which the voice glides to its own. */
  readonly glideFromPitch?: number;
}

function getPitchRange({ voiceMode, modulation }: EngineParams, note: Note): number {
  return (
    note.expressionSource.expression.bendRangeSemitones +
    (voiceMode === 'mono' ? MONO_RANGE_SEMITONES : 0) +
    Math.abs(modulation.pitchEnvelope?.semitones ?? 0) +
    (modulation.lfo?.pitchCents ?? 0) / CENTS_PER_SEMITONE
  );
}

function getGlideTimeConstant({ glideSeconds }: EngineParams): number {
  return Math.max(glideSeconds, MIN_GLIDE_SECONDS) / TIME_CONSTANTS_PER_GLIDE;
}

/** One sounding note: sources, then a filter unless the bus has it, then the amplitude envelope. */
export class Voice {
  note: Note;
  readonly startPitch: number;
  readonly oneShot: OneShot | null = null;
  /** The time from which the voice is silent. */
  endTime: number;
  isReleased = false;
  isStopped = false;
  /** The latest time that the engine can have given to the first event of any parameter. */
  readonly startTime: number;
  private releaseTime = Infinity;
  private readonly attackEndTime: number;
  private readonly graph: VoiceGraph;
  private readonly amplifier: GainNode;
  private readonly filter: VoiceFilter | null = null;
  private readonly peak: number;
  private readonly decayScale: number;

  constructor(
    environment: SynthEnvironment,
    private params: EngineParams,
    sources: readonly SoundSource[],
    readonly bus: VoiceBus,
    { note, time, glideFromPitch }: VoiceOptions,
  ) {
    const { modulation, envelope } = params;
    this.note = note;
    this.startPitch = getNotePitch(note);
    const octaves = getOctavesFromMiddleC(this.startPitch);
    const pan = modulation.keyToPan * clamp(octaves / PAN_RANGE_OCTAVES, -1, 1);
    const velocityGain = getVelocityGain(note.velocity, modulation.velocityToLevel);
    this.peak = VOICE_LEVEL * velocityGain * getPanCompensation(pan);
    this.decayScale = 2 ** (-modulation.keyToDecay * octaves);
    this.graph = new VoiceGraph(environment, time);
    this.amplifier = environment.nodes.gains.take();

    let input: AudioNode = this.graph.addPanner(pan, this.amplifier);
    if (bus.sharedFilter === null) {
      this.filter = this.addFilter(input);
      input = this.filter.node;
    }
    const request = {
      note,
      pitch: this.startPitch + convertFrequencyToPitch(environment.a4Hz) - A4_NOTE,
      pitchRangeSemitones: getPitchRange(params, note),
      decayScale: this.decayScale,
    };
    for (const source of sources) {
      this.oneShot = source.render(this.graph, request, input) ?? this.oneShot;
    }
    this.schedulePitch(glideFromPitch);

    scheduleAttack(this.amplifier.gain, this.peak, envelope.attackSeconds, time);
    // The audio thread can advance while the nodes are built. The attack then starts late, and a
    // decay at its planned time would cut it off.
    this.startTime = Math.max(time, environment.context.currentTime);
    this.attackEndTime = this.startTime + envelope.attackSeconds;
    const sustainGain = this.peak * envelope.sustainLevel;
    scheduleDecay(this.amplifier.gain, sustainGain, this.getDecaySeconds(), this.attackEndTime);
    this.endTime = this.getHeldEndTime(this.attackEndTime);
    // Connected last, so that the audio thread never renders part of a voice.
    this.amplifier.connect(bus.input);
    bus.voiceCount++;
  }

  /** Moves a legato voice to another note without restarting its envelopes. */
  glideTo(note: Note, now: number): void {
    this.note = note;
    const time = Math.max(now, this.startTime);
    const timeConstant = getGlideTimeConstant(this.params);
    const intervalCents = (getNotePitch(note) - this.startPitch) * CENTS_PER_SEMITONE;
    for (const { param, cents } of this.graph.pitchTargets) {
      param.setTargetAtTime(cents + intervalCents, time, timeConstant);
    }
    this.bus.glideToBend(time, timeConstant);
    this.filter?.setTracking(this.getTrackingOctaves(), time, timeConstant);
  }

  setParams(params: EngineParams, now: number): void {
    const previous = this.params.envelope;
    const { decaySeconds, sustainLevel } = params.envelope;
    this.params = params;
    this.filter?.setSettings(params.filter, now);
    const hasChanged =
      decaySeconds !== previous.decaySeconds || sustainLevel !== previous.sustainLevel;
    if (hasChanged && !this.isReleased) {
      const time = Math.max(now, this.attackEndTime);
      rescheduleDecay(this.amplifier.gain, this.peak * sustainLevel, this.getDecaySeconds(), time);
      this.endTime = this.getHeldEndTime(time);
    }
  }

  /** An earlier `requestedTime` replaces a release that is already scheduled. */
  release(requestedTime: number): void {
    const time = Math.max(requestedTime, this.startTime + MIN_GATE_SECONDS);
    if (this.isStopped || this.oneShot !== null || time >= this.releaseTime) {
      return;
    }
    this.isReleased = true;
    this.releaseTime = time;
    const { envelope, modulation } = this.params;
    // Releasing a key must not make a decaying note last longer.
    const isDecaying = envelope.sustainLevel === 0 && time >= this.attackEndTime;
    if (!isDecaying || envelope.releaseSeconds < this.getDecaySeconds()) {
      rescheduleDecay(this.amplifier.gain, 0, envelope.releaseSeconds, time);
      this.endTime = Math.min(
        isDecaying ? this.endTime : Infinity,
        time + getSecondsToSilence(envelope.releaseSeconds),
      );
    }
    if (this.filter !== null && modulation.filterEnvelope?.sustainLevel) {
      const closingSeconds = envelope.releaseSeconds * FILTER_RELEASE_RATIO;
      rescheduleDecay(this.filter.node.detune, 0, closingSeconds, time);
    }
  }

  /** Silences the voice as quickly as is possible without a click. */
  stop(requestedTime: number): void {
    const time = Math.max(requestedTime, this.startTime + FIRST_EVENT_MARGIN_SECONDS);
    const endTime = time + getSecondsToSilence(STOP_SECONDS);
    this.isReleased = true;
    this.isStopped = true;
    if (endTime < this.endTime) {
      rescheduleDecay(this.amplifier.gain, 0, STOP_SECONDS, time);
      this.endTime = endTime;
    }
  }

  dispose(): void {
    this.isReleased = true;
    this.isStopped = true;
    this.endTime = 0;
    this.amplifier.disconnect();
    this.graph.pitchTargets.forEach(({ param }) => this.bus.pitchSignal.removeTarget(param));
    if (this.filter !== null) {
      this.bus.cutoffSignal.removeTarget(this.filter.node.detune);
    }
    this.graph.dispose();
    this.bus.voiceCount--;
  }

  private addFilter(destination: AudioNode): VoiceFilter {
    const filter = this.graph.addFilter(this.params.filter, this.getTrackingOctaves(), destination);
    const { filterEnvelope } = this.params.modulation;
    if (filterEnvelope) {
      const octaves = Math.min(filterEnvelope.amountOctaves, filter.getHeadroomOctaves());
      const peakCents = octaves * CENTS_PER_OCTAVE;
      const { time } = this.graph;
      scheduleEnvelope(filter.node.detune, peakCents, filterEnvelope, this.decayScale, time);
    }
    this.bus.cutoffSignal.addTarget(filter.node.detune);
    return filter;
  }

  /** Starts every pitch target at the offset of the glide or the pitch envelope, which then decays. */
  private schedulePitch(glideFromPitch: number | undefined): void {
    const { pitchEnvelope } = this.params.modulation;
    let offsetSemitones = pitchEnvelope?.semitones ?? 0;
    let timeConstant = getDecayTimeConstant(pitchEnvelope?.decaySeconds ?? 0);
    if (glideFromPitch !== undefined && this.params.glideSeconds > 0) {
      offsetSemitones = glideFromPitch - this.startPitch;
      timeConstant = getGlideTimeConstant(this.params);
    }
    for (const { param, cents } of this.graph.pitchTargets) {
      const initialCents = cents + offsetSemitones * CENTS_PER_SEMITONE;
      if (initialCents !== 0) {
        setInitialValue(param, initialCents);
      }
      if (offsetSemitones !== 0) {
        param.setTargetAtTime(cents, this.graph.time, timeConstant);
      }
      this.bus.pitchSignal.addTarget(param);
    }
  }

  private getTrackingOctaves(): number {
    const { keyToCutoff, velocityToCutoffOctaves } = this.params.modulation;
    return (
      keyToCutoff * getOctavesFromMiddleC(getNotePitch(this.note)) +
      velocityToCutoffOctaves * (this.note.velocity - 1)
    );
  }

  private getDecaySeconds(): number {
    return this.params.envelope.decaySeconds * this.decayScale;
  }

  /** Returns when the voice becomes silent if its key stays down. */
  private getHeldEndTime(decayStartTime: number): number {
    const decayEndTime =
      this.params.envelope.sustainLevel === 0
        ? decayStartTime + getSecondsToSilence(this.getDecaySeconds())
        : Infinity;
    return Math.min(decayEndTime, this.startTime + (this.oneShot?.durationSeconds ?? Infinity));
  }
}
