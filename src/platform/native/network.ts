import NetInfo from '@react-native-community/netinfo';
import { createListenerSet } from '../../utilities/listenerSet';
import type { NetworkMonitor } from '../network';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const listeners = createListenerSet<boolean>();
  let isOnline = true;
  // The default reachability check polls a third-party address; a failed request tells us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // `isConnected` is null while unknown.
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.emit(isOnline);
    }
  });
  return { isOnline: () => isOnline, subscribe: listeners.subscribe };
}
