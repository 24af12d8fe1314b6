import type { AudioContext, AudioNode } from 'react-native-audio-api';
import { createShaperCurve } from './shaperCurve';

/** The limiter is linear up to this amplitude. */
export const LIMITER_KNEE = 0.8;
export const LIMITER_CEILING = 0.98;

const LIMITER_INPUT_RANGE = 4;
const LIMITER_POINT_COUNT = 801;
const METER_FRAME_COUNT = 2048;
/** Long enough for voices and effect tails stopped by an interruption to finish fading. */
const UNMUTE_DELAY_SECONDS = 0.03;
const UNMUTE_TIME_CONSTANT_SECONDS = 0.002;

export interface MasterBus {
  readonly input: AudioNode;
  /** Call once the audio session is active: starting a source also starts the output driver. */
  start(): void;
  mute(): void;
  unmute(): void;
  readPeak(): number;
}

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_KNEE;
  const headroom = LIMITER_CEILING - LIMITER_KNEE;
  return excess <= 0
    ? sample
    : Math.sign(sample) * (LIMITER_KNEE + headroom * Math.tanh(excess / headroom));
}

/** A soft-clip limiter with no latency, then a peak meter. */
export function createMasterBus(context: AudioContext): MasterBus {
  const input = context.createGain();
  input.gain.value = 1 / LIMITER_INPUT_RANGE;
  const limiter = context.createWaveShaper();
  limiter.curve = createShaperCurve(LIMITER_POINT_COUNT, position =>
    limitSample(position * LIMITER_INPUT_RANGE),
  );
  const meter = context.createAnalyser();
  meter.fftSize = METER_FRAME_COUNT;
  const meterSamples = new Float32Array(METER_FRAME_COUNT);
  input.connect(limiter).connect(meter).connect(context.destination);

  // The engine disables a node when its last input ends, which would freeze the meter.
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  silence.connect(input);

  return {
    input,
    start: () => silence.start(),
    mute() {
      input.gain.cancelScheduledValues(context.currentTime);
      input.gain.setValueAtTime(0, context.currentTime);
    },
    unmute() {
      input.gain.setTargetAtTime(
        1 / LIMITER_INPUT_RANGE,
        context.currentTime + UNMUTE_DELAY_SECONDS,
        UNMUTE_TIME_CONSTANT_SECONDS,
      );
    },
    readPeak() {
      meter.getFloatTimeDomainData(meterSamples);
      return Math.max(Math.max(...meterSamples), -Math.min(...meterSamples));
    },
  };
}
