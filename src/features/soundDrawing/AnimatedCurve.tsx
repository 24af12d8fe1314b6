import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion, useColors } from '../../theme';
import { computeTraces, limitTraceCount, type SoundCurve } from './curveGeometry';
import {
  createTracePath,
  DECAY_OPACITY,
  DECAY_STROKE_WIDTH,
  OUTLINE_STROKE_WIDTH,
} from './curvePaths';

interface AnimatedCurveProps {
  curve: SoundCurve;
  size: number;
}

/** A Skia canvas that traces `curve` on, and rebuilds it on the UI thread when it changes. */
export function AnimatedCurve({ curve, size }: AnimatedCurveProps): ReactElement {
  const color = useColors().textPrimary;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    // Under reduced motion the same progress drives a fade.
    progress.value = withTiming(1, { ...motion.drawing, reduceMotion: ReduceMotion.Never });
  }, [progress]);

  const traces = useDerivedValue(
    () => computeTraces(limitTraceCount(curve, size), size),
    [curve, size],
  );
  const outlinePath = useDerivedValue(() => createTracePath(traces.value.slice(0, 1)), [traces]);
  const decayPath = useDerivedValue(() => createTracePath(traces.value.slice(1)), [traces]);
  const end = isMotionReduced ? 1 : progress;
  const style = { width: size, height: size };

  return (
    <View aria-hidden style={style}>
      <Canvas style={style}>
        <Group
          color={color}
          style="stroke"
          strokeJoin="round"
          opacity={isMotionReduced ? progress : 1}
        >
          <Path
            path={decayPath}
            end={end}
            strokeWidth={DECAY_STROKE_WIDTH}
            opacity={DECAY_OPACITY}
          />
          <Path path={outlinePath} end={end} strokeWidth={OUTLINE_STROKE_WIDTH} />
        </Group>
      </Canvas>
    </View>
  );
}
