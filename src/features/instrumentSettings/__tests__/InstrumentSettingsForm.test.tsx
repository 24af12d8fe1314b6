import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createConnectedFixture,
  KEYBOARD,
  readSentSettings,
  VIOLIN,
} from '../../../devices/__tests__/createDeviceFixture';
import { advanceTime, renderWithDevices } from '../../connect/__tests__/renderWithDevices';
import { InstrumentSettingsForm } from '../InstrumentSettingsForm';

async function renderForm(device = VIOLIN) {
  const fixture = await createConnectedFixture(device);
  const form = <InstrumentSettingsForm deviceId={device.id} onBack={() => {}} />;
  return renderWithDevices(form, fixture);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['button', 'Increase bend range', [3, 10, 1, 0]],
  ['radio', 'Hard', [2, 10, 2, 0]],
  ['button', 'Increase MIDI channel', [2, 10, 1, 1]],
] as const)('sends the settings when the %s "%s" is pressed', async (role, name, expected) => {
  const { bluetooth } = await renderForm();

  await fireEvent.press(screen.getByRole(role, { name }));

  expect(readSentSettings(bluetooth.violin).at(-1)).toEqual(expected);
});

test('sends the smoothing that the slider is dragged to', async () => {
  const { bluetooth } = await renderForm();
  const slider = screen.getByTestId('Smoothing slider', { includeHiddenElements: true });

  await fireEvent(slider, 'slidingComplete', 0.75);

  expect(readSentSettings(bluetooth.violin).at(-1)).toEqual([2, 75, 1, 0]);
});

test('describes the readout for screen readers', async () => {
  const { midiRouter } = await renderForm();

  midiRouter.getPitchReading.mockReturnValue({ pitch: 60.88, midiChannel: 1, isHeld: true });
  await advanceTime(100);

  expect(screen.getByLabelText('Pitch: C sharp 4, −12 cents')).toBeOnTheScreen();
});

test('sends a change made while disconnected on the next connection', async () => {
  const { bluetooth } = await renderForm();
  await act(() => bluetooth.setInstrumentsInRange(false));
  await fireEvent.press(screen.getByRole('radio', { name: 'Soft' }));

  bluetooth.setInstrumentsInRange(true);
  await advanceTime(3_000);

  expect(readSentSettings(bluetooth.violin).at(-1)).toEqual([2, 10, 0, 0]);
});

test('shows no controls for a device that is not a smart instrument', async () => {
  await renderForm(KEYBOARD);

  expect(screen.queryByText('Bend range')).toBeNull();
  expect(screen.getByText('These settings are for smart instruments')).toBeOnTheScreen();
});
