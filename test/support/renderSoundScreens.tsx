import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import type { RootStackParamList } from '../../src/navigation/routes';
import type { Runtime } from '../../src/runtime/createRuntime';
import { RuntimeContext } from '../../src/runtime/RuntimeContext';
import { createStoreServices } from '../../src/runtime/storeServices';
import { PackScreen } from '../../src/screens/PackScreen';
import { SoundEditorScreen } from '../../src/screens/SoundEditorScreen';
import { SoundPickerScreen } from '../../src/screens/SoundPickerScreen';
import { SoundsScreen } from '../../src/screens/SoundsScreen';
import { liveSetupSchema } from '../../src/setups/liveSetup';
import { SetupLibrary } from '../../src/setups/SetupLibrary';
import { DocumentCollection } from '../../src/sync/DocumentCollection';
import { buildPack, buildSampledSound, buildSound } from './catalogBuilders';
import { createTestPhone, DEFAULT_SETTINGS, flushTasks } from './createTestLibrary';
import { SafeAreaWrapper } from './SafeAreaWrapper';

const RootStack = createNativeStackNavigator();
const TabStack = createNativeStackNavigator();

function Tabs() {
  return (
    <TabStack.Navigator screenOptions={{ headerShown: false }}>
      <TabStack.Screen name="Sounds" component={SoundsScreen as ComponentType} />
    </TabStack.Navigator>
  );
}

function EmptyScreen() {
  return null;
}

/** Runs `operation`, then waits for the services and the render that follow from it. */
export async function runAndSettle(operation: () => unknown) {
  await act(async () => {
    await operation();
    await flushTasks();
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await act(flushTasks);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
}

async function createRuntimeWithCatalog(isOnline: boolean) {
  const phone = createTestPhone();
  phone.network.setOnline(isOnline);
  phone.server.publishSampledPack({ 'test-piano': 'audio' }, { id: 'pianos', name: 'Pianos' });
  phone.server.publish({
    packs: [buildPack(), buildPack({ id: 'paid', name: 'Paid Strings', free: false })],
    sounds: [
      buildSound({ id: 'test-pad', name: 'Test Pad', category: 'pads' }),
      buildSound({ id: 'test-cello', name: 'Test Cello', category: 'strings', packId: 'paid' }),
      buildSampledSound('test-piano', { name: 'Test Piano', category: 'keys', packId: 'pianos' }),
    ],
  });
  const library = await phone.launch();
  // Without layout the grid is not virtualised, so each bundled sound would render in every test.
  const testSounds = [...library.catalog.store.getState().sounds].filter(([id]) =>
    id.startsWith('test-'),
  );
  library.catalog.store.setState({ sounds: new Map(testSounds) });
  await flushTasks();
  const setupCollection = new DocumentCollection({
    ...library,
    tableName: 'setups',
    schema: liveSetupSchema,
  });
  await setupCollection.load();
  const setupLibrary = new SetupLibrary({ ...library, setupCollection });
  const connection = { store: createStore(() => ({ status: 'disconnected' })) };
  const store = await createStoreServices(library);
  return { ...library, ...store.services, phone, setupCollection, setupLibrary, connection };
}

/** Renders the Sounds tab over the real library services, with "Test Pad", "Test Cello" (locked) and "Test Piano" (sampled). */
export async function renderSoundScreens({ isOnline = true } = {}) {
  const runtime = await createRuntimeWithCatalog(isOnline);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  await render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime as unknown as Runtime}>
        <NavigationContainer ref={navigation}>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Screen name="Tabs" component={Tabs} />
            <RootStack.Screen name="SoundPicker" component={SoundPickerScreen as ComponentType} />
            <RootStack.Screen name="SoundEditor" component={SoundEditorScreen as ComponentType} />
            <RootStack.Screen name="Pack" component={PackScreen as ComponentType} />
            <RootStack.Screen name="SetupEditor" component={EmptyScreen} />
          </RootStack.Navigator>
        </NavigationContainer>
      </RuntimeContext>
    </GestureHandlerRootView>,
    { wrapper: SafeAreaWrapper },
  );

  const listPresets = () => [...runtime.presetCollection.store.getState().documents.values()];

  async function createPreset(name: string, baseSoundId = 'test-pad') {
    await runAndSettle(() =>
      runtime.presetLibrary.createPreset({ ...DEFAULT_SETTINGS, name, baseSoundId }),
    );
    return listPresets().find(preset => preset.name === name)!;
  }

  return { ...runtime, navigation, listPresets, createPreset };
}
