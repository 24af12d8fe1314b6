import type { ReactElement } from 'react';
import { PURCHASE_OUTCOMES, STORE_CONNECTIONS } from '../../standIns/FakeBilling';
import type { PreviewPlatform } from '../createPreviewPlatform';
import { Select } from './controls';

export function BillingControls({ platform }: { platform: PreviewPlatform }): ReactElement {
  const { apiBaseUrl, billing } = platform;
  return (
    <fieldset>
      <legend>App store</legend>
      <Select
        label="Purchases"
        options={PURCHASE_OUTCOMES}
        onChange={outcome => (billing.purchaseOutcome = outcome)}
      />
      <Select
        label="Connection"
        options={STORE_CONNECTIONS}
        onChange={connection => (billing.connection = connection)}
      />
      <button onClick={() => billing.approvePendingPurchases()}>Approve pending</button>
      <button onClick={() => billing.refundPurchases(apiBaseUrl)}>Refund all</button>
    </fieldset>
  );
}
