/** Samples `transfer` from -1 to 1 for a WaveShaperNode. An odd `pointCount` includes 0 exactly. */
export function createShaperCurve(
  pointCount: number,
  transfer: (input: number) => number,
): Float32Array<ArrayBuffer> {
  return new Float32Array(pointCount).map((_, index) =>
    transfer((2 * index) / (pointCount - 1) - 1),
  );
}
