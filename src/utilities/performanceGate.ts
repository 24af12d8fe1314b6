import { createStore, type StoreApi } from 'zustand/vanilla';
import { waitUntil } from './waitUntil';

/** Holds back sync, catalogue refresh, dialogs and entitlement changes while Live Mode is open. */
export interface PerformanceGate {
  readonly store: StoreApi<{ isLive: boolean }>;
  setLive(isLive: boolean): void;
  /** Resolves at once outside Live Mode, and otherwise when it closes. */
  waitUntilIdle(): Promise<void>;
}

export function createPerformanceGate(): PerformanceGate {
  const store = createStore(() => ({ isLive: false }));
  return {
    store,
    setLive: isLive => store.setState({ isLive }),
    waitUntilIdle: () => waitUntil(store, state => !state.isLive),
  };
}
