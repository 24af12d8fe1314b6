import type { CoreServices } from './coreServices';
import type { LibraryServices } from './libraryServices';
import type { ServiceGroup } from './ServiceGroup';

export interface StoreServices {}

export async function createStoreServices(
  _dependencies: CoreServices & LibraryServices,
): Promise<ServiceGroup<StoreServices>> {
  return { services: {} };
}
