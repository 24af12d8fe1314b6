import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormSection } from '../../components';
import type { Device } from '../../devices/device';
import { useRuntime } from '../../runtime/RuntimeContext';
import { DeviceRow } from './DeviceRow';
import { SearchStatusRow } from './SearchStatusRow';
import { formatLastPlayed, getSignalBarCount } from './deviceFormatters';

/** The nearby devices, then the saved devices that are not nearby. The connected one is in neither. */
export function DeviceLists(): ReactElement {
  const { connection, platform, savedDevices, scanner } = useRuntime();
  const { status, device: currentDevice } = useStore(connection.store);
  const scan = useStore(scanner.store);
  const allSavedDevices = useStore(savedDevices.store, state => state.devices);

  const isConnected = status === 'connected';
  const isListed = (device: Device): boolean => !isConnected || device.id !== currentDevice?.id;
  const nearbyDevices = scan.devices.filter(isListed);
  const absentDevices = allSavedDevices
    .filter(isListed)
    .filter(device => !nearbyDevices.some(({ id }) => id === device.id));
  const hasNearbySection = nearbyDevices.length > 0 || scan.status !== 'idle' || isConnected;

  return (
    <>
      {hasNearbySection && (
        <FormSection>
          {nearbyDevices.map((device, index) => (
            <DeviceRow
              key={device.id}
              label={index === 0 ? 'Nearby' : undefined}
              device={device}
              isNearby
              description={device.isSmartInstrument ? 'Smart instrument' : 'Bluetooth MIDI'}
              signalBarCount={device.rssi === null ? undefined : getSignalBarCount(device.rssi)}
            />
          ))}
          <SearchStatusRow isListEmpty={nearbyDevices.length === 0} />
        </FormSection>
      )}
      {absentDevices.length > 0 && (
        <FormSection>
          {absentDevices.map((device, index) => (
            <DeviceRow
              key={device.id}
              label={index === 0 ? 'Saved' : undefined}
              device={device}
              isNearby={false}
              description={formatLastPlayed(device.lastConnectedAt, platform.timer.getTimeMs())}
            />
          ))}
        </FormSection>
      )}
    </>
  );
}
