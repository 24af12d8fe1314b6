export { COLORS, type Colors, type ColorScheme } from './colors';
export { layout, PRESSED_OPACITY, spacing, useIsCompactLayout } from './layout';
export { motion } from './motion';
export { InvertedTheme, ThemeProvider, useColors, useThemeScheme } from './ThemeProvider';
export { fontFamilies, MAX_FONT_SCALES, typography, type TextVariant } from './typography';
