import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isOfflineError } from '../api/ApiError';
import type { MidiRouter } from '../midiRouting/MidiRouter';
import type { Timer } from '../platform/timer';
import type { StoredState } from '../settings/storedState';
import type { CollectionState } from '../sync/DocumentCollection';
import type { PlayableSound } from '../synth/playableSound';
import type { SoundSettings } from '../synth/soundSettings';
import type { PerformanceGate } from '../utilities/performanceGate';
import { areSettingsEqual, type Preset } from './preset';
import {
  isPreset,
  resolveSound,
  type Availability,
  type SoundInventory,
  type SoundOrPreset,
} from './soundInventory';
import type { SoundLoader } from './SoundLoader';

export const LOCKED_PREVIEW_MS = 10000;

export const storedSelectionSchema = z.object({
  /** The last sound or preset that was selected while available. */
  soundId: z.string().nullable().catch(null),
});

export interface SelectionState {
  /** The sound or preset that the user last chose. */
  readonly selected: SoundOrPreset | null;
  readonly status: 'loading' | 'ready' | 'previewEnded' | 'offline' | 'failed';
  /** What the instrument plays. It differs from `selected` unless `status` is `ready`. */
  readonly playing: SoundOrPreset | null;
  /** When the preview of a locked sound ends, on the scale of `Timer.getTimeMs`. */
  readonly previewDeadlineMs: number | null;
}

export interface SelectionDependencies {
  readonly inventory: StoreApi<SoundInventory>;
  readonly presetStore: StoreApi<CollectionState<Preset>>;
  readonly soundLoader: Pick<SoundLoader, 'loadPlayableSound' | 'loadPreviewSound'>;
  readonly midiRouter: Pick<MidiRouter, 'selectSound' | 'updateSettings' | 'silenceAll'>;
  readonly performanceGate: PerformanceGate;
  readonly storedSelection: StoredState<z.infer<typeof storedSelectionSchema>>;
  readonly timer: Timer;
}

