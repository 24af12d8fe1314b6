export type PermissionName = 'bluetooth' | 'microphone';

/** `requestable` means that a request may show the system prompt; `denied` needs the settings app. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface Permissions {
  /** Never shows a prompt. Android reports a permanent refusal only from `requestPermission`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** iOS can open only the app's own page. */
  openSettings(page: SettingsPage): Promise<void>;
}
