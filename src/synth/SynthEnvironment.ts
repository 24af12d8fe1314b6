import type { AudioNode } from 'react-native-audio-api';
import type { AudioEngine, AudioTiming } from '../audio/AudioEngine';
import { DEFAULT_A4_HZ } from '../midi/pitch';
import { NodePool } from './NodePool';
import { createRandomGenerator } from './random';
import { SharedBuffers } from './sources/SharedBuffers';

const RANDOM_SEED = 0x2545f491;
const DEFAULT_BPM = 120;

export interface Tempo {
  readonly bpm: number;
  /** The audio-clock time of any beat of the running metronome, or null when it is stopped. */
  readonly beatTime: number | null;
}

/** What every part of one synth shares. */
export interface SynthEnvironment extends AudioTiming {
  readonly destination: AudioNode;
  readonly nodes: NodePool;
  readonly buffers: SharedBuffers;
  readonly getRandom: () => number;
  a4Hz: number;
  tempo: Tempo;
}

export function createSynthEnvironment(engine: AudioEngine): SynthEnvironment {
  return {
    context: engine.context,
    clock: engine.clock,
    destination: engine.input,
    nodes: new NodePool(engine.context),
    buffers: new SharedBuffers(engine.context),
    getRandom: createRandomGenerator(RANDOM_SEED),
    a4Hz: DEFAULT_A4_HZ,
    tempo: { bpm: DEFAULT_BPM, beatTime: null },
  };
}
