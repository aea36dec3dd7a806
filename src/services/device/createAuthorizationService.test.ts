import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createAuthorizationService } from './createAuthorizationService';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel', DISMISS: 'dismiss' },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes: Uint8Array) => nodeCrypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm: string, text: string) =>
      nodeCrypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const openBrowser = jest.mocked(openAuthSessionAsync);
const authorize = () =>
  createAuthorizationService().authorize({
    serverUrl: 'https://portal.example/flow',
    loginHint: 'a@b.example',
  });
const getOpenedUrl = () => new URL(openBrowser.mock.lastCall?.[0] ?? '');

function redirectWith(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (url, redirectUri) => {
    const query = new URLSearchParams({ state: new URL(url).searchParams.get('state') ?? '', ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

it('opens the sign-in page under the base path with PKCE S256', async () => {
  redirectWith({ code: 'abc' });
  await authorize();

  expect(getOpenedUrl().pathname).toBe('/flow/auth/authorize');
  expect(Object.fromEntries(getOpenedUrl().searchParams)).toEqual({
    response_type: 'code',
    client_id: 'countersign-app',
    redirect_uri: 'app.countersign://auth/callback',
    code_challenge: expect.stringMatching(/^[\w-]{43}$/),
    code_challenge_method: 'S256',
    state: expect.any(String),
    login_hint: 'a@b.example',
  });
});

it('returns the code with a new verifier for each attempt', async () => {
  redirectWith({ code: 'abc' });
  const first = await authorize();
  const second = await authorize();

  expect(first?.code).toBe('abc');
  expect(second?.codeVerifier).not.toBe(first?.codeVerifier);
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])('returns null on %s', async (type) => {
  openBrowser.mockResolvedValue({ type });
  await expect(authorize()).resolves.toBeNull();
});

it('rejects a redirect with another state', async () => {
  redirectWith({ code: 'abc', state: 'other' });
  await expect(authorize()).rejects.toThrow('state_mismatch');
});

it('rejects a redirect with an error', async () => {
  redirectWith({ error: 'access_denied' });
  await expect(authorize()).rejects.toThrow('access_denied');
});
