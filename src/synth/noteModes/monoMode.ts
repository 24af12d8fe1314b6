import { MAX_DATA_VALUE } from '../../midi/constants';
import { getSampleSetId } from '../engineParams';
import { getNotePitch, type Note } from '../Note';
import type { Voice } from '../voices/Voice';
import type { NoteMode, NoteModeHost } from './NoteMode';

/** A sample that is stretched further than this no longer sounds like its instrument. */
const MAX_SAMPLE_STRETCH_SEMITONES = 5;

/** One voice that plays the newest held note. Overlapping notes are legato, and glide. */
export function createMonoMode(host: NoteModeHost): NoteMode {
  let voice: Voice | null = null;

  /** A sound without sustain restarts its envelope, because its legato notes would be inaudible. */
  function canContinueVoice(heldVoice: Voice, note: Note): boolean {
    const stretchSemitones = Math.abs(getNotePitch(note) - heldVoice.startPitch);
    return (
      heldVoice.endTime === Infinity &&
      // A voice that a transpose started above the audible range has no sources.
      heldVoice.startPitch <= MAX_DATA_VALUE &&
      heldVoice.note.expressionSource === note.expressionSource &&
      (stretchSemitones <= MAX_SAMPLE_STRETCH_SEMITONES || getSampleSetId(host.params) === null)
    );
  }

  function playNote(note: Note, now: number): void {
    const heldVoice = voice?.isReleased === false ? voice : null;
    if (heldVoice !== null && canContinueVoice(heldVoice, note)) {
      heldVoice.glideTo(note, now);
      return;
    }
    voice?.stop(now);
    const glideFromPitch = heldVoice === null ? undefined : getNotePitch(heldVoice.note);
    voice = host.startVoice({ note, time: now, glideFromPitch });
  }

  return {
    startNote: playNote,

    releaseNote(note, now) {
      if (voice?.note !== note) {
        return;
      }
      const previousNote = host.heldNotes[host.heldNotes.length - 1];
      if (previousNote === undefined || voice.oneShot !== null) {
        voice.release(now);
      } else {
        playNote(previousNote, now);
      }
    },

    releaseVoices(now) {
      voice?.release(now);
    },
  };
}
