export interface AuthorizationRequest {
  serverUrl: string;
  /** Prefills the email address on the sign-in page. */
  loginHint?: string;
}

/** A single-use authorization code, with the values that the server checks it against. */
export interface AuthorizationCode {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthorizationService {
  /**
   * Shows the server's sign-in page (OAuth 2.0 authorization code with PKCE). Resolves to `null`
   * when the user closes the browser, and rejects when the redirect is an error or has another state.
   */
  authorize(request: AuthorizationRequest): Promise<AuthorizationCode | null>;
}
