import { createStore } from 'zustand/vanilla';
import type { AudioEngine } from '../audio/AudioEngine';
import type { Platform } from '../platform/Platform';
import type { SettingsService } from '../settings/appSettings';
import { createCoalescedTask } from '../utilities/coalescedTask';
import { FRAME_INTERVAL_SECONDS, PitchDetector } from './PitchDetector';
import { createReading, type TunerReading } from './tunerReading';

const HISTORY_SECONDS = 5;
const HISTORY_LENGTH = Math.round(HISTORY_SECONDS / FRAME_INTERVAL_SECONDS);
const EMPTY_HISTORY: readonly (TunerReading | null)[] = new Array(HISTORY_LENGTH).fill(null);

export type TunerStatus =
  | 'stopped'
  | 'listening'
  | 'permissionRequired'
  | 'permissionDenied'
  | 'interrupted'
  | 'failed';

export interface TunerState {
  readonly status: TunerStatus;
  /** Null for silence or no clear pitch. */
  readonly reading: TunerReading | null;
  /** One reading a frame, oldest first. */
  readonly history: readonly (TunerReading | null)[];
}

interface TunerDependencies {
  readonly audioEngine: Pick<AudioEngine, 'store' | 'start' | 'setRecordingEnabled'>;
  readonly platform: Pick<
    Platform,
    'haptics' | 'keepAwake' | 'lifecycle' | 'microphone' | 'permissions'
  >;
  readonly settings: SettingsService;
}

/** Holds the microphone only while the tuner is visible and the app is in the foreground. */
export class Tuner {
  readonly store = createStore<TunerState>(() => ({
    status: 'stopped',
    reading: null,
    history: EMPTY_HISTORY,
  }));
  private readonly requestUpdate = createCoalescedTask(() => this.updateInput());
  private readonly subscriptions: (() => void)[];
  private isVisible = false;
  private isInputOpen = false;
  private hasInputFailed = false;
  private detector: PitchDetector | null = null;
  private lastInTuneNote: number | null = null;

  constructor(private readonly dependencies: TunerDependencies) {
    const { audioEngine, platform } = dependencies;
    this.subscriptions = [
      platform.lifecycle.subscribe(() => this.requestUpdate()),
      audioEngine.store.subscribe(() => this.requestUpdate()),
    ];
  }

  setVisible(isVisible: boolean): Promise<void> {
    this.isVisible = isVisible;
    return this.requestUpdate();
  }

  async requestPermission(): Promise<void> {
    const status = await this.dependencies.platform.permissions.requestPermission('microphone');
    await this.requestUpdate();
    // On Android, only a request reveals that the refusal is permanent.
    if (status === 'denied' && this.store.getState().status === 'permissionRequired') {
      this.store.setState({ status: 'permissionDenied' });
    }
  }

  /** Tries the microphone again after a failure or an interruption. */
  async retry(): Promise<void> {
    this.hasInputFailed = false;
    await this.dependencies.audioEngine.start();
    await this.requestUpdate();
  }

  dispose(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    return this.setVisible(false);
  }

  private async updateInput(): Promise<void> {
    let status: TunerStatus;
    try {
      status = await this.getRequiredStatus();
      if (status === 'listening') {
        await this.openInput();
      }
    } catch (error) {
      this.recordFailure(error);
      status = 'failed';
    }
    this.store.setState({ status });
    if (status !== 'listening') {
      await this.closeInput().catch(error => this.recordFailure(error));
    }
  }

  private async getRequiredStatus(): Promise<TunerStatus> {
    const { audioEngine, platform } = this.dependencies;
    if (!this.isVisible || !platform.lifecycle.isInForeground()) {
      this.hasInputFailed = false;
      return 'stopped';
    }
    const permission = await platform.permissions.checkPermission('microphone');
    if (permission !== 'granted') {
      return permission === 'denied' ? 'permissionDenied' : 'permissionRequired';
    }
    if (audioEngine.store.getState().status === 'interrupted') {
      return 'interrupted';
    }
    return this.hasInputFailed ? 'failed' : 'listening';
  }

  private async openInput(): Promise<void> {
    if (this.isInputOpen) {
      return;
    }
    const { audioEngine, platform } = this.dependencies;
    this.isInputOpen = true;
    platform.keepAwake.setEnabled(true);
    await audioEngine.setRecordingEnabled(true);
    await platform.microphone.start({
      onSamples: (samples, sampleRate) => this.processSamples(samples, sampleRate),
      onError: error => {
        this.recordFailure(error);
        void this.requestUpdate();
      },
    });
  }

  private async closeInput(): Promise<void> {
    if (!this.isInputOpen) {
      return;
    }
    const { audioEngine, platform } = this.dependencies;
    this.isInputOpen = false;
    platform.keepAwake.setEnabled(false);
    try {
      await platform.microphone.stop();
    } finally {
      this.detector = null;
      this.store.setState({ reading: null, history: EMPTY_HISTORY });
      await audioEngine.setRecordingEnabled(false);
    }
  }

  private recordFailure(error: unknown): void {
    console.warn('Microphone input failed', error);
    this.hasInputFailed = true;
  }

  private processSamples(samples: Float32Array, sampleRate: number): void {
    if (this.detector?.sampleRate !== sampleRate) {
      this.detector = new PitchDetector(sampleRate, frequencyHz => this.publishFrame(frequencyHz));
    }
    this.detector.processSamples(samples);
  }

  private publishFrame(frequencyHz: number | null): void {
    const { platform, settings } = this.dependencies;
    const { reading: previous, history } = this.store.getState();
    const { a4Hz } = settings.store.getState();
    const reading = frequencyHz === null ? null : createReading(frequencyHz, a4Hz, previous);
    if (reading !== null || history.some(Boolean)) {
      this.store.setState({ reading, history: [...history.slice(1), reading] });
    }

    // Once a note, so that vibrato around the pitch does not buzz the phone.
    if (reading?.note !== this.lastInTuneNote) {
      this.lastInTuneNote = reading?.isInTune ? reading.note : null;
      if (reading?.isInTune) {
        platform.haptics.triggerImpact();
      }
    }
  }
}
