import type { AudioParam } from 'react-native-audio-api';

// Every segment is a setTargetAtTime: on the phone's engine, a ramp that follows one jumps.

/** The shortest decay without a click: a time constant of 2 ms. */
export const STOP_SECONDS = 0.014;
/** A decay or release time is the time to fall by 60 dB. */
const TIME_CONSTANTS_PER_DECAY = Math.log(1000);
/** A decay is treated as silent after it falls by 80 dB. */
const SILENCE_TIME_RATIO = 80 / 60;
/** The attack aims past its peak and ends on reaching it, as in an analogue envelope. */
const ATTACK_OVERSHOOT = 1.5;
const TIME_CONSTANTS_PER_ATTACK = Math.log(ATTACK_OVERSHOOT / (ATTACK_OVERSHOOT - 1));
/** A secondary envelope with an attack this short starts at its peak. */
const MAX_INSTANT_ATTACK_SECONDS = 0.002;

export interface EnvelopeShape {
  readonly attackSeconds: number;
  readonly decaySeconds: number;
  readonly sustainLevel: number;
}

export function getDecayTimeConstant(decaySeconds: number): number {
  return decaySeconds / TIME_CONSTANTS_PER_DECAY;
}

export function getSecondsToSilence(decaySeconds: number): number {
  return decaySeconds * SILENCE_TIME_RATIO;
}

/** Sets a value from now on. Parameters that change once a quantum need it before a future note. */
export function setInitialValue(param: AudioParam, value: number): void {
  param.setValueAtTime(value, 0);
}

export function scheduleAttack(
  param: AudioParam,
  peak: number,
  attackSeconds: number,
  time: number,
): void {
  setInitialValue(param, 0);
  param.setTargetAtTime(peak * ATTACK_OVERSHOOT, time, attackSeconds / TIME_CONSTANTS_PER_ATTACK);
}

export function scheduleDecay(
  param: AudioParam,
  target: number,
  decaySeconds: number,
  time: number,
): void {
  param.setTargetAtTime(target, time, getDecayTimeConstant(decaySeconds));
}

/** Replaces whatever is scheduled from `time` on with a decay to `target`. */
export function rescheduleDecay(
  param: AudioParam,
  target: number,
  decaySeconds: number,
  time: number,
): void {
  param.cancelScheduledValues(time);
  scheduleDecay(param, target, decaySeconds, time);
}

/** Schedules a filter, layer or FM index envelope. `decayScale` multiplies its decay time. */
export function scheduleEnvelope(
  param: AudioParam,
  peak: number,
  { attackSeconds, decaySeconds, sustainLevel }: EnvelopeShape,
  decayScale: number,
  time: number,
): void {
  if (attackSeconds > MAX_INSTANT_ATTACK_SECONDS) {
    scheduleAttack(param, peak, attackSeconds, time);
  } else {
    setInitialValue(param, peak);
  }
  scheduleDecay(param, peak * sustainLevel, decaySeconds * decayScale, time + attackSeconds);
}
