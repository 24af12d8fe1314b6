import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Spinner } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing } from '../../theme';
import { CurveImage, LOGO_CURVE } from '../soundDrawing';
import { PriceNotice } from '../store/PriceNotice';
import { useListedPacks } from './packHooks';
import { PackRow } from './PackRow';

const EMPTY_DRAWING_SIZE = 140;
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
    return (
      <View style={styles.loading}>
        <Spinner label="Loading packs" />
      </View>
    );
  }
  return (
    <EmptyState
      {...EMPTY_TEXTS[refreshStatus]}
      drawing={<CurveImage curve={LOGO_CURVE} size={EMPTY_DRAWING_SIZE} isMuted />}
      action={{ label: 'Retry', onPress: () => catalog.refresh() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageMargin },
  rows: { paddingTop: spacing.md },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
