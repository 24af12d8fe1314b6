import { convertPitchToFrequency } from '../../midi/pitch';
import type { SourceOfType } from '../engineParams';
import { scheduleEnvelope, setInitialValue } from '../envelope';
import type { SynthEnvironment } from '../SynthEnvironment';
import { getOctavesFromMiddleC, getVelocityGain } from '../tracking';
import { getMaxPartialHz } from './bandLimit';
import type { SoundSource } from './SoundSource';

/** Carson's rule leaves 2 % of the power outside its bandwidth, which is audible as aliasing. */
const CARSON_MARGIN = 0.75;

/** Two-operator FM: a sine carrier at the played pitch, and a modulator at `ratio` times it. */
export function createFmSource(
  { context, buffers }: SynthEnvironment,
  params: SourceOfType<'fm'>,
): SoundSource {
  const maxPartialHz = getMaxPartialHz(context.sampleRate);

  return {
    prepare: () => [],

    render(graph, { note, pitch, decayScale }, destination) {
      const carrierHz = convertPitchToFrequency(pitch);
      if (carrierHz > maxPartialHz) {
        return null;
      }
      const carrier = graph.addOscillator(carrierHz, 0, destination);
      const modulatorHz = carrierHz * params.ratio;
      const trackedIndex =
        params.index *
        getVelocityGain(note.velocity, params.velocityToIndex) *
        2 ** (-params.keyToIndex * getOctavesFromMiddleC(pitch));
      // Carson's rule: the sidebands reach (index + 1) times the modulator above the carrier.
      const carsonIndex = (maxPartialHz - carrierHz) / modulatorHz - 1;
      const index = Math.min(trackedIndex, carsonIndex * CARSON_MARGIN);
      if (index <= 0) {
        return null;
      }
      const deviation = graph.addModulationGain(carrier.frequency);
      if (params.indexEnvelope) {
        const { indexEnvelope } = params;
        scheduleEnvelope(
          deviation.gain,
          index * modulatorHz,
          indexEnvelope,
          decayScale,
          graph.time,
        );
      } else {
        setInitialValue(deviation.gain, index * modulatorHz);
      }
      // A cosine on the frequency is a sine on the phase, which has no DC offset at whole ratios.
      graph.addWavetable(buffers.getCosine(), modulatorHz, 0, 0, deviation);
      return null;
    },
  };
}
