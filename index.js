// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { registerApp } from './src/registerApp';

registerApp(createNativePlatform());
