import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { createTickPath, getRadialPoint, type Point } from '../../components/radialGeometry';
import { useColors, type Colors } from '../../theme';

const APPROXIMATE_TICK_COUNT = 96;
const TICK_LENGTH = 8;
const BEAT_RADIUS = 7;
const ACCENT_RADIUS = 11;
const RING_INSET = ACCENT_RADIUS + 2;
/** With one beat in a bar the marker must clear again, or it would never appear to change. */
const SINGLE_BEAT_FILL_FRACTION = 0.5;

interface BeatMarkerProps {
  index: number;
  center: Point;
  radius: number;
  /** The fraction of its beat for which the marker is filled. */
  fillFraction: number;
  position: SharedValue<number>;
  /** A canvas has its own React renderer, so its children cannot read the theme's context. */
  colors: Colors;
}

function BeatMarker({
  index,
  center,
  radius,
  fillFraction,
  position,
  colors: { background, textPrimary },
}: BeatMarkerProps): ReactElement {
  const fillColor = useDerivedValue(() => {
    const elapsedBeats = position.value - index;
    return elapsedBeats >= 0 && elapsedBeats < fillFraction ? textPrimary : background;
  }, [position, index, fillFraction, textPrimary, background]);
  return (
    <Group>
      <Circle c={center} r={radius} color={fillColor} />
      <Circle c={center} r={radius} color={textPrimary} style="stroke" strokeWidth={1.25} />
    </Group>
  );
}

interface BeatRingProps {
  size: number;
  beatsPerBar: number;
  isAccentEnabled: boolean;
  /** Beats since the start of the bar; negative while stopped. */
  position: SharedValue<number>;
}

/** One bar as a ring: a marker for each beat, and ticks that darken as the bar passes. */
export function BeatRing({
  size,
  beatsPerBar,
  isAccentEnabled,
  position,
}: BeatRingProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const center = { x: size / 2, y: size / 2 };
  const radius = size / 2 - RING_INSET;
  const tickCount = beatsPerBar * Math.round(APPROXIMATE_TICK_COUNT / beatsPerBar);
  const tickAngles = Array.from(
    { length: tickCount },
    (_, index) => (2 * Math.PI * index) / tickCount,
  );
  const tickPath = createTickPath(
    center,
    radius - TICK_LENGTH / 2,
    radius + TICK_LENGTH / 2,
    tickAngles,
  );
  const elapsedFraction = useDerivedValue(
    () => Math.max(0, Math.ceil((position.value / beatsPerBar) * tickCount) / tickCount),
    [position, beatsPerBar, tickCount],
  );

  return (
    <Canvas style={{ width: size, height: size }}>
      <Path path={tickPath} color={colors.border} opacity={0.6} style="stroke" strokeWidth={1} />
      {!isMotionReduced && (
        <Path
          path={tickPath}
          end={elapsedFraction}
          color={colors.textPrimary}
          style="stroke"
          strokeWidth={1.25}
        />
      )}
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <BeatMarker
          key={index}
          index={index}
          center={getRadialPoint(center, radius, (2 * Math.PI * index) / beatsPerBar)}
          radius={index === 0 && isAccentEnabled ? ACCENT_RADIUS : BEAT_RADIUS}
          fillFraction={beatsPerBar === 1 ? SINGLE_BEAT_FILL_FRACTION : 1}
          position={position}
          colors={colors}
        />
      ))}
    </Canvas>
  );
}
