import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { spacing } from '../theme';
import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import {
  convertPositionToValue,
  convertValueToPosition,
  getAdjacentValue,
  type ValueRange,
} from '../utilities/valueScale';
import { SliderTrack } from './SliderTrack';
import { SystemSlider } from './SystemSlider';
import { useStableCallback } from './useStableCallback';

/** Fits the longest value, so that the track keeps its length during a drag. */
const VALUE_WIDTH = 66;
const MAX_VALUE_FONT_SCALE = 1.5;
/** A touch is classified as a drag or a scroll once it has moved this far. */
const TOUCH_SLOP = 6;

export interface ParameterSliderProps extends ValueRange {
  /** The accessible name. The surrounding `FormRow` shows the visible label. */
  label: string;
  value: number;
  formatValue: (value: number) => string;
  /** Called on every change during a drag. The slider shows the new value without a new `value` prop. */
  onChange?: (value: number) => void;
  /** Called once at the end of a drag or an accessibility action; the parent then updates `value`. */
  onCommit?: (value: number) => void;
  isDisabled?: boolean;
}

interface TouchState {
  readonly startX: number;
  readonly startY: number;
  kind: 'undecided' | 'drag' | 'scroll';
}

function getTouchPoint({ nativeEvent }: GestureResponderEvent): { pageX: number; pageY: number } {
  return nativeEvent.changedTouches[0] ?? nativeEvent;
}

/** The system slider handles the gesture, invisibly, over a track in the app's style. */
export function ParameterSlider({
  label,
  value,
  formatValue,
  onChange,
  onCommit,
  isDisabled,
  ...range
}: ParameterSliderProps): ReactElement {
  const [drag, setDrag] = useState<{ startValue: number; value: number } | null>(null);
  const valueFontScale = Math.min(useWindowDimensions().fontScale, MAX_VALUE_FONT_SCALE);
  const [scrollCount, setScrollCount] = useState(0);
  const touchRef = useRef<TouchState | null>(null);
  const displayedValue = drag?.value ?? value;
  const valueText = formatValue(displayedValue);
  // The system slider stutters if its value changes during a drag. Deferring renders it in a later task.
  const systemPosition = useDeferredValue(convertValueToPosition(drag?.startValue ?? value, range));

  function handleTouchStart(event: GestureResponderEvent): void {
    const { pageX, pageY } = getTouchPoint(event);
    touchRef.current = { startX: pageX, startY: pageY, kind: 'undecided' };
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (touch?.kind !== 'undecided') {
      return;
    }
    const { pageX, pageY } = getTouchPoint(event);
    const distanceX = Math.abs(pageX - touch.startX);
    const distanceY = Math.abs(pageY - touch.startY);
    if (Math.max(distanceX, distanceY) >= TOUCH_SLOP) {
      touch.kind = distanceY > distanceX ? 'scroll' : 'drag';
    }
  }

  const handleValueChange = useStableCallback((position: number) => {
    const touchKind = touchRef.current?.kind ?? 'drag';
    const nextValue = convertPositionToValue(position, range);
    if (touchKind === 'drag' && nextValue !== displayedValue) {
      setDrag({ startValue: drag?.startValue ?? value, value: nextValue });
      onChange?.(nextValue);
    }
  });

  function commitValue(nextValue: number): void {
    if (nextValue !== displayedValue) {
      onChange?.(nextValue);
    }
    onCommit?.(nextValue);
    setDrag(null);
  }

  const handleSlidingComplete = useStableCallback((position: number) => {
    if (touchRef.current?.kind === 'scroll') {
      // Remounting returns the system thumb to the unchanged value.
      setScrollCount(count => count + 1);
    } else {
      commitValue(convertPositionToValue(position, range));
    }
    touchRef.current = null;
  });

  function handleTouchCancel(): void {
    // A native gesture took over. If that is the slider's own, its changes must pass.
    if (touchRef.current?.kind === 'undecided') {
      touchRef.current = null;
    }
  }

  function adjustValue(direction: 1 | -1): void {
    if (!isDisabled) {
      commitValue(getAdjacentValue(value, direction, range));
    }
  }

  return (
    <View style={styles.row}>
      <View
        {...getAdjustableProps(label, valueText, adjustValue)}
        aria-disabled={isDisabled}
        onTouchStart={handleTouchStart}
        onTouchMove={handleTouchMove}
        onTouchCancel={handleTouchCancel}
        style={styles.control}
      >
        <SliderTrack
          position={convertValueToPosition(displayedValue, range)}
          isDisabled={isDisabled}
        />
        <SystemSlider
          key={scrollCount}
          testID={`${label} slider`}
          position={systemPosition}
          isDisabled={isDisabled}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
      <AppText
        aria-hidden
        tone={isDisabled ? 'disabled' : 'primary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={[styles.value, { minWidth: VALUE_WIDTH * valueFontScale }]}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { flex: 1 },
  value: { textAlign: 'right', pointerEvents: 'none' },
});
