import { RENDER_QUANTUM_FRAMES } from '../../audio/renderQuantum';
import { PARAMETERS } from '../parameters';
import { createCrossfadingDelay } from './crossfadingDelay';
import { TAIL_ATTENUATION_DB, type EffectDefinition, type EffectParams } from './EffectProcessor';

/** A cycle adds one quantum to each repeat; this is its length at the lowest sample rate. */
const CYCLE_LATENCY_SECONDS = RENDER_QUANTUM_FRAMES / 44100;

/** A feedback loop with a low-pass filter, so each repeat is darker than the last. */
export const delay: EffectDefinition<EffectParams<'delay'>> = {
  mixLaw: 'equalPower',

  getTailSeconds({ timeSeconds, feedback }) {
    const repeatCount = Math.ceil(TAIL_ATTENUATION_DB / (-20 * Math.log10(feedback)));
    return (timeSeconds + CYCLE_LATENCY_SECONDS) * (1 + repeatCount);
  },

  createProcessor(nodes, input, params) {
    const loopInput = nodes.createGain();
    const toneFilter = nodes.createLowpass();
    const feedbackGain = nodes.createGain();
    input.connect(loopInput);
    const line = createCrossfadingDelay(
      nodes,
      { input: loopInput, output: toneFilter },
      params.timeSeconds,
      PARAMETERS.delay.timeSeconds.maximum,
    );
    toneFilter.connect(feedbackGain).connect(loopInput);
    const setTone = nodes.smoothCutoff(toneFilter, params.toneHz);
    const feedback = nodes.smooth(feedbackGain.gain, params.feedback);

    return {
      output: toneFilter,
      update(nextParams) {
        line.setDelay(nextParams.timeSeconds);
        setTone(nextParams.toneHz);
        feedback.setTarget(nextParams.feedback);
      },
    };
  },
};