/** The sound that plays outside Live Mode. The previous one keeps playing until the next is loaded. */
export class SoundSelection {
  readonly store = createStore<SelectionState>(() => ({
    selected: null,
    status: 'loading',
    playing: null,
    previewDeadlineMs: null,
  }));
  /** Rises with each selection, so that a slow load cannot override a later one. */
  private generation = 0;
  private selectedAvailability: Availability | null = null;
  private draftSettings: SoundSettings | null = null;
  private cancelPreviewTimeout: (() => void) | null = null;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: SelectionDependencies) {}

  /** Restores the last sound, then follows changes to presets, ownership and downloads. */
  start(): void {
    this.unsubscribers = [
      this.dependencies.inventory.subscribe(() => this.revalidateSelection()),
      this.dependencies.presetStore.subscribe(() => this.revalidateSelection()),
    ];
    const { soundId } = this.dependencies.storedSelection.store.getState();
    if (soundId === null || this.dependencies.inventory.getState().sounds.has(soundId)) {
      // A catalogue sound need not wait for the presets to load.
      void this.restoreSelection();
    } else {
      this.revalidateSelection();
    }
  }

  dispose(): void {
    this.generation++;
    this.draftSettings = null;
    this.cancelPreviewTimeout?.();
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  /**
   * Never rejects: the outcome is in the store. A locked or undownloaded catalogue sound is
   * previewed. With `draftSettings` the sound follows `updateDraft` until the next selection.
   */
  async selectSound(
    item: SoundOrPreset,
    draftSettings: SoundSettings | null = null,
  ): Promise<void> {
    const { soundLoader, storedSelection } = this.dependencies;
    const generation = ++this.generation;
    const availability = this.getAvailability(item);
    this.selectedAvailability = availability;
    this.draftSettings = draftSettings;
    this.store.setState({ selected: item, status: 'loading' });
    try {
      const sound = await (availability === 'available' || isPreset(item)
        ? soundLoader.loadPlayableSound(item)
        : soundLoader.loadPreviewSound(item));
      if (generation !== this.generation) {
        return;
      }
      this.playSound(item, {
        ...sound,
        engineParams: { ...sound.engineParams, ...this.draftSettings },
      });
      const previewDeadlineMs = availability === 'notOwned' ? this.startPreviewTimeout() : null;
      this.store.setState({ status: 'ready', previewDeadlineMs });
      if (availability === 'available' && !draftSettings) {
        await storedSelection.update({ soundId: item.id });
      }
    } catch (error) {
      if (generation === this.generation) {
        this.store.setState({ status: isOfflineError(error) ? 'offline' : 'failed' });
        if (!this.store.getState().playing) {
          await this.playFallbackSound();
        }
      }
    }
  }

  /** Applies the editor's settings, including to held notes. */
  updateDraft(settings: SoundSettings): void {
    if (this.draftSettings) {
      this.draftSettings = settings;
      if (this.store.getState().status === 'ready') {
        this.dependencies.midiRouter.updateSettings(settings);
      }
    }
  }

  /** Returns to the selection from before the draft, unless another has been made since. */
  async discardDraft(): Promise<void> {
    if (this.draftSettings) {
      await this.restoreSelection();
    }
  }

  /** Selects the last sound that was available, or else the default sound. */
  private async restoreSelection(): Promise<void> {
    const item = this.findStoredSound() ?? this.findDefaultSound();
    if (item) {
      await this.selectSound(item);
    }
  }

  private playSound(item: SoundOrPreset | null, sound: PlayableSound | null): void {
    this.cancelPreviewTimeout?.();
    this.dependencies.midiRouter.selectSound(sound);
    this.store.setState({ playing: item, previewDeadlineMs: null });
  }

  private startPreviewTimeout(): number {
    const { timer } = this.dependencies;
    this.cancelPreviewTimeout = timer.setTimeout(() => this.endPreview(), LOCKED_PREVIEW_MS);
    return timer.getTimeMs() + LOCKED_PREVIEW_MS;
  }

  private async endPreview(): Promise<void> {
    const { midiRouter, performanceGate } = this.dependencies;
    // A held note would outlast the preview. In Live Mode the sounding notes are the performance.
    if (!performanceGate.store.getState().isLive) {
      midiRouter.silenceAll();
    }
    if (this.store.getState().status === 'ready') {
      this.store.setState({ status: 'previewEnded' });
    }
    this.playSound(null, null);
    await this.playFallbackSound();
  }

  /** Keeps the instrument playable while the selected sound is not. */
  private async playFallbackSound(): Promise<void> {
    for (const item of [this.findStoredSound(), this.findDefaultSound()]) {
      const sound =
        item && (await this.dependencies.soundLoader.loadPlayableSound(item).catch(() => null));
      if (item && sound && !this.store.getState().playing) {
        this.playSound(item, sound);
      }
    }
  }

  private revalidateSelection(): void {
    if (this.dependencies.presetStore.getState().status === 'loading') {
      return;
    }
    this.revalidateFallbackSound();
    const { selected, playing } = this.store.getState();
    const current = selected && this.findSound(selected.id);
    const availability = current && this.getAvailability(current);
    if (!current || (this.selectedAvailability === 'available' && availability !== 'available')) {
      void this.restoreSelection();
    } else if (availability !== this.selectedAvailability) {
      void this.selectSound(current, this.draftSettings);
    } else if (isPreset(current) && isPreset(selected) && current !== selected) {
      if (areSettingsEqual(current, selected)) {
        this.store.setState({
          selected: current,
          playing: playing?.id === current.id ? current : playing,
        });
      } else {
        void this.selectSound(current);
      }
    }
  }

  /** The sound that plays instead of the selected one can also be deleted, locked or signed out. */
  private revalidateFallbackSound(): void {
    const { selected, playing, previewDeadlineMs } = this.store.getState();
    const isFallback = playing && playing.id !== selected?.id && previewDeadlineMs === null;
    if (isFallback && !this.findAvailableSound(playing.id)) {
      this.playSound(null, null);
      void this.playFallbackSound();
    }
  }

  private getAvailability(item: SoundOrPreset): Availability {
    return resolveSound(this.dependencies.inventory.getState(), item).availability;
  }

  private findSound(id: string): SoundOrPreset | undefined {
    const { presetStore, inventory } = this.dependencies;
    return presetStore.getState().documents.get(id) ?? inventory.getState().sounds.get(id);
  }

  private findAvailableSound(id: string): SoundOrPreset | undefined {
    const item = this.findSound(id);
    return item && this.getAvailability(item) === 'available' ? item : undefined;
  }

  private findStoredSound(): SoundOrPreset | undefined {
    const { soundId } = this.dependencies.storedSelection.store.getState();
    return soundId === null ? undefined : this.findAvailableSound(soundId);
  }

  /** The catalogue's order is curated, and the bundled sounds come first. */
  private findDefaultSound(): SoundOrPreset | undefined {
    const sounds = [...this.dependencies.inventory.getState().sounds.values()];
    const isPlayable = (sound: SoundOrPreset): boolean =>
      this.getAvailability(sound) === 'available';
    return (
      sounds.find(sound => sound.category === 'keys' && !sound.withdrawn && isPlayable(sound)) ??
      sounds.find(isPlayable)
    );
  }
}
