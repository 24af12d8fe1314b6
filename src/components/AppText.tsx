import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useColors, type TextVariant } from '../theme';

export type TextTone = 'primary' | 'secondary' | 'disabled';

export const TONE_COLOR_NAMES = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  disabled: 'border',
} as const;

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = useColors()[TONE_COLOR_NAMES[tone]];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
