import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { TextAction, type Action } from './TextAction';

export function DoubleRule(): ReactElement {
  const colors = useColors();
  return <View style={[styles.doubleRule, { borderColor: colors.textPrimary }]} />;
}

export interface PageFooterProps {
  primaryAction: Action;
  secondaryAction?: Action;
  /** Shows a spinner and disables both actions. */
  isBusy?: boolean;
  /** One sentence under the rule, such as the reason that an action is disabled or failed. */
  message?: string | null;
}

export function PageFooter({
  primaryAction,
  secondaryAction,
  isBusy,
  message,
}: PageFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <DoubleRule />
      {message ? (
        <AppText role="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        <TextAction
          {...primaryAction}
          variant="heading"
          isDisabled={isBusy || primaryAction.isDisabled}
          style={styles.primaryAction}
        />
        {isBusy && <Spinner />}
        {secondaryAction && (
          <TextAction
            {...secondaryAction}
            isDisabled={isBusy || secondaryAction.isDisabled}
            style={styles.secondaryAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: layout.pageMargin, paddingBottom: spacing.xs },
  doubleRule: { height: 5, borderTopWidth: 1, borderBottomWidth: 2 },
  message: { paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  primaryAction: { flexGrow: 1, flexShrink: 1 },
  secondaryAction: { alignItems: 'flex-end' },
});
