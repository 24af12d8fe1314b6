import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { PageFooter, type PageFooterProps } from './PageFooter';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android back, and for a touch outside unless `isBackdropDismissible` is false. */
  onDismiss: () => void;
  isBackdropDismissible?: boolean;
  footer: PageFooterProps;
  children?: ReactNode;
}

/** A sheet at the bottom of the screen, visible for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  isBackdropDismissible = true,
  footer,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // No animation: iOS cannot present a modal while another one is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!isBackdropDismissible}
          onPress={onDismiss}
          style={[styles.outside, { minHeight: insets.top + spacing.md }]}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              borderColor: colors.textPrimary,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title" numberOfLines={4}>
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
            {children}
          </ScrollView>
          <PageFooter {...footer} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
  error?: string | null;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isBusy,
  error,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      footer={{
        primaryAction: { label: confirmLabel, onPress: onConfirm },
        secondaryAction: { label: cancelLabel, onPress: onCancel },
        isBusy,
        message: error,
      }}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopWidth: layout.ruleWidth },
  content: { padding: layout.pageMargin, gap: spacing.sm },
});
