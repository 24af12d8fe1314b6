import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Platform } from '../Platform';
import { createNativeLifecycle } from './appLifecycle';
import { NativeBluetooth } from './bluetooth';
import { nativeDeviceInfo } from './deviceInfo';
import { nativeHaptics, nativeKeepAwake } from './feedback';
import { createNativeFileSystem } from './fileSystem';
import { createNativeNetworkMonitor } from './network';
import { nativePermissions } from './permissions';
import { openNativeSqlConnection } from './sqlConnection';
import { nativeTimer } from './timer';
import { nativeTokenStorage } from './tokenStorage';

export function createNativePlatform(): Platform {
  return {
    openSqlConnection: openNativeSqlConnection,
    keyValueStorage: createAsyncStorage('settings'),
    tokenStorage: nativeTokenStorage,
    fileSystem: createNativeFileSystem(),
    network: createNativeNetworkMonitor(),
    lifecycle: createNativeLifecycle(),
    timer: nativeTimer,
    permissions: nativePermissions,
    bluetooth: new NativeBluetooth(nativeTimer),
    deviceInfo: nativeDeviceInfo,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
  };
}
