import { toApiError } from '../../api/ApiError';
import { revokeSessionByToken } from '../../api/auth/auth.api';
import type { ApiClient } from '../../api/createApiClient';
import type { AppStore } from '../app/createAppStore';
import { type PendingRevocation, revocationSettled, selectPendingRevocations } from '../app/revocationsSlice';

/** The server ends a session that has been unused for this long. */
const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;

/** Ends the sessions whose sign-out did not reach the server. It never rejects. */
export async function sendPendingRevocations(
  appStore: AppStore,
  createClient: (serverUrl: string) => ApiClient,
): Promise<void> {
  async function sendRevocation({ serverUrl, revocationToken, queuedAt }: PendingRevocation) {
    try {
      const hasSessionExpired = Date.now() - queuedAt > SESSION_IDLE_TIMEOUT_MS;
      if (!hasSessionExpired) await revokeSessionByToken(createClient(serverUrl), revocationToken);
    } catch (error) {
      if (toApiError(error).kind !== 'refused') return;
    }
    appStore.dispatch(revocationSettled(revocationToken));
  }

  await Promise.all(selectPendingRevocations(appStore.getState()).map(sendRevocation));
}
