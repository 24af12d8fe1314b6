import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, FormRow, Spinner, TextAction } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing, typography } from '../../theme';

const SEARCH_ADVICE = 'Turn the instrument on, put it in Bluetooth MIDI mode and keep it close.';

/** The last row of the nearby list, and its only row when `isListEmpty`. */
export function SearchStatusRow({ isListEmpty }: { isListEmpty: boolean }): ReactElement | null {
  const { connection, scanner } = useRuntime();
  const { status, isSearchComplete } = useStore(scanner.store);
  const isConnected = useStore(connection.store, state => state.status === 'connected');
  const label = isListEmpty ? 'Nearby' : undefined;

  function renderSearchAction(actionLabel: string): ReactElement {
    return <TextAction label={actionLabel} onPress={() => scanner.requestSearch()} />;
  }

  if (status === 'failed' || (isListEmpty && isSearchComplete)) {
    const hasFailed = status === 'failed';
    return (
      <FormRow label={label}>
        <AppText variant="subheading" style={styles.title}>
          {hasFailed ? 'Couldn’t search' : 'Nothing found'}
        </AppText>
        <AppText tone="secondary" style={styles.message}>
          {hasFailed
            ? 'Your phone paused the search. It starts again in a few seconds.'
            : SEARCH_ADVICE}
        </AppText>
        {renderSearchAction('Search again')}
      </FormRow>
    );
  }
  if (status === 'scanning') {
    return isSearchComplete ? null : (
      <FormRow label={label}>
        <View style={styles.spinner}>
          <Spinner label="Searching…" />
        </View>
        {isListEmpty && (
          <AppText tone="secondary" style={styles.advice}>
            {SEARCH_ADVICE}
          </AppText>
        )}
      </FormRow>
    );
  }
  return isConnected ? (
    <FormRow label={label}>{renderSearchAction('Search for others')}</FormRow>
  ) : null;
}

const styles = StyleSheet.create({
  title: { paddingTop: (layout.touchTarget - typography.subheading.lineHeight) / 2 },
  spinner: { minHeight: layout.touchTarget, justifyContent: 'center' },
  advice: { marginBottom: spacing.sm },
  message: { marginTop: spacing.xs },
});
