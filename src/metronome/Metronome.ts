import { createStore } from 'zustand/vanilla';
import type { AudioEngine } from '../audio/AudioEngine';
import type { MidiRouter } from '../midiRouting/MidiRouter';
import type { SettingsService } from '../settings/appSettings';
import { ClickScheduler } from './ClickScheduler';
import { createTapTempo } from './tapTempo';

export interface MetronomeState {
  readonly isRunning: boolean;
  /** Why the metronome is stopped, when the user did not stop it. */
  readonly failure: 'interrupted' | 'audioUnavailable' | null;
}

interface MetronomeDependencies {
  readonly audioEngine: AudioEngine;
  readonly midiRouter: Pick<MidiRouter, 'setTempo'>;
  readonly settings: SettingsService;
}

/** Plays the click with the tempo, bar and volume in AppSettings, and gives the arpeggiator its beat. */
export class Metronome {
  readonly store = createStore<MetronomeState>(() => ({ isRunning: false, failure: null }));
  private readonly recordTap = createTapTempo();
  private readonly subscriptions: (() => void)[];
  private scheduler: ClickScheduler | null = null;
  private runCleanups: (() => void)[] = [];

  constructor(private readonly dependencies: MetronomeDependencies) {
    const { audioEngine, settings } = dependencies;
    this.subscriptions = [
      audioEngine.subscribeToInterruption(() => {
        if (this.store.getState().isRunning) {
          this.endRun('interrupted');
        }
      }),
      settings.store.subscribe((current, previous) => {
        if (!this.scheduler && current.metronomeBpm !== previous.metronomeBpm) {
          this.publishStoppedTempo();
        }
      }),
    ];
    this.publishStoppedTempo();
  }

  /** Never rejects: a failure is reported in the store. */
  async start(): Promise<void> {
    const { audioEngine } = this.dependencies;
    this.store.setState({ isRunning: true, failure: null });
    if (!audioEngine.isRunning()) {
      await audioEngine.start();
    }
    if (!this.store.getState().isRunning || this.scheduler) {
      return;
    }
    if (audioEngine.isRunning()) {
      this.beginRun();
    } else {
      this.endRun('audioUnavailable');
    }
  }

  stop(): void {
    this.endRun(null);
  }

  toggle(): void {
    if (this.store.getState().isRunning) {
      this.stop();
    } else {
      void this.start();
    }
  }

  tapTempo(timeMs: number): void {
    const metronomeBpm = this.recordTap(timeMs);
    if (metronomeBpm !== null) {
      void this.dependencies.settings.update({ metronomeBpm });
    }
  }

  /** Returns the beats since the start of the bar on the audio clock, or null while stopped. */
  getBarPosition(): number | null {
    return this.scheduler?.getBarPosition() ?? null;
  }

  dispose(): void {
    this.stop();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private beginRun(): void {
    const { audioEngine, midiRouter, settings } = this.dependencies;
    const scheduler = new ClickScheduler(
      audioEngine.context,
      audioEngine.input,
      settings.store.getState(),
      (bpm, beatTime) => midiRouter.setTempo(bpm, beatTime),
    );
    this.scheduler = scheduler;
    this.runCleanups = [
      audioEngine.clock.subscribe(() => scheduler.update(settings.store.getState())),
      () => scheduler.stop(),
      audioEngine.acquireBackgroundPlayback(),
    ];
  }

  private endRun(failure: MetronomeState['failure']): void {
    this.runCleanups.splice(0).forEach(cleanUp => cleanUp());
    this.scheduler = null;
    this.publishStoppedTempo();
    this.store.setState({ isRunning: false, failure });
  }

  private publishStoppedTempo(): void {
    const { midiRouter, settings } = this.dependencies;
    midiRouter.setTempo(settings.store.getState().metronomeBpm, null);
  }
}
