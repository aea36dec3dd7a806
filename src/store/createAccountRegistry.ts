import { getProfile } from '../api/account/account.api';
import type { NotificationItem, TokenGrant } from '../api/api.types';
import { revokeSession } from '../api/auth/auth.api';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import { type SessionTokens, toSessionTokens } from '../api/createSession';
import { createId } from '../lib/createId';
import type { AppServices } from '../services/AppServices';
import {
  countStoredUnsentItems,
  deleteConnectionData,
  deleteSessionData,
  listWorkKeys,
} from './account/accountStorage';
import { createDetachedClient } from './account/createDetachedClient';
import { type Account, openAccount } from './account/openAccount';
import { saveSessionTokens } from './account/sessionStorage';
import {
  type Connection,
  connectionActivated,
  connectionAdded,
  connectionRemoved,
  connectionUpdated,
  selectConnection,
  selectConnections,
} from './app/connectionsSlice';
import type { AppStore } from './app/createAppStore';
import { revocationQueued, revocationSettled } from './app/revocationsSlice';
import { getAccountPath, WORK_KEY_SUFFIX } from './persistence/storageKeys';
import { countUnsentItems } from './work/workSelectors';
import { workActions } from './work/workSlice';

export type ConnectionAddress = Pick<Connection, 'name' | 'serverUrl' | 'serverVersion'>;

/** Owns the open accounts. A connection has one exactly while its `isSignedIn` is true. */
export interface AccountRegistry {
  getAccount(connectionId: string): Account | undefined;
  listAccounts(): Account[];
  /** Creates a client for the calls that need no session. */
  createPublicClient(serverUrl: string): ApiClient;
  addConnection(address: ConnectionAddress): Connection;
  /** A new `serverUrl` signs the connection out first. */
  editConnection(connectionId: string, address: ConnectionAddress): Promise<void>;
  deleteConnection(connectionId: string): Promise<void>;
  /** Opens the account that `grant` belongs to, and makes its connection the active one. */
  completeSignIn(connectionId: string, grant: TokenGrant): Promise<Account>;
  /** Clears tokens and cache and keeps drafts. It works offline, and does not wait for the server. */
  signOut(connectionId: string): Promise<void>;
  /** Counts drafts and unsent comments: those of `userId`, or of every user of the connection. */
  countUnsentWork(connectionId: string, userId?: string): Promise<number>;
  /** Opens the account of every signed-in connection. */
  openAll(): Promise<void>;
  closeAll(): Promise<void>;
}

export interface AccountRegistryOptions {
  services: AppServices;
  appStore: AppStore;
  /** Called after every sign-in, once the connection's state shows it. */
  onSignedIn(account: Account): void;
  /** Makes the last requests of a session, before it is revoked. */
  beforeRevoke(connectionId: string, client: ApiClient): Promise<void>;
  announce(connectionId: string, notification: NotificationItem): Promise<void>;
}

