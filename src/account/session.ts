import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Transaction } from '../database/Database';
import type { TokenStorage } from '../platform/storage';

export const GUEST_OWNER_ID = 'guest';

export interface Account {
  readonly id: string;
  readonly email: string;
}

export interface SessionState {
  /** Scopes local rows: the account's id, or `GUEST_OWNER_ID`. */
  readonly ownerId: string;
  readonly account: Account | null;
  /** Null for a guest, and for an account whose token the server has rejected. */
  readonly token: string | null;
  /** True if the server has rejected the token since this launch. */
  readonly wasTokenRejected: boolean;
}

export type DataChange = (transaction: Transaction) => Promise<void>;

/** Who is using the app. */
export interface Session {
  readonly store: StoreApi<SessionState>;
  /** Switches to `account`, in one transaction with `changeData`. */
  begin(account: Account, token: string, changeData?: DataChange): Promise<void>;
  /** Switches to the guest, in one transaction with `changeData`. */
  end(changeData?: DataChange): Promise<void>;
  /** Does nothing unless `previousToken` is still current. */
  replaceToken(previousToken: string, token: string): Promise<void>;
  /** Forgets `token` if it is still current. The account's library stays playable. */
  expireToken(token: string): Promise<void>;
}

export function isSessionExpired({ account, token }: SessionState): boolean {
  return account !== null && token === null;
}

/** False once `ownerId` has signed out, so that work begun for one account never reaches another. */
export function isCurrentOwner(session: Session, ownerId: string): boolean {
  return session.store.getState().ownerId === ownerId;
}

/** Calls `listener` on a sign-in or sign-out, but not when only the token changes. */
export function subscribeToOwnerChange(session: Session, listener: () => void): () => void {
  return session.store.subscribe((state, previousState) => {
    if (state.ownerId !== previousState.ownerId) {
      listener();
    }
  });
}

/** The change stays in effect in memory. At worst, the next launch asks for a new sign-in. */
function reportKeychainFailure(error: unknown): void {
  console.warn('Updating the token in the keychain failed', error);
}

function createSessionState(account: Account | null, token: string | null): SessionState {
  return { ownerId: account?.id ?? GUEST_OWNER_ID, account, token, wasTokenRejected: false };
}

export async function loadSession(
  database: Database,
  tokenStorage: TokenStorage,
): Promise<Session> {
  const [storedAccount] = await database.execute<Account>('SELECT id, email FROM current_account');
  // The iOS keychain outlives an uninstall, so a token counts only beside its account row.
  // An unreadable keychain asks for a new sign-in instead of blocking start-up.
  const storedToken = storedAccount ? await tokenStorage.readToken().catch(() => null) : null;
  const store = createStore(() => createSessionState(storedAccount ?? null, storedToken));

  async function switchAccount(
    account: Account | null,
    token: string | null,
    changeData?: DataChange,
  ): Promise<void> {
    // The token is deleted first and written last, so that a crash never pairs it with another account.
    await tokenStorage.deleteToken();
    await database.runTransaction(async transaction => {
      await changeData?.(transaction);
      await transaction.execute('DELETE FROM current_account');
      if (account) {
        await transaction.execute('INSERT INTO current_account VALUES (?, ?)', [
          account.id,
          account.email,
        ]);
      }
      transaction.afterCommit(() => store.setState(createSessionState(account, token)));
    });
    if (token) {
      await tokenStorage.writeToken(token).catch(reportKeychainFailure);
    }
  }

  return {
    store,
    begin: switchAccount,
    end: changeData => switchAccount(null, null, changeData),
    async replaceToken(previousToken, token) {
      if (store.getState().token === previousToken) {
        store.setState({ token });
        await tokenStorage.writeToken(token).catch(reportKeychainFailure);
      }
    },
    async expireToken(token) {
      if (store.getState().token === token) {
        store.setState({ token: null, wasTokenRejected: true });
        await tokenStorage.deleteToken().catch(reportKeychainFailure);
      }
    },
  };
}
