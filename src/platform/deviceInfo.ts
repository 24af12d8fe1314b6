export interface DeviceInfo {
  /** Returns null on iOS. */
  getAndroidApiLevel(): number | null;
  isLocationEnabled(): Promise<boolean>;
}

const LAST_API_LEVEL_WITH_LOCATION_SCAN = 30;

/** Up to Android 11, a Bluetooth scan needs the location permission and location services. */
export function isLocationRequiredForScan(deviceInfo: DeviceInfo): boolean {
  const apiLevel = deviceInfo.getAndroidApiLevel();
  return apiLevel !== null && apiLevel <= LAST_API_LEVEL_WITH_LOCATION_SCAN;
}
