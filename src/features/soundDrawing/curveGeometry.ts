/** The closed curve z(θ) = Σ aₖ·e^(i(1+nk)θ), traced several times as it decays. */
export interface SoundCurve {
  /** n, the order of rotational symmetry. */
  readonly symmetryOrder: number;
  /** aₖ from k = 0. A negative amplitude is a phase of 180°. */
  readonly amplitudes: readonly number[];
  readonly traceCount: number;
  /** The rotation from the first trace to the last, in radians. */
  readonly twistRadians: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** The gain of the last trace: the fundamental's, and the further factor for each higher partial. */
const FINAL_FUNDAMENTAL_GAIN = 0.56;
const FINAL_PARTIAL_GAIN = 0.62;
const POINTS_PER_CYCLE = 10;
const MIN_POINTS_PER_SECTOR = 32;
/** A large drawing needs more points, or its outline shows corners. */
const MIN_POINTS_PER_UNIT_SIZE = 1.2;
/** Traces closer than this many points merge into grey. */
const MIN_SIZE_PER_TRACE = 9;

export function limitTraceCount(curve: SoundCurve, size: number): SoundCurve {
  'worklet';
  return { ...curve, traceCount: Math.min(curve.traceCount, Math.ceil(size / MIN_SIZE_PER_TRACE)) };
}

/** `progress` is 0 for the first trace and 1 for the last. The origin is the centre. */
function computeTrace(curve: SoundCurve, progress: number, size: number): Point[] {
  'worklet';
  const { symmetryOrder, amplitudes } = curve;
  const sectorRadians = (2 * Math.PI) / symmetryOrder;
  const sectorPointCount = Math.max(
    MIN_POINTS_PER_SECTOR,
    POINTS_PER_CYCLE * amplitudes.length,
    Math.ceil((size * MIN_POINTS_PER_UNIT_SIZE) / symmetryOrder),
  );
  const decayedAmplitudes = amplitudes.map(
    (amplitude, index) =>
      amplitude * (FINAL_FUNDAMENTAL_GAIN * FINAL_PARTIAL_GAIN ** index) ** progress,
  );

  const sector: Point[] = [];
  for (let pointIndex = 0; pointIndex < sectorPointCount; pointIndex++) {
    const theta = (sectorRadians * pointIndex) / sectorPointCount;
    let x = 0;
    let y = 0;
    for (let index = 0; index < decayedAmplitudes.length; index++) {
      const phase = (1 + symmetryOrder * index) * theta;
      x += decayedAmplitudes[index] * Math.cos(phase);
      y += decayedAmplitudes[index] * Math.sin(phase);
    }
    sector.push({ x, y });
  }

  // The other sectors are rotations of the first, which points up.
  const points: Point[] = [];
  for (let sectorIndex = 0; sectorIndex < symmetryOrder; sectorIndex++) {
    const rotation = sectorIndex * sectorRadians + progress * curve.twistRadians - Math.PI / 2;
    const cosine = Math.cos(rotation);
    const sine = Math.sin(rotation);
    for (const { x, y } of sector) {
      points.push({ x: x * cosine - y * sine, y: x * sine + y * cosine });
    }
  }
  return points;
}

/** Returns closed polygons that fit a square of `size`, from the outermost to the innermost. */
export function computeTraces(curve: SoundCurve, size: number): Point[][] {
  'worklet';
  const traces: Point[][] = [];
  for (let index = 0; index < curve.traceCount; index++) {
    traces.push(computeTrace(curve, index / Math.max(1, curve.traceCount - 1), size));
  }
  const curveRadius = Math.max(...traces[0].map(({ x, y }) => Math.hypot(x, y)));
  const center = size / 2;
  // The margin leaves room for the stroke.
  const scale = (center * 0.97) / curveRadius;
  return traces.map(trace =>
    trace.map(({ x, y }) => ({ x: center + x * scale, y: center + y * scale })),
  );
}
