import { convertPitchToFrequency } from '../../../src/midi/pitch';
import { getCents } from '../../../test/audioEngine/analysis';
import { createSpectrumAnalyzer, measureBand } from './powerSpectrum';
import type { Recording } from './recordSound';

const WINDOW_FRAMES = 65536;
/** Multiples of the key's frequency. They admit a sound that is transposed by octaves. */
const PARTIAL_RATIOS = [0.5, 1, 2, 3, 4];
const ANALYZED_RANGE = { lowRatio: 0.4, highRatio: 4.4 };
/** About 70 cents to each side, which holds the voices of a detuned unison. */
const BAND_HALF_WIDTH_RATIO = 0.04;
/** Half the main lobe of the window. */
const MIN_BAND_HALF_WIDTH_BINS = 3;
/** With less of the power on the key's partials, the sound is playing another note. */
const MIN_PARTIAL_POWER_SHARE = 0.3;

const analyzeSpectrum = createSpectrumAnalyzer(WINDOW_FRAMES);

/**
 * Returns the power-weighted mean error of the low partials in cents, or Infinity when they are
 * missing. A mean, unlike the highest peak, reads the centre of a detuned unison.
 */
export function measurePitchError({ audio, note, releaseFrame }: Recording): number {
  const spectrum = analyzeSpectrum(audio, Math.max(0, releaseFrame - WINDOW_FRAMES));
  const keyHz = convertPitchToFrequency(note);
  let partialPower = 0;
  let weightedCents = 0;
  for (const ratio of PARTIAL_RATIOS) {
    const expectedHz = ratio * keyHz;
    const halfWidthHz = Math.max(
      expectedHz * BAND_HALF_WIDTH_RATIO,
      MIN_BAND_HALF_WIDTH_BINS * spectrum.binWidthHz,
    );
    const band = measureBand(spectrum, expectedHz - halfWidthHz, expectedHz + halfWidthHz);
    partialPower += band.power;
    weightedCents += band.power * getCents(band.centroidHz, expectedHz);
  }
  const { lowRatio, highRatio } = ANALYZED_RANGE;
  const totalPower = measureBand(spectrum, lowRatio * keyHz, highRatio * keyHz).power;
  return partialPower > MIN_PARTIAL_POWER_SHARE * totalPower
    ? weightedCents / partialPower
    : Infinity;
}
