import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isSessionExpired } from '../account/session';
import { GuestAccount } from '../features/account/GuestAccount';
import { SignedInAccount } from '../features/account/SignedInAccount';
import { useRuntime } from '../runtime/RuntimeContext';

export function AccountScreen(): ReactElement {
  const state = useStore(useRuntime().session.store);
  return state.account ? (
    <SignedInAccount account={state.account} isExpired={isSessionExpired(state)} />
  ) : (
    <GuestAccount />
  );
}
