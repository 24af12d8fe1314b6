import type { AudioContext } from 'react-native-audio-api';
import { CLOCK_INTERVAL_SECONDS } from '../audio';

/** Ticks at each wrap of a silent loop, so the clock follows rendering and needs no timer. */
export function startLoopClock(context: AudioContext, onTick: () => void): () => void {
  const frameCount = Math.round(CLOCK_INTERVAL_SECONDS * context.sampleRate);
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(1, frameCount, context.sampleRate);
  source.loop = true;
  source.onLoopEnded = () => onTick();
  source.connect(context.destination);
  source.start();
  return () => {
    source.onLoopEnded = null;
    source.stop();
  };
}
