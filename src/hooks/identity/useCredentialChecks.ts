import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useDataRuntime } from '../../../context/DataContext';
import { useServices } from '../../../context/ServicesContext';
import type { ReauthRequest } from '../../api/api.types';
import { toApiError } from '../../api/ApiError';
import { exchangeCode, reauthenticate } from '../../api/auth/auth.api';
import { DisplayableError } from '../../lib/DisplayableError';
import { type Connection, connectionUpdated, selectActiveConnection } from '../../store/app/connectionsSlice';
import { checkServerVersion } from '../../store/identity/checkServerVersion';

/** The three ways to prove an identity to a server. Each rejects with an error for `useAsyncAction`. */
export function useCredentialChecks() {
  const { appInfo, authorization, biometrics } = useServices();
  const { appStore, registry } = useDataRuntime();
  const session = useBiometricSession();
  const { dispatch } = appStore;

  /** The user can leave, edit or delete a connection while its server is answering. */
  function isStillActive({ id, serverUrl }: Connection): boolean {
    const activeConnection = selectActiveConnection(appStore.getState());
    return activeConnection?.id === id && activeConnection.serverUrl === serverUrl;
  }

  /** Checks the server's version, then shows its sign-in page. Resolves to null when that is closed. */
  async function requestAuthorizationCode(connection: Connection) {
    const { id, serverUrl, userEmail } = connection;
    const { version } = await checkServerVersion(registry.createPublicClient(serverUrl));
    if (!isStillActive(connection)) return null;
    dispatch(connectionUpdated({ id, changes: { serverVersion: version } }));
    return authorization.authorize({ serverUrl, loginHint: userEmail }).catch(() => {
      throw new DisplayableError('Signing in didn’t finish. Please try again.');
    });
  }

  /** Resolves to null when the server refuses the key or code. */
  async function requestReauthGrant(connection: Connection, request: ReauthRequest) {
    const account = registry.getAccount(connection.id);
    if (!account) throw new DisplayableError('You have been signed out. Sign in and try again.');
    return reauthenticate(account.client, request).catch((error) => {
      if (toApiError(error).code === 'reauth_required') return null;
      throw error;
    });
  }

  /** Starts a new session, then offers biometrics when the device has them. */
  async function signIn(connection: Connection): Promise<void> {
    const { id, serverUrl } = connection;
    const authorizationCode = await requestAuthorizationCode(connection);
    if (!authorizationCode) return;

    const grant = await exchangeCode(registry.createPublicClient(serverUrl), {
      code: authorizationCode.code,
      code_verifier: authorizationCode.codeVerifier,
      redirect_uri: authorizationCode.redirectUri,
      device_name: appInfo.deviceName,
    });
    const { status } = await biometrics.getCapability();
    if (!isStillActive(connection)) return;
    // Unlocking first avoids a prompt between the two steps. A signed-in connection must wait,
    // because the new tokens may belong to another user.
    if (!connection.isSignedIn) session.markUnlocked(id);
    const account = await registry.completeSignIn(id, grant);

    const keepsLock =
      account.userId === connection.userId && (status === 'available' || status === 'lockedOut');
    session.invalidateKey(id);
    if (!keepsLock) dispatch(connectionUpdated({ id, changes: { biometricEnabled: false } }));
    if (status === 'available' && grant.biometric_key) {
      session.setOffer({ connectionId: id, biometricKey: grant.biometric_key });
    }
    session.markUnlocked(id);
  }

  /**
   * Asks the signed-in user for credentials and keeps the session. The grant has a new
   * `biometricKey` when the connection has none and the device can store one.
   */
  async function confirmWithSignIn(connection: Connection, submissionIds: string[]) {
    const authorizationCode = await requestAuthorizationCode(connection);
    if (!authorizationCode) return null;

    const { code, codeVerifier } = authorizationCode;
    const { status } = await biometrics.getCapability();
    const rotateBiometricKey = !connection.hasBiometricKey && status === 'available';
    const grant = await requestReauthGrant(connection, {
      submissionIds,
      code,
      codeVerifier,
      rotateBiometricKey,
    });
    if (!grant)
      throw new DisplayableError(`That didn’t confirm it’s you. Sign in as ${connection.userEmail}.`);
    session.markUnlocked(connection.id);
    return grant;
  }

  async function confirmWithKey(connection: Connection, submissionIds: string[], biometricKey: string) {
    const grant = await requestReauthGrant(connection, { submissionIds, biometricKey });
    if (grant) return grant;
    session.invalidateKey(connection.id);
    throw new DisplayableError(
      'Biometric confirmation has expired on this device. Sign in again to continue.',
    );
  }

  return { signIn, confirmWithSignIn, confirmWithKey };
}
