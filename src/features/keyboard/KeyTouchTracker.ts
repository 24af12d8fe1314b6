import type { MidiRouter } from '../../midiRouting/MidiRouter';

const KEY_VELOCITY = 96;

/** Turns touches into notes. A note sounds for as long as at least one touch is on its key. */
export class KeyTouchTracker {
  private readonly notesByTouchId = new Map<number, number>();

  constructor(
    private readonly router: Pick<MidiRouter, 'pressKey' | 'releaseKey'>,
    private readonly onChange: (heldNotes: number[]) => void,
  ) {}

  /** `note` is the key now under the touch, or null when the touch has ended or left the keys. */
  moveTouch(touchId: number, note: number | null): void {
    const previousNote = this.notesByTouchId.get(touchId) ?? null;
    if (note === previousNote) {
      return;
    }
    this.notesByTouchId.delete(touchId);
    // The new note starts first, so that a mono sound glides instead of retriggering.
    if (note !== null) {
      if (!this.isNoteHeld(note)) {
        this.router.pressKey(note, KEY_VELOCITY);
      }
      this.notesByTouchId.set(touchId, note);
    }
    if (previousNote !== null && !this.isNoteHeld(previousNote)) {
      this.router.releaseKey(previousNote);
    }
    this.onChange([...this.notesByTouchId.values()]);
  }

  releaseAll(): void {
    [...this.notesByTouchId.keys()].forEach(touchId => this.moveTouch(touchId, null));
  }

  private isNoteHeld(note: number): boolean {
    return [...this.notesByTouchId.values()].includes(note);
  }
}
