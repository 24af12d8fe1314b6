import type { AudioContext } from 'react-native-audio-api';

export const OUTPUT_ROUTES = ['speaker', 'wired', 'bluetooth', 'other'] as const;
export const CLOCK_INTERVAL_SECONDS = 0.025;

export type OutputRoute = (typeof OUTPUT_ROUTES)[number];
export type SessionCategory = 'playback' | 'playAndRecord';
export type InterruptionPhase = 'began' | 'ended';

/** A tick about every 25 ms of rendered audio. It keeps running with the screen locked. */
export interface AudioClock {
  subscribe(listener: () => void): () => void;
}

/** The operating system's side of playback. */
export interface AudioSession {
  /** Rejects when the system refuses, as during a phone call. */
  activate(category: SessionCategory): Promise<void>;
  deactivate(): Promise<void>;
  /** Android may never report `ended`. */
  subscribeToInterruption(listener: (phase: InterruptionPhase) => void): () => void;
  getOutputRoute(): OutputRoute;
  subscribeToOutputRoute(listener: (route: OutputRoute) => void): () => void;
  setBackgroundPlayback(isEnabled: boolean): Promise<void>;
}

export interface AudioPlatform {
  readonly session: AudioSession;
  /** Returns a suspended context. */
  createContext(): AudioContext;
  /** Calls `onTick` every CLOCK_INTERVAL_SECONDS while `context` runs. Returns a stop function. */
  startClock(context: AudioContext, onTick: () => void): () => void;
}
