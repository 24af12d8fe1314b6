import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { clamp } from '../utilities/clamp';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(100 * clamp(progress, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={[styles.track, { backgroundColor: colors.divider }]} />
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.textPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 2, justifyContent: 'center' },
  track: { height: 1 },
  fill: { position: 'absolute', height: 2 },
});
