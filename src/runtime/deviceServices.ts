import { BluetoothStatus } from '../devices/BluetoothStatus';
import { Connection } from '../devices/Connection';
import { SavedDevices } from '../devices/SavedDevices';
import { Scanner } from '../devices/Scanner';
import { holdBackgroundPlayback } from '../devices/holdBackgroundPlayback';
import type { AudioServices } from './audioServices';
import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface DeviceServices {
  readonly bluetoothStatus: BluetoothStatus;
  readonly savedDevices: SavedDevices;
  readonly connection: Connection;
  readonly scanner: Scanner;
}

export async function createDeviceServices({
  platform,
  database,
  audioEngine,
  midiRouter,
}: CoreServices & AudioServices): Promise<ServiceGroup<DeviceServices>> {
  const savedDevices = await SavedDevices.load(database);
  const bluetoothStatus = new BluetoothStatus(platform);
  const connection = new Connection({ ...platform, bluetoothStatus, savedDevices, midiRouter });

  // These precede the scanner's subscriptions, so an automatic attempt does not waste a scan.
  const unsubscribers = [
    holdBackgroundPlayback(connection, audioEngine),
    bluetoothStatus.store.subscribe((state, previousState) => {
      if (state.availability === 'ready' && previousState.availability !== 'ready') {
        connection.resume();
      }
    }),
    platform.lifecycle.subscribe(isInForeground => {
      if (isInForeground) {
        connection.resume();
        void bluetoothStatus.refresh();
      }
    }),
  ];
  const scanner = new Scanner({ ...platform, bluetoothStatus, connection, savedDevices });

  return {
    services: { bluetoothStatus, savedDevices, connection, scanner },
    start() {
      void bluetoothStatus.refresh();
    },
    async dispose() {
      scanner.dispose();
      connection.dispose();
      bluetoothStatus.dispose();
      unsubscribers.forEach(unsubscribe => unsubscribe());
      await savedDevices.saveChanges();
    },
  };
}
