import { Canvas, Group, Line, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText, formatSignedInteger } from '../../components';
import { createTickPath, getRadialPoint } from '../../components/radialGeometry';
import { useRuntime } from '../../runtime/RuntimeContext';
import { motion, useColors } from '../../theme';
import { FRAME_INTERVAL_SECONDS } from '../../tuner/PitchDetector';
import { IN_TUNE_CENTS, MAXIMUM_CENTS } from '../../tuner/tunerReading';

const RADIANS_PER_CENT = 0.0122;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 16;
/** The distance from the scale to the centre of its labels. */
const LABEL_OFFSET = 16;
const SCALE_TOP = LABEL_OFFSET + LABEL_HEIGHT / 2;
const SCALE_SIDE_INSET = 20;
const LABELED_CENTS = [-50, -20, 0, 20, 50];
const RESTING_NEEDLE_OPACITY = 0.25;
/** The needle moves to each reading in the time until the next one. */
const NEEDLE_TIMING = { duration: FRAME_INTERVAL_SECONDS * 1000, easing: Easing.linear };

function getTickAngles(stepCents: number): number[] {
  return Array.from(
    { length: (2 * MAXIMUM_CENTS) / stepCents + 1 },
    (_, index) => (index * stepCents - MAXIMUM_CENTS) * RADIANS_PER_CENT,
  );
}

/** The scale and needle. The readout beside it gives the same value as text. */
export function CentsGauge({ width, height }: { width: number; height: number }): ReactElement {
  const { tuner } = useRuntime();
  const colors = useColors();
  const radius = (width / 2 - SCALE_SIDE_INSET) / Math.sin(MAXIMUM_CENTS * RADIANS_PER_CENT);
  const pivot = { x: width / 2, y: SCALE_TOP + radius };
  const cents = useSharedValue(0);
  const needleOpacity = useSharedValue(RESTING_NEEDLE_OPACITY);
  const needleTransform = useDerivedValue(
    () => [{ rotate: cents.value * RADIANS_PER_CENT }],
    [cents],
  );

  useEffect(
    () =>
      tuner.store.subscribe(({ reading }, previous) => {
        if (reading) {
          cents.value = withTiming(reading.cents, NEEDLE_TIMING);
          needleOpacity.value = 1;
        } else if (previous.reading) {
          cents.value = withTiming(0, motion.control);
          needleOpacity.value = withTiming(RESTING_NEEDLE_OPACITY, motion.control);
        }
      }),
    [tuner, cents, needleOpacity],
  );

  const zoneStart = getRadialPoint(pivot, radius + 4, -IN_TUNE_CENTS * RADIANS_PER_CENT);
  const zoneEnd = getRadialPoint(pivot, radius + 4, IN_TUNE_CENTS * RADIANS_PER_CENT);
  return (
    <View aria-hidden style={{ width, height }}>
      <Canvas style={{ width, height }}>
        <Group style="stroke" strokeWidth={1} color={colors.textPrimary}>
          <Path
            path={createTickPath(pivot, radius - 9, radius, getTickAngles(2))}
            color={colors.border}
          />
          <Path path={createTickPath(pivot, radius - 18, radius, getTickAngles(10))} />
          <Path path={createTickPath(pivot, radius - 30, radius, [0])} strokeWidth={2} />
          <Line p1={zoneStart} p2={zoneEnd} strokeWidth={2} />
          <Group origin={pivot} transform={needleTransform} opacity={needleOpacity}>
            <Line
              p1={{ x: pivot.x, y: SCALE_TOP }}
              p2={{ x: pivot.x, y: height }}
              strokeWidth={2}
            />
          </Group>
        </Group>
      </Canvas>
      {LABELED_CENTS.map(value => {
        const { x, y } = getRadialPoint(pivot, radius + LABEL_OFFSET, value * RADIANS_PER_CENT);
        return (
          <AppText
            key={value}
            variant="label"
            tone="secondary"
            allowFontScaling={false}
            style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 }]}
          >
            {formatSignedInteger(value)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center', letterSpacing: 0 },
});
