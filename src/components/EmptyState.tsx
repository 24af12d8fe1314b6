import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { TextAction, type Action } from './TextAction';

interface EmptyStateProps {
  drawing?: ReactNode;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills its parent. It also serves the offline, error and denied states of a whole screen. */
export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {drawing && <View style={styles.drawing}>{drawing}</View>}
      <AppText variant="subheading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <TextAction {...action} isUnderlined style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  drawing: { marginBottom: spacing.md },
  text: { maxWidth: 272, textAlign: 'center' },
  action: { marginTop: spacing.sm },
});
