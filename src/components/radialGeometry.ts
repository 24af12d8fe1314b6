export interface Point {
  readonly x: number;
  readonly y: number;
}

/** `angle` is in radians, clockwise from straight up. */
export function getRadialPoint(center: Point, radius: number, angle: number): Point {
  'worklet';
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

/** Returns an SVG path of radial tick marks, one at each of `angles`. */
export function createTickPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  angles: readonly number[],
): string {
  return angles
    .map(angle => {
      const start = getRadialPoint(center, innerRadius, angle);
      const end = getRadialPoint(center, outerRadius, angle);
      return `M${start.x} ${start.y}L${end.x} ${end.y}`;
    })
    .join('');
}
