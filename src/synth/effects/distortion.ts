import { createShaperCurve } from '../../audio/shaperCurve';
import { type EffectDefinition, type EffectParams } from './EffectProcessor';

/** The clipping curve spans ±8, where tanh has reached its limit. */
const CLIP_INPUT_RANGE = 8;
const MAX_DRIVE_GAIN = 100;
/** An input of this amplitude, about two voices, has the same output peak at any drive. */
const REFERENCE_AMPLITUDE = 0.2;
/** Clipping an asymmetric wave leaves a DC offset, which a high-pass below the bass removes. */
const DC_BLOCKER_HZ = 10;
/** The settling time of that high-pass. */
const TAIL_SECONDS = 0.2;

function getDriveGain(drive: number): number {
  return MAX_DRIVE_GAIN ** drive;
}

const CLIP_CURVE = createShaperCurve(1025, input => Math.tanh(input * CLIP_INPUT_RANGE));
const DRIVE_GAIN_CURVE = createShaperCurve(201, drive => getDriveGain(drive) / CLIP_INPUT_RANGE);
const MAKEUP_GAIN_CURVE = createShaperCurve(
  201,
  drive => REFERENCE_AMPLITUDE / Math.tanh(REFERENCE_AMPLITUDE * getDriveGain(drive)),
);

/** Soft clipping with level compensation, then a tone filter. */
export const distortion: EffectDefinition<EffectParams<'distortion'>> = {
  mixLaw: 'linear',

  getTailSeconds: () => TAIL_SECONDS,

  createProcessor(nodes, input, params) {
    // One control signal sets both gains, so the level does not jump while the drive moves.
    const driveControl = nodes.timing.context.createConstantSource();
    const drive = nodes.smooth(driveControl.offset, params.drive);
    nodes.startSource(driveControl);
    const [driveGain, makeupGain] = [DRIVE_GAIN_CURVE, MAKEUP_GAIN_CURVE].map(curve => {
      const node = nodes.createGain(0);
      nodes.modulate(driveControl.connect(nodes.createShaper(curve)), node.gain);
      return node;
    });
    const toneFilter = nodes.createLowpass();
    const setTone = nodes.smoothCutoff(toneFilter, params.toneHz);
    input
      .connect(driveGain)
      .connect(nodes.createShaper(CLIP_CURVE))
      .connect(makeupGain)
      .connect(nodes.createHighpass(DC_BLOCKER_HZ))
      .connect(toneFilter);

    return {
      output: toneFilter,
      update(nextParams) {
        drive.setTarget(nextParams.drive);
        setTone(nextParams.toneHz);
      },
    };
  },
};
