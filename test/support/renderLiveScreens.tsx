import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import type { Runtime } from '../../src/runtime/createRuntime';
import { RuntimeContext } from '../../src/runtime/RuntimeContext';
import { LiveModeScreen } from '../../src/screens/LiveModeScreen';
import { LiveSetupsScreen } from '../../src/screens/LiveSetupsScreen';
import { SetupEditorScreen } from '../../src/screens/SetupEditorScreen';
import { settleTasks, type LiveFixture } from './createLiveFixture';
import { SafeAreaWrapper } from './SafeAreaWrapper';

const Stack = createNativeStackNavigator();

export async function tapButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await act(settleTasks);
}

/** Renders Live Setups, from which the Setup Editor and Live Mode open. */
export async function renderLiveScreens(fixture: LiveFixture) {
  const metronome = {
    store: createStore(() => ({ isRunning: false })),
    stop: jest.fn(),
    toggle: jest.fn(),
  };
  const navigation = createNavigationContainerRef();
  await render(
    <GestureHandlerRootView>
      <RuntimeContext value={{ ...fixture, metronome } as unknown as Runtime}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Live" component={LiveSetupsScreen as ComponentType} />
            <Stack.Screen name="SetupEditor" component={SetupEditorScreen as ComponentType} />
            <Stack.Screen name="LiveMode" component={LiveModeScreen as ComponentType} />
          </Stack.Navigator>
        </NavigationContainer>
      </RuntimeContext>
    </GestureHandlerRootView>,
    { wrapper: SafeAreaWrapper },
  );
  return { metronome, navigation };
}
