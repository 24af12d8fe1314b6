import Slider from '@react-native-community/slider';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme';

const POSITION_STEP = 1 / 300;
/** The system slider insets its track by about half its thumb. */
const TRACK_INSET = 10;

interface SystemSliderProps {
  testID: string;
  /** 0 to 1. */
  position: number;
  isDisabled?: boolean;
  onValueChange: (position: number) => void;
  onSlidingComplete: (position: number) => void;
}

/** The platform's slider, invisible, covering its parent. It handles the gesture and nothing else. */
export const SystemSlider = memo(function SystemSliderView({
  position,
  isDisabled,
  ...sliderProps
}: SystemSliderProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Slider
        {...sliderProps}
        value={position}
        step={POSITION_STEP}
        tapToSeek
        disabled={isDisabled}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -TRACK_INSET,
    right: -TRACK_INSET,
    // Hides the shadow of the iOS thumb. iOS sends no touch to a view with opacity below 0.01.
    opacity: 0.02,
  },
  slider: { height: layout.touchTarget },
});
