// The entry point of a debug build for a simulator, which has no Bluetooth and no app store.
import 'react-native-get-random-values';
import { createSimulatorPlatform } from './simulatorSupport/createSimulatorPlatform';
import { registerApp } from '../src/registerApp';

registerApp(createSimulatorPlatform());
