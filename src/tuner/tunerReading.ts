import { convertFrequencyToPitch, findNearestNote, type NearestNote } from '../midi/pitch';
import type { AppSettings } from '../settings/appSettings';

/** Beyond this deviation the neighbouring note is nearer. */
export const MAXIMUM_CENTS = 50;
export const IN_TUNE_CENTS = 3;
/** Wider than IN_TUNE_CENTS, so that the state does not flicker at the boundary. */
const OUT_OF_TUNE_CENTS = 4;

/** The semitones from concert pitch up to the note that an instrument in each key reads. */
const WRITTEN_INTERVALS: Record<AppSettings['tunerKey'], number> = { C: 0, Bb: 2, Eb: 9, F: 7 };

/** `note` is at concert pitch. */
export interface TunerReading extends NearestNote {
  readonly frequencyHz: number;
  readonly isInTune: boolean;
}

export function createReading(
  frequencyHz: number,
  a4Hz: number,
  previous: TunerReading | null = null,
): TunerReading {
  const { note, cents } = findNearestNote(convertFrequencyToPitch(frequencyHz, a4Hz));
  const wasInTune = previous?.note === note && previous.isInTune;
  const isInTune = Math.abs(cents) <= (wasInTune ? OUT_OF_TUNE_CENTS : IN_TUNE_CENTS);
  return { frequencyHz, note, cents, isInTune };
}

export function getWrittenNote(concertNote: number, tunerKey: AppSettings['tunerKey']): number {
  return concertNote + WRITTEN_INTERVALS[tunerKey];
}
