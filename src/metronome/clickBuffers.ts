import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

export interface ClickBuffers {
  readonly accented: AudioBuffer;
  readonly regular: AudioBuffer;
}

const CLICK_SECONDS = 0.04;
const DECAY_TIME_CONSTANT_SECONDS = 0.006;
/** The inharmonic second mode of a wood block, which lets the click cut through an instrument. */
const OVERTONE = { ratio: 2.76, share: 0.3 };

function createClickBuffer(context: AudioContext, frequencyHz: number, level: number): AudioBuffer {
  const { sampleRate } = context;
  const samples = new Float32Array(Math.round(CLICK_SECONDS * sampleRate)).map((_, index) => {
    const time = index / sampleRate;
    const phase = 2 * Math.PI * frequencyHz * time;
    const tone =
      (1 - OVERTONE.share) * Math.sin(phase) + OVERTONE.share * Math.sin(OVERTONE.ratio * phase);
    return level * tone * Math.exp(-time / DECAY_TIME_CONSTANT_SECONDS);
  });
  const buffer = context.createBuffer(1, samples.length, sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

export function createClickBuffers(context: AudioContext): ClickBuffers {
  return {
    accented: createClickBuffer(context, 1760, 0.9),
    regular: createClickBuffer(context, 1175, 0.55),
  };
}
