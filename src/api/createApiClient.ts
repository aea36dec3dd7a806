import { type AxiosInstance, type AxiosResponse, create as createAxios, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { ApiError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;
const READ_RETRY_COUNT = 2;
const BEARER_PREFIX = 'Bearer ';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on the one repeat that follows a token refresh. */
    isRepeatAfterRefresh?: boolean;
  }
}

export type ApiClient = AxiosInstance;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a successor of `rejectedToken`. Concurrent calls share one refresh request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Ends the session, because the server rejects even the fresh `rejectedToken`. */
  expire(rejectedToken: string): void;
}

export interface ApiClientOptions {
  serverUrl: string;
  isConnected: () => boolean;
  /** Omitted for the calls that need no session. */
  tokens?: AccessTokenSource;
  /** Called when a request that left the device ends, with its error if it failed. */
  onSettled?: (error?: ApiError) => void;
}

function retryReads(client: ApiClient): void {
  axiosRetry(client, {
    retries: READ_RETRY_COUNT,
    retryDelay: (retryCount) => exponentialDelay(retryCount),
    // The outbox retries writes. A read that timed out is not repeated, which bounds the wait.
    retryCondition: ({ config, code, response }) =>
      config?.method === 'get' && code !== 'ECONNABORTED' && (!response?.status || response.status >= 500),
  });
}

function authorizeRequests(client: ApiClient, tokens: AccessTokenSource): void {
  client.interceptors.request.use(async (config) => {
    config.headers.Authorization = BEARER_PREFIX + (await tokens.getAccessToken());
    return config;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const rejectedToken = String(error.config.headers.Authorization).slice(BEARER_PREFIX.length);
    if (error.config.isRepeatAfterRefresh) {
      tokens.expire(rejectedToken);
      throw error;
    }
    await tokens.refreshAccessToken(rejectedToken);
    return client.request({ ...error.config, isRepeatAfterRefresh: true });
  });
}

/** A captive portal answers 200 with HTML, which must never count as the server's confirmation. */
function hasApiBody({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 204 || status === 304 || (typeof data === 'object' && data !== null);
}

/** Creates a client for one server. Every request rejects with an `ApiError`. */
export function createApiClient({ serverUrl, isConnected, tokens, onSettled }: ApiClientOptions): ApiClient {
  const client = createAxios({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });

  retryReads(client);
  if (tokens) authorizeRequests(client, tokens);
  client.interceptors.request.use((config) => {
    if (!isConnected()) throw new ApiError('network');
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      const { status } = response;
      const error = hasApiBody(response)
        ? undefined
        : new ApiError('server', { status, code: 'unexpected_response' });
      onSettled?.(error);
      if (error) throw error;
      return response;
    },
    (error: unknown) => {
      const apiError = toApiError(error);
      if (isAxiosError(error)) onSettled?.(apiError);
      throw apiError;
    },
  );
  return client;
}
