import type { ReactElement } from 'react';
import { Page } from '../components';
import { AudioBanner } from '../features/connect/AudioBanner';
import { BluetoothBanner } from '../features/connect/BluetoothBanner';
import { ConnectedSection } from '../features/connect/ConnectedSection';
import { ConnectHeader } from '../features/connect/ConnectHeader';
import { ConnectionFailureBanner } from '../features/connect/ConnectionFailureBanner';
import { DeviceLists } from '../features/connect/DeviceLists';
import { PlayOnScreenSection } from '../features/connect/PlayOnScreenSection';
import { SaveFailureBanner } from '../features/connect/SaveFailureBanner';
import { useScanWhileFocused } from '../features/connect/useScanWhileFocused';
import type { TabScreenProps } from '../navigation/routes';

export function ConnectScreen({ navigation }: TabScreenProps<'Connect'>): ReactElement {
  useScanWhileFocused();
  const openSounds = (): void => navigation.navigate('Sounds', { section: 'browse' });
  return (
    <Page variant="tab" header={<ConnectHeader />}>
      <BluetoothBanner />
      <ConnectionFailureBanner />
      <AudioBanner />
      <SaveFailureBanner />
      <ConnectedSection
        onOpenSounds={openSounds}
        onOpenSettings={deviceId => navigation.navigate('InstrumentSettings', { deviceId })}
      />
      <DeviceLists />
      <PlayOnScreenSection onPress={openSounds} />
    </Page>
  );
}
