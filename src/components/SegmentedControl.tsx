import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { layout, motion, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Half the gap between two labels. Each segment's touch target includes it. */
const SEGMENT_PADDING = spacing.sm;

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` chooses a setting. */
  role?: 'tab' | 'radio';
  isDisabled?: boolean;
}

function Underline({ x, width }: { x: number; width: number }): ReactElement {
  const colors = useColors();
  const animatedX = useSharedValue(x);
  const animatedWidth = useSharedValue(width);
  useEffect(() => {
    animatedX.value = withTiming(x, motion.control);
    animatedWidth.value = withTiming(width, motion.control);
  }, [animatedX, animatedWidth, x, width]);
  const animatedStyle = useAnimatedStyle(
    () => ({
      width: animatedWidth.value,
      transform: [{ translateX: animatedX.value + SEGMENT_PADDING }],
    }),
    [animatedX, animatedWidth],
  );
  return (
    <Animated.View
      style={[styles.underline, { backgroundColor: colors.textPrimary }, animatedStyle]}
    />
  );
}

/** Scrolls horizontally when its options do not fit. */
export function SegmentedControl<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const [segmentOffsets, setSegmentOffsets] = useState<Partial<Record<string, number>>>({});
  const [labelWidths, setLabelWidths] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = segmentOffsets[String(value)];
  const selectedWidth = labelWidths[String(value)];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, selectedOffset - 2 * layout.touchTarget),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          const key = String(option.value);
          const enabledTone = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={key}
              role={role}
              aria-label={option.label}
              {...(role === 'tab'
                ? { 'aria-selected': isSelected }
                : { 'aria-checked': isSelected })}
              disabled={isDisabled}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) =>
                setSegmentOffsets(offsets => ({ ...offsets, [key]: nativeEvent.layout.x }))
              }
              style={styles.segment}
            >
              <AppText
                variant="label"
                tone={isDisabled ? 'disabled' : enabledTone}
                numberOfLines={1}
                onLayout={({ nativeEvent }) =>
                  setLabelWidths(widths => ({ ...widths, [key]: nativeEvent.layout.width }))
                }
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
        {selectedOffset !== undefined && selectedWidth !== undefined && (
          <Underline x={selectedOffset} width={selectedWidth} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SEGMENT_PADDING },
  row: { flexDirection: 'row' },
  segment: { paddingHorizontal: SEGMENT_PADDING, alignItems: 'flex-start' },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 9,
    height: layout.ruleWidth,
    pointerEvents: 'none',
  },
});
