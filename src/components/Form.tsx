import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useColors, useIsCompactLayout } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TICK_WIDTH = 5;

interface FormSectionProps {
  /** The gap after a section breaks the vertical rule. */
  hasGap?: boolean;
  children: ReactNode;
}

/** Joins its rows with the vertical rule. */
export function FormSection({ hasGap = true, children }: FormSectionProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  return (
    <View
      style={[
        styles.section,
        isCompact && styles.compactSection,
        !hasGap && styles.gaplessSection,
        { borderColor: colors.divider },
      ]}
    >
      {!isCompact && <View style={[styles.rule, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

interface FormRowProps {
  /** Omit it to continue the previous row's label. */
  label?: string;
  /** A string is set as body text. */
  children: ReactNode;
}

/** The label is centred on the first 48 points of the value. */
export function FormRow({ label, children }: FormRowProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const value =
    typeof children === 'string' ? <AppText style={styles.text}>{children}</AppText> : children;

  if (isCompact) {
    return (
      <View>
        {label ? (
          <AppText variant="label" tone="secondary" style={styles.compactLabel}>
            {label}
          </AppText>
        ) : null}
        <View style={styles.value}>{value}</View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.labelColumn}>
        {label ? (
          <>
            <AppText variant="label" tone="secondary" style={styles.label}>
              {label}
            </AppText>
            <View style={[styles.tick, { backgroundColor: colors.textSecondary }]} />
          </>
        ) : null}
      </View>
      <View style={[styles.value, styles.fill]}>{value}</View>
    </View>
  );
}

interface LinkRowProps {
  label?: string;
  text: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A form row that opens another screen. */
export function LinkRow({ label, text, onPress, isDisabled }: LinkRowProps): ReactElement {
  return (
    <FormRow label={label}>
      <Touchable
        aria-label={label ? `${label}: ${text}` : text}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.link}
      >
        <AppText tone={isDisabled ? 'disabled' : 'primary'} numberOfLines={2} style={styles.fill}>
          {text}
        </AppText>
        <Icon name="chevronRight" size={10} tone="secondary" />
      </Touchable>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { marginBottom: spacing.lg },
  compactSection: {
    marginBottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: layout.ruleWidth,
  },
  gaplessSection: { marginBottom: 0 },
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: layout.formRuleOffset,
    width: layout.ruleWidth,
  },
  row: { flexDirection: 'row' },
  labelColumn: {
    width: layout.valueColumnOffset,
    height: layout.touchTarget,
    justifyContent: 'center',
  },
  label: { width: layout.labelColumnWidth, textAlign: 'right' },
  tick: {
    position: 'absolute',
    top: layout.touchTarget / 2,
    left: layout.formRuleOffset + layout.ruleWidth - TICK_WIDTH,
    width: TICK_WIDTH,
    height: layout.ruleWidth,
  },
  compactLabel: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  value: { minHeight: layout.touchTarget, justifyContent: 'center' },
  text: { paddingVertical: 13 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
