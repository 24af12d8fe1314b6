import type { ReactElement } from 'react';
import type { PermissionName, PermissionStatus } from '../../../src/platform/permissions';
import type { PreviewPlatform } from '../createPreviewPlatform';
import { Select, Switch } from './controls';

const PERMISSION_STATUSES = ['granted', 'requestable', 'denied'] as const;

export function PhoneControls({ platform }: { platform: PreviewPlatform }): ReactElement {
  const { audio, fileSystem, lifecycle, microphone, network, permissions } = platform;

  /** On a phone a permission changes in the settings app, so the app also leaves and returns. */
  function changePermission(name: PermissionName, status: PermissionStatus): void {
    lifecycle.setInForeground(false);
    permissions.setStatus(name, status);
    lifecycle.setInForeground(true);
  }

  return (
    <>
      <fieldset>
        <legend>Permissions</legend>
        <Select
          label="Bluetooth permission"
          options={PERMISSION_STATUSES}
          onChange={status => changePermission('bluetooth', status)}
        />
        <Select
          label="Microphone permission"
          options={PERMISSION_STATUSES}
          onChange={status => changePermission('microphone', status)}
        />
      </fieldset>
      <fieldset>
        <legend>Audio</legend>
        <Select
          label="Output"
          options={['speaker', 'wired', 'bluetooth']}
          onChange={audio.session.setOutputRoute}
        />
        <Switch
          label="Phone call"
          onChange={isOn =>
            isOn ? audio.session.beginInterruption() : audio.session.endInterruption()
          }
        />
        <Select
          label="Tuner input (Hz)"
          options={['microphone', 82.41, 440, 445]}
          onChange={input => (microphone.toneHz = input === 'microphone' ? null : input)}
        />
      </fieldset>
      <fieldset>
        <legend>Network and storage</legend>
        <Switch label="Online" isInitiallyOn onChange={network.setOnline} />
        <Switch label="App in front" isInitiallyOn onChange={lifecycle.setInForeground} />
        <Switch
          label="Slow downloads"
          onChange={isOn => (fileSystem.isThrottlingDownloads = isOn)}
        />
        <Switch
          label="Corrupt downloads"
          onChange={isOn => (fileSystem.isCorruptingDownloads = isOn)}
        />
        <Switch
          label="Disk full"
          onChange={isOn => (fileSystem.freeBytes = isOn ? 0 : Number.MAX_SAFE_INTEGER)}
        />
      </fieldset>
    </>
  );
}
