import type { CoreServices } from './coreServices';
import type { AudioServices } from './audioServices';
import type { DeviceServices } from './deviceServices';
import type { LibraryServices } from './libraryServices';
import type { ServiceGroup } from './ServiceGroup';

export interface LiveServices {}

export async function createLiveServices(
  _dependencies: CoreServices & AudioServices & DeviceServices & LibraryServices,
): Promise<ServiceGroup<LiveServices>> {
  return { services: {} };
}
