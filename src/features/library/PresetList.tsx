import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DeferredMount, EmptyState, formatCount, LoadingState } from '../../components';
import { filterSounds, sortPresets } from '../../presets/filterSounds';
import type { Preset } from '../../presets/preset';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import { layout, spacing } from '../../theme';
import { SearchField } from '../browser/SearchField';
import { SelectionFooter } from '../browser/SelectionFooter';
import { EmptyStateDrawing } from '../soundDrawing';
import { PresetMenu, type PresetDialogName } from './PresetMenu';
import { PresetRow } from './PresetRow';

/** FlashList fills its first screen in one task, with a commit and a layout for each batch of rows. */
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 8 };

interface PresetListProps {
  onBrowse: () => void;
  slotTarget?: SlotTarget;
}

function PresetRows({ slotTarget }: Pick<PresetListProps, 'slotTarget'>): ReactElement {
  const { inventory, presetCollection, soundSelection } = useRuntime();
  const listRef = useRef<FlashListRef<Preset>>(null);
  const sounds = useStore(inventory, state => state.sounds);
  const packs = useStore(inventory, state => state.packs);
  const presets = useStore(presetCollection.store, state => state.documents);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [dialog, setDialog] = useState<{ preset: Preset; name: PresetDialogName } | null>(null);

  const sortedPresets = useMemo(() => sortPresets(presets), [presets]);
  const matches = useMemo(
    () => filterSounds({ sounds, packs }, sortedPresets, { query: deferredQuery }),
    [sounds, packs, sortedPresets, deferredQuery],
  );
  const openMenu = useCallback((preset: Preset) => setDialog({ preset, name: 'menu' }), []);
  const renderItem = useCallback(
    ({ item }: { item: Preset }) => <PresetRow preset={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  /** A preset that has just been saved is the selected one, and can be anywhere in the list. */
  function revealSelectedPreset(): void {
    const selectedId = soundSelection.store.getState().selected?.id;
    const index = matches.findIndex(preset => preset.id === selectedId);
    if (index > 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search my library"
          placeholder={`Search ${formatCount(presets.size, 'sound')}`}
          query={query}
          onChangeQuery={text => {
            setQuery(text);
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        overrideProps={FIRST_RENDER_PROPS}
        keyExtractor={preset => preset.id}
        renderItem={renderItem}
        onLoad={revealSelectedPreset}
        ListEmptyComponent={
          <EmptyState
            title="No sounds match"
            action={{ label: 'Show all sounds', onPress: () => setQuery('') }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <SelectionFooter slotTarget={slotTarget} />
      {dialog && (
        <PresetMenu
          preset={dialog.preset}
          dialogName={dialog.name}
          onOpenDialog={name => setDialog({ preset: dialog.preset, name })}
          onClose={() => setDialog(null)}
          slotTarget={slotTarget}
        />
      )}
    </>
  );
}

/** My Library, in its loading, failed, empty and filled states. */
export function PresetList({ onBrowse, slotTarget }: PresetListProps): ReactElement {
  const { presetCollection } = useRuntime();
  const status = useStore(presetCollection.store, state => state.status);
  const isEmpty = useStore(presetCollection.store, state => state.documents.size === 0);
  const drawing = <EmptyStateDrawing />;

  if (status === 'loading') {
    return <LoadingState label="Opening your library" />;
  }
  if (status === 'failed') {
    const action = { label: 'Try again', onPress: () => presetCollection.load() };
    return (
      <EmptyState drawing={drawing} title="Your library could not be opened" action={action} />
    );
  }
  if (isEmpty) {
    const action = { label: 'Browse sounds', onPress: onBrowse };
    return (
      <EmptyState drawing={drawing} title="No sounds yet — browse to add one" action={action} />
    );
  }
  return (
    <DeferredMount>
      <PresetRows slotTarget={slotTarget} />
    </DeferredMount>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.pageMargin },
  list: { paddingVertical: spacing.sm },
});
