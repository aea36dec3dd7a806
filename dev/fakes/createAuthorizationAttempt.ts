import { OAUTH_CLIENT_ID } from '../../src/api/auth/auth.api';
import type { AuthorizationCode, AuthorizationRequest } from '../../src/services/AuthorizationService';

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

const createRandomString = () => encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Prepares one PKCE authorization: the address of the sign-in page, and the parser of its redirect. */
export async function createAuthorizationAttempt(
  { serverUrl, loginHint }: AuthorizationRequest,
  redirectUri: string,
) {
  const state = createRandomString();
  const codeVerifier = createRandomString();
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: redirectUri,
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    state,
    ...(loginHint && { login_hint: loginHint }),
  });
  return {
    pageUrl: `${serverUrl}/auth/authorize?${query}`,
    parseRedirect(url: string): AuthorizationCode {
      const parameters = new URL(url).searchParams;
      const code = parameters.get('code');
      if (!code || parameters.get('state') !== state) {
        throw new Error(`Authorization failed with "${parameters.get('error') ?? 'state_mismatch'}"`);
      }
      return { code, codeVerifier, redirectUri };
    },
  };
}
