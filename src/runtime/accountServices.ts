import type { CoreServices } from './coreServices';
import type { LibraryServices } from './libraryServices';
import type { LiveServices } from './liveServices';
import type { ServiceGroup } from './ServiceGroup';

export interface AccountServices {}

export async function createAccountServices(
  _dependencies: CoreServices & LibraryServices & LiveServices,
): Promise<ServiceGroup<AccountServices>> {
  return { services: {} };
}
