import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DeferredMount } from '../../components';
import type { SoundOrPreset } from '../../presets/soundInventory';
import { layout, spacing } from '../../theme';
import { getMinTileHeight, SoundTile } from './SoundTile';

const MIN_TILE_WIDTH = 90;
const PREFERRED_TILE_WIDTH = 114;
const DRAWING_WIDTH_RATIO = 0.72;
const MIN_COLUMN_COUNT = 2;
/** FlashList fills its first screen in one task, with a commit and a layout for each batch of rows. */
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 4 };

interface SoundGridProps {
  items: readonly SoundOrPreset[];
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The grid returns to its top when this changes. */
  scrollResetKey?: string;
}

function getColumnCount(gridWidth: number, fontScale: number): number {
  const preferredCount = Math.max(3, Math.floor(gridWidth / PREFERRED_TILE_WIDTH));
  const fittingCount = Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale));
  return Math.max(MIN_COLUMN_COUNT, Math.min(preferredCount, fittingCount));
}

function getItemKey(item: SoundOrPreset): string {
  return item.id;
}

export const SoundGrid = memo(function SoundGridView({
  items,
  header,
  emptyState,
  scrollResetKey,
}: SoundGridProps): ReactElement {
  const listRef = useRef<FlashListRef<SoundOrPreset>>(null);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * layout.pageMargin;
  const columnCount = getColumnCount(gridWidth, fontScale);
  const drawingSize = Math.round((gridWidth / columnCount) * DRAWING_WIDTH_RATIO);
  const renderItem = useCallback(
    ({ item }: { item: SoundOrPreset }) => (
      <DeferredMount placeholder={<View style={{ height: getMinTileHeight(drawingSize) }} />}>
        <SoundTile item={item} drawingSize={drawingSize} />
      </DeferredMount>
    ),
    [drawingSize],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      overrideProps={FIRST_RENDER_PROPS}
      numColumns={columnCount}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageMargin, paddingBottom: spacing.sm },
});
