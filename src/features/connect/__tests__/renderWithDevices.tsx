import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import type { AudioEngineState } from '../../../audio/AudioEngine';
import type { createDeviceFixture } from '../../../devices/__tests__/createDeviceFixture';
import type { PitchReading } from '../../../midiRouting/MidiRouter';
import type { Runtime } from '../../../runtime/createRuntime';
import { RuntimeContext } from '../../../runtime/RuntimeContext';

type DeviceFixture = Awaited<ReturnType<typeof createDeviceFixture>>;

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `element` on the real device services, with fakes for the audio services. */
export async function renderWithDevices(element: ReactElement, fixture: DeviceFixture) {
  const audioEngine = {
    store: createStore<AudioEngineState>(() => ({ status: 'running', outputRoute: 'speaker' })),
    start: jest.fn(),
  };
  const midiRouter = { getPitchReading: jest.fn((): PitchReading | null => null) };
  const soundSelection = { store: createStore(() => ({ playing: { name: 'Pure Sine' } })) };
  const runtime = { ...fixture, audioEngine, midiRouter, soundSelection };

  await render(
    <RuntimeContext.Provider value={runtime as unknown as Runtime}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <NavigationContainer>{element}</NavigationContainer>
      </SafeAreaProvider>
    </RuntimeContext.Provider>,
  );
  return runtime;
}
