import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useColors } from '../theme';

const THUMB_DIAMETER = 14;
const STAGE_THUMB_WIDTH = 6;
const TICK_COUNT = 41;
const MAJOR_TICK_INTERVAL = 10;

interface SliderTrackProps {
  /** 0 to 1. */
  position: number;
  isDisabled?: boolean;
}

export function SliderTrack({ position, isDisabled }: SliderTrackProps): ReactElement {
  const colors = useColors();
  const color = isDisabled ? colors.border : colors.textPrimary;
  const offset = `${position * 100}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.line, { backgroundColor: colors.divider }]}>
        <View style={[styles.line, { width: offset, backgroundColor: color }]} />
      </View>
      <View
        style={[
          styles.thumb,
          { left: offset, borderColor: color, backgroundColor: colors.background },
        ]}
      />
    </View>
  );
}

const Ticks = memo(function TicksView({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.ticks}>
      {Array.from({ length: TICK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tick,
            index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick,
            { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
});

/** A translucent cover dims the ticks above the value, so a drag re-renders no tick. */
export function StageSliderTrack({ position }: SliderTrackProps): ReactElement {
  const colors = useColors();
  const offset = `${position * 100}%` as const;
  return (
    <View style={styles.track}>
      <Ticks color={colors.textPrimary} />
      <View style={[styles.cover, { left: offset, backgroundColor: colors.background }]} />
      <View style={[styles.stageThumb, { left: offset, backgroundColor: colors.textPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: layout.touchTarget, justifyContent: 'center', pointerEvents: 'none' },
  line: { height: layout.ruleWidth },
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    borderRadius: THUMB_DIAMETER / 2,
    borderWidth: layout.ruleWidth,
  },
  ticks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: layout.ruleWidth, height: 8 },
  majorTick: { height: 16 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, opacity: 0.6 },
  stageThumb: {
    position: 'absolute',
    width: STAGE_THUMB_WIDTH,
    height: 28,
    marginLeft: -STAGE_THUMB_WIDTH / 2,
  },
});
