import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform as ReactNativePlatform } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';
import type { Platform } from '../Platform';
import { getApiBaseUrl } from './apiBaseUrl';
import { createNativeLifecycle } from './appLifecycle';
import { createNativeAudio } from './audio';
import { createNativeBilling } from './billing';
import { NativeBluetooth } from './bluetooth';
import { nativeDeviceInfo } from './deviceInfo';
import { nativeHaptics, nativeKeepAwake } from './feedback';
import { createNativeMicrophone } from './microphone';
import { createNativeFileSystem } from './fileSystem';
import { createNativeNetworkMonitor } from './network';
import { nativePermissions } from './permissions';
import { openNativeSqlConnection } from './sqlConnection';
import { nativeTimer } from './timer';
import { nativeTokenStorage } from './tokenStorage';

export function createNativePlatform(): Platform {
  return {
    apiBaseUrl: getApiBaseUrl(),
    openSqlConnection: openNativeSqlConnection,
    keyValueStorage: createAsyncStorage('settings'),
    tokenStorage: nativeTokenStorage,
    fileSystem: createNativeFileSystem(),
    network: createNativeNetworkMonitor(),
    lifecycle: createNativeLifecycle(),
    timer: nativeTimer,
    permissions: nativePermissions,
    audio: createNativeAudio(),
    billing: createNativeBilling(
      NativeBilling,
      ReactNativePlatform.OS === 'ios' ? 'apple' : 'google',
    ),
    bluetooth: new NativeBluetooth(nativeTimer),
    deviceInfo: nativeDeviceInfo,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    microphone: createNativeMicrophone(),
  };
}
