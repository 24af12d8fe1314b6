import type { SoundSettings } from './soundSettings';

export type FilterSettings = SoundSettings['filter'];

const MIN_Q = Math.SQRT1_2;
const MAX_Q = 12;

/** Maps resonance 0 to 1 exponentially from a Butterworth response to a Q of 12. */
export function convertResonanceToQ(resonance: number): number {
  return MIN_Q * (MAX_Q / MIN_Q) ** resonance;
}

/** Returns the gain that offsets a resonant peak: half of the peak's height in decibels. */
export function getResonanceCompensation({ type, resonance }: FilterSettings): number {
  return type === 'bandpass' ? 1 : Math.sqrt(MIN_Q / convertResonanceToQ(resonance));
}

/** Returns the linear gain of the 12 dB/octave filter at `frequencyHz`, from its analogue prototype. */
export function getFilterMagnitude(filter: FilterSettings, frequencyHz: number): number {
  const ratio = frequencyHz / filter.cutoffHz;
  const damping = ratio / convertResonanceToQ(filter.resonance);
  const numerator = { lowpass: 1, highpass: ratio * ratio, bandpass: damping }[filter.type];
  return numerator / Math.hypot(1 - ratio * ratio, damping);
}
