import { fitSeries, getEnergyShare, type Harmonic } from './harmonicSeries';
import { MINIMUM_FUNDAMENTAL_HZ, selectSeries } from './seriesSelection';
import type { Spectrum } from './SpectrumAnalyzer';

/** A semitone above C8. */
const MAXIMUM_FUNDAMENTAL_HZ = 4440;
const MINIMUM_RELATIVE_PEAK_ENERGY = 1e-4;

/** In an attack, the partials of a bass note are this far from their final frequencies. */
const ATTACK_TOLERANCE = { maximumHz: 7, maximumPitchFraction: 0.15 };
/** Sound below this fraction of the pitch, such as a piano's hammer, does not obscure it. */
const MINIMUM_INTERFERING_RATIO = 0.25;

/** A chord resembles a series without its lowest harmonics, so such a series must fit better. */
const WITHOUT_FIRST_HARMONIC = { maximumShare: 0.003, clarityPenalty: 0.2 };
const WITHOUT_FIRST_TWO_HARMONICS = { maximumShare: 0.005, maximumResidualCents: 6 };

/** Rumble has so few peaks that a very low series can explain about half of it by chance. */
const RUMBLE = { maximumPitchHz: 80, maximumCentroidRatio: 8, chanceClarity: 0.5 };

export interface PitchEstimate {
  readonly frequencyHz: number;
  /** The share of the energy that the pitch explains beyond chance, at most 1. */
  readonly clarity: number;
}

function getCentroidHz({ peaks, energy }: Spectrum): number {
  return peaks.reduce((sum, peak) => sum + peak.energy * peak.frequencyHz, 0) / energy;
}

function measureExplainedShare(
  spectrum: Spectrum,
  harmonics: readonly Harmonic[],
  pitchHz: number,
): number {
  const matchedPeaks = new Set(harmonics.map(({ peak }) => peak));
  const toleranceHz = Math.min(
    ATTACK_TOLERANCE.maximumHz,
    ATTACK_TOLERANCE.maximumPitchFraction * pitchHz,
  );
  let explainedEnergy = 0;
  let totalEnergy = spectrum.energy;
  for (const peak of spectrum.peaks) {
    const nearestHz = pitchHz * Math.max(1, Math.round(peak.frequencyHz / pitchHz));
    if (matchedPeaks.has(peak) || Math.abs(peak.frequencyHz - nearestHz) < toleranceHz) {
      explainedEnergy += peak.energy;
    } else if (peak.frequencyHz < MINIMUM_INTERFERING_RATIO * pitchHz) {
      totalEnergy -= peak.energy;
    }
  }
  return explainedEnergy / totalEnergy;
}

function measureClarity(
  spectrum: Spectrum,
  harmonics: readonly Harmonic[],
  pitchHz: number,
): number {
  const resemblesRumble =
    pitchHz < RUMBLE.maximumPitchHz &&
    getCentroidHz(spectrum) < RUMBLE.maximumCentroidRatio * pitchHz;
  const chanceClarity = resemblesRumble ? RUMBLE.chanceClarity : 0;
  const isFirstMissing =
    getEnergyShare(harmonics, order => order === 1) < WITHOUT_FIRST_HARMONIC.maximumShare;
  const penalty = isFirstMissing ? WITHOUT_FIRST_HARMONIC.clarityPenalty : 0;
  const explainedShare = measureExplainedShare(spectrum, harmonics, pitchHz);
  return (explainedShare - chanceClarity) / (1 - chanceClarity) - penalty;
}

/** Returns the pitch of `spectrum`, or null when no series in range fits it. */
export function estimatePitch({ peaks: allPeaks, energy }: Spectrum): PitchEstimate | null {
  const peaks = allPeaks.filter(peak => peak.energy > MINIMUM_RELATIVE_PEAK_ENERGY * energy);
  const harmonics = selectSeries(peaks);
  if (harmonics.length === 0) {
    return null;
  }
  const { firstPartialHz: frequencyHz, residualCents } = fitSeries(harmonics);
  const isInRange = frequencyHz >= MINIMUM_FUNDAMENTAL_HZ && frequencyHz <= MAXIMUM_FUNDAMENTAL_HZ;
  const isChord =
    getEnergyShare(harmonics, order => order <= 2) < WITHOUT_FIRST_TWO_HARMONICS.maximumShare &&
    residualCents > WITHOUT_FIRST_TWO_HARMONICS.maximumResidualCents;
  if (!isInRange || isChord) {
    return null;
  }
  return { frequencyHz, clarity: measureClarity({ peaks, energy }, harmonics, frequencyHz) };
}
