import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { MidiRouter, QuickControls } from '../midiRouting/MidiRouter';
import type { Haptics } from '../platform/haptics';
import type { KeepAwake } from '../platform/keepAwake';
import type { Timer } from '../platform/timer';
import type { SettingsService } from '../settings/appSettings';
import type { StoredState } from '../settings/storedState';
import type { LiveSetup } from '../setups/liveSetup';
import type { PerformanceGate } from '../utilities/performanceGate';
import { runStepsInSlices } from '../utilities/steps';
import { loadSetupSlots, type LoadedSlot, type SlotLoaderDependencies } from './loadSetupSlots';
import { QUICK_CONTROL_NAMES, type QuickControlName } from './quickControls';

/** The store follows the router at this interval, outside the note path. */
const PUBLISH_INTERVAL_MS = 16;

/** Stored while Live Mode is open, so it is present at launch only if the app was killed. */
export const storedResumeSchema = z.object({
  resumePoint: z.object({ setupId: z.string(), slotIndex: z.int() }).nullable().catch(null),
});

export type StoredResume = z.infer<typeof storedResumeSchema>;

export interface LiveSessionState {
  /** `unplayable` is a setup with no sound that can be played. */
  readonly status: 'closed' | 'loading' | 'ready' | 'unplayable';
  readonly setupName: string;
  /** 0 to 1. */
  readonly loadProgress: number;
  readonly slots: readonly LoadedSlot[];
  readonly activeIndex: number;
  readonly quickControls: Partial<QuickControls>;
}

const CLOSED_STATE: LiveSessionState = {
  status: 'closed',
  setupName: '',
  loadProgress: 0,
  slots: [],
  activeIndex: 0,
  quickControls: {},
};

export interface LiveSessionDependencies extends SlotLoaderDependencies {
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  readonly midiRouter: MidiRouter;
  readonly performanceGate: PerformanceGate;
  readonly settings: SettingsService;
  readonly storedResume: StoredState<StoredResume>;
  readonly timer: Timer;
}

/** One stay in Live Mode. The router switches the audio; this store follows it for the screen. */
export class LiveSession {
  readonly store = createStore<LiveSessionState>(() => CLOSED_STATE);
  readonly resumeStore: StoredState<StoredResume>['store'];

  private setupId = '';
  private playableIndexes: number[] = [];
  /** Current within the note path, ahead of the store. */
  private activeIndex = 0;
  private lastPublishedControl: QuickControlName = 'volume';
  private openGeneration = 0;
  private cancelPublish: (() => void) | null = null;
  private unsubscribeFromRouter: (() => void) | null = null;

  constructor(private readonly dependencies: LiveSessionDependencies) {
    this.resumeStore = dependencies.storedResume.store;
  }

  /** Loads and prepares every slot, then starts on `slotIndex`, or on the first playable slot if that one is not. */
  async open(setup: LiveSetup, slotIndex = 0): Promise<void> {
    const { keepAwake, midiRouter, performanceGate, settings } = this.dependencies;
    this.stopPlayback();
    const generation = this.openGeneration;
    performanceGate.setLive(true);
    keepAwake.setEnabled(true);
    this.store.setState({ ...CLOSED_STATE, status: 'loading', setupName: setup.name });
    // Decoding fills the first half of the progress bar, and preparing the second.
    const reportProgress = (loadProgress: number): void => {
      if (generation === this.openGeneration) {
        this.store.setState({ loadProgress });
      }
    };

    const slots = await loadSetupSlots(this.dependencies, setup, fraction =>
      reportProgress(fraction / 2),
    );
    if (generation !== this.openGeneration) {
      return;
    }
    this.playableIndexes = slots.filter(slot => slot.slotSound).map(slot => slot.index);
    if (this.playableIndexes.length === 0) {
      this.store.setState({ status: 'unplayable', slots });
      return;
    }

    this.setupId = setup.id;
    this.activeIndex = this.playableIndexes.includes(slotIndex)
      ? slotIndex
      : this.playableIndexes[0];
    midiRouter.loadSlots(
      setup.slots.map((_, index) => slots.find(slot => slot.index === index)?.slotSound ?? null),
      this.activeIndex,
    );
    this.unsubscribeFromRouter = midiRouter.subscribeToSlotChange(index => {
      this.activeIndex = index;
      this.schedulePublish();
    });
    await runStepsInSlices(
      midiRouter.prepareSounds(fraction => reportProgress((1 + fraction) / 2)),
    );
    if (generation !== this.openGeneration) {
      return;
    }
    this.store.setState({
      status: 'ready',
      slots,
      activeIndex: this.activeIndex,
      quickControls: midiRouter.getQuickControls(),
    });
    this.storeResumePoint();
    void settings.update({ lastSetupId: setup.id });
  }

