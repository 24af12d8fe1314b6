import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useIsFavorite(id: string): boolean {
  return useStore(useRuntime().favorites.store, state => state.favoriteIds.includes(id));
}
