/** A partial at this fraction of the sample rate can rise by 3 semitones before it aliases. */
const MAX_PARTIAL_RATIO = 0.42;
export const ALIAS_FREE_RANGE_SEMITONES = 3;

export function getMaxPartialHz(sampleRate: number): number {
  return MAX_PARTIAL_RATIO * sampleRate;
}
