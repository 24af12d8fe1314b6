import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { isSessionExpired } from '../account/session';
import { useRuntime } from '../runtime/RuntimeContext';
import type { RootStackParamList } from './routes';

/** Opens sign-in when the server rejects the token. In Live Mode it waits for the exit. */
export function useSignInOnExpiry(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const { accountService, session, performanceGate } = useRuntime();
  useEffect(
    () =>
      session.store.subscribe(async (state, previousState) => {
        if (isSessionExpired(state) && previousState.token !== null) {
          await accountService.waitForDeletion();
          await performanceGate.waitUntilIdle();
          if (isSessionExpired(session.store.getState()) && navigationRef.isReady()) {
            navigationRef.navigate('SignIn', { reason: 'expired' });
          }
        }
      }),
    [accountService, session, performanceGate, navigationRef],
  );
}
