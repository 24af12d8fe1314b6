import type { ExpressionSource } from '../synth/ExpressionSource';
import type { Note } from '../synth/Note';
import type { Part } from '../synth/Part';
import type { Synth } from '../synth/Synth';
import type { SlotBank } from './SlotBank';

/** A note that a key or a pedal holds. It stays on the part and transpose that it started with. */
export interface HeldNote {
  readonly note: Note;
  /** Null when no sound was selected. */
  readonly part: Part | null;
  isKeyDown: boolean;
  /** The channel whose sostenuto pedal holds the note. */
  sostenutoChannelIndex: number | null;
}

export type ChannelPredicate = (channelIndex: number) => boolean;

export const isAnyChannel: ChannelPredicate = () => true;

export interface NoteTrackerDependencies {
  readonly synth: Synth;
  readonly slots: SlotBank;
  readonly isSustained: ChannelPredicate;
  readonly onKeyUp?: (note: Note) => void;
}

/** Tracks the keys of one input by channel and incoming note, and applies the pedals to them. */
export class NoteTracker {
  private heldNotes: HeldNote[] = [];

  constructor(private readonly dependencies: NoteTrackerDependencies) {}

  pressKey(
    channelIndex: number,
    key: number,
    velocity: number,
    expressionSource: ExpressionSource,
  ): HeldNote {
    const { synth, slots } = this.dependencies;
    const previousNote = this.findNote(channelIndex, key);
    // Sostenuto holds a key, so it also holds the key's next note.
    const sostenutoChannelIndex = previousNote?.sostenutoChannelIndex ?? null;
    if (previousNote !== undefined) {
      this.endNotes(candidate => candidate === previousNote);
    }
    const target = slots.getTarget();
    const transpose = target?.transpose ?? 0;
    const note = { key, transpose, velocity, channelIndex, expressionSource };
    if (target !== null) {
      synth.startNote(target.part, note);
    }
    const heldNote = { note, part: target?.part ?? null, isKeyDown: true, sostenutoChannelIndex };
    this.heldNotes.push(heldNote);
    return heldNote;
  }

  releaseKey(channelIndex: number, key: number): void {
    const heldNote = this.findNote(channelIndex, key);
    if (heldNote !== undefined) {
      this.liftKey(heldNote);
      this.endUnheldNotes();
    }
  }

  /** Pedals go on holding the notes. */
  releaseKeys(isAffected: ChannelPredicate): void {
    this.filterNotes(isAffected).forEach(heldNote => this.liftKey(heldNote));
    this.endUnheldNotes();
  }

  /** Ends the notes whatever holds them. */
  releaseNotes(isAffected: ChannelPredicate): void {
    this.endNotes(({ note }) => isAffected(note.channelIndex));
  }

  /** Forgets every note without releasing it, for a synth that has already been silenced. */
  clear(): void {
    this.heldNotes.forEach(heldNote => this.liftKey(heldNote));
    this.heldNotes = [];
  }

  /** Holds the keys that are down now. */
  pressSostenuto(channelIndex: number, isAffected: ChannelPredicate): void {
    for (const heldNote of this.filterNotes(isAffected)) {
      if (heldNote.isKeyDown) {
        heldNote.sostenutoChannelIndex = channelIndex;
      }
    }
  }

  releaseSostenuto(channelIndex: number): void {
    for (const heldNote of this.heldNotes) {
      if (heldNote.sostenutoChannelIndex === channelIndex) {
        heldNote.sostenutoChannelIndex = null;
      }
    }
    this.endUnheldNotes();
  }

  /** Ends the notes that neither a key nor a pedal holds. */
  endUnheldNotes(): void {
    this.endNotes(
      ({ note, isKeyDown, sostenutoChannelIndex }) =>
        !isKeyDown &&
        sostenutoChannelIndex === null &&
        !this.dependencies.isSustained(note.channelIndex),
    );
  }

  isKeyDown(channelIndex: number, key: number): boolean {
    return this.findNote(channelIndex, key)?.isKeyDown ?? false;
  }

  findNewestKeyDown(): HeldNote | undefined {
    return this.heldNotes.filter(({ isKeyDown }) => isKeyDown).pop();
  }

  private findNote(channelIndex: number, key: number): HeldNote | undefined {
    return this.heldNotes.find(
      ({ note }) => note.key === key && note.channelIndex === channelIndex,
    );
  }

  private filterNotes(isAffected: ChannelPredicate): HeldNote[] {
    return this.heldNotes.filter(({ note }) => isAffected(note.channelIndex));
  }

  private liftKey(heldNote: HeldNote): void {
    if (heldNote.isKeyDown) {
      heldNote.isKeyDown = false;
      this.dependencies.onKeyUp?.(heldNote.note);
    }
  }

  /** Oldest first, so that a mono sound does not glide back through the notes that end with it. */
  private endNotes(shouldEnd: (heldNote: HeldNote) => boolean): void {
    const endedNotes = this.heldNotes.filter(shouldEnd);
    if (endedNotes.length === 0) {
      return;
    }
    this.heldNotes = this.heldNotes.filter(heldNote => !shouldEnd(heldNote));
    for (const heldNote of endedNotes) {
      this.liftKey(heldNote);
      if (heldNote.part !== null) {
        this.dependencies.synth.releaseNote(heldNote.part, heldNote.note);
      }
    }
  }
}
