import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout, spacing, useColors } from '../theme';
import { AppText } from './AppText';

const DIAMETER = 14;
const ROTATION_PERIOD_MS = 1100;

/** `label` is shown beside the ring and is its accessible name. */
export function Spinner({ label }: { label?: string }): ReactElement {
  const colors = useColors();
  const rotationDegrees = useSharedValue(0);
  useEffect(() => {
    rotationDegrees.value = withRepeat(
      withTiming(360, { duration: ROTATION_PERIOD_MS, easing: Easing.linear }),
      -1,
    );
    return () => cancelAnimation(rotationDegrees);
  }, [rotationDegrees]);
  const animatedStyle = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${rotationDegrees.value}deg` }] }),
    [rotationDegrees],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={label ?? 'Loading'}
      style={styles.row}
    >
      <Animated.View
        style={[
          styles.ring,
          { borderColor: colors.divider, borderTopColor: colors.textPrimary },
          animatedStyle,
        ]}
      />
      {label ? (
        <AppText variant="label" tone="secondary" style={styles.label}>
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: layout.ruleWidth,
  },
  label: { flexShrink: 1 },
});
