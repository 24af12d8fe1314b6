import type { DeviceInfo } from '../../src/platform/deviceInfo';

/** An iPhone, until a test sets an Android API level. */
export class DeviceInfoStandIn implements DeviceInfo {
  private androidApiLevel: number | null = null;
  private isLocationOn = true;

  setAndroidApiLevel(apiLevel: number | null): void {
    this.androidApiLevel = apiLevel;
  }

  setLocationEnabled(isEnabled: boolean): void {
    this.isLocationOn = isEnabled;
  }

  getAndroidApiLevel(): number | null {
    return this.androidApiLevel;
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isLocationOn;
  }
}
