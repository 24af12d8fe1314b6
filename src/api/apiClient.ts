import axios, { type AxiosRequestConfig } from 'axios';
import type { Session } from '../account/session';
import type { NetworkMonitor } from '../platform/network';
import { ApiError, convertToApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

export interface ApiRequest
  extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'responseType'> {
  /** Defaults to the session's token. A job passes the token that it started with; null sends none. */
  readonly token?: string | null;
}

export interface ApiClient {
  /** Resolves with the response body, or rejects with an `ApiError`. A 401 expires the token sent. */
  sendRequest<Body>(request: ApiRequest): Promise<Body>;
  resolveUrl(path: string): string;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiClient(
  baseUrl: string,
  session: Session,
  network: NetworkMonitor,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });

  return {
    resolveUrl: path => http.getUri({ url: path }),
    async sendRequest<Body>({ token = session.store.getState().token, ...request }: ApiRequest) {
      if (!network.isOnline()) {
        throw new ApiError(
          `The request to ${request.url} was not sent: the device is offline`,
          null,
        );
      }
      try {
        const response = await http.request<Body>({
          ...request,
          headers: createAuthorizationHeaders(token),
        });
        return response.data;
      } catch (error) {
        const apiError = convertToApiError(error);
        if (token !== null && apiError instanceof ApiError && apiError.status === 401) {
          await session.expireToken(token);
        }
        throw apiError;
      }
    },
  };
}
