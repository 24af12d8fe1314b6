import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SoundPack } from '../../catalog/catalogTypes';
import {
  ActionGroup,
  AppText,
  ConfirmDialog,
  formatByteCount,
  ProgressBar,
  TextAction,
} from '../../components';
import type { DownloadFailure } from '../../packs/downloadStatus';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useDownloadStatus } from './packHooks';
import { PackStatusRow } from './PackStatusRow';

export const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  offline: "You're offline. The download starts when you reconnect.",
  interrupted: 'Download failed: the connection was lost.',
  diskFull: 'Your phone is out of space. Free some, then retry.',
  corrupt: 'Download failed: the file was damaged on its way.',
  forbidden: 'This account doesn’t own the pack, so it stays locked.',
  unauthorized: 'Sign in again to download this pack.',
  server: 'Download failed: the server had a problem.',
};

interface PackProps {
  pack: SoundPack;
}

/** The pack's name joins each accessible name, because the Store repeats these controls. */
function PackAction({
  pack,
  label,
  onPress,
}: PackProps & { label: string; onPress: () => void }): ReactElement {
  return <TextAction label={label} aria-label={`${label} ${pack.name}`} onPress={onPress} />;
}

export function RemovePackAction({ pack }: PackProps): ReactElement {
  const { packDownloads } = useRuntime();
  const [status, setStatus] = useState<'closed' | 'asking' | 'failed'>('closed');

  function removePack(): void {
    packDownloads.removePack(pack.id).then(
      () => setStatus('closed'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <PackAction pack={pack} label="Remove" onPress={() => setStatus('asking')} />
      {status !== 'closed' && (
        <ConfirmDialog
          title={`Remove ${pack.name} from this phone?`}
          message="Your sounds that use its samples stay in My Library, and play again once you download it."
          confirmLabel="Remove"
          onConfirm={removePack}
          onCancel={() => setStatus('closed')}
          error={status === 'failed' ? 'That could not be removed. Try again.' : null}
        />
      )}
    </>
  );
}

/** The download state of an owned pack, with the actions that it allows. */
export function DownloadControls({ pack }: PackProps): ReactElement {
  const { packDownloads, session } = useRuntime();
  const navigation = useNavigation();
  const status = useDownloadStatus(pack);
  const isSignedIn = useStore(session.store, state => state.token !== null);
  const size = formatByteCount(pack.sizeBytes);
  const downloadPack = (): Promise<void> => packDownloads.downloadPack(pack.id);
  const cancelAction = (
    <PackAction pack={pack} label="Cancel" onPress={() => packDownloads.cancelDownload(pack.id)} />
  );

  switch (status.state) {
    case 'none':
      return (
        <PackStatusRow label={size}>
          <TextAction
            variant="subheading"
            label="Download"
            aria-label={`Download ${pack.name}`}
            onPress={downloadPack}
          />
        </PackStatusRow>
      );
    case 'queued':
      return <PackStatusRow label="Waiting to start">{cancelAction}</PackStatusRow>;
    case 'downloading':
      return (
        <View style={styles.withTopSpace}>
          <ProgressBar
            label={`Downloading ${pack.name}`}
            progress={status.receivedBytes / pack.sizeBytes}
          />
          <PackStatusRow label={`${formatByteCount(status.receivedBytes)} of ${size}`}>
            {cancelAction}
          </PackStatusRow>
        </View>
      );
    case 'failed':
      return (
        <View style={styles.withTopSpace}>
          <AppText role="alert">
            {FAILURE_MESSAGES[status.failure]}
            {status.isInstalled && ' The version on this phone still plays.'}
          </AppText>
          <ActionGroup>
            {status.failure === 'unauthorized' && !isSignedIn ? (
              <TextAction
                label="Sign in"
                onPress={() => navigation.navigate('SignIn', { reason: 'expired' })}
              />
            ) : (
              <PackAction pack={pack} label="Retry" onPress={downloadPack} />
            )}
            {cancelAction}
          </ActionGroup>
        </View>
      );
    case 'ready':
      if (!status.isInstalled) {
        return <PackStatusRow label="Ready to play" />;
      }
      return (
        <PackStatusRow label={status.isUpdateAvailable ? size : 'Downloaded'}>
          {status.isUpdateAvailable && (
            <PackAction pack={pack} label="Update" onPress={downloadPack} />
          )}
          <RemovePackAction pack={pack} />
        </PackStatusRow>
      );
  }
}

const styles = StyleSheet.create({ withTopSpace: { paddingTop: 13 } });
