import type { Note } from '../Note';
import type { SoundSettings } from '../soundSettings';
import type { Voice } from '../voices/Voice';
import type { NoteMode, NoteModeHost } from './NoteMode';

/** Three clock ticks, so that a busy JavaScript thread does not delay a step. */
const LOOKAHEAD_SECONDS = 0.075;
const GATE_RATIO = 0.7;
const SECONDS_PER_MINUTE = 60;
const BEATS_PER_STEP: Record<SoundSettings['groove']['rate'], number> = {
  '1/4': 1,
  '1/8': 1 / 2,
  '1/8T': 1 / 3,
  '1/16': 1 / 4,
  '1/16T': 1 / 6,
  '1/32': 1 / 8,
};

interface Step {
  /** The time without swing. */
  readonly gridTime: number;
  readonly isOffbeat: boolean;
}

/**
 * Plays the held notes one at a time on the audio clock. The first note sounds at once; later steps
 * follow the metronome's beat while it runs, and the first note otherwise.
 */
export function createArpeggiator(host: NoteModeHost): NoteMode {
  const { environment } = host;
  let lastStep: (Step & { readonly key: number }) | null = null;
  let recentVoices: Voice[] = [];

  function getStepSeconds(): number {
    return (BEATS_PER_STEP[host.params.groove.rate] * SECONDS_PER_MINUTE) / environment.tempo.bpm;
  }

  function getNextStep({ gridTime, isOffbeat }: Step): Step {
    const { beatTime } = environment.tempo;
    const stepSeconds = getStepSeconds();
    if (beatTime === null) {
      return { gridTime: gridTime + stepSeconds, isOffbeat: !isOffbeat };
    }
    const stepIndex = Math.round((gridTime - beatTime) / stepSeconds) + 1;
    return { gridTime: beatTime + stepIndex * stepSeconds, isOffbeat: stepIndex % 2 !== 0 };
  }

  /** Swing delays each offbeat by a fraction of a step. */
  function getStepTime({ gridTime, isOffbeat }: Step): number {
    return gridTime + (isOffbeat ? host.params.groove.swing * getStepSeconds() : 0);
  }

  function chooseNote(lastKey: number): Note {
    const { arpeggiatorMode } = host.params.groove;
    if (arpeggiatorMode === 'random') {
      const otherNotes = host.heldNotes.filter(note => note.key !== lastKey);
      const candidates = otherNotes.length > 0 ? otherNotes : host.heldNotes;
      return candidates[Math.floor(environment.getRandom() * candidates.length)];
    }
    const direction = arpeggiatorMode === 'down' ? -1 : 1;
    const notes = [...host.heldNotes].sort((first, second) => direction * (first.key - second.key));
    return notes.find(note => direction * (note.key - lastKey) > 0) ?? notes[0];
  }

  function playStep(step: Step, note: Note, time: number): void {
    lastStep = { ...step, key: note.key };
    const voice = host.startVoice({ note, time });
    voice.release(time + (getStepTime(getNextStep(step)) - time) * GATE_RATIO);
    recentVoices.push(voice);
  }

  function releaseVoices(now: number): void {
    recentVoices.forEach(voice => (voice.startTime > now ? voice.stop(now) : voice.release(now)));
    recentVoices = [];
    lastStep = null;
  }

  return {
    startNote(note, now) {
      if (lastStep === null) {
        playStep({ gridTime: now, isOffbeat: false }, note, now);
      }
    },

    releaseNote(_note, now) {
      if (host.heldNotes.length === 0) {
        releaseVoices(now);
      }
    },

    releaseVoices,

    handleTick(now) {
      recentVoices = recentVoices.filter(voice => voice.endTime > now);
      while (lastStep !== null) {
        const step = getNextStep(lastStep);
        const time = getStepTime(step);
        if (time > now + LOOKAHEAD_SECONDS) {
          return;
        }
        if (time < now - getStepSeconds() / 2) {
          // The thread was blocked past this step; playing it now would bunch the notes.
          lastStep = { ...step, key: lastStep.key };
        } else {
          playStep(step, chooseNote(lastStep.key), Math.max(time, now));
        }
      }
    },
  };
}
