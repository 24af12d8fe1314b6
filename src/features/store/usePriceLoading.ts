import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Loads every pack's price on mount and when the network changes. Returns a function that retries. */
export function usePriceLoading(): () => void {
  const { catalog, platform, storePrices } = useRuntime();
  const packs = useStore(catalog.store, state => state.packs);
  const loadPrices = useCallback(() => {
    void storePrices.loadPrices([...packs.values()].flatMap(pack => pack.productId ?? []));
  }, [packs, storePrices]);
  useEffect(() => {
    loadPrices();
    return platform.network.subscribe(loadPrices);
  }, [loadPrices, platform]);
  return loadPrices;
}
