import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns a function that runs its action for a signed-in user, and opens sign-in for anyone else. */
export function useSignInGuard(): (action: () => void) => void {
  const { session } = useRuntime();
  const navigation = useNavigation();
  return action => {
    if (session.store.getState().token === null) {
      navigation.navigate('SignIn', { reason: 'purchase' });
    } else {
      action();
    }
  };
}
