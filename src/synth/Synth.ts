import type { AudioEngine } from '../audio/AudioEngine';
import type { Steps } from '../utilities/steps';
import { STOP_SECONDS } from './envelope';
import type { Note } from './Note';
import { NoteRateLimiter } from './NoteRateLimiter';
import { CROSSFADE_SECONDS, Part } from './Part';
import type { PlayableSound } from './playableSound';
import { createSynthEnvironment, type SynthEnvironment } from './SynthEnvironment';
import { VoiceAllocator } from './voices/VoiceAllocator';

/** Each ringing chain renders its effects, so quick switching must not accumulate them. */
const MAX_RINGING_PART_COUNT = 3;

/** Owns the parts, shares 16 voices between them, and does their housekeeping on the audio clock. */
export class Synth {
  readonly environment: SynthEnvironment;
  private readonly allocator = new VoiceAllocator();
  private readonly rateLimiter: NoteRateLimiter;
  private readonly unsubscribe: () => void;
  private parts: Part[] = [];

  constructor(private readonly engine: AudioEngine) {
    this.environment = createSynthEnvironment(engine);
    this.rateLimiter = new NoteRateLimiter(engine.context);
    this.unsubscribe = engine.clock.subscribe(() => this.handleTick());
  }

  createPart(sound: PlayableSound, volume: number): Part {
    // Ticks free closed parts, but there are none while the engine is stopped.
    this.parts = this.parts.filter(part => !this.isPartFinished(part) || part.hasNodes());
    const part = new Part(this.environment, this.allocator, sound, volume);
    this.parts.push(part);
    return part;
  }

  /** Runs the steps that the clock ticks otherwise run one by one. It ends if the engine stops. */
  *prepareParts(onProgress?: (fraction: number) => void): Steps {
    const parts = this.parts.filter(part => !part.isClosed);
    for (const [index, part] of parts.entries()) {
      while (this.engine.isRunning() && !part.isClosed && part.runPreparationStep()) {
        yield;
      }
      onProgress?.((index + 1) / parts.length);
    }
  }

  /** Ignores the note while the engine is not running. */
  startNote(part: Part, note: Note): void {
    if (this.engine.isRunning()) {
      this.rateLimiter.startNote(part, note);
    }
  }

  releaseNote(part: Part, note: Note): void {
    this.rateLimiter.releaseNote(part, note);
  }

  /** Stops the voices of the matching notes, and the effect tails too when no other voice remains. */
  stopVoices(isAffected: (note: Note) => boolean): void {
    const now = this.engine.context.currentTime;
    this.rateLimiter.discardNotes(isAffected);
    for (const part of this.parts) {
      const voices = part.chain?.voices ?? [];
      voices.filter(voice => isAffected(voice.note)).forEach(voice => voice.stop(now));
      if (part.heldNotes.length === 0 && voices.every(voice => voice.isStopped)) {
        part.silence(STOP_SECONDS);
      }
    }
  }

  /** Stops every voice, arpeggio and effect tail without a click. */
  silence(): void {
    this.rateLimiter.discardNotes();
    this.parts.forEach(part => part.silence(STOP_SECONDS));
  }

  /** Takes every part off the output at once, because a stopped engine cannot render a fade. */
  disconnect(): void {
    this.rateLimiter.discardNotes();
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
    this.rateLimiter.startPendingNotes();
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

  private isPartFinished(part: Part): boolean {
    return part.isClosed && !part.chain?.isConnected && !this.rateLimiter.hasPendingNote(part);
  }

  private removeClosedParts(): void {
    const finishedParts = this.parts.filter(part => this.isPartFinished(part));
    this.parts = this.parts.filter(part => !finishedParts.includes(part));
    finishedParts.forEach(part => part.dispose());
  }

  /** One step a tick keeps the JavaScript thread free for notes. A chain delays a note the most. */
  private runPreparationStep(): boolean {
    const parts = this.parts.filter(part => !part.isClosed);
    return (
      parts.some(part => part.isActive && part.runPreparationStep()) ||
      parts.some(part => part.chain === null && part.runPreparationStep()) ||
      parts.some(part => part.runPreparationStep())
    );
  }
}
