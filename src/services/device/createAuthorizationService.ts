import { AuthRequest } from 'expo-auth-session';

import { OAUTH_CLIENT_ID } from '../../api/auth/auth.api';
import type { AuthorizationService } from '../AuthorizationService';

const REDIRECT_URI = 'app.countersign://auth/callback';

export function createAuthorizationService(): AuthorizationService {
  return {
    async authorize({ serverUrl, loginHint }) {
      // A request holds its state and verifier, so each attempt needs a new one.
      const request = new AuthRequest({
        clientId: OAUTH_CLIENT_ID,
        redirectUri: REDIRECT_URI,
        extraParams: loginHint ? { login_hint: loginHint } : {},
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${serverUrl}/auth/authorize` },
        { preferEphemeralSession: true },
      );
      if (result.type === 'error') throw new Error(`Authorization failed with "${result.error?.code}"`);
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (!code || !request.codeVerifier) throw new Error('The authorization redirect has no code');
      return { code, codeVerifier: request.codeVerifier, redirectUri: REDIRECT_URI };
    },
  };
}
