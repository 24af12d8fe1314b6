import { AppState } from 'react-native';
import { createListenerSet } from '../../utilities/listenerSet';
import type { AppLifecycle } from '../appLifecycle';

export function createNativeLifecycle(): AppLifecycle {
  const listeners = createListenerSet<boolean>();
  // iOS is `inactive` under a system prompt or Control Centre, where the app is still visible.
  let isInForeground = AppState.currentState !== 'background';
  AppState.addEventListener('change', state => {
    if ((state !== 'background') !== isInForeground) {
      isInForeground = !isInForeground;
      listeners.emit(isInForeground);
    }
  });
  return { isInForeground: () => isInForeground, subscribe: listeners.subscribe };
}
