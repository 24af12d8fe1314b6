import type { Note } from '../Note';
import type { Voice } from '../voices/Voice';
import type { NoteMode, NoteModeHost } from './NoteMode';

export function createPolyMode(host: NoteModeHost): NoteMode {
  const voices = new Map<Note, Voice>();

  return {
    startNote(note, now) {
      voices.set(note, host.startVoice({ note, time: now }));
    },

    releaseNote(note, now) {
      voices.get(note)?.release(now);
      voices.delete(note);
    },

    releaseVoices(now) {
      voices.forEach(voice => voice.release(now));
      voices.clear();
    },
  };
}
