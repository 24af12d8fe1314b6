import type {
  AudioBuffer,
  AudioBufferSourceNode,
  AudioNode,
  AudioParam,
  GainNode,
  OscillatorNode,
} from 'react-native-audio-api';
import { setInitialValue } from '../envelope';
import type { FilterSettings } from '../filterResponse';
import type { SampleZone } from '../playableSound';
import type { NoiseKind } from '../sources/noise';
import type { SynthEnvironment } from '../SynthEnvironment';
import { CENTS_PER_OCTAVE } from '../tracking';
import { VoiceFilter } from './VoiceFilter';

/** A parameter in cents that follows the voice's bends and glides. */
export interface PitchTarget {
  readonly param: AudioParam;
  /** Its value while the voice is at its starting pitch. */
  readonly cents: number;
}

/** Builds the nodes of one voice from the output backwards, and owns their lifetime. */
export class VoiceGraph {
  readonly pitchTargets: PitchTarget[] = [];
  private readonly sources: (AudioBufferSourceNode | OscillatorNode)[] = [];
  private readonly largeBufferSources: AudioBufferSourceNode[] = [];

  /** Every source starts at `time`. */
  constructor(private readonly environment: SynthEnvironment, readonly time: number) {}

  followPitch(param: AudioParam, cents: number): void {
    this.pitchTargets.push({ param, cents });
  }

  addGain(destination: AudioNode): GainNode {
    const node = this.environment.nodes.gains.take();
    node.connect(destination);
    return node;
  }

  addModulationGain(destination: AudioParam): GainNode {
    const node = this.environment.nodes.gains.take();
    node.connect(destination);
    return node;
  }

  /** Returns `destination` itself when `level` is 1. */
  addLevel(level: number, destination: AudioNode): AudioNode {
    if (level === 1) {
      return destination;
    }
    const node = this.addGain(destination);
    setInitialValue(node.gain, level);
    return node;
  }

  /** Returns `destination` itself when `pan` is 0. */
  addPanner(pan: number, destination: AudioNode): AudioNode {
    if (pan === 0) {
      return destination;
    }
    const node = this.environment.context.createStereoPanner();
    setInitialValue(node.pan, pan);
    node.connect(destination);
    return node;
  }

  addFilter(
    settings: FilterSettings,
    trackingOctaves: number,
    destination: AudioNode,
  ): VoiceFilter {
    const filter = new VoiceFilter(this.environment, settings, trackingOctaves);
    filter.node.connect(destination);
    return filter;
  }

  addWaveShaper(curve: Float32Array<ArrayBuffer>, destination: AudioNode): AudioNode {
    const node = this.environment.context.createWaveShaper();
    node.curve = curve;
    node.connect(destination);
    return node;
  }

  addOscillator(
    frequencyHz: number,
    cents: number,
    destination: AudioNode,
    delaySeconds = 0,
  ): OscillatorNode {
    const node = this.environment.nodes.oscillators.take();
    setInitialValue(node.frequency, frequencyHz);
    this.followPitch(node.detune, cents);
    node.connect(destination);
    node.start(this.time + delaySeconds);
    this.sources.push(node);
    return node;
  }

  /** Loops the single cycle in `buffer`, from `phase` (0 to 1). */
  addWavetable(
    buffer: AudioBuffer,
    frequencyHz: number,
    cents: number,
    phase: number,
    destination: AudioNode,
  ): void {
    const node = this.addBufferSource(buffer, destination);
    node.loop = true;
    // The phone's engine limits playbackRate to 4, so detune carries the whole pitch.
    const rateCents = CENTS_PER_OCTAVE * Math.log2(frequencyHz * buffer.duration);
    this.followPitch(node.detune, rateCents + cents);
    node.start(this.time, phase * buffer.duration);
  }

  addNoise(kind: NoiseKind, destination: AudioNode): AudioBufferSourceNode {
    const buffer = this.environment.buffers.getNoise(kind);
    const node = this.addBufferSource(buffer, destination);
    node.loop = true;
    const startFrame = Math.floor(this.environment.getRandom() * buffer.length);
    node.start(this.time, startFrame / buffer.sampleRate);
    this.largeBufferSources.push(node);
    return node;
  }

  addSample({ buffer, loop }: SampleZone, cents: number, destination: AudioNode): void {
    const node = this.addBufferSource(buffer, destination);
    if (loop !== null) {
      node.loop = true;
      node.loopStart = loop.startSeconds;
      node.loopEnd = loop.endSeconds;
    }
    this.followPitch(node.detune, cents);
    node.start(this.time);
    this.largeBufferSources.push(node);
  }

  dispose(): void {
    this.sources.forEach(source => source.stop());
    // The engine copies a buffer for each source, and would keep the copy until garbage collection.
    this.largeBufferSources.forEach(source => {
      source.buffer = null;
    });
  }

  private addBufferSource(buffer: AudioBuffer, destination: AudioNode): AudioBufferSourceNode {
    const node = this.environment.nodes.bufferSources.take();
    node.buffer = buffer;
    node.connect(destination);
    this.sources.push(node);
    return node;
  }
}
