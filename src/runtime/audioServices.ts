import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface AudioServices {}

export async function createAudioServices(
  _dependencies: CoreServices,
): Promise<ServiceGroup<AudioServices>> {
  return { services: {} };
}
