import type { DrumPieceName, SourceOfType } from '../engineParams';
import type { FilterSettings } from '../filterResponse';
import { PARAMETERS } from '../parameters';

export type DrumPiece = Record<keyof typeof PARAMETERS.drumPiece, number> & {
  noiseFilterType: FilterSettings['type'];
};

const BASE_PIECE = {
  ...Object.fromEntries(
    Object.entries(PARAMETERS.drumPiece).map(([name, { defaultValue }]) => [name, defaultValue]),
  ),
  noiseFilterType: 'bandpass',
} as DrumPiece;

/** What a kit plays for each value that it does not override. */
// prettier-ignore
const STANDARD_KIT: Record<DrumPieceName, Partial<DrumPiece>> = {
  kick: { level: 1.8, toneLevel: 1, frequencyHz: 52, sweepSemitones: 22, sweepSeconds: 0.11, toneDecaySeconds: 0.5, noiseLevel: 0.4, noiseDecaySeconds: 0.025, noiseCutoffHz: 2500 },
  snare: { level: 1.4, toneLevel: 0.6, frequencyHz: 185, sweepSemitones: 7, sweepSeconds: 0.07, toneDecaySeconds: 0.2, overtoneRatio: 1.78, overtoneLevel: 0.5, noiseLevel: 1.3, noiseDecaySeconds: 0.3, noiseCutoffHz: 3800 },
  rim: { toneLevel: 0.7, frequencyHz: 470, toneDecaySeconds: 0.06, overtoneRatio: 3.6, overtoneLevel: 0.8, noiseLevel: 0.7, noiseDecaySeconds: 0.03 },
  clap: { level: 1.8, noiseLevel: 2, noiseDecaySeconds: 0.3, noiseCutoffHz: 1300, noiseResonance: 0.2, burstCount: 4 },
  tom: { level: 1.3, toneLevel: 1, frequencyHz: 120, sweepSemitones: 7, sweepSeconds: 0.4, toneDecaySeconds: 0.65, overtoneLevel: 0.25, noiseLevel: 0.4, noiseDecaySeconds: 0.07, noiseCutoffHz: 1800 },
  closedHat: { level: 0.7, noiseLevel: 0.5, metalLevel: 0.8, noiseDecaySeconds: 0.09, noiseFilterType: 'highpass', noiseCutoffHz: 7500 },
  openHat: { level: 0.6, noiseLevel: 0.5, metalLevel: 0.8, noiseDecaySeconds: 0.8, noiseFilterType: 'highpass', noiseCutoffHz: 7000 },
  crash: { level: 0.7, noiseLevel: 0.6, metalLevel: 0.7, metalSemitones: -3, noiseDecaySeconds: 2.6, noiseFilterType: 'highpass', noiseCutoffHz: 3500 },
  ride: { level: 0.5, toneLevel: 0.1, frequencyHz: 3100, toneDecaySeconds: 1.2, overtoneRatio: 1.47, overtoneLevel: 0.8, noiseLevel: 0.15, metalLevel: 0.9, metalSemitones: 2, noiseDecaySeconds: 2.4, noiseFilterType: 'highpass', noiseCutoffHz: 5000 },
  cowbell: { level: 0.6, toneLevel: 0.8, frequencyHz: 545, toneDecaySeconds: 0.35, overtoneRatio: 1.48, overtoneLevel: 0.9, drive: 0.35 },
  tambourine: { level: 1.1, noiseLevel: 0.6, metalLevel: 1.2, metalSemitones: 7, noiseDecaySeconds: 0.3, noiseCutoffHz: 8500, noiseResonance: 0.3, burstCount: 2 },
  conga: { toneLevel: 1, frequencyHz: 230, sweepSemitones: 3, sweepSeconds: 0.06, toneDecaySeconds: 0.33, overtoneLevel: 0.15, noiseLevel: 0.4, noiseDecaySeconds: 0.025, noiseCutoffHz: 2000 },
  timbale: { level: 0.9, toneLevel: 0.8, frequencyHz: 330, sweepSemitones: 2, toneDecaySeconds: 0.4, overtoneRatio: 2.3, overtoneLevel: 0.6, metalLevel: 0.4, noiseLevel: 0.4, noiseDecaySeconds: 0.12 },
  shaker: { level: 0.7, noiseLevel: 1.2, noiseAttackSeconds: 0.015, noiseDecaySeconds: 0.12, noiseCutoffHz: 7000, noiseResonance: 0.15 },
  woodblock: { level: 0.9, toneLevel: 1, frequencyHz: 880, toneDecaySeconds: 0.09, overtoneRatio: 2.7, overtoneLevel: 0.25, noiseLevel: 0.3, noiseDecaySeconds: 0.012 },
  guiro: { level: 1.4, noiseLevel: 2, noiseDecaySeconds: 0.08, noiseCutoffHz: 2600, noiseResonance: 0.5, burstCount: 8 },
  whistle: { level: 0.4, toneLevel: 0.8, frequencyHz: 2350, sweepSemitones: -2, sweepSeconds: 0.08, toneDecaySeconds: 0.45, overtoneRatio: 1.015, overtoneLevel: 0.6, noiseLevel: 0.2, noiseCutoffHz: 2400 },
  triangle: { level: 0.35, toneLevel: 0.8, frequencyHz: 4200, toneDecaySeconds: 1.8, overtoneRatio: 1.63, overtoneLevel: 0.7 },
};

export function resolveDrumPiece(kit: SourceOfType<'drums'>, name: DrumPieceName): DrumPiece {
  return { ...BASE_PIECE, ...STANDARD_KIT[name], ...kit.pieces[name] };
}
