import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle } from '../../src/platform/appLifecycle';

export interface SimulatedLifecycle extends AppLifecycle {
  readonly store: StoreApi<{ isInForeground: boolean }>;
  setInForeground(isInForeground: boolean): void;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const store = createStore(() => ({ isInForeground: true }));
  return {
    store,
    isInForeground: () => store.getState().isInForeground,
    setInForeground: isInForeground => store.setState({ isInForeground }),
    subscribe: listener => store.subscribe(state => listener(state.isInForeground)),
  };
}