export function createAccountRegistry(options: AccountRegistryOptions): AccountRegistry {
  const { services, appStore } = options;
  const { isConnected } = services.network;
  const accounts = new Map<string, Account>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Keeps a sign-in from overlapping the clean-up of the session before it. */
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function requireConnection(connectionId: string): Connection {
    const connection = selectConnection(appStore.getState(), connectionId);
    if (!connection) throw new Error(`Connection "${connectionId}" does not exist`);
    return connection;
  }

  function updateConnection(id: string, changes: Partial<Connection>): void {
    appStore.dispatch(connectionUpdated({ id, changes }));
  }

  async function registerAccount(
    { id: connectionId, serverUrl }: Connection,
    userId: string,
  ): Promise<Account> {
    const account: Account = await openAccount({
      connectionId,
      userId,
      serverUrl,
      services,
      onSessionExpired: () => void runExclusively(() => endSession(account, { hasSessionExpired: true })),
      announce: (notification) => options.announce(connectionId, notification),
    });
    accounts.set(connectionId, account);
    return account;
  }

  async function endSession(account: Account, { hasSessionExpired = false } = {}): Promise<void> {
    if (accounts.get(account.connectionId) !== account) return;
    accounts.delete(account.connectionId);
    updateConnection(account.connectionId, {
      isSignedIn: false,
      hasSessionExpired,
      pushRegisteredAt: undefined,
    });
    account.store.dispatch(workActions.sentItemsCleared());
    await account.close();
    await deleteSessionData(services, account);
  }

  /** Queues the revocation first, so that it is repeated if this attempt fails or the process ends. */
  async function revokeTokens(
    { connectionId, serverUrl }: Account,
    tokens: SessionTokens | null,
    isSignOut: boolean,
  ): Promise<void> {
    if (!tokens) return;
    const { revocationToken } = tokens;
    if (revocationToken)
      appStore.dispatch(revocationQueued({ serverUrl, revocationToken, queuedAt: Date.now() }));
    const client = createDetachedClient({ serverUrl, isConnected, tokens });
    if (isSignOut) await options.beforeRevoke(connectionId, client).catch(() => undefined);
    const isRevoked = await revokeSession(client).then(
      () => true,
      () => false,
    );
    if (isRevoked && revocationToken) appStore.dispatch(revocationSettled(revocationToken));
  }

  async function signOut(connectionId: string): Promise<void> {
    const account = accounts.get(connectionId);
    if (!account) return;
    void revokeTokens(account, await account.session.close(), true);
    await endSession(account);
  }

  async function adoptTokens(connectionId: string, userId: string, tokens: SessionTokens): Promise<Account> {
    const current = accounts.get(connectionId);
    if (current?.userId === userId) {
      void revokeTokens(current, await current.session.replaceTokens(tokens), false);
      return current;
    }
    await signOut(connectionId);
    await saveSessionTokens(services.secureStorage, { connectionId, userId }, tokens);
    return registerAccount(requireConnection(connectionId), userId);
  }

  return {
    getAccount: (connectionId) => accounts.get(connectionId),
    listAccounts: () => [...accounts.values()],
    createPublicClient: (serverUrl) => createApiClient({ serverUrl, isConnected }),
    signOut: (connectionId) => runExclusively(() => signOut(connectionId)),
    addConnection(address) {
      const createdAt = new Date().toISOString();
      const connection = {
        ...address,
        id: createId(),
        createdAt,
        biometricEnabled: false,
        isSignedIn: false,
      };
      appStore.dispatch(connectionAdded(connection));
      return connection;
    },
    editConnection: (connectionId, address) =>
      runExclusively(async () => {
        if (address.serverUrl !== requireConnection(connectionId).serverUrl) {
          await signOut(connectionId);
          const clearedUserFields = { userId: undefined, userDisplayName: undefined, userEmail: undefined };
          updateConnection(connectionId, {
            ...clearedUserFields,
            biometricEnabled: false,
            hasSessionExpired: false,
          });
        }
        updateConnection(connectionId, address);
      }),
    deleteConnection: (connectionId) =>
      runExclusively(async () => {
        await signOut(connectionId);
        await deleteConnectionData(services, connectionId);
        appStore.dispatch(connectionRemoved(connectionId));
      }),
    async completeSignIn(connectionId, grant) {
      const tokens = toSessionTokens(grant);
      const { serverUrl } = requireConnection(connectionId);
      const profile = await getProfile(createDetachedClient({ serverUrl, isConnected, tokens }));
      return runExclusively(async () => {
        if (requireConnection(connectionId).serverUrl !== serverUrl) {
          throw new Error(`The serverUrl of connection "${connectionId}" changed during its sign-in`);
        }
        const account = await adoptTokens(connectionId, profile.id, tokens);
        updateConnection(connectionId, {
          isSignedIn: true,
          hasSessionExpired: false,
          userId: profile.id,
          userDisplayName: profile.displayName,
          userEmail: profile.email,
          pushRegisteredAt: undefined,
        });
        appStore.dispatch(connectionActivated(connectionId));
        options.onSignedIn(account);
        return account;
      });
    },
    async countUnsentWork(connectionId, userId) {
      const account = accounts.get(connectionId);
      const openKey = account && account.directory + WORK_KEY_SUFFIX;
      const workKeys = userId
        ? [getAccountPath(connectionId, userId) + WORK_KEY_SUFFIX]
        : [...(await listWorkKeys(services, connectionId)), ...(openKey ? [openKey] : [])];
      let count = 0;
      for (const key of new Set(workKeys)) {
        const isOpen = account && key === openKey;
        count += isOpen
          ? countUnsentItems(account.store.getState().work)
          : await countStoredUnsentItems(services, key);
      }
      return count;
    },
    async openAll() {
      await Promise.all(
        selectConnections(appStore.getState()).map((connection) =>
          connection.isSignedIn && connection.userId
            ? registerAccount(connection, connection.userId)
            : undefined,
        ),
      );
    },
    closeAll: () =>
      runExclusively(async () => {
        await Promise.all([...accounts.values()].map((account) => account.close()));
        accounts.clear();
      }),
  };
}
