import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), current: z.unknown().optional() }),
});

/** A failed request to the server. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Null when no response arrived: the phone is offline, or the request timed out. */
    readonly status: number | null,
    /** The server's error code, when the response has the documented error body. */
    readonly code: string | null = null,
    /** The server's record, in a 409 response to a document write. */
    readonly currentRecord?: unknown,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** The result holds no request data, so that logging it reveals no token or password. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const body = errorBodySchema.safeParse(error.response?.data).data?.error;
  return new ApiError(
    body?.message ?? error.message,
    error.response?.status ?? null,
    body?.code,
    body?.current,
  );
}
