import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { SoundOrPreset } from '../../presets/soundInventory';
import { layout, spacing } from '../../theme';
import { SoundTile } from './SoundTile';

const MIN_TILE_WIDTH = 90;
const PREFERRED_TILE_WIDTH = 114;
const DRAWING_WIDTH_RATIO = 0.72;
const MIN_COLUMN_COUNT = 2;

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

export function SoundGrid({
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
    ({ item }: { item: SoundOrPreset }) => <SoundTile item={item} drawingSize={drawingSize} />,
    [drawingSize],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageMargin, paddingBottom: spacing.sm },
});
