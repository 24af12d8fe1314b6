import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { RootStackParamList } from './routes';

/** Opens sign-in when the server rejects the token. In Live Mode it waits for the exit. */
export function useSignInOnExpiry(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const { accountService, session, performanceGate } = useRuntime();
  // State rather than an event: the requests at launch can be answered before the first render.
  const wasTokenRejected = useStore(session.store, state => state.wasTokenRejected);

  useEffect(() => {
    async function openSignIn(): Promise<void> {
      await accountService.waitForDeletion();
      await performanceGate.waitUntilIdle();
      if (session.store.getState().wasTokenRejected && navigationRef.isReady()) {
        navigationRef.navigate('SignIn', { reason: 'expired' });
      }
    }

    if (wasTokenRejected) {
      void openSignIn();
    }
  }, [wasTokenRejected, accountService, session, performanceGate, navigationRef]);
}
