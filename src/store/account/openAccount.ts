import { ApiError } from '../../api/ApiError';
import { refreshTokens } from '../../api/auth/auth.api';
import { type ApiClient, createApiClient } from '../../api/createApiClient';
import { createSession, type Session } from '../../api/createSession';
import type { AppServices } from '../../services/AppServices';
import type { FileDownloadOptions, StoredFile } from '../../services/FileService';
import { createPrefetcher, type Prefetcher } from '../cache/createPrefetcher';
import { createResponseCache, type ResponseCache } from '../cache/createResponseCache';
import { createPersistence, type Persistence } from '../persistence/createPersistence';
import { CACHE_SEGMENT, getAccountPath } from '../persistence/storageKeys';
import { createDrafts, type Drafts } from '../work/createDrafts';
import { createOutbox, type Outbox } from '../work/createOutbox';
import { workActions } from '../work/workSlice';
import { type AccountStore, createAccountStore } from './createAccountStore';
import { loadSessionTokens, saveSessionTokens, type SessionOwner } from './sessionStorage';
import { reachabilityChanged } from './statusSlice';

/** Everything that belongs to one user on one connection. */
export interface Account extends SessionOwner {
  id: string;
  serverUrl: string;
  client: ApiClient;
  session: Session;
  store: AccountStore;
  persistence: Persistence;
  cache: ResponseCache;
  prefetcher: Prefetcher;
  drafts: Drafts;
  outbox: Outbox;
  /** Deleted with the connection. */
  directory: string;
  /** Deleted at sign-out. */
  cacheDirectory: string;
  /** Saves the response for `urlPath` at `path`. Rejects with an `ApiError`. */
  downloadFile(
    urlPath: string,
    path: string,
    options?: Omit<FileDownloadOptions, 'headers'>,
  ): Promise<StoredFile>;
  /** Reloads what a change to a task or instance can affect. */
  refreshWorkflowData(): void;
  /** Sends the outbox and reloads everything. It never rejects. */
  synchronize(): Promise<void>;
  /** Stops sending, and writes pending changes. */
  close(): Promise<void>;
}

export interface AccountOptions extends SessionOwner {
  serverUrl: string;
  services: Pick<AppServices, 'files' | 'lifecycle' | 'network' | 'secureStorage' | 'storage'>;
  onSessionExpired(): void;
  onRequestFailed(error: ApiError): void;
}

/** Reads an account from storage. It makes no request until `synchronize` is called. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const { connectionId, userId, serverUrl, services } = options;
  const { files, lifecycle, network, secureStorage, storage } = services;
  const { isConnected } = network;
  const directory = getAccountPath(connectionId, userId);
  const persistence = createPersistence(storage);
  const store = createAccountStore(directory, persistence);

  function recordOutcome(error?: ApiError): void {
    const isReachable = error?.kind !== 'network';
    if (store.getState().status.isServerReachable !== isReachable)
      store.dispatch(reachabilityChanged(isReachable));
    if (error?.kind === 'network' || error?.kind === 'server') options.onRequestFailed(error);
  }

  const clientOptions = { serverUrl, isConnected, onSettled: recordOutcome };
  const refreshClient = createApiClient(clientOptions);
  const session = createSession({
    loadTokens: () => loadSessionTokens(secureStorage, options),
    saveTokens: (tokens) => saveSessionTokens(secureStorage, options, tokens),
    requestRefresh: (refreshToken) => refreshTokens(refreshClient, refreshToken),
    onExpired: options.onSessionExpired,
  });
  const client = createApiClient({ ...clientOptions, tokens: session });
  const cache = createResponseCache(store);
  const prefetcher = createPrefetcher(store, client);

  function refreshWorkflowData(): void {
    ['tasks/', 'instances/', 'reports/'].forEach((keyPrefix) => cache.invalidate(keyPrefix));
    // The previous prefetch stays usable, and `recordOutcome` has seen the failure.
    prefetcher.syncTasks().catch(() => undefined);
  }

  const drafts = createDrafts({
    store,
    files,
    directory: `${directory}/attachments`,
    flush: persistence.flush,
    isStorageCurrent: () => persistence.getFailure() === null,
  });
  const outbox = createOutbox({
    store,
    client,
    files,
    drafts,
    isConnected,
    onSent: refreshWorkflowData,
    onFailed: (_item, error) => {
      if (error.kind === 'refused') cache.invalidate();
    },
  });

  await persistence.start(store);
  store.dispatch(workActions.workRestored(Date.now()));
  await drafts.deleteUnreferencedFiles();
  // Outside the foreground Android pauses timers, and either system may kill the process.
  const subscriptions = [
    persistence.flushOnChange(() => lifecycle.getState() !== 'active'),
    lifecycle.onChange(() => void persistence.flush()),
  ];

  return {
    id: `${connectionId}/${userId}`,
    connectionId,
    userId,
    serverUrl,
    client,
    session,
    store,
    persistence,
    cache,
    prefetcher,
    drafts,
    outbox,
    directory,
    cacheDirectory: directory + CACHE_SEGMENT,
    refreshWorkflowData,
    async downloadFile(urlPath, path, downloadOptions) {
      if (!isConnected()) throw new ApiError('network');
      const headers = { Authorization: `Bearer ${await session.getUnexpiredAccessToken()}` };
      return files.downloadFile(serverUrl + urlPath, path, { ...downloadOptions, headers }).catch(() => {
        throw new ApiError('server', { message: 'The file could not be downloaded. Try again.' });
      });
    },
    async synchronize() {
      cache.invalidate();
      await Promise.allSettled([outbox.sendNow(), prefetcher.syncTasks(), prefetcher.syncDefinitions()]);
    },
    async close() {
      outbox.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([session.close(), persistence.close()]);
    },
  };
}
