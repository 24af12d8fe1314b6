import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS } from '../../theme';
import { clamp } from '../../utilities/clamp';

const SEGMENT_COUNT = 20;
const SEGMENT_PITCH = 4;
const RANGE_DB = 50;
const SAMPLE_INTERVAL_MS = 50;
/** The meter rises at once, and falls by this many segments a sample. */
const FALL_SEGMENT_COUNT = 1;

function convertLevelToSegmentCount(level: number): number {
  return Math.round(SEGMENT_COUNT * clamp(1 + (20 * Math.log10(level)) / RANGE_DB, 0, 1));
}

/** Samples the output into a shared value, so that it causes no React render. */
export const OutputMeter = memo(function OutputMeterView(): ReactElement {
  const { audioEngine } = useRuntime();
  const litSegmentCount = useSharedValue(0);

  useEffect(() => {
    let previousCount = 0;
    const interval = setInterval(() => {
      const count = Math.max(
        convertLevelToSegmentCount(audioEngine.readOutputLevel()),
        previousCount - FALL_SEGMENT_COUNT,
      );
      if (count !== previousCount) {
        litSegmentCount.set(count);
        previousCount = count;
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [audioEngine, litSegmentCount]);

  const coverStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: litSegmentCount.value * SEGMENT_PITCH }] }),
    [litSegmentCount],
  );

  return (
    <View accessible role="img" aria-label="Output level" style={styles.meter}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={styles.segment} />
      ))}
      <Animated.View style={[styles.cover, coverStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', height: 14, overflow: 'hidden' },
  segment: {
    width: SEGMENT_PITCH / 2,
    marginLeft: SEGMENT_PITCH / 2,
    backgroundColor: COLORS.dark.textPrimary,
  },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.dark.background, opacity: 0.8 },
});
