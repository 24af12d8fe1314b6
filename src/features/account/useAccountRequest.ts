import { useRef, useState } from 'react';
import { ApiError, isOfflineError } from '../../api/ApiError';

export interface RequestFailure {
  readonly code: string | null;
  /** A sentence for a failure that concerns no single field. */
  readonly message: string;
}

export interface AccountRequest {
  readonly isBusy: boolean;
  readonly failure: RequestFailure | null;
  /** Ignores a call while another is running. A rejection becomes `failure`. */
  runRequest(request: () => Promise<void>): Promise<void>;
  clearFailure(): void;
}

function describeFailure(error: unknown): RequestFailure {
  const code = error instanceof ApiError ? error.code : null;
  if (isOfflineError(error)) {
    return { code, message: "You're offline. Check your connection and try again." };
  }
  if (code === 'rate_limited') {
    return { code, message: 'Too many tries. Wait a while, then try again.' };
  }
  return { code, message: 'That did not work. Try again in a moment.' };
}

export function useAccountRequest(): AccountRequest {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  // A second tap can arrive before the render that disables the action.
  const isRunning = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await request();
    } catch (error) {
      setFailure(describeFailure(error));
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, failure, runRequest, clearFailure: () => setFailure(null) };
}
