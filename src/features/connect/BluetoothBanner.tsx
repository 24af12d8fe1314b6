import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, type Action } from '../../components';
import { isLocationRequiredForScan } from '../../platform/deviceInfo';
import type { SettingsPage } from '../../platform/permissions';
import { useRuntime } from '../../runtime/RuntimeContext';

const LOCATION_EXPLANATION =
  'This version of Android needs it to find Bluetooth instruments. Versine never reads your location.';

/** Explains why Bluetooth cannot be used, if it cannot. */
export function BluetoothBanner(): ReactElement | null {
  const { bluetoothStatus, platform } = useRuntime();
  const { availability, isScanBlockedByLocation } = useStore(bluetoothStatus.store);
  const isLocationRequired = isLocationRequiredForScan(platform.deviceInfo);
  const permissionName = isLocationRequired ? 'Location' : 'Bluetooth';

  function createSettingsAction(page: SettingsPage): Action {
    return { label: 'Open settings', onPress: () => platform.permissions.openSettings(page) };
  }

  switch (availability) {
    case 'permissionNeeded':
      return (
        <Banner
          title={`Allow ${permissionName}`}
          message={
            isLocationRequired
              ? LOCATION_EXPLANATION
              : 'Versine uses it only to find your instrument and hear what you play.'
          }
          action={{ label: 'Continue', onPress: () => bluetoothStatus.requestPermission() }}
        />
      );
    case 'permissionDenied':
      return (
        <Banner
          title={`${permissionName} access is off`}
          message={
            isLocationRequired
              ? LOCATION_EXPLANATION
              : 'Allow it in Settings to find your instrument.'
          }
          action={createSettingsAction('app')}
        />
      );
    case 'off':
      return (
        <Banner
          title="Bluetooth is off"
          message="Turn it on to find your instrument."
          action={createSettingsAction('bluetooth')}
        />
      );
    case 'unsupported':
      return (
        <Banner
          title="No Bluetooth instruments"
          message="This device has no Bluetooth Low Energy, but every sound plays on screen."
        />
      );
    case 'ready':
      return isScanBlockedByLocation ? (
        <Banner
          title="Location is off"
          message={LOCATION_EXPLANATION}
          action={createSettingsAction('location')}
        />
      ) : null;
    case 'checking':
      return null;
  }
}
