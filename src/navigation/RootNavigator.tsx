import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { InstrumentSettingsScreen } from '../screens/InstrumentSettingsScreen';
import { LiveModeScreen } from '../screens/LiveModeScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PackScreen } from '../screens/PackScreen';
import { SetupEditorScreen } from '../screens/SetupEditorScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SoundEditorScreen } from '../screens/SoundEditorScreen';
import { SoundPickerScreen } from '../screens/SoundPickerScreen';
import { COLORS, useThemeScheme } from '../theme';
import type { RootStackParamList } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LIVE_MODE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  orientation: 'default',
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: COLORS.dark.background },
};

function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: COLORS[scheme].background },
    }),
    [scheme],
  );
}

export function RootNavigator(): ReactElement {
  const { settings } = useRuntime();
  const hasCompletedOnboarding = useStore(settings.store, state => state.hasCompletedOnboarding);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    orientation: 'portrait_up',
    animation: useReducedMotion() ? 'fade' : 'default',
    // iOS 26 pops on a swipe anywhere, which would take over the sliders and the keyboard.
    fullScreenGestureEnabled: false,
  };
  useSignInOnExpiry(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={screenOptions}>
        {hasCompletedOnboarding ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when onboarding ends. */}
        <Stack.Group navigationKey={String(hasCompletedOnboarding)}>
          <Stack.Screen name="InstrumentSettings" component={InstrumentSettingsScreen} />
          <Stack.Screen name="SoundPicker" component={SoundPickerScreen} />
          <Stack.Screen name="SoundEditor" component={SoundEditorScreen} />
          <Stack.Screen name="Pack" component={PackScreen} />
          <Stack.Screen name="SetupEditor" component={SetupEditorScreen} />
          <Stack.Screen name="LiveMode" component={LiveModeScreen} options={LIVE_MODE_OPTIONS} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
