import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, TextAction } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing, useColors } from '../../theme';

const MESSAGES = {
  offline: "You're offline. Your sounds still play.",
  failed: 'New sounds could not be loaded.',
};

/** Shows a failed catalogue refresh, with a retry. */
export function CatalogNotice(): ReactElement | null {
  const { catalog } = useRuntime();
  const colors = useColors();
  const status = useStore(catalog.store, state => state.refreshStatus);
  if (status !== 'offline' && status !== 'failed') {
    return null;
  }
  return (
    <View style={[styles.notice, { borderColor: colors.divider }]}>
      <AppText role="alert" variant="caption" style={styles.message}>
        {MESSAGES[status]}
      </AppText>
      <TextAction
        label="Retry"
        aria-label="Retry loading sounds"
        onPress={() => catalog.refresh()}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    borderTopWidth: layout.ruleWidth,
    borderBottomWidth: layout.ruleWidth,
  },
  message: { flex: 1 },
  action: { alignItems: 'flex-end' },
});
