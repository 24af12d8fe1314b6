import type { ReactElement } from 'react';
import type { SoundPack } from '../../catalog/catalogTypes';
import { AppText, Icon } from '../../components';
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
      <PackStatusRow label="Locked">
        {status.isInstalled && <RemovePackAction pack={pack} />}
        <Icon name="lock" size={20} />
      </PackStatusRow>
      {status.state === 'failed' && status.failure === 'forbidden' && (
        <AppText role="alert">{FAILURE_MESSAGES.forbidden}</AppText>
      )}
    </>
  );
}
