import type { CoreServices } from './coreServices';
import type { AudioServices } from './audioServices';
import type { ServiceGroup } from './ServiceGroup';

export interface LibraryServices {}

export async function createLibraryServices(
  _dependencies: CoreServices & AudioServices,
): Promise<ServiceGroup<LibraryServices>> {
  return { services: {} };
}
