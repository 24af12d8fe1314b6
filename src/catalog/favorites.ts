import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import { loadStoredState } from '../settings/storedState';

const favoritesSchema = z.object({ favoriteIds: z.array(z.string()).catch([]) });

/** The ids of favourite sounds and presets. They stay on this phone. */
export interface Favorites {
  readonly store: StoreApi<z.infer<typeof favoritesSchema>>;
  toggleFavorite(id: string): Promise<void>;
}

export async function loadFavorites(storage: KeyValueStorage): Promise<Favorites> {
  const { store, update } = await loadStoredState(storage, 'favorites', favoritesSchema);
  return {
    store,
    toggleFavorite(id) {
      const { favoriteIds } = store.getState();
      return update({
        favoriteIds: favoriteIds.includes(id)
          ? favoriteIds.filter(favoriteId => favoriteId !== id)
          : [...favoriteIds, id],
      });
    },
  };
}
