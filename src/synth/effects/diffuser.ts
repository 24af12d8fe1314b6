import type { AudioBuffer, AudioContext, ConvolverNode } from 'react-native-audio-api';
import { createRandomGenerator } from '../random';

export const DIFFUSION_SECONDS = 0.08;

const CHANNEL_SEEDS = [20021, 70607];
const ATTACK_FRACTION = 0.1;

const impulseResponses = new WeakMap<AudioContext, AudioBuffer>();

/** Writes a shaped burst of random signs, with an energy of 1. */
function writeNoiseBurst(samples: Float32Array, seed: number): void {
  const getRandom = createRandomGenerator(seed);
  let energy = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const position = frame / samples.length;
    const envelope = Math.min(1, position / ATTACK_FRACTION) * Math.sqrt(1 - position);
    samples[frame] = getRandom() < 0.5 ? envelope : -envelope;
    energy += envelope * envelope;
  }
  const scale = 1 / Math.sqrt(energy);
  samples.set(samples.map(sample => sample * scale));
}

function getImpulseResponse(context: AudioContext): AudioBuffer {
  const cachedBuffer = impulseResponses.get(context);
  if (cachedBuffer) {
    return cachedBuffer;
  }
  const frameCount = Math.round(DIFFUSION_SECONDS * context.sampleRate);
  const buffer = context.createBuffer(CHANNEL_SEEDS.length, frameCount, context.sampleRate);
  CHANNEL_SEEDS.forEach((seed, channel) => writeNoiseBurst(buffer.getChannelData(channel), seed));
  impulseResponses.set(context, buffer);
  return buffer;
}

/** Spreads each echo over DIFFUSION_SECONDS of noise, which differs between the channels. */
export function createDiffuser(context: AudioContext): ConvolverNode {
  const convolver = context.createConvolver();
  convolver.normalize = false;
  convolver.buffer = getImpulseResponse(context);
  return convolver;
}
