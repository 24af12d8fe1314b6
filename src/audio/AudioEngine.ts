import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { StoreApi } from 'zustand/vanilla';
import type { AudioClock, OutputRoute } from '../platform/audio';

export interface AudioEngineState {
  readonly status: 'starting' | 'running' | 'interrupted' | 'failed';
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
  /** Activates the session and resumes the context. Also retries after a failure or interruption. */
  start(): Promise<void>;
  /** `listener` runs when an interruption begins, while the graph can still be changed. */
  subscribeToInterruption(listener: () => void): () => void;
  /** Returns the recent output peak, from 0 to 1. */
  readOutputLevel(): number;
  /** Keeps playback alive with the screen locked until the returned function is called. */
  acquireBackgroundPlayback(): () => void;
  /** Switches the audio session to or from the category that allows microphone input. */
  setRecordingEnabled(isEnabled: boolean): Promise<void>;
  dispose(): Promise<void>;
}
