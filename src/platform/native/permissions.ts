import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import { isLocationRequiredForScan } from '../deviceInfo';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';
import { nativeDeviceInfo } from './deviceInfo';

const ANDROID_SETTINGS_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function getSystemPermissions(name: PermissionName): Permission[] {
  if (Platform.OS !== 'android') {
    return [name === 'bluetooth' ? PERMISSIONS.IOS.BLUETOOTH : PERMISSIONS.IOS.MICROPHONE];
  }
  if (name === 'microphone') {
    return [PERMISSIONS.ANDROID.RECORD_AUDIO];
  }
  return isLocationRequiredForScan(nativeDeviceInfo)
    ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]
    : [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const results = Object.values(await checkMultiple(getSystemPermissions(name)));
  if (results.every(result => result === RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'requestable' : 'denied';
}

export const nativePermissions: Permissions = {
  checkPermission,
  async requestPermission(name) {
    const results = Object.values(await requestMultiple(getSystemPermissions(name)));
    // iOS answers `unavailable` while Bluetooth is off, even when permission has just been granted.
    return results.includes(RESULTS.BLOCKED) ? 'denied' : checkPermission(name);
  },
  openSettings: page =>
    Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_SETTINGS_INTENTS[page])
      : openSettings('application'),
};
