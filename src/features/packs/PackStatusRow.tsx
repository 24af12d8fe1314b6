import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { layout, spacing } from '../../theme';

/** A pack's state on the left, and its actions on the right. */
export function PackStatusRow({
  label,
  children,
}: {
  label?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  label: { flex: 1 },
});
