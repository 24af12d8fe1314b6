import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, typography, useColors, type TextVariant } from '../theme';
import { useAnnouncement } from './useAnnouncement';

export type TextTone = 'primary' | 'secondary' | 'disabled';

export const TONE_COLOR_NAMES = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  disabled: 'border',
} as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

function AlertText(textProps: TextProps): ReactElement {
  useAnnouncement(Children.toArray(textProps.children).join(''));
  return <Text {...textProps} />;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = useColors()[TONE_COLOR_NAMES[tone]];
  const TextComponent = textProps.role === 'alert' ? AlertText : Text;
  return (
    <TextComponent
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
