import type { NotificationItem } from '../../api/api.types';
import type { ApiError } from '../../api/ApiError';
import { refreshTokens } from '../../api/auth/auth.api';
import { type ApiClient, createApiClient } from '../../api/createApiClient';
import { createSession, type Session } from '../../api/createSession';
import type { AppServices } from '../../services/AppServices';
import { createPrefetcher, type Prefetcher } from '../cache/createPrefetcher';
import { createResponseCache, type ResponseCache } from '../cache/createResponseCache';
import { type AccountSync, createAccountSync } from '../live/createAccountSync';
import { createPersistence, type Persistence } from '../persistence/createPersistence';
import { CACHE_SEGMENT, getAccountPath } from '../persistence/storageKeys';
import { createDrafts, type Drafts } from '../work/createDrafts';
import { createOutbox, type Outbox } from '../work/createOutbox';
import { workActions } from '../work/workSlice';
import { type AccountStore, createAccountStore } from './createAccountStore';
import { createDownloader, type Downloader } from './createDownloader';
import { loadSessionTokens, saveSessionTokens, type SessionOwner } from './sessionStorage';
import { reachabilityChanged } from './statusSlice';

/** Everything that belongs to one user on one connection. */
export interface Account extends SessionOwner, AccountSync {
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
  downloadFile: Downloader;
  /** Stops sending, and writes pending changes. */
  close(): Promise<void>;
}

export interface AccountOptions extends SessionOwner {
  serverUrl: string;
  services: Pick<
    AppServices,
    'crashReports' | 'files' | 'lifecycle' | 'network' | 'secureStorage' | 'storage'
  >;
  onSessionExpired(): void;
  announce(notification: NotificationItem): Promise<void>;
}

/** Reads an account from storage. It makes no request until `synchronize` is called. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const { connectionId, userId, serverUrl, services } = options;
  const { crashReports, files, lifecycle, network, secureStorage, storage } = services;
  const { isConnected } = network;
  const directory = getAccountPath(connectionId, userId);
  const persistence = createPersistence(storage);
  const store = createAccountStore(directory, persistence);

  function recordOutcome(error?: ApiError): void {
    const isReachable = error?.kind !== 'network';
    const hasChanged = store.getState().status.isServerReachable !== isReachable;
    if (hasChanged) store.dispatch(reachabilityChanged(isReachable));
    // An outage is reported once, not once for each request.
    if (error?.kind === 'server' || (error?.kind === 'network' && hasChanged)) {
      crashReports.reportNetworkFailure({ connectionId, kind: error.kind, status: error.status });
    }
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
  const prefetcher = createPrefetcher(store, client, cache);

  const sync = createAccountSync({
    ...options,
    client,
    session,
    store,
    cache,
    prefetcher,
    sendOutbox: () => outbox.sendNow(),
  });

  const drafts = createDrafts({
    store,
    files,
    directory: `${directory}/attachments`,
    flush: persistence.flush,
    isStorageCurrent: () => persistence.getFailure() === null,
  });
  const outbox: Outbox = createOutbox({
    store,
    client,
    files,
    drafts,
    isConnected,
    onSent: sync.refreshWorkflowData,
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
    persistence.onReadRecovered(() => {
      store.dispatch(workActions.workRestored(Date.now()));
      void outbox.sendNow();
    }),
  ];

  return {
    ...sync,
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
    downloadFile: createDownloader({ serverUrl, files, session, isConnected }),
    async close() {
      sync.suspend();
      outbox.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([session.close(), persistence.close()]);
    },
  };
}
