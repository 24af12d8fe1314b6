import type { AppLifecycle } from './appLifecycle';
import type { AudioPlatform } from './audio';
import type { Billing } from './billing';
import type { Bluetooth } from './bluetooth';
import type { DeviceInfo } from './deviceInfo';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Microphone } from './microphone';
import type { NetworkMonitor } from './network';
import type { Permissions } from './permissions';
import type { SqlConnection } from './sqlConnection';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { Timer } from './timer';

/** Every phone capability. An entry point builds one and hands it to the runtime. */
export interface Platform {
  /** The server's address, without a trailing slash. */
  readonly apiBaseUrl: string;
  openSqlConnection(): Promise<SqlConnection>;
  readonly keyValueStorage: KeyValueStorage;
  readonly tokenStorage: TokenStorage;
  readonly fileSystem: FileSystem;
  readonly network: NetworkMonitor;
  readonly lifecycle: AppLifecycle;
  readonly timer: Timer;
  readonly permissions: Permissions;
  readonly audio: AudioPlatform;
  readonly billing: Billing;
  readonly bluetooth: Bluetooth;
  readonly deviceInfo: DeviceInfo;
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  readonly microphone: Microphone;
}
