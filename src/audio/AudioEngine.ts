import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { StoreApi } from 'zustand/vanilla';
import type { AudioClock, OutputRoute } from '../platform/audio';

export interface AudioEngineState {
  /** `suspended`: the app is in the background and nothing holds background playback. */
  readonly status: 'starting' | 'running' | 'interrupted' | 'suspended' | 'failed';
  readonly outputRoute: OutputRoute;
}

/** Owns the audio context, the audio session and the master output with its limiter. */
export interface AudioEngine {
  readonly store: StoreApi<AudioEngineState>;
  readonly context: AudioContext;
  readonly clock: AudioClock;
  /** The master bus, before the limiter. */
  readonly input: AudioNode;
  /** Graph operations and MIDI input are allowed only while this is true. */
  isRunning(): boolean;
  /** Activates the session and resumes the context. A failure sets `status` and does not reject. */
  start(): Promise<void>;
  /** `listener` runs when an interruption or suspension begins, while the graph can still be changed. */
  subscribeToInterruption(listener: () => void): () => void;
  /** Returns the recent output peak, from 0 to 1. */
  readOutputLevel(): number;
  /** Keeps playback alive with the screen locked until the returned function is called. */
  acquireBackgroundPlayback(): () => void;
  /** A return to the foreground also recovers from an interruption that never reported its end. */
  setForeground(isForeground: boolean): void;
  /** Switches the audio session to or from the category that allows microphone input. */
  setRecordingEnabled(isEnabled: boolean): Promise<void>;
  dispose(): Promise<void>;
}

/** What a node or parameter needs to schedule changes. */
export type AudioTiming = Pick<AudioEngine, 'context' | 'clock'>;
