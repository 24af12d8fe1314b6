import { getEnergyShare, matchHarmonics, type Harmonic } from './harmonicSeries';
import type { SpectralPeak } from './SpectrumAnalyzer';

/** A semitone below B0. */
export const MINIMUM_FUNDAMENTAL_HZ = 29;

const SCORED_PEAK_COUNT = 10;
const CANDIDATE_PEAK_COUNT = 4;
const MAXIMUM_CANDIDATE_DIVISOR = 10;
/** Compresses peak energy, so that one loud partial does not outweigh the rest of its series. */
const ENERGY_EXPONENT = 0.35;
/** Discounts high harmonics, so that a subharmonic wins only by explaining further peaks. */
const HARMONIC_EXPONENT = -0.3;
/** A peak between harmonics counts against a series, which offsets its chance matches in noise. */
const UNMATCHED_PEAK_WEIGHT = -0.15;
const MINIMUM_SCORED_RATIO = 0.7;

/** A series without a first harmonic needs this share of its energy in the odd harmonics. */
const MINIMUM_ODD_SHARE = 0.04;
const ABSENT_HARMONIC_SHARE = 3e-4;
/** A treble note always needs this share, since only bass notes radiate a weak fundamental. */
const TREBLE = { minimumHz: 400, minimumOddShare: 0.017 };

function scoreCandidate(peaks: readonly SpectralPeak[], candidateHz: number): number {
  const harmonics = matchHarmonics(peaks, candidateHz);
  let score = 0;
  let matchedCount = 0;
  for (const peak of peaks) {
    const ratio = peak.frequencyHz / candidateHz;
    const strength = peak.energy ** ENERGY_EXPONENT;
    if (harmonics[matchedCount]?.peak === peak) {
      score += strength * harmonics[matchedCount].order ** HARMONIC_EXPONENT;
      matchedCount++;
    } else if (ratio > MINIMUM_SCORED_RATIO) {
      score += UNMATCHED_PEAK_WEIGHT * strength * Math.round(ratio) ** HARMONIC_EXPONENT;
    }
  }
  return score;
}

/** Of two equally strong peaks, the lower one says more about the fundamental. */
function getPriority({ energy, frequencyHz }: SpectralPeak): number {
  return energy / Math.sqrt(frequencyHz);
}

/** Tries each of the strongest peaks as each low harmonic, so the fundamental may be missing. */
function findBestCandidate(peaks: readonly SpectralPeak[]): number | null {
  const rankedPeaks = peaks
    .map(peak => ({ peak, priority: getPriority(peak) }))
    .sort((first, second) => second.priority - first.priority)
    .map(({ peak }) => peak);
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
      const score = scoreCandidate(scoredPeaks, candidateHz);
      if (score > bestScore) {
        bestScore = score;
        bestHz = candidateHz;
      }
    }
  }
  return bestHz;
}

/** The attack of a reed or pipe has weak partials halfway between the note's harmonics. */
function isSubOctave(harmonics: readonly Harmonic[], candidateHz: number): boolean {
  const oddShare = getEnergyShare(harmonics, order => order % 2 === 1);
  const isFirstAbsent = getEnergyShare(harmonics, order => order === 1) < ABSENT_HARMONIC_SHARE;
  return (
    (isFirstAbsent && oddShare < MINIMUM_ODD_SHARE) ||
    (candidateHz > TREBLE.minimumHz && oddShare < TREBLE.minimumOddShare)
  );
}

/** Returns the harmonic series that best explains ascending `peaks`; empty when there is none. */
export function selectSeries(peaks: readonly SpectralPeak[]): Harmonic[] {
  const candidateHz = findBestCandidate(peaks);
  if (candidateHz === null) {
    return [];
  }
  const harmonics = matchHarmonics(peaks, candidateHz);
  return isSubOctave(harmonics, candidateHz) ? matchHarmonics(peaks, 2 * candidateHz) : harmonics;
}
