import type { AppServices } from '../services/AppServices';
import { type AppStore, createAppStore } from './app/createAppStore';
import { type AccountRegistry, createAccountRegistry } from './createAccountRegistry';
import { createPersistence, type Persistence } from './persistence/createPersistence';

/** The stores and accounts of the process. */
export interface DataRuntime {
  appStore: AppStore;
  appPersistence: Persistence;
  registry: AccountRegistry;
  close(): Promise<void>;
}

export interface RuntimeLease {
  runtime: Promise<DataRuntime>;
  release(): Promise<void>;
}

interface SharedRuntime {
  runtime: Promise<DataRuntime>;
  leaseCount: number;
  closing?: Promise<void>;
}

const sharedRuntimes = new WeakMap<AppServices, SharedRuntime>();

async function openRuntime(services: AppServices): Promise<DataRuntime> {
  const { lifecycle, network, storage } = services;
  const appPersistence = createPersistence(storage);
  const appStore = createAppStore(appPersistence);
  await appPersistence.start(appStore);
  if (appPersistence.getFailure() === 'read') {
    await appPersistence.close();
    throw new Error('The stored connections and settings cannot be read');
  }

  const registry = createAccountRegistry({
    services,
    appStore,
    onSignedIn: (account) => void account.synchronize(),
    beforeRevoke: async () => undefined,
    onRequestFailed: () => undefined,
  });
  await registry.openAll();

  function synchronizeAll(): void {
    if (!network.isConnected()) return;
    registry.listAccounts().forEach((account) => void account.synchronize());
  }

  const subscriptions = [
    appPersistence.flushOnChange(() => true),
    network.onChange(synchronizeAll),
    lifecycle.onChange((state) => {
      if (state === 'active') synchronizeAll();
    }),
  ];
  synchronizeAll();

  return {
    appStore,
    appPersistence,
    registry,
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await registry.closeAll();
      await appPersistence.close();
    },
  };
}

/**
 * Returns the runtime for `services`, which stays open until every lease is released. The UI and
 * the background task share it: two runtimes would overwrite each other's rows and tokens.
 */
export function leaseDataRuntime(services: AppServices): RuntimeLease {
  const previous = sharedRuntimes.get(services);
  const shared: SharedRuntime = previous?.leaseCount
    ? previous
    : { runtime: Promise.resolve(previous?.closing).then(() => openRuntime(services)), leaseCount: 0 };
  sharedRuntimes.set(services, shared);
  shared.leaseCount += 1;

  return {
    runtime: shared.runtime,
    async release() {
      shared.leaseCount -= 1;
      if (shared.leaseCount > 0) return;
      // A runtime that failed to open has nothing to close; the lease holder has seen the error.
      shared.closing = shared.runtime.then(
        (runtime) => runtime.close(),
        () => undefined,
      );
      await shared.closing;
    },
  };
}
