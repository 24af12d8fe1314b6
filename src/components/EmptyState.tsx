import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing } from '../theme';
import { AppText } from './AppText';
import { TextAction, type Action } from './TextAction';

const MAX_TEXT_WIDTH = 272;

interface EmptyStateProps {
  drawing?: ReactNode;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills its parent. It also serves the offline, error and denied states of a whole screen. */
export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_TEXT_WIDTH * fontScale, width - 2 * layout.pageMargin);
  const textStyle = [styles.text, { maxWidth }];
  return (
    <View style={styles.container}>
      {drawing && <View style={styles.drawing}>{drawing}</View>}
      <AppText role="heading" variant="subheading" style={textStyle}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" style={textStyle}>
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
  text: { textAlign: 'center' },
  action: { marginTop: spacing.sm },
});
