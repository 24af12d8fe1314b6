import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import type { Action } from './TextAction';
import { Touchable } from './Touchable';

interface ActionMenuProps {
  title: string;
  message?: string;
  actions: readonly Action[];
  /** Called on dismissal, and before the chosen action runs. */
  onClose: () => void;
}

export function ActionMenu({ title, message, actions, onClose }: ActionMenuProps): ReactElement {
  const colors = useColors();
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      footer={{ primaryAction: { label: 'Close', onPress: onClose } }}
    >
      <View style={styles.actions}>
        {actions.map(({ label, onPress, isDisabled }) => (
          <Touchable
            key={label}
            disabled={isDisabled}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={[styles.action, { borderColor: colors.divider }]}
          >
            <AppText variant="subheading" tone={isDisabled ? 'disabled' : 'primary'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm, marginBottom: -layout.pageMargin },
  action: { minHeight: 56, borderTopWidth: layout.ruleWidth },
});
