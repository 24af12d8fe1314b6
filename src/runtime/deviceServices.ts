import type { CoreServices } from './coreServices';
import type { AudioServices } from './audioServices';
import type { ServiceGroup } from './ServiceGroup';

export interface DeviceServices {}

export async function createDeviceServices(
  _dependencies: CoreServices & AudioServices,
): Promise<ServiceGroup<DeviceServices>> {
  return { services: {} };
}
