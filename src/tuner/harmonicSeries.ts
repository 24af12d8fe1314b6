import type { SpectralPeak } from './SpectrumAnalyzer';

/** A peak matches a harmonic within this fraction of its frequency, and of the fundamental. */
const RELATIVE_TOLERANCE = 0.025;
const MAXIMUM_TOLERANCE = 0.2;
/** The share of the previous partials' energy that resists a change of the spacing. */
const SPACING_MEMORY = 0.25;
/** A peak further than this above the previous harmonic matches the series only by chance. */
const MAXIMUM_ORDER_GAP = 9;
const MAXIMUM_FITTED_ORDER = 16;

export interface Harmonic {
  /** 1 is the fundamental. */
  readonly order: number;
  readonly peak: SpectralPeak;
}

interface SeriesFit {
  readonly firstPartialHz: number;
  /** The weighted RMS distance of the partials from the fitted series. */
  readonly residualCents: number;
}

/** Matches ascending `peaks` to a series, following the upward stretch of a stiff string. */
export function matchHarmonics(peaks: readonly SpectralPeak[], fundamentalHz: number): Harmonic[] {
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

/** Returns the share of the series' energy in the orders that satisfy `isIncluded`. */
export function getEnergyShare(
  harmonics: readonly Harmonic[],
  isIncluded: (order: number) => boolean,
): number {
  let includedEnergy = 0;
  let totalEnergy = 0;
  for (const { order, peak } of harmonics) {
    includedEnergy += isIncluded(order) ? peak.energy : 0;
    totalEnergy += peak.energy;
  }
  return includedEnergy / totalEnergy;
}

/**
 * Partial k of a stiff string lies at k·f·√(1 + B·k²), so (frequency / k)² is linear in k²; a
 * harmonic tone is the case of zero slope. Each point is weighted by the inverse of its variance
 * in noise.
 */
export function fitSeries(harmonics: readonly Harmonic[]): SeriesFit {
  const points = harmonics
    .filter(({ order }) => order <= MAXIMUM_FITTED_ORDER)
    .map(({ order, peak }) => ({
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
  let squaredCents = 0;
  for (const { x, y, weight } of points) {
    // y is a squared frequency, so an octave is a ratio of 4.
    squaredCents += weight * (600 * Math.log2(y / (meanY + slope * (x - meanX)))) ** 2;
  }
  return {
    firstPartialHz: Math.sqrt(meanY - slope * meanX),
    residualCents: Math.sqrt(squaredCents / totalWeight),
  };
}
