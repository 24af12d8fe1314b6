import type { EffectDefinition, EffectParams } from './EffectProcessor';

const LINES = [
  { delaySeconds: 0.012, pan: -1, sweepSign: 1 },
  { delaySeconds: 0.017, pan: 1, sweepSign: -1 },
];
const MAX_SWEEP_SECONDS = 0.004;
/** The largest pitch deviation, as a ratio: about 50 cents. */
const MAX_PITCH_DEVIATION = 0.029;
const SWEEP_TIME_CONSTANT_SECONDS = 0.05;
const TAIL_SECONDS = 0.025;

/** A fast rate narrows the sweep, so that full depth stays a chorus and not a wide vibrato. */
function getSweepSeconds({ rateHz, depth }: EffectParams<'chorus'>): number {
  return depth * Math.min(MAX_SWEEP_SECONDS, MAX_PITCH_DEVIATION / (2 * Math.PI * rateHz));
}

/** One delay line a side, swept in opposite directions by a sine. */
export const chorus: EffectDefinition<EffectParams<'chorus'>> = {
  mixLaw: 'equalPower',

  getTailSeconds: () => TAIL_SECONDS,

  createProcessor(nodes, input, params) {
    const oscillator = nodes.timing.context.createOscillator();
    const rate = nodes.smooth(oscillator.frequency, params.rateHz);
    nodes.startSource(oscillator);
    // A hard pan adds both input channels together.
    const output = nodes.createGain(0.5);

    const sweeps = LINES.map(({ delaySeconds, pan, sweepSign }) => {
      const line = nodes.createDelay(delaySeconds, TAIL_SECONDS);
      const sweepGain = nodes.createGain();
      nodes.modulate(oscillator.connect(sweepGain), line.delayTime);
      input.connect(line).connect(nodes.createPanner(pan)).connect(output);
      return {
        sweepSign,
        sweep: nodes.smooth(sweepGain.gain, sweepSign * getSweepSeconds(params)),
      };
    });

    return {
      output,
      update(nextParams) {
        rate.setTarget(nextParams.rateHz, SWEEP_TIME_CONSTANT_SECONDS);
        for (const { sweep, sweepSign } of sweeps) {
          sweep.setTarget(sweepSign * getSweepSeconds(nextParams), SWEEP_TIME_CONSTANT_SECONDS);
        }
      },
    };
  },
};
