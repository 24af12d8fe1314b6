import type { EngineParams } from '../engineParams';
import type { Note } from '../Note';
import type { SynthEnvironment } from '../SynthEnvironment';
import type { Voice, VoiceOptions } from '../voices/Voice';

/** What a note mode needs from its part. */
export interface NoteModeHost {
  readonly environment: SynthEnvironment;
  readonly params: EngineParams;
  /** Oldest first. It is up to date when a NoteMode method runs. */
  readonly heldNotes: readonly Note[];
  startVoice(options: VoiceOptions): Voice;
}

/** Turns held notes into voices. `now` is the time of the audio clock. */
export interface NoteMode {
  startNote(note: Note, now: number): void;
  releaseNote(note: Note, now: number): void;
  /** Releases every voice of the mode, although notes are still held. */
  releaseVoices(now: number): void;
  handleTick?(now: number): void;
}
