import type { ExpressionSource } from './ExpressionSource';

/** One key press. The object's identity links its start to its release. */
export interface Note {
  /** The incoming MIDI note number. */
  readonly key: number;
  /** Semitones. It tunes a drum kit, and does not move the kit's note map. */
  readonly transpose: number;
  /** Above 0 and up to 1, after the sensitivity curve. */
  readonly velocity: number;
  readonly channelIndex: number;
  readonly expressionSource: ExpressionSource;
}

export function getNotePitch(note: Note): number {
  return note.key + note.transpose;
}
