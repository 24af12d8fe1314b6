import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { SafeAreaWrapper } from '../../../test/support/SafeAreaWrapper';
import { AccountService } from '../../account/AccountService';
import { createCoreServices } from '../../runtime/coreServices';
import { RuntimeContext } from '../../runtime/RuntimeContext';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';
import { useSignInOnExpiry } from '../useSignInOnExpiry';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function Navigator({ navigationRef }) {
  useSignInOnExpiry(navigationRef);
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="SignIn" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function createSignedInServices() {
  const { services } = await createCoreServices(createTestPlatform());
  await services.session.begin({ id: 'player', email: 'player@example.com' }, 'token');
  return services;
}

/** Returns a function that reads the name of the open screen. */
async function renderNavigator(services) {
  const navigationRef = createNavigationContainerRef();
  await render(
    <RuntimeContext value={{ ...services, accountService: new AccountService(services) }}>
      <Navigator navigationRef={navigationRef} />
    </RuntimeContext>,
    { wrapper: SafeAreaWrapper },
  );
  return async () => {
    await act(yieldToEventLoop);
    return navigationRef.getCurrentRoute()?.name;
  };
}

test('opens sign-in after a 401', async () => {
  const services = await createSignedInServices();
  const getScreenName = await renderNavigator(services);

  await act(() => services.session.expireToken('token'));

  expect(await getScreenName()).toBe('SignIn');
});

test('opens sign-in after a 401 that arrived before the first screen', async () => {
  const services = await createSignedInServices();
  await services.session.expireToken('token');

  const getScreenName = await renderNavigator(services);

  expect(await getScreenName()).toBe('SignIn');
});

test('does not ask again at the next launch', async () => {
  const { platform, session } = await createSignedInServices();
  await session.expireToken('token');

  const getScreenName = await renderNavigator((await createCoreServices(platform)).services);

  expect(await getScreenName()).toBe('Tabs');
});

test('waits until Live Mode closes', async () => {
  const services = await createSignedInServices();
  const getScreenName = await renderNavigator(services);
  services.performanceGate.setLive(true);
  await act(() => services.session.expireToken('token'));
  expect(await getScreenName()).toBe('Tabs');

  await act(async () => services.performanceGate.setLive(false));

  expect(await getScreenName()).toBe('SignIn');
});
