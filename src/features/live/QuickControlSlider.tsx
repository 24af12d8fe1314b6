import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppText, getAdjustableProps, getParameterSliderProps } from '../../components';
import { QUICK_CONTROL_PARAMETERS, type QuickControlName } from '../../live/quickControls';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS, layout, spacing } from '../../theme';
import { clamp } from '../../utilities/clamp';
import {
  convertPositionToValue,
  convertValueToPosition,
  getAdjacentValue,
} from '../../utilities/valueScale';
import { TARGET_LABELS } from './targetLabels';

const THUMB_WIDTH = 6;
/** The touch area extends this far past each end, where the thumb often rests. */
const TOUCH_OVERHANG = 20;
const TICK_COUNT = 41;
const MAJOR_TICK_INTERVAL = 10;
/** The background at 60 % opacity. */
const COVER_COLOR = `${COLORS.dark.background}99`;

interface QuickControlProps {
  name: QuickControlName;
}

function useQuickControlValue(name: QuickControlName): number {
  const { defaultValue } = QUICK_CONTROL_PARAMETERS[name];
  const { liveSession } = useRuntime();
  return useStore(liveSession.store, state => state.quickControls[name] ?? defaultValue);
}

function Ticks(): ReactElement {
  return (
    <View style={styles.ticks}>
      {Array.from({ length: TICK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.tick, index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]}
        />
      ))}
    </View>
  );
}

function Thumb({ name }: QuickControlProps): ReactElement {
  const { liveSession } = useRuntime();
  const value = useQuickControlValue(name);
  const format = getParameterSliderProps(QUICK_CONTROL_PARAMETERS[name]);
  const adjustableProps = getAdjustableProps(
    TARGET_LABELS[name],
    format.formatValue(value),
    direction => liveSession.setQuickControl(name, getAdjacentValue(value, direction, format)),
  );
  return (
    <View {...adjustableProps} style={styles.thumbArea}>
      <View style={[styles.thumb, { left: `${convertValueToPosition(value, format) * 100}%` }]} />
    </View>
  );
}

function ValueText({ name }: QuickControlProps): ReactElement {
  const value = useQuickControlValue(name);
  return (
    <AppText
      aria-hidden
      variant="subheading"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={styles.value}
    >
      {getParameterSliderProps(QUICK_CONTROL_PARAMETERS[name]).formatValue(value)}
    </AppText>
  );
}

/**
 * The track and the value, as items of a row. A touch changes the sound at once, and only the thumb
 * and the text render, in a later task. It uses no system slider, whose component takes several
 * times as long to render on every value.
 */
export function QuickControlSlider({ name }: QuickControlProps): ReactElement {
  const { liveSession } = useRuntime();
  const trackWidthRef = useRef(1);
  const range = getParameterSliderProps(QUICK_CONTROL_PARAMETERS[name]);

  function moveThumb({ changedTouches: [touch] }: GestureTouchEvent): void {
    const position = clamp((touch.x - TOUCH_OVERHANG) / trackWidthRef.current, 0, 1);
    liveSession.setQuickControl(name, convertPositionToValue(position, range));
  }

  // The gesture never activates, so it cancels no touch of the other hand on the keys.
  const gesture = usePanGesture({
    manualActivation: true,
    disableReanimated: true,
    onTouchesDown: moveThumb,
    onTouchesMove: moveThumb,
    onTouchesUp: moveThumb,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View
            onLayout={({ nativeEvent }) => (trackWidthRef.current = nativeEvent.layout.width)}
            style={styles.track}
          >
            <Ticks />
            <Thumb name={name} />
          </View>
        </View>
      </GestureDetector>
      <ValueText name={name} />
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, marginHorizontal: -TOUCH_OVERHANG, paddingHorizontal: TOUCH_OVERHANG },
  track: { height: layout.touchTarget, justifyContent: 'center' },
  ticks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: layout.ruleWidth, height: 8, backgroundColor: COLORS.dark.textPrimary },
  majorTick: { height: 16 },
  thumbArea: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  // The left border is the thumb, and the background dims the ticks above the value.
  thumb: {
    position: 'absolute',
    right: 0,
    height: 28,
    marginLeft: -THUMB_WIDTH / 2,
    borderLeftWidth: THUMB_WIDTH,
    borderColor: COLORS.dark.textPrimary,
    backgroundColor: COVER_COLOR,
  },
  value: { minWidth: 80, marginLeft: spacing.sm, textAlign: 'right', pointerEvents: 'none' },
});
