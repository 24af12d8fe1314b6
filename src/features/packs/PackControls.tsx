import type { ReactElement } from 'react';
import type { SoundPack } from '../../catalog/catalogTypes';
import { AppText } from '../../components';
import { PurchaseControls } from '../store/PurchaseControls';
import { DownloadControls, FAILURE_MESSAGES, RemovePackAction } from './DownloadControls';
import { useDownloadStatus, useIsPackOwned } from './packHooks';
import { PackStatusRow } from './PackStatusRow';

/** What can be done with a pack, in the Store and on its page. */
export function PackControls({ pack }: { pack: SoundPack }): ReactElement {
  const isOwned = useIsPackOwned(pack);
  const status = useDownloadStatus(pack);
  if (isOwned) {
    return <DownloadControls pack={pack} />;
  }
  return (
    <>
      {pack.productId !== null && !pack.withdrawn ? (
        <PurchaseControls pack={pack} productId={pack.productId} />
      ) : (
        <PackStatusRow label="No longer on sale" />
      )}
      {status.state === 'failed' && status.failure === 'forbidden' && (
        <AppText role="alert">{FAILURE_MESSAGES.forbidden}</AppText>
      )}
      {status.isInstalled && (
        <PackStatusRow label="On this phone">
          <RemovePackAction pack={pack} />
        </PackStatusRow>
      )}
    </>
  );
}
