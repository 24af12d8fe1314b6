import type { SpectralPeak, Spectrum } from './SpectrumAnalyzer';

/** A semitone beyond B0 and C8. */
const MINIMUM_FUNDAMENTAL_HZ = 29;
const MAXIMUM_FUNDAMENTAL_HZ = 4440;

/** The share of the previous partials' energy that resists a change of the spacing. */
const SPACING_MEMORY = 0.25;
const SCORED_PEAK_COUNT = 16;
const CANDIDATE_PEAK_COUNT = 4;
const MAXIMUM_CANDIDATE_DIVISOR = 10;
const MINIMUM_RELATIVE_PEAK_ENERGY = 3e-4;
const MAXIMUM_FITTED_ORDER = 16;
/** A peak further than this above the previous harmonic matches the series only by chance. */
const MAXIMUM_ORDER_GAP = 6;

/** A peak matches a harmonic within this fraction of its frequency, and of the fundamental. */
const RELATIVE_TOLERANCE = 0.025;
const MAXIMUM_TOLERANCE = 0.2;
/** Compresses peak energy, so that one loud partial does not outweigh the rest of its series. */
const ENERGY_EXPONENT = 0.35;
/** Discounts high harmonics, so that a subharmonic wins only by explaining further peaks. */
const HARMONIC_EXPONENT = -0.3;
/** The share of the energy that a series must explain to count as a clear pitch. */
const MINIMUM_CLARITY = 0.65;

interface Harmonic {
  /** 1 is the fundamental. */
  readonly order: number;
  readonly peak: SpectralPeak;
}

/** Matches ascending `peaks` to a series, following the upward stretch of a stiff string. */
function matchHarmonics(peaks: readonly SpectralPeak[], fundamentalHz: number): Harmonic[] {
  const harmonics: Harmonic[] = [];
  let spacingHz = fundamentalHz;
  let recentEnergy = 0;
  let previousOrder = 0;
  for (const peak of peaks) {
    const ratio = peak.frequencyHz / spacingHz;
    const order = Math.round(ratio);
    if (order - previousOrder > MAXIMUM_ORDER_GAP) {
      break;
    }
    if (Math.abs(ratio - order) < Math.min(RELATIVE_TOLERANCE * order, MAXIMUM_TOLERANCE)) {
      harmonics.push({ order, peak });
      previousOrder = order;
      recentEnergy = recentEnergy * SPACING_MEMORY + peak.energy;
      spacingHz += ((peak.frequencyHz / order - spacingHz) * peak.energy) / recentEnergy;
    }
  }
  return harmonics;
}

function scoreHarmonics(harmonics: readonly Harmonic[]): number {
  let score = 0;
  for (const { order, peak } of harmonics) {
    score += peak.energy ** ENERGY_EXPONENT * order ** HARMONIC_EXPONENT;
  }
  return score;
}

/** Tries each of the strongest peaks as each low harmonic, so the fundamental may be missing. */
function selectFundamental(peaks: readonly SpectralPeak[]): number | null {
  // Of two equally strong peaks, the lower one says more about the fundamental.
  const rankedPeaks = [...peaks].sort(
    (first, second) => second.energy / second.frequencyHz - first.energy / first.frequencyHz,
  );
  const scoredPeaks = rankedPeaks
    .slice(0, SCORED_PEAK_COUNT)
    .sort((first, second) => first.frequencyHz - second.frequencyHz);
  let bestHz: number | null = null;
  let bestScore = 0;
  for (const peak of rankedPeaks.slice(0, CANDIDATE_PEAK_COUNT)) {
    for (let divisor = 1; divisor <= MAXIMUM_CANDIDATE_DIVISOR; divisor++) {
      const candidateHz = peak.frequencyHz / divisor;
      if (candidateHz < MINIMUM_FUNDAMENTAL_HZ) {
        break;
      }
      const score = scoreHarmonics(matchHarmonics(scoredPeaks, candidateHz));
      if (score > bestScore) {
        bestScore = score;
        bestHz = candidateHz;
      }
    }
  }
  return bestHz;
}

/**
 * Returns the frequency of the first partial. Partial k of a stiff string lies at k·f·√(1 + B·k²),
 * so (frequency / k)² is linear in k²; a harmonic tone is the case of zero slope. Each point is
 * weighted by the inverse of its variance in noise.
 */
function fitFirstPartial(harmonics: readonly Harmonic[]): number {
  const points = harmonics.map(({ order, peak }) => ({
    x: order ** 2 - 1,
    y: (peak.frequencyHz / order) ** 2,
    weight: peak.energy * order ** 2,
  }));
  const totalWeight = points.reduce((sum, { weight }) => sum + weight, 0);
  const meanX = points.reduce((sum, { x, weight }) => sum + weight * x, 0) / totalWeight;
  const meanY = points.reduce((sum, { y, weight }) => sum + weight * y, 0) / totalWeight;
  let covariance = 0;
  let variance = 0;
  for (const { x, y, weight } of points) {
    covariance += weight * (x - meanX) * (y - meanY);
    variance += weight * (x - meanX) ** 2;
  }
  const hasSeveralOrders = points.some(({ x }) => x !== points[0].x);
  const slope = hasSeveralOrders ? Math.max(0, covariance / variance) : 0;
  return Math.sqrt(meanY - slope * meanX);
}

/** Returns the pitch of `spectrum` in hertz, or null when no series in range explains it. */
export function estimateFundamental(spectrum: Spectrum): number | null {
  const minimumEnergy = MINIMUM_RELATIVE_PEAK_ENERGY * spectrum.energy;
  const peaks = spectrum.peaks.filter(peak => peak.energy > minimumEnergy);
  const coarseHz = selectFundamental(peaks);
  if (coarseHz === null) {
    return null;
  }
  const harmonics = matchHarmonics(peaks, coarseHz);
  const harmonicEnergy = harmonics.reduce((sum, { peak }) => sum + peak.energy, 0);
  if (harmonicEnergy < MINIMUM_CLARITY * spectrum.energy) {
    return null;
  }
  const frequencyHz = fitFirstPartial(
    harmonics.filter(({ order }) => order <= MAXIMUM_FITTED_ORDER),
  );
  const isInRange = frequencyHz >= MINIMUM_FUNDAMENTAL_HZ && frequencyHz <= MAXIMUM_FUNDAMENTAL_HZ;
  return isInRange ? frequencyHz : null;
}
