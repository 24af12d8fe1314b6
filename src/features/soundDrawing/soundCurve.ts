import type { Category } from '../../catalog/catalogTypes';
import type { EngineParams, Source } from '../../synth/engineParams';
import { getPartialAmplitudes } from '../../synth/partialAmplitudes';
import { clamp } from '../../utilities/clamp';
import type { SoundCurve } from './curveGeometry';

/** The curve of the app icon, and of screens that show no sound. */
export const LOGO_CURVE: SoundCurve = {
  symmetryOrder: 5,
  amplitudes: [1, 0.36, 0.04],
  traceCount: 14,
  twistRadians: 0.08,
};

const CATEGORY_SYMMETRY_ORDERS: Record<Category, number> = {
  keys: 3,
  synth: 3,
  strings: 4,
  pads: 5,
  fx: 6,
  drums: 6,
};

/** The weight of each partial. Unweighted, a bright sound fills the square with loops. */
const PARTIAL_WEIGHTS = [1, 0.42, 0.2, 0.09, 0.035];
/** Keeps the outline open when a filter or the source has no fundamental. */
const MIN_FUNDAMENTAL_AMPLITUDE = 0.8;
const SYMMETRY_VARIANT_COUNT = 4;
const MIN_TRACE_COUNT = 4;
const MAX_TRACE_COUNT = 14;

/** Returns a stable number for the sources, which a player's edits do not change. */
function hashSources(sources: readonly Source[]): number {
  const text = JSON.stringify(sources);
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash;
}

export function createSoundCurve(engineParams: EngineParams, category: Category): SoundCurve {
  const hash = hashSources(engineParams.sources);
  const partials = getPartialAmplitudes(engineParams, PARTIAL_WEIGHTS.length);
  const amplitudes = partials.map((partial, index) => {
    if (index === 0) {
      return Math.max(MIN_FUNDAMENTAL_AMPLITUDE, partial);
    }
    const sign = index > 1 && (hash >> (index + 2)) & 1 ? -1 : 1;
    // The square root keeps quiet partials visible; rounding lets equal drawings share a cache entry.
    return Number((sign * PARTIAL_WEIGHTS[index] * Math.sqrt(partial)).toFixed(3));
  });
  const totalWet = engineParams.effects.reduce((sum, effect) => sum + effect.wet, 0);
  const traceCount = Math.round(
    MIN_TRACE_COUNT + 4 * Math.sqrt(engineParams.envelope.releaseSeconds),
  );
  return {
    symmetryOrder: CATEGORY_SYMMETRY_ORDERS[category] + (hash % SYMMETRY_VARIANT_COUNT),
    amplitudes,
    traceCount: clamp(traceCount, MIN_TRACE_COUNT, MAX_TRACE_COUNT),
    twistRadians: 0.2 * Math.min(1, totalWet),
  };
}
