import { clearInterval, setImmediate, setInterval } from 'node:timers';
import v8 from 'node:v8';
import vm from 'node:vm';
import type { AudioContext } from 'react-native-audio-api';
import { RENDER_QUANTUM_FRAMES } from '../../src/audio/renderQuantum';
import { loadHost } from './loadHost';

export const DEFAULT_SAMPLE_RATE = 48000;
/** The patched engine looks for collected nodes once in this many quanta. */
export const SWEEP_INTERVAL_QUANTA = 16;

export interface RenderedAudio {
  readonly left: Float32Array;
  readonly right: Float32Array;
  readonly sampleRate: number;
}

/** The engine's worker threads do not keep Node alive, so a timer does until `promise` settles. */
async function keepProcessAlive<Result>(promise: Promise<Result>): Promise<Result> {
  const timer = setInterval(() => {}, 1000);
  try {
    return await promise;
  } finally {
    clearInterval(timer);
  }
}

/** Creates a suspended context on the phone's engine. Only the newest context can be rendered. */
export function createHostContext(sampleRate = DEFAULT_SAMPLE_RATE): AudioContext {
  const context = new (loadHost().library.AudioContext)({ sampleRate });
  for (const methodName of ['resume', 'suspend', 'close', 'decodeAudioData'] as const) {
    const method: (...parameters: never[]) => Promise<unknown> = context[methodName].bind(context);
    Object.assign(context, {
      [methodName]: (...parameters: never[]) => keepProcessAlive(method(...parameters)),
    });
  }
  return context;
}

export function renderQuanta(context: AudioContext, quantumCount: number): RenderedAudio {
  const left = new Float32Array(quantumCount * RENDER_QUANTUM_FRAMES);
  const right = new Float32Array(left.length);
  loadHost().renderQuanta(left.buffer, right.buffer, 0, quantumCount);
  return { left, right, sampleRate: context.sampleRate };
}

/** Renders `seconds`, rounded up to whole quanta. */
export function renderSeconds(context: AudioContext, seconds: number): RenderedAudio {
  const frameCount = Math.round(seconds * context.sampleRate);
  return renderQuanta(context, Math.ceil(frameCount / RENDER_QUANTUM_FRAMES));
}

/** Frees unreachable nodes. Their finalizers need a turn of the event loop after the collection. */
export async function collectGarbage(): Promise<void> {
  v8.setFlagsFromString('--expose-gc');
  vm.runInNewContext('gc')();
  await new Promise(resolve => setImmediate(resolve));
  await new Promise(resolve => setImmediate(resolve));
}
