import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing, useColors } from '../theme';

interface PageProps {
  /** A `tab` page leaves the bottom safe area to the tab bar. */
  variant?: 'tab' | 'stack';
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content, and above the system keyboard. It spans the full width. */
  footer?: ReactNode;
  /** Pass false when the content is its own list. */
  isScrollable?: boolean;
  /** Pass false for content that spans the full width. */
  hasMargins?: boolean;
  children?: ReactNode;
}

export function Page({
  variant = 'stack',
  header,
  footer,
  isScrollable = true,
  hasMargins = true,
  children,
}: PageProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: variant === 'stack' ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const marginStyle = hasMargins && styles.margins;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        {header && <View style={styles.margins}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, marginStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, marginStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: layout.pageMargin },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.sm },
});
