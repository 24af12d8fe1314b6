import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useColors } from '../theme';
import { AppText, TONE_COLOR_NAMES, type TextTone } from './AppText';

interface StatusLabelProps {
  label: string;
  /** Fills the dot. */
  isActive: boolean;
  variant?: 'label' | 'stageLabel';
  tone?: TextTone;
}

export function StatusLabel({
  label,
  isActive,
  variant = 'label',
  tone = 'secondary',
}: StatusLabelProps): ReactElement {
  const color = useColors()[TONE_COLOR_NAMES[tone]];
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { borderColor: color }, isActive && { backgroundColor: color }]} />
      <AppText variant={variant} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: 3.5, borderWidth: layout.ruleWidth },
  label: { flexShrink: 1 },
});
