import type { AudioContext } from 'react-native-audio-api';
import type { Note } from './Note';
import type { Part } from './Part';
import { MAX_VOICE_COUNT } from './voices/VoiceAllocator';

/** More notes of the largest sound between two quanta would overflow the engine's queues. */
const MAX_NOTE_COUNT_PER_QUANTUM = 2 * MAX_VOICE_COUNT;

interface PendingNote {
  readonly part: Part;
  readonly note: Note;
  isReleased: boolean;
}

/** Starts notes in order, and defers those of a flood that the current quantum cannot take. */
export class NoteRateLimiter {
  /** Oldest first. */
  private pendingNotes: PendingNote[] = [];
  private quantumTime = -1;
  private quantumNoteCount = 0;

  constructor(private readonly context: AudioContext) {}

  startNote(part: Part, note: Note): void {
    this.pendingNotes.push({ part, note, isReleased: false });
    this.startPendingNotes();
    if (this.pendingNotes.length > MAX_NOTE_COUNT_PER_QUANTUM) {
      // As in voice stealing, the oldest released note goes first, or else the oldest.
      const releasedIndex = this.pendingNotes.findIndex(({ isReleased }) => isReleased);
      this.pendingNotes.splice(Math.max(releasedIndex, 0), 1);
    }
  }

  releaseNote(part: Part, note: Note): void {
    const pendingNote = this.pendingNotes.find(candidate => candidate.note === note);
    if (pendingNote === undefined) {
      part.releaseNote(note);
    } else {
      pendingNote.isReleased = true;
    }
  }

  startPendingNotes(): void {
    const now = this.context.currentTime;
    if (now !== this.quantumTime) {
      this.quantumTime = now;
      this.quantumNoteCount = 0;
    }
    const notes = this.pendingNotes.splice(0, MAX_NOTE_COUNT_PER_QUANTUM - this.quantumNoteCount);
    this.quantumNoteCount += notes.length;
    for (const { part, note, isReleased } of notes) {
      part.startNote(note);
      if (isReleased) {
        part.releaseNote(note);
      }
    }
  }

  hasPendingNote(part: Part): boolean {
    return this.pendingNotes.some(pendingNote => pendingNote.part === part);
  }

  discardNotes(isAffected: (note: Note) => boolean = () => true): void {
    this.pendingNotes = this.pendingNotes.filter(({ note }) => !isAffected(note));
  }
}
