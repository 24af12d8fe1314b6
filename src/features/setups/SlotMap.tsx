import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SLOT_COUNT } from '../../setups/liveSetup';
import { layout, useColors } from '../../theme';

const COLUMN_COUNT = 4;
const GAP_RATIO = 0.05;

interface SlotMapProps {
  /** For each slot of the setup, whether it holds a sound. */
  filledSlots: readonly boolean[];
  size: number;
}

/** Draws a setup as 16 squares: solid when filled, outlined when empty, pale when unused. */
export function SlotMap({ filledSlots, size }: SlotMapProps): ReactElement {
  const colors = useColors();
  const gap = Math.round(size * GAP_RATIO);
  const cellSize = Math.floor((size - gap * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  return (
    <View aria-hidden style={[styles.grid, { width: size, gap }]}>
      {Array.from({ length: MAX_SLOT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            {
              width: cellSize,
              height: cellSize,
              borderColor: index < filledSlots.length ? colors.textPrimary : colors.divider,
            },
            filledSlots[index] && { backgroundColor: colors.textPrimary },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { borderWidth: layout.ruleWidth },
});
