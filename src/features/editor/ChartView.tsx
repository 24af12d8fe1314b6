import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../theme';
import type { Point } from '../soundDrawing/curveGeometry';
import type { Chart } from './charts';

const HEIGHT = 64;
const MARKER_RADIUS = 3.5;
/** Leaves room for a marker at the edge of the chart. */
const INSET = 5;

interface ChartViewProps {
  chart: Chart;
  /** The text equivalent of the chart. */
  label: string;
}

export function ChartView({ chart, label }: ChartViewProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const scaleX = (x: number): number => INSET + x * (width - 2 * INSET);
  const scaleY = (y: number): number => INSET + (1 - y) * (HEIGHT - 2 * INSET);
  const formatPolyline = (points: readonly Point[]): string =>
    `M${points.map(({ x, y }) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <Canvas style={{ width, height: HEIGHT }}>
          <Path
            path={chart.gridLines.map(formatPolyline).join('')}
            style="stroke"
            strokeWidth={1}
            color={colors.divider}
          />
          <Group clip={{ x: 0, y: 0, width, height: HEIGHT - INSET + 1 }}>
            <Path
              path={formatPolyline(chart.line)}
              style="stroke"
              strokeWidth={1.2}
              strokeJoin="round"
              color={colors.textPrimary}
            />
          </Group>
          {chart.markers.map(({ x, y }, index) => (
            <Group key={index}>
              <Circle
                cx={scaleX(x)}
                cy={scaleY(y)}
                r={MARKER_RADIUS + 0.5}
                color={colors.textPrimary}
              />
              <Circle
                cx={scaleX(x)}
                cy={scaleY(y)}
                r={MARKER_RADIUS - 0.5}
                color={colors.background}
              />
            </Group>
          ))}
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    marginTop: spacing.sm,
    marginHorizontal: -INSET,
    overflow: 'hidden',
  },
});
