import { RENDER_QUANTUM_FRAMES } from '../../audio/renderQuantum';
import { PARAMETERS } from '../parameters';
import { createCrossfadingDelay } from './crossfadingDelay';
import { DIFFUSION_SECONDS, createDiffuser } from './diffuser';
import { TAIL_ATTENUATION_DB, type EffectDefinition, type EffectParams } from './EffectProcessor';

/** Loop lengths with no simple ratios, so that their echoes and resonances do not coincide. */
const LOOP_SECONDS = [0.0437, 0.0541, 0.0619, 0.0733, 0.0839, 0.0971, 0.1093, 0.1277];
const LINE_COUNT = LOOP_SECONDS.length;
const MEAN_LOOP_SECONDS = LOOP_SECONDS.reduce((sum, seconds) => sum + seconds) / LINE_COUNT;
const LONGEST_LOOP_SECONDS = Math.max(...LOOP_SECONDS);
/** `decaySeconds` is the time to fall by this much. */
const DECAY_DB = 60;
/** The level of the undelayed input, at which the early reflections lead evenly into the tail. */
const EARLY_GAIN = 0.6;
/** Below 1, to leave headroom for a held note that lands on a resonance. */
const RESPONSE_ENERGY = 0.5;
const DECAY_TIME_CONSTANT_SECONDS = 0.04;

function getLoopGain(loopSeconds: number, decaySeconds: number): number {
  return 10 ** ((-DECAY_DB / 20) * (loopSeconds / decaySeconds));
}

/** Scales the impulse response to RESPONSE_ENERGY, so that a long decay is not louder. */
function getOutputGain(decaySeconds: number): number {
  const loopEnergy = getLoopGain(MEAN_LOOP_SECONDS, decaySeconds) ** 2;
  const tailEnergy = ((4 / LINE_COUNT) * loopEnergy) / (1 - loopEnergy);
  return Math.sqrt(RESPONSE_ENERGY / (EARLY_GAIN ** 2 + tailEnergy));
}

/**
 * A feedback delay network with a Householder matrix: each damped line feeds itself, and -2/N of
 * the sum of all lines feeds every line. A short convolver makes the echoes dense and stereo.
 */
export const reverb: EffectDefinition<EffectParams<'reverb'>> = {
  mixLaw: 'equalPower',

  getTailSeconds: ({ decaySeconds, preDelaySeconds }) =>
    preDelaySeconds +
    LONGEST_LOOP_SECONDS +
    DIFFUSION_SECONDS +
    (decaySeconds * TAIL_ATTENUATION_DB) / DECAY_DB,

  createProcessor(nodes, input, params) {
    const { context } = nodes.timing;
    const inputFilter = nodes.createLowpass();
    const preDelay = createCrossfadingDelay(
      nodes,
      { input, output: inputFilter },
      params.preDelaySeconds,
      PARAMETERS.reverb.preDelaySeconds.maximum,
    );
    const junction = nodes.createGain(-2 / LINE_COUNT);
    inputFilter.connect(junction);

    const lines = LOOP_SECONDS.map(loopSeconds => {
      // A cycle adds one quantum. Whole frames avoid the treble loss of interpolation.
      const delayFrames = Math.round(loopSeconds * context.sampleRate) - RENDER_QUANTUM_FRAMES;
      const line = nodes.createDelay(delayFrames / context.sampleRate, loopSeconds);
      const filter = nodes.createLowpass();
      const loopGain = nodes.createGain();
      junction.connect(line).connect(filter).connect(loopGain).connect(junction);
      loopGain.connect(line);
      const gain = nodes.smooth(loopGain.gain, getLoopGain(loopSeconds, params.decaySeconds));
      return { loopSeconds, filter, gain };
    });
    const cutoffSetters = [inputFilter, ...lines.map(line => line.filter)].map(filter =>
      nodes.smoothCutoff(filter, params.dampingHz),
    );

    // The junction is the only tap, so rendering enters every cycle there and all have one latency.
    const output = nodes.createGain();
    const diffuser = nodes.addNode(createDiffuser(context));
    junction.connect(diffuser).connect(output);
    // The junction carries the whole input, so this cancels all but EARLY_GAIN of it.
    inputFilter.connect(nodes.createGain(((1 - EARLY_GAIN) * 2) / LINE_COUNT)).connect(diffuser);
    const junctionMakeup = LINE_COUNT / 2;
    const level = nodes.smooth(output.gain, junctionMakeup * getOutputGain(params.decaySeconds));

    return {
      output,
      update({ decaySeconds, dampingHz, preDelaySeconds }) {
        preDelay.setDelay(preDelaySeconds);
        lines.forEach(line =>
          line.gain.setTarget(
            getLoopGain(line.loopSeconds, decaySeconds),
            DECAY_TIME_CONSTANT_SECONDS,
          ),
        );
        cutoffSetters.forEach(setCutoff => setCutoff(dampingHz));
        level.setTarget(junctionMakeup * getOutputGain(decaySeconds), DECAY_TIME_CONSTANT_SECONDS);
      },
    };
  },
};