  close(): void {
    this.dispose();
    this.discardResumePoint();
  }

  /** Stops as a kill would: the resume point stays. */
  dispose(): void {
    this.stopPlayback();
    this.store.setState(CLOSED_STATE);
    this.dependencies.keepAwake.setEnabled(false);
    this.dependencies.performanceGate.setLive(false);
  }

  discardResumePoint(): void {
    void this.dependencies.storedResume.update({ resumePoint: null });
  }

  isPlaying(): boolean {
    return this.unsubscribeFromRouter !== null;
  }

  /** For a touch on a tile. The audio switches at once, and the screen follows in later tasks. */
  selectSlot(index: number): void {
    if (index !== this.activeIndex && this.playableIndexes.includes(index)) {
      this.dependencies.midiRouter.selectSlot(index);
      this.dependencies.haptics.triggerImpact();
    }
  }

  /** Selects the next (1) or previous (-1) playable slot, wrapping around. Safe in the note path. */
  stepSlot(direction: 1 | -1): void {
    const { length } = this.playableIndexes;
    const position = (this.playableIndexes.indexOf(this.activeIndex) + direction + length) % length;
    this.dependencies.midiRouter.selectSlot(this.playableIndexes[position]);
  }

  /** For a slider or a MIDI controller. Safe in the note path. */
  setQuickControl(name: QuickControlName, value: number): void {
    this.dependencies.midiRouter.setQuickControl(name, value);
    this.schedulePublish();
  }

  private schedulePublish(): void {
    this.cancelPublish ??= this.dependencies.timer.setTimeout(() => {
      this.cancelPublish = null;
      this.publishNextChange();
    }, PUBLISH_INTERVAL_MS);
  }

  /** Publishes one change a task, so that a note never waits for the tiles, the storage and the sliders together. */
  private publishNextChange(): void {
    const { activeIndex, quickControls } = this.store.getState();
    const currentControls = this.dependencies.midiRouter.getQuickControls();
    // Starting after the last published control keeps one moving knob from starving the others.
    const firstIndex = QUICK_CONTROL_NAMES.indexOf(this.lastPublishedControl) + 1;
    const changedName = [...QUICK_CONTROL_NAMES, ...QUICK_CONTROL_NAMES]
      .slice(firstIndex)
      .find(name => quickControls[name] !== currentControls[name]);

    if (activeIndex !== this.activeIndex) {
      this.store.setState({ activeIndex: this.activeIndex });
    } else if (this.resumeStore.getState().resumePoint?.slotIndex !== activeIndex) {
      this.storeResumePoint();
    } else if (changedName) {
      this.publishQuickControl(changedName);
    } else {
      return;
    }
    this.schedulePublish();
  }

  private publishQuickControl(name: QuickControlName): void {
    const value = this.dependencies.midiRouter.getQuickControls()[name];
    this.lastPublishedControl = name;
    this.store.setState(state => ({ quickControls: { ...state.quickControls, [name]: value } }));
  }

  private storeResumePoint(): void {
    const resumePoint = { setupId: this.setupId, slotIndex: this.activeIndex };
    void this.dependencies.storedResume.update({ resumePoint });
  }

  private stopPlayback(): void {
    this.openGeneration++;
    this.playableIndexes = [];
    this.cancelPublish?.();
    this.cancelPublish = null;
    if (this.unsubscribeFromRouter) {
      this.unsubscribeFromRouter();
      this.unsubscribeFromRouter = null;
      this.dependencies.midiRouter.unloadSlots();
    }
  }
}
