import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, LoadingState } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing } from '../../theme';
import { EmptyStateDrawing } from '../soundDrawing';
import { PriceNotice } from '../store/PriceNotice';
import { useListedPacks } from './packHooks';
import { PackRow } from './PackRow';

const EMPTY_TEXTS = {
  idle: { title: 'No packs yet', message: 'New sound packs will appear here.' },
  offline: { title: "You're offline", message: 'Connect to see the sound packs.' },
  failed: { title: 'The packs could not be loaded', message: 'Try again in a moment.' },
};

/** Every pack that can be bought or downloaded. */
export function PackList(): ReactElement {
  const { catalog } = useRuntime();
  const packs = useListedPacks();
  const refreshStatus = useStore(catalog.store, state => state.refreshStatus);

  if (packs.length > 0) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.rows}>
          <PriceNotice />
          {packs.map(pack => (
            <PackRow key={pack.id} pack={pack} />
          ))}
        </View>
      </ScrollView>
    );
  }
  if (refreshStatus === 'refreshing') {
    return <LoadingState label="Loading packs" />;
  }
  return (
    <EmptyState
      {...EMPTY_TEXTS[refreshStatus]}
      drawing={<EmptyStateDrawing />}
      action={{ label: 'Retry', onPress: () => catalog.refresh() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageMargin },
  rows: { paddingTop: spacing.md },
});
