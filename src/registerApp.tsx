import { AppRegistry } from 'react-native';
import { App } from './App';
import type { Platform } from './platform/Platform';
import { createRuntimeLoader, type RuntimeLoader } from './runtime/runtimeLoader';

/** The module name that both native projects launch. */
export const APP_NAME = 'Versine';

/** Called once by each entry point. */
export function registerApp(platform: Platform): RuntimeLoader {
  const loadRuntime = createRuntimeLoader(platform);
  AppRegistry.registerComponent(APP_NAME, () => () => <App loadRuntime={loadRuntime} />);
  return loadRuntime;
}
