import type { SourceOfType } from '../engineParams';
import type { SynthEnvironment } from '../SynthEnvironment';
import type { SoundSource } from './SoundSource';

export function createNoiseSource(
  { buffers }: SynthEnvironment,
  { color }: SourceOfType<'noise'>,
): SoundSource {
  return {
    prepare: () => buffers.prepareNoise([color]),

    render(graph, _request, destination) {
      graph.addNoise(color, destination);
      return null;
    },
  };
}
