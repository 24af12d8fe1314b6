import type { ViewProps } from 'react-native';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a view one slider for a screen reader. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
