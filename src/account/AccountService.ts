import type { ApiClient } from '../api/apiClient';
import type { components } from '../api/generated/schema';
import type { Timer } from '../platform/timer';
import type { PerformanceGate } from '../utilities/performanceGate';
import { attachGuestData, deleteOwnerData } from './ownerData';
import type { Session } from './session';

type Schemas = components['schemas'];

export type CodePurpose = 'signUp' | 'passwordReset';

const CODE_ROUTES: Record<CodePurpose, { requestUrl: string; submitUrl: string }> = {
  signUp: { requestUrl: '/auth/sign-up', submitUrl: '/auth/verify-email' },
  passwordReset: { requestUrl: '/auth/password-reset', submitUrl: '/auth/password-reset/confirm' },
};

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

export interface AccountDependencies {
  readonly api: ApiClient;
  readonly session: Session;
  readonly performanceGate: PerformanceGate;
  readonly timer: Timer;
}

/** A failed request rejects with an `ApiError`, and leaves the session and local data unchanged. */
export class AccountService {
  private nextRenewalTimeMs = 0;
  private deletion: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: AccountDependencies) {}

  signIn(credentials: Schemas['SignInRequest']): Promise<void> {
    return this.beginSession('/auth/sign-in', credentials);
  }

  async requestCode(purpose: CodePurpose, email: string): Promise<void> {
    const data: Schemas['CodeRequest'] = { email };
    await this.dependencies.api.sendRequest({
      method: 'POST',
      url: CODE_ROUTES[purpose].requestUrl,
      data,
      token: null,
    });
  }

  /** Sets the password and signs in. */
  submitCode(purpose: CodePurpose, submission: Schemas['NewPasswordRequest']): Promise<void> {
    return this.beginSession(CODE_ROUTES[purpose].submitUrl, submission);
  }

  /** Works offline. The account's rows stay on the phone, hidden until it signs in again. */
  async signOut(): Promise<void> {
    const { api, session } = this.dependencies;
    const { token } = session.store.getState();
    await session.end();
    if (token !== null) {
      // The phone has already discarded the token, so a failed revocation needs no report.
      api.sendRequest({ method: 'POST', url: '/auth/sign-out', token }).catch(() => undefined);
    }
  }

  deleteAccount(): Promise<void> {
    const { api, session, performanceGate } = this.dependencies;
    const { ownerId } = session.store.getState();
    this.deletion = api
      .sendRequest({ method: 'DELETE', url: '/account' })
      .then(() => performanceGate.waitUntilIdle())
      .then(() => session.end(transaction => deleteOwnerData(transaction, ownerId)));
    return this.deletion;
  }

  /** A deletion revokes the token before its response arrives, which looks like an expiry until then. */
  waitForDeletion(): Promise<void> {
    return this.deletion.catch(() => undefined);
  }

  /** Extends the token's life, at most once a day. A failure is retried by the next call. */
  async renewToken(): Promise<void> {
    const { api, session, performanceGate, timer } = this.dependencies;
    await performanceGate.waitUntilIdle();
    const { token } = session.store.getState();
    if (token === null || timer.getTimeMs() < this.nextRenewalTimeMs) {
      return;
    }
    this.nextRenewalTimeMs = timer.getTimeMs() + RENEWAL_INTERVAL_MS;
    try {
      const response = await api.sendRequest<Schemas['SessionResponse']>({
        method: 'POST',
        url: '/auth/renew',
        token,
      });
      await session.replaceToken(token, response.token);
    } catch {
      this.nextRenewalTimeMs = 0;
    }
  }

  private async beginSession(url: string, data: object): Promise<void> {
    const { api, session, performanceGate } = this.dependencies;
    const { user, token } = await api.sendRequest<Schemas['SessionResponse']>({
      method: 'POST',
      url,
      data,
      token: null,
    });
    await performanceGate.waitUntilIdle();
    await session.begin(user, token, transaction => attachGuestData(transaction, user.id));
  }
}
