import { SEMITONES_PER_OCTAVE } from './pitch';

const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** Scientific pitch notation: note 60 is C4. */
export interface NoteName {
  readonly letter: string;
  readonly isSharp: boolean;
  readonly octave: number;
}

/** `note` is an integer. A bend can take it outside 0 to 127. */
export function getNoteName(note: number): NoteName {
  const octaveIndex = Math.floor(note / SEMITONES_PER_OCTAVE);
  const name = PITCH_CLASS_NAMES[note - octaveIndex * SEMITONES_PER_OCTAVE];
  return { letter: name[0], isSharp: name.length > 1, octave: octaveIndex - 1 };
}

/** Returns, for example, "C#4". */
export function formatNoteName(note: number): string {
  const { letter, isSharp, octave } = getNoteName(note);
  return `${letter}${isSharp ? '#' : ''}${octave}`;
}

/** Returns the name for a screen reader, for example "C sharp 4". */
export function formatSpokenNoteName(note: number): string {
  const { letter, isSharp, octave } = getNoteName(note);
  return `${letter}${isSharp ? ' sharp' : ''} ${octave}`;
}

/** Rounds `cents` and returns, for example, "+3 cents", "−1 cent" or "0 cents". */
export function formatCents(cents: number): string {
  const magnitude = Math.round(Math.abs(cents));
  const sign = cents < 0 ? '−' : '+';
  return `${magnitude === 0 ? '' : sign}${magnitude} ${magnitude === 1 ? 'cent' : 'cents'}`;
}
