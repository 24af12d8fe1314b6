import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createLiveFixture,
  settleTasks,
  type LiveFixture,
} from '../../../../test/support/createLiveFixture';
import { renderLiveScreens, tapButton } from '../../../../test/support/renderLiveScreens';
import { EXIT_CONFIRMATION_TIMEOUT_MS } from '../useExitGuard';

let app: LiveFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLiveFixture();
});

async function openLiveMode(presetNames: (string | null)[] = ['A', 'B']) {
  const setup = await app.createSetup(presetNames);
  await app.settings.update({ lastSetupId: setup.id });
  const rendered = await renderLiveScreens(app);
  await tapButton('Play last setup');
  await fireEvent(screen.getByTestId('Slots'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 460 } },
  });
  await act(settleTasks);
  return rendered;
}

function getStatus() {
  return app.liveSession.store.getState().status;
}

test('shows no tile for an empty slot', async () => {
  await openLiveMode(['A', null, 'C']);

  expect(screen.getAllByRole('radio').map(tile => tile.props['aria-label'])).toEqual([
    '1, A',
    '3, C',
  ]);
});

test('highlights the slot that a program change selects', async () => {
  await openLiveMode();

  app.midiRouter.selectSlot(1);
  await act(settleTasks);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('2, B');
});

test('re-renders only the two tiles of a switch', async () => {
  await openLiveMode(['A', 'B', 'C', 'D']);
  // A render replaces the props object, so an unchanged identity means that none happened.
  const readProps = () =>
    [...screen.getAllByRole('radio'), screen.getByRole('heading')].map(element => element.props);
  const previousProps = readProps();

  await fireEvent(screen.getByRole('radio', { name: '3, C' }), 'accessibilityAction');
  await act(settleTasks);

  expect(readProps().map((props, index) => props !== previousProps[index])).toEqual([
    true,
    false,
    true,
    false,
    false,
  ]);
});

test('lowers a quick control on a screen-reader decrement', async () => {
  await openLiveMode();

  await fireEvent(screen.getByRole('adjustable', { name: 'Volume' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(app.midiRouter.quickControls.volume).toBe(0.95);
});

test('shows the value that a controller gives a quick control', async () => {
  await openLiveMode();

  app.liveSession.setQuickControl('volume', 0.3);
  await act(settleTasks);

  expect(screen.getByRole('adjustable', { name: 'Volume' })).toHaveAccessibilityValue({
    text: '30 %',
  });
});

test('silences the synth and the click', async () => {
  const { metronome } = await openLiveMode();

  await tapButton('Silence');

  expect(app.midiRouter.silenceCount).toBe(1);
  expect(metronome.stop).toHaveBeenCalled();
});

test('stays open after one touch on Exit', async () => {
  await openLiveMode();

  await tapButton('Exit');
  await act(() => jest.advanceTimersByTimeAsync(EXIT_CONFIRMATION_TIMEOUT_MS));

  expect(getStatus()).toBe('ready');
  expect(screen.queryByRole('button', { name: 'Leave Live Mode' })).toBeNull();
});

test('stays open after repeated back actions', async () => {
  const { navigation } = await openLiveMode();

  await act(() => navigation.goBack());
  await act(() => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('LiveMode');
});

test('closes after the exit is confirmed', async () => {
  await openLiveMode();
  await tapButton('Exit');

  await tapButton('Leave Live Mode');

  expect(getStatus()).toBe('closed');
});

test('offers Reconnect after 30 seconds without the instrument', async () => {
  await app.connectDevice();
  await openLiveMode();
  await act(() => app.platform.bluetooth.setInstrumentsInRange(false));
  await act(() => jest.advanceTimersByTimeAsync(35_000));
  app.platform.bluetooth.setInstrumentsInRange(true);

  await tapButton('Reconnect');

  expect(screen.getByRole('status')).toHaveAccessibleName('Connected to Stage Keys 49');
});

test('keeps the slots loaded when the screen throws', async () => {
  await openLiveMode();
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await act(() => app.audioEngine.store.setState(null as never, true));

  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  expect(app.midiRouter.slots).toHaveLength(2);
});
