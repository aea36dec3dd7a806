import type { AuthorizationService } from '../../src/services/AuthorizationService';
import { createAuthorizationAttempt } from '../fakes/createAuthorizationAttempt';

const POLL_INTERVAL_MS = 100;

function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The location is unreadable while the popup shows another origin.
    return '';
  }
}

/** Shows the server's real sign-in page in a popup, which returns to a static page of the preview. */
export function createPopupAuthorization(): AuthorizationService {
  return {
    async authorize(request) {
      const redirectUri = `${window.location.origin}/auth-callback.html`;
      const attempt = await createAuthorizationAttempt(request, redirectUri);
      const popup = window.open(attempt.pageUrl, '_blank', 'popup,width=390,height=760');
      if (!popup) throw new Error('The browser blocked the sign-in popup');

      while (!popup.closed) {
        const url = readPopupUrl(popup);
        if (url.startsWith(redirectUri)) {
          popup.close();
          return attempt.parseRedirect(url);
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
