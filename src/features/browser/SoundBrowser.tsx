import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CATEGORIES, type Category } from '../../catalog/catalogTypes';
import { listSounds } from '../../catalog/listSounds';
import {
  EmptyState,
  formatCount,
  Icon,
  SegmentedControl,
  Spinner,
  Touchable,
} from '../../components';
import { filterSounds, sortPresets } from '../../presets/filterSounds';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing, useIsCompactLayout } from '../../theme';
import { EmptyStateDrawing } from '../soundDrawing';
import { CatalogNotice } from './CatalogNotice';
import { CATEGORY_LABELS } from './categoryLabels';
import { SearchField } from './SearchField';
import { SoundGrid } from './SoundGrid';

interface BrowserFilter {
  query: string;
  category: Category | null;
  isFavoritesOnly: boolean;
}

const EMPTY_FILTER: BrowserFilter = { query: '', category: null, isFavoritesOnly: false };
const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] })),
];
/** A constant element, so that the memoised grid skips the urgent render of a keystroke. */
const CATALOG_NOTICE = <CatalogNotice />;

function RefreshSpinner(): ReactElement | null {
  const { catalog } = useRuntime();
  const isRefreshing = useStore(catalog.store, state => state.refreshStatus === 'refreshing');
  return isRefreshing ? <Spinner /> : null;
}

/** The grid of catalogue sounds and presets, with its search and filters. */
export function SoundBrowser(): ReactElement {
  const { favorites, inventory, presetCollection } = useRuntime();
  const isCompact = useIsCompactLayout();
  // A deferred render runs in slices, so typing, a refresh or a sync delays no note by a whole grid.
  const { sounds, packs } = useDeferredValue(useStore(inventory));
  const presets = useDeferredValue(useStore(presetCollection.store, state => state.documents));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { query, category, isFavoritesOnly } = useDeferredValue(filter);
  const favoriteIds = useStore(favorites.store, state =>
    isFavoritesOnly ? state.favoriteIds : null,
  );

  const items = useMemo(
    () => [...listSounds({ sounds, packs }), ...sortPresets(presets)],
    [sounds, packs, presets],
  );
  const matches = useMemo(
    () =>
      filterSounds({ sounds, packs }, items, {
        query,
        category,
        favoriteIds: favoriteIds && new Set(favoriteIds),
      }),
    [sounds, packs, items, query, category, favoriteIds],
  );

  const controls = (
    <>
      <SearchField
        label="Search sounds"
        placeholder={`Search ${formatCount(items.length, 'sound')}`}
        query={filter.query}
        onChangeQuery={text => setFilter({ ...filter, query: text })}
      >
        <RefreshSpinner />
        <Touchable
          role="switch"
          aria-label="Favourites only"
          aria-checked={filter.isFavoritesOnly}
          onPress={() => setFilter({ ...filter, isFavoritesOnly: !filter.isFavoritesOnly })}
          style={styles.favoritesSwitch}
        >
          <Icon name={filter.isFavoritesOnly ? 'favoriteFilled' : 'favorite'} size={20} />
        </Touchable>
      </SearchField>
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={value => setFilter({ ...filter, category: value })}
      />
    </>
  );
  const hasNoFavorites = isFavoritesOnly && query === '' && category === null;
  const emptyState = useMemo(
    () => (
      <View style={!isCompact && styles.emptyState}>
        <EmptyState
          drawing={!isCompact && <EmptyStateDrawing />}
          title={hasNoFavorites ? 'No favourites yet' : 'No sounds match'}
          message={
            hasNoFavorites ? 'Tap a sound, then its star.' : 'Try fewer words, or another filter.'
          }
          action={{ label: 'Show all sounds', onPress: () => setFilter(EMPTY_FILTER) }}
        />
      </View>
    ),
    [hasNoFavorites, isCompact],
  );

  // On a small screen the controls scroll away, to leave room for the grid.
  return (
    <>
      {!isCompact && <View style={styles.fixedControls}>{controls}</View>}
      <SoundGrid
        items={matches}
        header={
          isCompact ? (
            <>
              {controls}
              {CATALOG_NOTICE}
            </>
          ) : (
            CATALOG_NOTICE
          )
        }
        emptyState={emptyState}
        scrollResetKey={`${query}/${category}/${isFavoritesOnly}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedControls: { paddingHorizontal: layout.pageMargin },
  favoritesSwitch: { alignItems: 'flex-end' },
  emptyState: { paddingTop: spacing.xl },
});
