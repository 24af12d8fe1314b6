import { DevSettings } from 'react-native';
import { BEND_CENTER } from '../../src/midi/constants';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import type { Permissions } from '../../src/platform/permissions';
import type { Platform } from '../../src/platform/Platform';
import { BluetoothStandIn } from '../standIns/BluetoothStandIn';
import { FakeBilling } from '../standIns/FakeBilling';
import type { SimulatedInstrument } from '../standIns/SimulatedInstrument';

const PHRASE_NOTES = [60, 64, 67, 72, 67, 64, 60];
const NOTE_DURATION_MS = 300;
const UPWARD_BEND = 12288;

function playPhrase(instrument: SimulatedInstrument, bend: number): void {
  instrument.sendPitchBend(bend);
  PHRASE_NOTES.forEach((note, index) => {
    setTimeout(() => instrument.pressKey(note), index * NOTE_DURATION_MS);
    setTimeout(() => instrument.releaseKey(note), (index + 0.9) * NOTE_DURATION_MS);
  });
}

/** The iOS simulator reports the Bluetooth permission as unavailable. */
function grantBluetooth(permissions: Permissions): Permissions {
  return {
    ...permissions,
    checkPermission: async name =>
      name === 'bluetooth' ? 'granted' : permissions.checkPermission(name),
    requestPermission: async name =>
      name === 'bluetooth' ? 'granted' : permissions.requestPermission(name),
  };
}

/** The real adapters, with simulated instruments and billing that React Native's dev menu controls. */
export function createSimulatorPlatform(): Platform {
  const nativePlatform = createNativePlatform();
  const bluetooth = new BluetoothStandIn();
  const billing = new FakeBilling(nativePlatform.keyValueStorage);
  const { instruments } = bluetooth;
  DevSettings.addMenuItem('Play a phrase', () =>
    instruments.forEach(instrument => playPhrase(instrument, BEND_CENTER)),
  );
  DevSettings.addMenuItem('Play a phrase with pitch bend', () =>
    instruments.forEach(instrument => playPhrase(instrument, UPWARD_BEND)),
  );
  DevSettings.addMenuItem('Drop the Bluetooth link', () => bluetooth.dropLink());
  DevSettings.addMenuItem('Refund every purchase', () =>
    billing.refundPurchases(nativePlatform.apiBaseUrl),
  );
  return {
    ...nativePlatform,
    bluetooth,
    billing,
    permissions: grantBluetooth(nativePlatform.permissions),
  };
}
