import { createShaperCurve } from '../../audio/shaperCurve';
import type { EffectDefinition, EffectParams } from './EffectProcessor';

const DETECTOR_CUTOFF_HZ = 20;
/** Critical damping, in decibels: the detected level never overshoots. */
const DETECTOR_Q_DB = -6.02;
/** The detector spans levels up to this multiple of the threshold, 54 dB above it. */
const DETECTOR_RANGE = 512;
/** Control signals carry decibels divided by this, to fit a shaper's input of -1 to 1. */
const CONTROL_RANGE_DB = 60;
/** Converts the mean magnitude of a sine to its peak. */
const SINE_PEAK_FACTOR = Math.PI / 2;

function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

const RECTIFIER_CURVE = createShaperCurve(3, Math.abs);
const OVERSHOOT_CURVE = createShaperCurve(
  8 * DETECTOR_RANGE + 1,
  level => (20 * Math.log10(Math.max(1, level * DETECTOR_RANGE))) / CONTROL_RANGE_DB,
);
const REDUCTION_CURVE = createShaperCurve(241, reduction =>
  convertDecibelsToGain(-Math.max(0, reduction) * CONTROL_RANGE_DB),
);

function getDetectorGain(thresholdDb: number): number {
  return SINE_PEAK_FACTOR / (convertDecibelsToGain(thresholdDb) * DETECTOR_RANGE);
}

function getSlope(ratio: number): number {
  return 1 - 1 / ratio;
}

/**
 * A feed-forward compressor. A shaper's curve can be set only once, so the threshold and the ratio
 * are gains between fixed curves: level, decibels above the threshold, reduction, gain.
 */
export const compressor: EffectDefinition<EffectParams<'compressor'>> = {
  mixLaw: 'linear',

  getTailSeconds: () => 0,

  createProcessor(nodes, input, params) {
    const detectorGain = nodes.createGain();
    const detectorFilter = nodes.createLowpass();
    detectorFilter.frequency.value = DETECTOR_CUTOFF_HZ;
    detectorFilter.Q.value = DETECTOR_Q_DB;
    const slopeGain = nodes.createGain();
    const gainControl = input
      .connect(detectorGain)
      .connect(nodes.createShaper(RECTIFIER_CURVE))
      .connect(detectorFilter)
      .connect(nodes.createShaper(OVERSHOOT_CURVE))
      .connect(slopeGain)
      .connect(nodes.createShaper(REDUCTION_CURVE));

    const attenuator = nodes.createGain(0);
    const makeupGain = nodes.createGain();
    nodes.modulate(gainControl, attenuator.gain);
    input.connect(attenuator).connect(makeupGain);

    const threshold = nodes.smooth(detectorGain.gain, getDetectorGain(params.thresholdDb));
    const slope = nodes.smooth(slopeGain.gain, getSlope(params.ratio));
    const makeup = nodes.smooth(makeupGain.gain, convertDecibelsToGain(params.makeupDb));

    return {
      output: makeupGain,
      update(nextParams) {
        threshold.setTarget(getDetectorGain(nextParams.thresholdDb));
        slope.setTarget(getSlope(nextParams.ratio));
        makeup.setTarget(convertDecibelsToGain(nextParams.makeupDb));
      },
    };
  },
};
