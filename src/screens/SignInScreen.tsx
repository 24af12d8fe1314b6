import type { ReactElement } from 'react';
import { SignInFlow } from '../features/account/SignInFlow';
import type { RootScreenProps } from '../navigation/routes';
import { useCloseScreen } from '../navigation/useCloseScreen';

export function SignInScreen({ route }: RootScreenProps<'SignIn'>): ReactElement {
  return (
    <SignInFlow
      startsWithSignUp={route.params?.mode === 'signUp'}
      reason={route.params?.reason}
      onClose={useCloseScreen()}
    />
  );
}
