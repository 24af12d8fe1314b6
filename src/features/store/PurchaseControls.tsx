import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { SoundPack } from '../../catalog/catalogTypes';
import { AppText, formatByteCount, Spinner, TextAction } from '../../components';
import type { PurchaseStatus } from '../../purchases/PurchaseService';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PackStatusRow } from '../packs/PackStatusRow';
import { useSignInGuard } from './useSignInGuard';

const STATUS_MESSAGES: Partial<Record<PurchaseStatus, string>> = {
  pending: 'Waiting for approval or payment. The pack unlocks by itself.',
  cancelled: 'Purchase cancelled. You were not charged.',
  offline: "You're offline. You were not charged.",
  failed: 'The purchase did not go through. Try again.',
  unconfirmed:
    'Paid, but not confirmed yet. The pack unlocks by itself, and you will not be charged again.',
  rateLimited: 'Too many tries for now. Your purchase is safe: try again later.',
  invalid: 'The store’s receipt could not be confirmed. Try again later.',
  refunded: 'This purchase was refunded.',
  ownedByAnotherAccount:
    'Another Versine account has this purchase. Restore purchases, in the Store, moves it here.',
};

interface PurchaseProps {
  pack: SoundPack;
  productId: string;
}

function PurchaseRow({
  pack,
  productId,
  status,
}: PurchaseProps & { status?: PurchaseStatus }): ReactElement {
  const { purchaseService, storePrices } = useRuntime();
  const { prices, status: priceStatus } = useStore(storePrices.store);
  const runWhenSignedIn = useSignInGuard();
  const price = prices.get(productId);
  const size = pack.sizeBytes > 0 ? formatByteCount(pack.sizeBytes) : 'No download';

  if (status === 'buying' || status === 'verifying') {
    return (
      <PackStatusRow label={status === 'buying' ? 'Opening the store' : 'Verifying'}>
        <Spinner />
      </PackStatusRow>
    );
  }
  if (status === 'unconfirmed' || status === 'invalid') {
    return (
      <PackStatusRow label={size}>
        <TextAction
          label="Retry"
          aria-label={`Retry confirming ${pack.name}`}
          onPress={() => runWhenSignedIn(purchaseService.reconcilePurchases)}
          style={styles.retryAction}
        />
      </PackStatusRow>
    );
  }
  if (price === undefined) {
    return (
      <PackStatusRow label={size}>
        {priceStatus === 'loading' ? (
          <Spinner />
        ) : (
          <AppText variant="label" tone="secondary">
            {priceStatus === 'ready' ? 'Not on sale' : 'Locked'}
          </AppText>
        )}
      </PackStatusRow>
    );
  }
  return (
    <PackStatusRow label={size}>
      <TextAction
        variant="subheading"
        label={`Buy ${price}`}
        aria-label={`Buy ${pack.name} for ${price}`}
        onPress={() => runWhenSignedIn(() => purchaseService.buyPack(pack.id, productId))}
      />
    </PackStatusRow>
  );
}

/** The price of a pack that is not owned, and the state of its purchase. */
export function PurchaseControls({ pack, productId }: PurchaseProps): ReactElement {
  const status = useStore(useRuntime().purchaseService.store, state =>
    state.purchaseStatuses.get(productId),
  );
  const message = status && STATUS_MESSAGES[status];
  return (
    <>
      <PurchaseRow pack={pack} productId={productId} status={status} />
      {message && <AppText role="alert">{message}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({ retryAction: { alignItems: 'flex-end' } });
