import axios from 'axios';

import type { AuthorizationService } from '../../src/services/AuthorizationService';
import { createAuthorizationAttempt } from './createAuthorizationAttempt';

export interface SignInCredentials {
  email: string;
  password: string;
}

export interface FakeAuthorization extends AuthorizationService {
  /** Sets what the simulated user types on the sign-in page. With `null` they close the browser. */
  setCredentials(credentials: SignInCredentials | null): void;
  /** Counts how often the sign-in page was opened. */
  getRequestCount(): number;
}

function readAttribute(tag: string, name: string): string {
  const value = new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
  return value
    .replace(/&#(\d+);/g, (_, codePoint) => String.fromCodePoint(Number(codePoint)))
    .replaceAll('&amp;', '&');
}

/** Posts the form at `pageUrl` as a browser would, and returns the address that it redirects to. */
async function submitSignInForm(pageUrl: string, credentials: SignInCredentials): Promise<string> {
  const { data: html } = await axios.get<string>(pageUrl);
  const action = readAttribute(/<form[^>]*>/.exec(html)?.[0] ?? '', 'action');
  const hiddenValues = (html.match(/<input[^>]*type="hidden"[^>]*>/g) ?? []).map((tag) => [
    readAttribute(tag, 'name'),
    readAttribute(tag, 'value'),
  ]);
  const body = new URLSearchParams({ ...Object.fromEntries(hiddenValues), ...credentials });
  const response = await axios.post(new URL(action, pageUrl).href, body.toString(), {
    maxRedirects: 0,
    validateStatus: (status) => status === 302 || status === 303,
  });
  return String(response.headers.location);
}

/** Signs in at a real server over HTTP, with no browser. */
export function createFakeAuthorization(): FakeAuthorization {
  let credentials: SignInCredentials | null = null;
  let requestCount = 0;
  return {
    setCredentials: (nextCredentials) => void (credentials = nextCredentials),
    getRequestCount: () => requestCount,
    async authorize(request) {
      requestCount += 1;
      if (!credentials) return null;
      const attempt = await createAuthorizationAttempt(request, 'app.countersign://auth/callback');
      return attempt.parseRedirect(await submitSignInForm(attempt.pageUrl, credentials));
    },
  };
}
