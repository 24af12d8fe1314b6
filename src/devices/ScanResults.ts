import type { Advertisement } from '../platform/bluetooth';
import type { Device, NearbyDevice } from './device';
import { isSmartInstrumentAdvertisement } from './smartInstrumentProtocol';

const EXPIRY_MS = 8_000;
/** How long a new scan has to confirm the results of the previous one. */
const CONFIRMATION_MS = 2_000;
const UNNAMED_DEVICE_NAME = 'Unnamed instrument';
// eslint-disable-next-line no-control-regex -- Firmware pads names with NUL.
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;

interface ScanResult extends Advertisement {
  readonly lastSeenMs: number;
}

/** Merges advertisements by device id. The order is that of discovery, so rows never swap. */
export class ScanResults {
  private readonly results = new Map<string, ScanResult>();

  constructor(private readonly findSavedDevice: (deviceId: string) => Device | undefined) {}

  hasDevice(deviceId: string): boolean {
    return this.results.has(deviceId);
  }

  addAdvertisement(advertisement: Advertisement, timeMs: number): void {
    const previous = this.results.get(advertisement.deviceId);
    const name = advertisement.name?.replace(CONTROL_CHARACTERS, '').trim() || null;
    this.results.set(advertisement.deviceId, {
      deviceId: advertisement.deviceId,
      name: name ?? previous?.name ?? null,
      rssi: advertisement.rssi,
      manufacturerData: advertisement.manufacturerData ?? previous?.manufacturerData ?? null,
      lastSeenMs: timeMs,
    });
  }

  /** A device that the system holds is reported only at the start of each scan. */
  removeExpired(timeMs: number, scanStartMs: number): void {
    if (timeMs - scanStartMs < CONFIRMATION_MS) {
      return;
    }
    for (const { deviceId, rssi, lastSeenMs } of this.results.values()) {
      const isHeldBySystem = rssi === null && lastSeenMs >= scanStartMs;
      if (!isHeldBySystem && timeMs - lastSeenMs >= EXPIRY_MS) {
        this.results.delete(deviceId);
      }
    }
  }

  clear(): void {
    this.results.clear();
  }

  listDevices(): NearbyDevice[] {
    return Array.from(this.results.values(), ({ deviceId, name, rssi, manufacturerData }) => {
      // A connected device has no manufacturer data, so a saved flag outlasts the advertisement.
      const savedDevice = this.findSavedDevice(deviceId);
      return {
        id: deviceId,
        name: name ?? savedDevice?.name ?? UNNAMED_DEVICE_NAME,
        isSmartInstrument:
          savedDevice?.isSmartInstrument || isSmartInstrumentAdvertisement(name, manufacturerData),
        rssi,
      };
    });
  }
}
