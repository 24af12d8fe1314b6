import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createDeviceFixture } from './createDeviceFixture';

beforeEach(() => jest.useFakeTimers());

function createPlatformWithPermission(status: 'requestable' | 'denied') {
  const platform = createTestPlatform();
  platform.permissions.setStatus('bluetooth', status);
  return platform;
}

test('neither prompts nor touches the radio before permission is requested', async () => {
  const platform = createPlatformWithPermission('requestable');

  const { scanner, bluetooth } = await createDeviceFixture(platform);
  scanner.setListVisible(true);

  expect(platform.permissions.promptedPermissions).toEqual([]);
  expect([bluetooth.isInUse, bluetooth.isScanning]).toEqual([false, false]);
});

test('is ready once the request is granted', async () => {
  const platform = createPlatformWithPermission('requestable');
  const { bluetoothStatus } = await createDeviceFixture(platform);

  await bluetoothStatus.requestPermission();

  expect(bluetoothStatus.isReady()).toBe(true);
});

test('notices a permission granted in the settings app', async () => {
  const platform = createPlatformWithPermission('denied');
  const { bluetoothStatus } = await createDeviceFixture(platform);
  platform.lifecycle.setInForeground(false);
  platform.permissions.setStatus('bluetooth', 'granted');

  platform.lifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(bluetoothStatus.isReady()).toBe(true);
});

test('remembers a refusal that a later Android check reports as requestable', async () => {
  const platform = createPlatformWithPermission('denied');
  const { bluetoothStatus } = await createDeviceFixture(platform);
  platform.permissions.setStatus('bluetooth', 'requestable');

  await bluetoothStatus.refresh();

  expect(bluetoothStatus.store.getState().availability).toBe('permissionDenied');
});

test.each([
  [30, false],
  [31, true],
  [null, true],
])('with location services off at API level %s, scanning is %s', async (apiLevel, expected) => {
  const platform = createTestPlatform();
  platform.deviceInfo.setAndroidApiLevel(apiLevel);
  platform.deviceInfo.setLocationEnabled(false);
  const { scanner, bluetooth } = await createDeviceFixture(platform);

  scanner.setListVisible(true);

  expect(bluetooth.isScanning).toBe(expected);
});
