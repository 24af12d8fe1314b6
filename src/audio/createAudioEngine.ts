import { createStore } from 'zustand/vanilla';
import type { AudioPlatform, SessionCategory } from '../platform/audio';
import { createListenerSet } from '../utilities/listenerSet';
import { createTaskQueue } from '../utilities/taskQueue';
import type { AudioEngine, AudioEngineState } from './AudioEngine';
import { createMasterBus } from './masterBus';

export function createAudioEngine(platform: AudioPlatform): AudioEngine {
  const { session } = platform;
  const context = platform.createContext();
  const masterBus = createMasterBus(context);
  const tickListeners = createListenerSet();
  const interruptionListeners = createListenerSet();
  const store = createStore<AudioEngineState>(() => ({
    status: 'starting',
    outputRoute: session.getOutputRoute(),
  }));
  // Session and context calls are asynchronous, and must not overlap.
  const enqueue = createTaskQueue();
  const backgroundLeases = new Set<object>();
  let category: SessionCategory = 'playback';
  let stopClock: (() => void) | null = null;
  let stopCount = 0;
  let isForeground = true;
  let isDisposed = false;

  function isRunning(): boolean {
    return !isDisposed && store.getState().status === 'running';
  }

  /** Queues a call whose failure leaves nothing to recover. */
  function enqueueBestEffort(task: () => Promise<void>): void {
    enqueue(task).catch(error => console.warn('Audio session call failed:', error));
  }

  async function resumeOutput(): Promise<void> {
    const initialStopCount = stopCount;
    await session.activate(category);
    await context.resume();
    if (stopCount !== initialStopCount || isRunning()) {
      return;
    }
    if (stopClock) {
      masterBus.unmute();
    } else {
      masterBus.start();
      stopClock = platform.startClock(context, tickListeners.emit);
    }
    store.setState({ status: 'running', outputRoute: session.getOutputRoute() });
  }

  async function start(): Promise<void> {
    const initialStopCount = stopCount;
    try {
      await enqueue(async () => {
        if (!isDisposed && stopCount === initialStopCount) {
          await resumeOutput();
        }
      });
    } catch {
      if (store.getState().status !== 'interrupted') {
        stopOutput('failed');
      }
    }
  }

  function stopOutput(status: 'interrupted' | 'suspended' | 'failed'): void {
    if (isRunning()) {
      interruptionListeners.emit();
      masterBus.mute();
    }
    stopCount++;
    store.setState({ status });
    enqueueBestEffort(async () => {
      await context.suspend();
      // An interrupted session stays registered, so that it hears when the interruption ends.
      if (status === 'suspended') {
        await session.deactivate();
      }
    });
  }

  function isOutputNeeded(): boolean {
    return isForeground || backgroundLeases.size > 0;
  }

  function updateOutput(): void {
    if (isDisposed) {
      return;
    }
    if (!isOutputNeeded()) {
      stopOutput('suspended');
    } else if (!isRunning()) {
      void start();
    }
  }

  function applyBackgroundLeases(): void {
    enqueueBestEffort(() => session.setBackgroundPlayback(backgroundLeases.size > 0));
    if (!isForeground) {
      updateOutput();
    }
  }

  const subscriptions = [
    session.subscribeToOutputRoute(outputRoute => store.setState({ outputRoute })),
    session.subscribeToInterruption(phase => {
      if (phase === 'began') {
        stopOutput('interrupted');
      } else {
        updateOutput();
      }
    }),
  ];

  return {
    store,
    context,
    clock: { subscribe: tickListeners.subscribe },
    input: masterBus.input,
    isRunning,
    start,
    subscribeToInterruption: interruptionListeners.subscribe,
    readOutputLevel: () => (isRunning() ? masterBus.readPeak() : 0),
    acquireBackgroundPlayback() {
      const lease = {};
      backgroundLeases.add(lease);
      applyBackgroundLeases();
      return () => {
        if (backgroundLeases.delete(lease)) {
          applyBackgroundLeases();
        }
      };
    },
    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      // Android refuses to start the foreground service from the background, so repeat the request.
      if (isForeground && backgroundLeases.size > 0) {
        applyBackgroundLeases();
      }
      // Leaving the app during a call must not take the audio focus back.
      if (isForeground || !isOutputNeeded()) {
        updateOutput();
      }
    },
    async setRecordingEnabled(isEnabled) {
      category = isEnabled ? 'playAndRecord' : 'playback';
      await enqueue(async () => {
        if (isRunning()) {
          await resumeOutput();
        }
      });
    },
    async dispose() {
      if (isDisposed) {
        return;
      }
      isDisposed = true;
      stopCount++;
      subscriptions.forEach(unsubscribe => unsubscribe());
      backgroundLeases.clear();
      await enqueue(async () => {
        stopClock?.();
        await context.close();
        await session.setBackgroundPlayback(false);
        await session.deactivate();
      });
    },
  };
}
