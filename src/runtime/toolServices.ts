import type { CoreServices } from './coreServices';
import type { AudioServices } from './audioServices';
import type { ServiceGroup } from './ServiceGroup';

export interface ToolServices {}

export async function createToolServices(
  _dependencies: CoreServices & AudioServices,
): Promise<ServiceGroup<ToolServices>> {
  return { services: {} };
}
