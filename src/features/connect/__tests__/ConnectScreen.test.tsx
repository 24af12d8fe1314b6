import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../../test/support/createTestPlatform';
import {
  createConnectedFixture,
  createDeviceFixture,
  KEYBOARD,
  RESPONSE_TIME_MS,
  VIOLIN,
} from '../../../devices/__tests__/createDeviceFixture';
import { SEARCH_DURATION_MS } from '../../../devices/Scanner';
import type { TabScreenProps } from '../../../navigation/routes';
import { ConnectScreen } from '../../../screens/ConnectScreen';
import { advanceTime, renderWithDevices } from './renderWithDevices';

const navigate = jest.fn();
const screenProps = { navigation: { navigate } } as unknown as TabScreenProps<'Connect'>;

async function renderScreen(platform = createTestPlatform()) {
  const fixture = await createDeviceFixture(platform);
  const runtime = await renderWithDevices(<ConnectScreen {...screenProps} />, fixture);
  await advanceTime(RESPONSE_TIME_MS);
  return runtime;
}

async function renderConnectedScreen(device = KEYBOARD) {
  const fixture = await createConnectedFixture(device);
  return renderWithDevices(<ConnectScreen {...screenProps} />, fixture);
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(RESPONSE_TIME_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  navigate.mockClear();
});

test('lists a nearby device with its badge and signal strength', async () => {
  await renderScreen();

  expect(
    screen.getByLabelText('Connect to Versine Violin, Smart instrument, signal 4 of 4'),
  ).toBeOnTheScreen();
});

test('connects the device that is tapped', async () => {
  await renderScreen();

  await pressButton(/^Connect to Stage Keys 49/);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Stage Keys 49' })).toBeOnTheScreen();
});

test('says that nothing was found only after searching', async () => {
  const platform = createTestPlatform();
  platform.bluetooth.setInstrumentsInRange(false);
  await renderScreen(platform);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('cancels a slow attempt', async () => {
  const { bluetooth } = await renderScreen();
  bluetooth.setConnectionDelay(5_000);
  await pressButton(/^Connect to Stage Keys 49/);

  await pressButton('Cancel');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('connects on Try again after a failure', async () => {
  const { bluetooth } = await renderScreen();
  bluetooth.setConnectionFailure('unreachable');
  await pressButton(/^Connect to Stage Keys 49/);
  bluetooth.setConnectionFailure(null);

  await pressButton('Try again');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('links to the Bluetooth settings when Bluetooth is off', async () => {
  const platform = createTestPlatform();
  platform.bluetooth.setAdapterState('off');
  await renderScreen(platform);

  await pressButton('Open settings');

  expect(platform.permissions.openedSettingsPages).toEqual(['bluetooth']);
});

test('links to the app settings when permission is denied', async () => {
  const platform = createTestPlatform();
  platform.permissions.setStatus('bluetooth', 'denied');
  await renderScreen(platform);

  await pressButton('Open settings');

  expect(platform.permissions.openedSettingsPages).toEqual(['app']);
});

test('prompts for permission only after its explanation is accepted', async () => {
  const platform = createTestPlatform();
  platform.permissions.setStatus('bluetooth', 'requestable');
  await renderScreen(platform);
  expect(platform.permissions.promptedPermissions).toEqual([]);

  await pressButton('Continue');

  expect(screen.getByText('Stage Keys 49')).toBeOnTheScreen();
});

test('shows the last note with its cents and channel', async () => {
  const { midiRouter } = await renderConnectedScreen();

  midiRouter.getPitchReading.mockReturnValue({ pitch: 69.03, midiChannel: 2, isHeld: true });
  await advanceTime(100);

  expect(screen.getByLabelText('A 4')).toBeOnTheScreen();
  expect(screen.getByText('+3 cents')).toBeOnTheScreen();
  expect(screen.getByText('Ch 2')).toBeOnTheScreen();
});

test('leads to Instrument Settings for a smart instrument', async () => {
  await renderConnectedScreen(VIOLIN);

  await pressButton(/^Instrument/);

  expect(navigate).toHaveBeenCalledWith('InstrumentSettings', { deviceId: VIOLIN.id });
});

test('offers no Instrument Settings for another device', async () => {
  await renderConnectedScreen(KEYBOARD);

  expect(screen.queryByRole('button', { name: /^Instrument/ })).toBeNull();
});

test('switches MPE on', async () => {
  const { audio } = await renderConnectedScreen();

  await fireEvent.press(screen.getByRole('radio', { name: 'On' }));

  expect(audio.profile?.isMpeEnabled).toBe(true);
});

test('forgets a device after confirmation', async () => {
  const { savedDevices } = await renderConnectedScreen();
  await pressButton('Forget Stage Keys 49');

  await fireEvent.press(screen.getByLabelText('Forget'));

  expect(savedDevices.store.getState().devices).toEqual([]);
});

test('counts down while reconnecting', async () => {
  const { bluetooth } = await renderConnectedScreen();
  await act(() => bluetooth.setInstrumentsInRange(false));

  await advanceTime(6_000);

  expect(screen.getByText('Reconnecting · 24 s')).toBeOnTheScreen();
});

test('offers Reconnect after 30 s', async () => {
  const { bluetooth } = await renderConnectedScreen();
  await act(() => bluetooth.setInstrumentsInRange(false));
  await advanceTime(30_000);
  bluetooth.setInstrumentsInRange(true);

  await pressButton('Reconnect');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('warns about Bluetooth headphones', async () => {
  const { audioEngine } = await renderScreen();

  await act(() => audioEngine.store.setState({ outputRoute: 'bluetooth' }));

  expect(screen.getByText('Bluetooth headphones add delay')).toBeOnTheScreen();
});

test('retries the audio engine after a failure', async () => {
  const { audioEngine } = await renderScreen();
  await act(() => audioEngine.store.setState({ status: 'failed' }));

  await pressButton('Restart sound');

  expect(audioEngine.start).toHaveBeenCalledTimes(1);
});

test('leads to the on-screen keyboard', async () => {
  await renderScreen();

  await pressButton('Meanwhile: Play on screen');

  expect(navigate).toHaveBeenCalledWith('Sounds', { section: 'browse' });
});
