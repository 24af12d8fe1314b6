import { memo, startTransition, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SlotTile } from './SlotTile';
import { computeTileSize, TILE_GAP, type TileSize } from './tileLayout';

/** Shows every filled slot without scrolling. */
export const TileGrid = memo(function TileGridView(): ReactElement {
  const { liveSession } = useRuntime();
  const slots = useStore(liveSession.store, state => state.slots);
  const [area, setArea] = useState<TileSize | null>(null);
  const tileSize = area && slots.length > 0 && computeTileSize(slots.length, area);
  return (
    <View
      role="radiogroup"
      aria-label="Slots"
      testID="Slots"
      // A transition renders the tiles in slices, between which notes are played.
      onLayout={({ nativeEvent }) => startTransition(() => setArea(nativeEvent.layout))}
      style={styles.area}
    >
      <View style={styles.grid}>
        {tileSize && slots.map(slot => <SlotTile key={slot.index} slot={slot} {...tileSize} />)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1 },
  // Absolute, so that the tiles never affect the area that they are sized from.
  grid: { ...StyleSheet.absoluteFill, flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
