import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/platform/network';

export interface SimulatedNetwork extends NetworkMonitor {
  readonly store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createSimulatedNetwork(isInitiallyOnline = true): SimulatedNetwork {
  const store = createStore(() => ({ isOnline: isInitiallyOnline }));
  return {
    store,
    isOnline: () => store.getState().isOnline,
    setOnline: isOnline => store.setState({ isOnline }),
    subscribe: listener => store.subscribe(state => listener(state.isOnline)),
  };
}
