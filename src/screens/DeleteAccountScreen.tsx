import type { ReactElement } from 'react';
import { AccountDeletion } from '../features/account/AccountDeletion';
import { useCloseScreen } from '../navigation/useCloseScreen';

export function DeleteAccountScreen(): ReactElement {
  return <AccountDeletion onClose={useCloseScreen()} />;
}
