import { Canvas, DashPathEffect, Line, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useColors } from '../../theme';
import { createTracePath } from './tracePath';

const DASH_INTERVALS = [1.5, 3.5];

/** The last few seconds of the needle, against a dashed line for "in tune". */
export function PitchTrace({ width, height }: { width: number; height: number }): ReactElement {
  const { tuner } = useRuntime();
  const colors = useColors();
  const path = useSharedValue(createTracePath(tuner.store.getState().history, width, height));
  useEffect(
    () =>
      tuner.store.subscribe(({ history }) => {
        path.value = createTracePath(history, width, height);
      }),
    [tuner, path, width, height],
  );

  return (
    <View aria-hidden>
      <Canvas style={{ width, height }}>
        <Line
          p1={{ x: 0, y: height / 2 }}
          p2={{ x: width, y: height / 2 }}
          color={colors.border}
          strokeWidth={1}
        >
          <DashPathEffect intervals={DASH_INTERVALS} />
        </Line>
        <Path
          path={path}
          color={colors.textPrimary}
          style="stroke"
          strokeWidth={1.25}
          strokeJoin="round"
        />
      </Canvas>
    </View>
  );
}
