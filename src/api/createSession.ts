import type { TokenGrant } from './api.types';
import { ApiError, toApiError } from './ApiError';
import type { AccessTokenSource } from './createApiClient';

/** A token this close to `expiresAt` is refreshed before a socket uses it. */
const EXPIRY_MARGIN_MS = 30_000;

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
  revocationToken?: string;
  /** Milliseconds since the epoch, by the device clock. */
  expiresAt: number;
}

export interface Session extends AccessTokenSource {
  /** For transports that cannot repeat a request after a 401 response. */
  getUnexpiredAccessToken(): Promise<string>;
  /** Stops refreshing and returns the current tokens, or null when none are available. */
  close(): Promise<SessionTokens | null>;
  /** Swaps in the tokens of a new sign-in, and returns the ones that they replace. */
  replaceTokens(tokens: SessionTokens): Promise<SessionTokens | null>;
}

export interface SessionOptions {
  loadTokens(): Promise<SessionTokens | null>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  requestRefresh(refreshToken: string): Promise<TokenGrant>;
  /** Called once when the server rejects the session or the device has lost its tokens. */
  onExpired(): void;
}

export function toSessionTokens(grant: TokenGrant): SessionTokens {
  return {
    accessToken: grant.access_token,
    refreshToken: grant.refresh_token,
    revocationToken: grant.revocation_token,
    expiresAt: Date.now() + grant.expires_in * 1000,
  };
}

export function createSession({
  loadTokens,
  saveTokens,
  requestRefresh,
  onExpired,
}: SessionOptions): Session {
  let tokens: SessionTokens | null = null;
  let pendingRefresh: Promise<string> | undefined;
  let isClosed = false;

  function endSession(): ApiError {
    if (!isClosed) {
      isClosed = true;
      onExpired();
    }
    return new ApiError('unauthorized');
  }

  /** A failed read rejects and is repeated by the next call; it does not end the session. */
  async function readTokens(): Promise<SessionTokens | null> {
    if (tokens) return tokens;
    const storedTokens = await loadTokens();
    tokens ??= storedTokens;
    return tokens;
  }

  async function requireTokens(): Promise<SessionTokens> {
    const current = await readTokens();
    if (!current || isClosed) throw endSession();
    return current;
  }

  async function rotateTokens(current: SessionTokens): Promise<string> {
    try {
      const successor = toSessionTokens(await requestRefresh(current.refreshToken));
      if (tokens === current && !isClosed) {
        // The successor is stored before its first use, which retires its predecessor on the
        // server. When the write fails, the session continues from memory.
        await saveTokens(successor).catch(() => undefined);
        if (tokens === current) tokens = successor;
      }
    } catch (cause) {
      const error = toApiError(cause);
      const isRejection = error.code === 'invalid_grant' || error.kind === 'unauthorized';
      if (!isRejection) throw error.kind === 'refused' ? new ApiError('server') : error;
      if (tokens === current) throw endSession();
    }
    return (await requireTokens()).accessToken;
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    const current = await requireTokens();
    if (current.accessToken !== rejectedToken) return current.accessToken;
    pendingRefresh ??= rotateTokens(current).finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  return {
    refreshAccessToken,
    getAccessToken: async () => (await requireTokens()).accessToken,
    async getUnexpiredAccessToken() {
      const { accessToken, expiresAt } = await requireTokens();
      return expiresAt - Date.now() > EXPIRY_MARGIN_MS ? accessToken : refreshAccessToken(accessToken);
    },
    expire(rejectedToken) {
      if (tokens?.accessToken === rejectedToken) endSession();
    },
    close() {
      isClosed = true;
      return readTokens().catch(() => null);
    },
    async replaceTokens(nextTokens) {
      const previousTokens = await readTokens().catch(() => null);
      tokens = nextTokens;
      await saveTokens(nextTokens);
      return previousTokens;
    },
  };
}
