import { SEMITONES_PER_OCTAVE } from '../midi/pitch';

export const CENTS_PER_OCTAVE = 1200;
const MIDDLE_C = 60;

/** Key tracking has no effect at middle C. */
export function getOctavesFromMiddleC(pitch: number): number {
  return (pitch - MIDDLE_C) / SEMITONES_PER_OCTAVE;
}

/** Returns 1 at full velocity. A `sensitivity` of 0 is flat, and 1 is the General MIDI square law. */
export function getVelocityGain(velocity: number, sensitivity: number): number {
  return velocity ** (2 * sensitivity);
}
