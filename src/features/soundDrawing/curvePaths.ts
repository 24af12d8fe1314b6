import { Skia, type SkPath } from '@shopify/react-native-skia';
import type { Point } from './curveGeometry';

/** The first trace is the outline; the later ones are finer and paler. */
export const OUTLINE_STROKE_WIDTH = 1;
export const DECAY_STROKE_WIDTH = 0.6;
export const DECAY_OPACITY = 0.55;

export function createTracePath(traces: Point[][]): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  traces.forEach(trace => builder.addPoly(trace, true));
  const path = builder.detach();
  builder.dispose();
  return path;
}
