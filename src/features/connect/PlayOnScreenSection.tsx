import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormSection, LinkRow } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

export function PlayOnScreenSection({ onPress }: { onPress: () => void }): ReactElement | null {
  const isConnected = useStore(
    useRuntime().connection.store,
    state => state.status === 'connected',
  );
  return isConnected ? null : (
    <FormSection>
      <LinkRow label="Meanwhile" text="Play on screen" onPress={onPress} />
    </FormSection>
  );
}
