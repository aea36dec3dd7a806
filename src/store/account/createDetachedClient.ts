import { refreshTokens } from '../../api/auth/auth.api';
import { type ApiClient, createApiClient } from '../../api/createApiClient';
import { createSession, type SessionTokens } from '../../api/createSession';

interface DetachedClientOptions {
  serverUrl: string;
  isConnected(): boolean;
  tokens: SessionTokens;
}

/** Creates a client for tokens that no account owns: before sign-in completes, or after sign-out. */
export function createDetachedClient({ serverUrl, isConnected, tokens }: DetachedClientOptions): ApiClient {
  const refreshClient = createApiClient({ serverUrl, isConnected });
  const session = createSession({
    loadTokens: async () => tokens,
    saveTokens: async () => undefined,
    requestRefresh: (refreshToken) => refreshTokens(refreshClient, refreshToken),
    onExpired: () => undefined,
  });
  return createApiClient({ serverUrl, isConnected, tokens: session });
}
