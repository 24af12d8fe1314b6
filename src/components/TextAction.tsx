import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  /** For an action whose timing matters, such as tap tempo. */
  onPressIn?: () => void;
  isDisabled?: boolean;
}

const ICON_SIZE = 10;

interface TextActionProps extends Action {
  /** Replaces `label` as the accessible name, for a label that repeats in a list. */
  'aria-label'?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isUnderlined?: boolean;
  variant?: 'label' | 'stageLabel' | 'subheading' | 'heading';
  style?: StyleProp<ViewStyle>;
}

export function TextAction({
  label,
  onPress,
  onPressIn,
  isDisabled,
  'aria-label': ariaLabel = label,
  leadingIcon,
  trailingIcon,
  isUnderlined,
  variant = 'label',
  style,
}: TextActionProps): ReactElement {
  const colors = useColors();
  const tone = isDisabled ? 'disabled' : 'primary';
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.content,
          isUnderlined && styles.underlined,
          { borderColor: colors.textPrimary },
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={ICON_SIZE} tone={tone} />}
        <AppText variant={variant} tone={tone} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Lays out text actions side by side, wrapping when they do not fit. */
export function ActionGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-start' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  underlined: {
    borderBottomWidth: layout.ruleWidth,
    paddingVertical: spacing.xs,
    marginTop: layout.ruleWidth,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
