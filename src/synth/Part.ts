import { createAudioThrottle, setAudioTimeout, type AudioThrottle } from '../audio/audioTimer';
import { IncrementalValue, type Steps } from '../utilities/steps';
import type { EngineParams } from './engineParams';
import { getSecondsToSilence } from './envelope';
import { UPDATE_INTERVAL_SECONDS } from './ExpressionSource';
import type { Note } from './Note';
import { createArpeggiator } from './noteModes/arpeggiator';
import { createMonoMode } from './noteModes/monoMode';
import type { NoteMode, NoteModeHost } from './noteModes/NoteMode';
import { createPolyMode } from './noteModes/polyMode';
import type { PlayableSound } from './playableSound';
import { SoundChain } from './SoundChain';
import type { SoundSettings } from './soundSettings';
import { createSoundSource } from './sources/createSoundSource';
import type { SoundSource } from './sources/SoundSource';
import type { SynthEnvironment } from './SynthEnvironment';
import type { Voice, VoiceOptions } from './voices/Voice';
import type { VoiceAllocator } from './voices/VoiceAllocator';

export const CROSSFADE_SECONDS = 0.03;

function getModeFactory({ groove, voiceMode }: EngineParams): (host: NoteModeHost) => NoteMode {
  if (groove.arpeggiatorMode !== 'off') {
    return createArpeggiator;
  }
  return voiceMode === 'mono' ? createMonoMode : createPolyMode;
}

function* prepareSources(sources: readonly SoundSource[]): Steps {
  for (const source of sources) {
    yield* source.prepare();
  }
}

/**
 * One loaded sound, with its held notes. Only a note, a clock tick or a preparation step builds its
 * chain, so every other method may be called while the engine is stopped.
 */
export class Part implements NoteModeHost {
  params: EngineParams;
  heldNotes: Note[] = [];
  chain: SoundChain | null = null;
  /** The active part takes new notes. */
  isActive = false;
  /** A closed part never becomes active again, and is freed when it has rung out. */
  isClosed = false;
  private fadeInSeconds = 0;
  private mode: NoteMode;
  private readonly sources: readonly SoundSource[];
  private readonly bufferPreparation: Steps;
  private nextChain: IncrementalValue<SoundChain> | null = null;
  private readonly chainUpdate: AudioThrottle;

  constructor(
    readonly environment: SynthEnvironment,
    private readonly allocator: VoiceAllocator,
    { engineParams, sampleZones }: PlayableSound,
    private volume: number,
  ) {
    this.params = engineParams;
    this.sources = engineParams.sources.map(source =>
      createSoundSource(environment, source, sampleZones),
    );
    this.bufferPreparation = prepareSources(this.sources);
    this.mode = getModeFactory(engineParams)(this);
    this.chainUpdate = createAudioThrottle(environment, UPDATE_INTERVAL_SECONDS, () => {
      if (this.chain?.isOpen()) {
        this.chain.update(this.params, this.volume, this.getNow());
      }
    });
  }

  activate(fadeInSeconds: number): void {
    this.isActive = true;
    this.fadeInSeconds = fadeInSeconds;
  }

  deactivate(): void {
    this.isActive = false;
  }

  hasNodes(): boolean {
    return this.chain !== null || this.nextChain !== null;
  }

  close(): void {
    this.isActive = false;
    this.isClosed = true;
  }

  setSettings(settings: Partial<SoundSettings>): void {
    const previousModeFactory = getModeFactory(this.params);
    this.params = { ...this.params, ...settings };
    this.chainUpdate.request();
    if (getModeFactory(this.params) !== previousModeFactory) {
      this.restartHeldNotes();
    }
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.chainUpdate.request();
  }

  startNote(note: Note): void {
    this.openChain();
    this.heldNotes.push(note);
    this.mode.startNote(note, this.getNow());
  }

  releaseNote(note: Note): void {
    const index = this.heldNotes.indexOf(note);
    if (index >= 0) {
      this.heldNotes.splice(index, 1);
      this.mode.releaseNote(note, this.getNow());
    }
  }

  startVoice(options: VoiceOptions): Voice {
    const voice = this.openChain().startVoice(options);
    this.allocator.addVoice(voice);
    return voice;
  }

  /** Drops the held notes, and fades out the voices and effect tails. The next note gets a new chain. */
  silence(fadeSeconds: number): void {
    const { chain } = this;
    this.heldNotes = [];
    this.mode = getModeFactory(this.params)(this);
    if (!chain?.isConnected) {
      return;
    }
    const now = this.getNow();
    if (fadeSeconds > 0) {
      chain.voices.forEach(voice => voice.stop(now));
      if (chain.hasRenderedSignal(now)) {
        this.chain = null;
        chain.fadeOut(fadeSeconds, now);
        setAudioTimeout(this.environment, getSecondsToSilence(fadeSeconds), () => chain.dispose());
      }
    } else if (chain.isSounding(now)) {
      this.chain = null;
      chain.dispose();
    } else {
      chain.disconnect();
    }
  }

  /** Does one step of the work that a note would otherwise do. Returns false when none is left. */
  runPreparationStep(): boolean {
    if (this.chain !== null) {
      return !this.bufferPreparation.next().done;
    }
    const nextChain = this.getNextChain();
    nextChain.runStep();
    // A note can come at any time for the active part, and would have to finish the chain.
    if (nextChain.value !== null || this.isActive) {
      this.getChain();
    }
    return true;
  }

  handleTick(now: number): void {
    this.mode.handleTick?.(now);
    const { chain } = this;
    if (chain === null) {
      return;
    }
    chain.removeEndedVoices(now);
    if (this.isActive) {
      this.openChain();
    } else if (chain.fadeEndTime !== null) {
      if (now >= chain.fadeEndTime) {
        chain.disconnect();
      }
    } else if (chain.isConnected && this.heldNotes.length === 0 && !chain.isSounding(now)) {
      chain.fadeOut(CROSSFADE_SECONDS, now);
    }
  }

  dispose(): void {
    this.chainUpdate.cancel();
    // The engine frees a partly built chain only if it is disposed too.
    (this.chain ?? this.nextChain?.getValue())?.dispose();
    this.chain = null;
    this.nextChain = null;
  }

  private getNow(): number {
    return this.environment.context.currentTime;
  }

  private getNextChain(): IncrementalValue<SoundChain> {
    this.nextChain ??= new IncrementalValue(
      SoundChain.build(this.environment, this.sources, this.params),
    );
    return this.nextChain;
  }

  private getChain(): SoundChain {
    this.chain ??= this.getNextChain().getValue();
    this.nextChain = null;
    return this.chain;
  }

  private openChain(): SoundChain {
    const chain = this.getChain();
    if (!chain.isOpen()) {
      chain.fadeIn(this.params, this.volume, this.fadeInSeconds, this.getNow());
    }
    return chain;
  }

  /** Hands the held notes to the mode that the settings now ask for. */
  private restartHeldNotes(): void {
    const notes = this.heldNotes;
    this.mode.releaseVoices(this.getNow());
    this.mode = getModeFactory(this.params)(this);
    this.heldNotes = [];
    if (notes.length > 0) {
      this.openChain().update(this.params, this.volume, this.getNow());
      notes.forEach(note => this.startNote(note));
    }
  }
}
