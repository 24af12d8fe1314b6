import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SlotTarget } from '../setups/liveSetup';

export type TabParamList = {
  Connect: undefined;
  Sounds: { section?: 'browse' | 'library' | 'store' } | undefined;
  Live: undefined;
  Tools: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  InstrumentSettings: { deviceId: string };
  /** The Sound Browser, opened from the Setup Editor. */
  SoundPicker: { slotTarget: SlotTarget };
  /** With `slotTarget`, saving fills that slot and returns to the Setup Editor. */
  SoundEditor: ({ soundId: string } | { presetId: string }) & { slotTarget?: SlotTarget };
  /** With `slotTarget`, a sound chosen on the page fills that slot. */
  Pack: { packId: string; slotTarget?: SlotTarget };
  SetupEditor: { setupId: string };
  LiveMode: { setupId: string; slotIndex?: number };
  /** Sign-in, sign-up and password reset. Success returns to the previous screen. */
  SignIn: { mode?: 'signIn' | 'signUp'; reason?: 'purchase' | 'expired' } | undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
