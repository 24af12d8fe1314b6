import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { usePriceLoading } from './usePriceLoading';

const NOTICES = {
  offline: {
    title: "You're offline",
    message: 'Packs on this phone still play. Connect to buy or download more.',
  },
  failed: { title: 'The store did not answer', message: 'Prices could not be loaded.' },
};

/** Loads the prices while it is mounted, and shows a failure with a retry. */
export function PriceNotice(): ReactElement | null {
  const { catalog, storePrices } = useRuntime();
  const status = useStore(storePrices.store, state => state.status);
  const loadPrices = usePriceLoading();
  if (status !== 'offline' && status !== 'failed') {
    return null;
  }

  function retryLoading(): void {
    loadPrices();
    void catalog.refresh();
  }

  return <Banner {...NOTICES[status]} action={{ label: 'Retry', onPress: retryLoading }} />;
}
