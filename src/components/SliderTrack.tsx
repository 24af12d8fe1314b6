import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useColors } from '../theme';

const THUMB_DIAMETER = 14;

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
});
