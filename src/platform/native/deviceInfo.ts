import { getApiLevelSync, isLocationEnabled } from 'react-native-device-info';
import type { DeviceInfo } from '../deviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  getAndroidApiLevel() {
    // The library returns -1 on iOS.
    const apiLevel = getApiLevelSync();
    return apiLevel > 0 ? apiLevel : null;
  },
  isLocationEnabled,
};
