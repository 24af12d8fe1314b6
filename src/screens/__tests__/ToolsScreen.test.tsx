import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { SafeAreaWrapper } from '../../../test/support/SafeAreaWrapper';
import { Metronome } from '../../metronome/Metronome';
import { RuntimeContext } from '../../runtime/RuntimeContext';
import { loadAppSettings } from '../../settings/appSettings';
import { Tuner } from '../../tuner/Tuner';
import { ToolsScreen } from '../ToolsScreen';

const Stack = createNativeStackNavigator();

let platform;
let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createTestPlatform();
  // This engine has no output. The audio tests cover the click itself.
  const audioEngine = {
    store: createStore(() => ({ status: 'failed' })),
    isRunning: () => false,
    start: async () => {},
    setRecordingEnabled: async () => {},
    subscribeToInterruption: () => () => {},
  };
  const settings = await loadAppSettings(platform.keyValueStorage);
  const services = { platform, settings, audioEngine, midiRouter: { setTempo() {} } };
  runtime = { ...services, tuner: new Tuner(services), metronome: new Metronome(services) };
});

afterEach(async () => {
  await act(() => runtime.tuner.dispose());
  jest.useRealTimers();
});

async function renderTools() {
  await render(
    <RuntimeContext value={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tools" component={ToolsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeContext>,
    { wrapper: SafeAreaWrapper },
  );
}

function playTone(toneHz) {
  platform.microphone.toneHz = toneHz;
  return act(() => platform.microphone.emitInput(0.4));
}

function pressControl(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

describe('tuner', () => {
  test('shows a dash in silence', async () => {
    await renderTools();

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test.each([
    [445, 'A 4', '+20 cents', '445.0 Hz · Sharp'],
    [440, 'A 4', '0 cents', '440.0 Hz · In tune'],
    [231, 'B flat 3', '−16 cents', '231.0 Hz · Flat'],
  ])('shows %i Hz as %s, %s', async (toneHz, noteName, centsText, tuningText) => {
    await renderTools();

    await playTone(toneHz);

    expect(screen.getByLabelText(noteName)).toBeOnTheScreen();
    expect(screen.getByText(centsText)).toBeOnTheScreen();
    expect(screen.getByText(tuningText)).toBeOnTheScreen();
  });

  test('names the note for a transposing instrument', async () => {
    await renderTools();
    await playTone(440);

    await pressControl('radio', 'E-flat');

    expect(screen.getByLabelText('F sharp 5')).toBeOnTheScreen();
  });

  test('links to the settings app when the microphone is denied', async () => {
    platform.permissions.setStatus('microphone', 'denied');
    await renderTools();

    await pressControl('button', 'Open settings');

    expect(platform.permissions.openedSettingsPages).toEqual(['app']);
  });

  test('listens once the user turns on the microphone', async () => {
    platform.permissions.setStatus('microphone', 'requestable');
    await renderTools();

    await pressControl('button', 'Turn on microphone');

    expect(await screen.findByText('Listening')).toBeOnTheScreen();
  });
});

describe('metronome', () => {
  beforeEach(async () => {
    await renderTools();
    await pressControl('tab', 'Metronome');
  });

  test('releases the microphone', () => {
    expect(platform.microphone.isRecording).toBe(false);
  });

  test('times each tap from its touch-down', async () => {
    const button = screen.getByRole('button', { name: 'Tap tempo' });

    for (const holdMs of [20, 300, 50, 200]) {
      await fireEvent(button, 'pressIn');
      await act(() => jest.advanceTimersByTime(holdMs));
      await fireEvent.press(button);
      await act(() => jest.advanceTimersByTime(600 - holdMs));
    }

    expect(screen.getByLabelText('100 beats per minute')).toBeOnTheScreen();
  });

  test('cannot step above 300 BPM', async () => {
    await act(() => runtime.settings.update({ metronomeBpm: 300 }));

    expect(screen.getByRole('button', { name: 'Increase tempo' })).toBeDisabled();
  });

  test('explains why it did not start', async () => {
    await pressControl('button', 'Start');

    expect(await screen.findByText(/Sound isn’t available/)).toBeOnTheScreen();
  });
});
