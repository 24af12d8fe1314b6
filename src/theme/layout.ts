import { useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const layout = {
  pageMargin: 24,
  touchTarget: 48,
  ruleWidth: 1,
  /** The columns of a form page, measured from the page margin. */
  labelColumnWidth: 96,
  formRuleOffset: 106,
  valueColumnOffset: 120,
} as const;

export const PRESSED_OPACITY = 0.6;

const MIN_COLUMN_LAYOUT_WIDTH = 360;
const MAX_COLUMN_LAYOUT_FONT_SCALE = 1.15;

/** Returns true when a form has no room for its label column, so labels go above their values. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_COLUMN_LAYOUT_WIDTH || fontScale > MAX_COLUMN_LAYOUT_FONT_SCALE;
}
