import { createStore, type StoreApi } from 'zustand/vanilla';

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
    async waitUntilIdle() {
      while (store.getState().isLive) {
        await new Promise<void>(resolve => {
          const unsubscribe = store.subscribe(() => {
            unsubscribe();
            resolve();
          });
        });
      }
    },
  };
}
