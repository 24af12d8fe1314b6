import { Metronome } from '../metronome/Metronome';
import { Tuner } from '../tuner/Tuner';
import type { AudioServices } from './audioServices';
import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface ToolServices {
  readonly metronome: Metronome;
  readonly tuner: Tuner;
}

export async function createToolServices(
  dependencies: CoreServices & AudioServices,
): Promise<ServiceGroup<ToolServices>> {
  const metronome = new Metronome(dependencies);
  const tuner = new Tuner(dependencies);
  return {
    services: { metronome, tuner },
    async dispose() {
      metronome.dispose();
      await tuner.dispose();
    },
  };
}
