import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout, MAX_FONT_SCALES, spacing, typography, useColors, useThemeScheme } from '../theme';
import { AppText } from './AppText';
import { FormRow } from './Form';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** `row` is a `FormRow`; `above` stacks the label; `hidden` keeps it for screen readers only. */
  labelPosition?: 'row' | 'above' | 'hidden';
  variant?: 'body' | 'subheading' | 'title';
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  labelPosition = 'row',
  variant = 'body',
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  const borderColor = isFocused || error ? colors.textPrimary : colors.border;
  const message = error || hint;

  const field = (
    <View>
      {labelPosition === 'above' && (
        <AppText aria-hidden variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textPrimary}
        selectionColor={colors.border}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, borderColor, color: colors.textPrimary },
          style,
        ]}
      />
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'primary' : 'secondary'}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
  return labelPosition === 'row' ? <FormRow label={label}>{field}</FormRow> : field;
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.touchTarget,
    padding: 0,
    borderBottomWidth: layout.ruleWidth,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  message: { paddingVertical: spacing.sm },
});
