import type { AudioEngine } from '../audio/AudioEngine';
import type { Note } from './Note';
import { CROSSFADE_SECONDS, Part } from './Part';
import type { PlayableSound } from './playableSound';
import { createSynthEnvironment, type SynthEnvironment } from './SynthEnvironment';
import { VoiceAllocator } from './voices/VoiceAllocator';

/** A time constant of 2 ms. */
const SILENCE_FADE_SECONDS = 0.014;
/** Each ringing chain renders its effects, so quick switching must not accumulate them. */
const MAX_RINGING_PART_COUNT = 3;
/** More notes than this between two quanta could overflow the engine's event queues. */
const MAX_NOTE_COUNT_PER_QUANTUM = 64;

/** Owns the parts, shares 16 voices between them, and does their housekeeping on the audio clock. */
export class Synth {
  readonly environment: SynthEnvironment;
  private readonly allocator = new VoiceAllocator();
  private readonly unsubscribe: () => void;
  private parts: Part[] = [];
  private lastNoteTime = -1;
  private quantumNoteCount = 0;

  constructor(private readonly engine: AudioEngine) {
    this.environment = createSynthEnvironment(engine);
    this.unsubscribe = engine.clock.subscribe(() => this.handleTick());
  }

  createPart(sound: PlayableSound, volume: number): Part {
    // Ticks free closed parts, but there are none while the engine is stopped.
    this.parts = this.parts.filter(part => !part.isClosed || part.chain !== null);
    const part = new Part(this.environment, this.allocator, sound, volume);
    this.parts.push(part);
    return part;
  }

  /** Returns false when the engine cannot take the note. */
  startNote(part: Part, note: Note): boolean {
    if (!this.engine.isRunning()) {
      return false;
    }
    const now = this.engine.context.currentTime;
    this.quantumNoteCount = now === this.lastNoteTime ? this.quantumNoteCount + 1 : 1;
    this.lastNoteTime = now;
    if (this.quantumNoteCount > MAX_NOTE_COUNT_PER_QUANTUM) {
      return false;
    }
    part.startNote(note);
    return true;
  }

  /** Stops the voices of the matching notes, and the effect tails too when no other voice remains. */
  stopVoices(isAffected: (note: Note) => boolean): void {
    const now = this.engine.context.currentTime;
    for (const part of this.parts) {
      const voices = part.chain?.voices ?? [];
      voices.filter(voice => isAffected(voice.note)).forEach(voice => voice.stop(now));
      if (part.heldNotes.length === 0 && voices.every(voice => voice.isStopped)) {
        part.silence(SILENCE_FADE_SECONDS);
      }
    }
  }

  /** Stops every voice, arpeggio and effect tail without a click. */
  silence(): void {
    this.parts.forEach(part => part.silence(SILENCE_FADE_SECONDS));
  }

  /** Takes every part off the output at once, because a stopped engine cannot render a fade. */
  disconnect(): void {
    this.parts.forEach(part => part.silence(0));
  }

  dispose(): void {
    this.unsubscribe();
    if (this.engine.isRunning()) {
      this.parts.forEach(part => part.dispose());
    }
    this.parts = [];
  }

  private handleTick(): void {
    if (!this.engine.isRunning()) {
      return;
    }
    const now = this.engine.context.currentTime;
    this.parts.forEach(part => part.handleTick(now));
    this.allocator.removeEndedVoices(now);
    this.limitRingingParts(now);
    this.removeClosedParts();
    if (!this.runPreparationStep()) {
      this.environment.nodes.refill();
    }
  }

  private limitRingingParts(now: number): void {
    const ringingParts = this.parts.filter(
      ({ isActive, heldNotes, chain }) =>
        !isActive && heldNotes.length === 0 && chain?.voices.length === 0 && chain.isSounding(now),
    );
    ringingParts
      .sort(
        (first, second) => (second.chain?.tailStartTime ?? 0) - (first.chain?.tailStartTime ?? 0),
      )
      .slice(MAX_RINGING_PART_COUNT)
      .forEach(part => part.silence(CROSSFADE_SECONDS));
  }

  private removeClosedParts(): void {
    const isFinished = (part: Part): boolean => part.isClosed && !part.chain?.isConnected;
    const finishedParts = this.parts.filter(isFinished);
    this.parts = this.parts.filter(part => !isFinished(part));
    finishedParts.forEach(part => part.dispose());
  }

  /** One step a tick keeps the JavaScript thread free for notes. The active part goes first. */
  private runPreparationStep(): boolean {
    return (
      this.parts.some(part => part.isActive && part.runPreparationStep()) ||
      this.parts.some(part => !part.isClosed && part.runPreparationStep())
    );
  }
}
