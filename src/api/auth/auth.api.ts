import type { CodeGrant, ReauthGrant, ReauthRequest, RefreshGrant, TokenGrant } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { postJson } from '../requests';

export const OAUTH_CLIENT_ID = 'countersign-app';

async function postGrant(client: ApiClient, path: string, grant: CodeGrant | RefreshGrant) {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return (await client.post<TokenGrant>(path, grant, { headers })).data;
}

export function exchangeCode(
  client: ApiClient,
  grant: Omit<CodeGrant, 'grant_type' | 'client_id'>,
): Promise<TokenGrant> {
  return postGrant(client, '/auth/token', {
    ...grant,
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
  });
}

export function refreshTokens(client: ApiClient, refreshToken: string): Promise<TokenGrant> {
  return postGrant(client, '/auth/refresh', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    client_id: OAUTH_CLIENT_ID,
  });
}

export function reauthenticate(client: ApiClient, request: ReauthRequest): Promise<ReauthGrant> {
  return postJson(client, '/auth/reauth', request);
}

export function revokeSession(client: ApiClient): Promise<void> {
  return postJson(client, '/auth/revoke');
}

export function revokeSessionByToken(client: ApiClient, revocationToken: string): Promise<void> {
  return postJson(client, '/auth/revocations', { revocationToken });
}
