import type {
  AudioSession,
  InterruptionPhase,
  OutputRoute,
  SessionCategory,
} from '../../src/platform/audio';
import { createListenerSet } from '../../src/utilities/listenerSet';

export interface SimulatedAudioSession extends AudioSession {
  /** Null while the session is inactive. */
  readonly category: SessionCategory | null;
  readonly isBackgroundPlaybackEnabled: boolean;
  /** Starts a phone call. `activate` rejects until it ends. */
  beginInterruption(): void;
  /** With `isReported` false the app gets no event, as can happen on Android. */
  endInterruption(options?: { isReported: boolean }): void;
  setOutputRoute(route: OutputRoute): void;
}

export function createSimulatedAudioSession(): SimulatedAudioSession {
  const interruptionListeners = createListenerSet<InterruptionPhase>();
  const routeListeners = createListenerSet<OutputRoute>();
  let category: SessionCategory | null = null;
  let outputRoute: OutputRoute = 'speaker';
  let isInterrupted = false;
  let isBackgroundPlaybackEnabled = false;

  return {
    get category() {
      return category;
    },
    get isBackgroundPlaybackEnabled() {
      return isBackgroundPlaybackEnabled;
    },
    async activate(requestedCategory) {
      if (isInterrupted) {
        throw new Error('The audio session cannot be activated during an interruption');
      }
      category = requestedCategory;
    },
    async deactivate() {
      category = null;
    },
    async setBackgroundPlayback(isEnabled) {
      isBackgroundPlaybackEnabled = isEnabled;
    },
    subscribeToInterruption: interruptionListeners.subscribe,
    subscribeToOutputRoute: routeListeners.subscribe,
    getOutputRoute: () => outputRoute,
    beginInterruption() {
      isInterrupted = true;
      category = null;
      interruptionListeners.emit('began');
    },
    endInterruption({ isReported } = { isReported: true }) {
      isInterrupted = false;
      if (isReported) {
        interruptionListeners.emit('ended');
      }
    },
    setOutputRoute(route) {
      outputRoute = route;
      routeListeners.emit(route);
    },
  };
}
