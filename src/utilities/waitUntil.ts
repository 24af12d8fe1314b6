import type { StoreApi } from 'zustand/vanilla';

/** Resolves when the state of `store` satisfies `predicate`, at once if it already does. */
export async function waitUntil<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  while (!predicate(store.getState())) {
    await new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
