import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import { createCoalescedTask } from '../utilities/coalescedTask';
import { parseJson } from '../utilities/parseJson';

export interface StoredState<State> {
  readonly store: StoreApi<State>;
  /** Updates the store at once. The promise resolves when the write has been attempted. */
  update(changes: Partial<State>): Promise<void>;
}

/**
 * Loads a small JSON object of preferences. Each field of `schema` needs `.catch(defaultValue)`,
 * so that a missing or corrupt value affects no other field.
 */
export async function loadStoredState<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoredState<State>> {
  const storedText = await storage.getItem(key);
  const initialState = schema.safeParse(parseJson(storedText ?? '{}')).data ?? schema.parse({});
  const store = createStore<State>(() => initialState);
  const requestWrite = createCoalescedTask(() =>
    storage
      .setItem(key, JSON.stringify(store.getState()))
      // The value stays in effect in memory, and the next update writes the whole object again.
      .catch(error => console.warn(`Writing the stored state "${key}" failed`, error)),
  );
  return {
    store,
    update(changes) {
      store.setState(changes);
      return requestWrite();
    },
  };
}
