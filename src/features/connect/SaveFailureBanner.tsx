import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

export function SaveFailureBanner(): ReactElement | null {
  const { savedDevices } = useRuntime();
  const hasSaveFailed = useStore(savedDevices.store, state => state.hasSaveFailed);
  return hasSaveFailed ? (
    <Banner
      title="Changes not saved"
      message="They last until you close the app. Free some storage, then save again."
      action={{ label: 'Save again', onPress: () => savedDevices.saveChanges() }}
    />
  ) : null;
}
