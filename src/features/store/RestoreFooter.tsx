import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageFooter } from '../../components';
import type { RestoreStatus } from '../../purchases/PurchaseService';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useSignInGuard } from './useSignInGuard';

const STATUS_MESSAGES: Partial<Record<RestoreStatus, string>> = {
  restored: 'Your packs are unlocked.',
  nothingToRestore:
    'Nothing to restore. Check that this phone uses the store account you bought with.',
  rateLimited: 'Too many restores for now. Try again tomorrow.',
  offline: "You're offline. Connect, then try again.",
  failed: 'Restoring did not finish. Try again.',
};

export function RestoreFooter(): ReactElement {
  const { purchaseService } = useRuntime();
  const status = useStore(purchaseService.store, state => state.restoreStatus);
  // The outcome of a restore is shown until the user leaves the Store.
  const [hasRequestedRestore, setHasRequestedRestore] = useState(status === 'restoring');
  const runWhenSignedIn = useSignInGuard();

  function restorePurchases(): void {
    setHasRequestedRestore(true);
    runWhenSignedIn(() => purchaseService.restorePurchases());
  }

  return (
    <PageFooter
      primaryAction={{
        label: 'Restore purchases',
        onPress: restorePurchases,
      }}
      isBusy={status === 'restoring'}
      message={hasRequestedRestore ? STATUS_MESSAGES[status] : null}
    />
  );
}
