import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';

const BAR_HEIGHTS = [3, 7, 10, 14];

/** `barCount` is 0 to 4. */
export function SignalStrength({ barCount }: { barCount: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Signal ${barCount} of ${BAR_HEIGHTS.length}`}
      style={styles.bars}
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index < barCount ? colors.textPrimary : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  bar: { width: 2 },
});
