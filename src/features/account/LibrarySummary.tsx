import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount, FormSection, LinkRow } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

export function LibrarySummary(): ReactElement {
  const { presetCollection, setupCollection, entitlements } = useRuntime();
  const navigation = useNavigation();
  const presetCount = useStore(presetCollection.store, state => state.documents.size);
  const setupCount = useStore(setupCollection.store, state => state.documents.size);
  const packCount = useStore(entitlements.store, state => state.entitledPackIds.size);

  function openSounds(section: 'library' | 'store'): void {
    navigation.navigate('Tabs', { screen: 'Sounds', params: { section } });
  }

  return (
    <FormSection>
      <LinkRow
        label="Library"
        text={formatCount(presetCount, 'sound')}
        onPress={() => openSounds('library')}
      />
      <LinkRow
        label="Live"
        text={formatCount(setupCount, 'setup')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Live' })}
      />
      <LinkRow
        label="Store"
        text={packCount === 0 ? 'Browse sound packs' : `${formatCount(packCount, 'pack')} bought`}
        onPress={() => openSounds('store')}
      />
    </FormSection>
  );
}
