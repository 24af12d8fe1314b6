import type {
  AudioNode,
  AudioParam,
  AudioScheduledSourceNode,
  BiquadFilterNode,
  DelayNode,
  GainNode,
  StereoPannerNode,
  WaveShaperNode,
} from 'react-native-audio-api';
import type { AudioTiming } from '../../audio/AudioEngine';
import { SmoothedParam } from '../../audio/SmoothedParam';
import { CENTS_PER_OCTAVE } from '../tracking';

/** The Butterworth Q, in decibels. It has no peak, so a feedback loop through it stays stable. */
const BUTTERWORTH_Q_DB = -3.0103;
const REFERENCE_CUTOFF_HZ = 1000;
/** Filter coefficients change once a quantum, so a cutoff needs a slower approach than a gain. */
const CUTOFF_TIME_CONSTANT_SECONDS = 0.04;

function convertCutoffToCents(cutoffHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(cutoffHz / REFERENCE_CUTOFF_HZ);
}

/** Creates nodes and disconnects them together. The engine never frees a connected cycle. */
export class NodeGroup {
  readonly timing: AudioTiming;
  private readonly cleanups: (() => void)[] = [];

  constructor(timing: AudioTiming) {
    this.timing = timing;
  }

  addCleanup(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  addNode<Node extends AudioNode>(node: Node): Node {
    this.addCleanup(() => node.disconnect());
    return node;
  }

  startSource<Source extends AudioScheduledSourceNode>(source: Source): Source {
    source.start();
    this.addCleanup(() => source.stop());
    return this.addNode(source);
  }

  /** Connects a node that outlives the group to one of the group's nodes. */
  connectInput(externalNode: AudioNode, node: AudioNode): void {
    externalNode.connect(node);
    this.addCleanup(() => externalNode.disconnect(node));
  }

  modulate(modulator: AudioNode, param: AudioParam): void {
    modulator.connect(param);
    this.addCleanup(() => modulator.disconnect(param));
  }

  smooth(param: AudioParam, initialValue: number): SmoothedParam {
    return new SmoothedParam(this.timing, param, initialValue);
  }

  /** Returns a setter that moves the cutoff evenly in pitch. A sweep in hertz would start abruptly. */
  smoothCutoff(filter: BiquadFilterNode, initialHz: number): (cutoffHz: number) => void {
    filter.frequency.value = REFERENCE_CUTOFF_HZ;
    const detune = this.smooth(filter.detune, convertCutoffToCents(initialHz));
    return cutoffHz =>
      detune.setTarget(convertCutoffToCents(cutoffHz), CUTOFF_TIME_CONSTANT_SECONDS);
  }

  createGain(gain?: number): GainNode {
    const node = this.addNode(this.timing.context.createGain());
    if (gain !== undefined) {
      node.gain.value = gain;
    }
    return node;
  }

  createDelay(delaySeconds: number, maxDelaySeconds: number = delaySeconds): DelayNode {
    const node = this.addNode(this.timing.context.createDelay(maxDelaySeconds));
    node.delayTime.value = delaySeconds;
    return node;
  }

  createLowpass(): BiquadFilterNode {
    const node = this.addNode(this.timing.context.createBiquadFilter());
    node.Q.value = BUTTERWORTH_Q_DB;
    return node;
  }

  createHighpass(cutoffHz: number): BiquadFilterNode {
    const node = this.createLowpass();
    node.type = 'highpass';
    node.frequency.value = cutoffHz;
    return node;
  }

  createPanner(pan: number): StereoPannerNode {
    const node = this.addNode(this.timing.context.createStereoPanner());
    node.pan.value = pan;
    return node;
  }

  createShaper(curve: Float32Array): WaveShaperNode {
    const node = this.addNode(this.timing.context.createWaveShaper());
    node.curve = curve;
    return node;
  }

  dispose(): void {
    // Reverse order removes each edge before the node that it starts from is disconnected.
    this.cleanups
      .splice(0)
      .reverse()
      .forEach(cleanup => cleanup());
  }
}
