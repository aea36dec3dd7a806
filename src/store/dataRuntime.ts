import type { AppServices } from '../services/AppServices';
import { type AppStore, createAppStore } from './app/createAppStore';
import { type AccountRegistry, createAccountRegistry } from './createAccountRegistry';
import { sendPendingRevocations } from './identity/sendPendingRevocations';
import { createPushController, type PushController } from './live/createPushController';
import { createPersistence, type Persistence } from './persistence/createPersistence';

/** The stores and accounts of the process. */
export interface DataRuntime {
  appStore: AppStore;
  appPersistence: Persistence;
  registry: AccountRegistry;
  pushController: PushController;
  /** Synchronizes every signed-in connection. It never rejects. */
  synchronize(): Promise<void>;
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

  const pushController = createPushController({
    services,
    appStore,
    listAccounts: () => registry.listAccounts(),
  });
  const registry: AccountRegistry = createAccountRegistry({
    services,
    appStore,
    onSignedIn: (account) => void Promise.all([account.synchronize(), pushController.reconcile()]),
    beforeRevoke: pushController.unregister,
    announce: pushController.announce,
  });
  await registry.openAll();

  async function synchronize(): Promise<void> {
    await Promise.all([
      pushController.reconcile(),
      sendPendingRevocations(appStore, registry.createPublicClient),
      ...registry.listAccounts().map((account) => account.synchronize()),
    ]);
  }

  function suspend(): void {
    registry.listAccounts().forEach((account) => account.suspend());
  }

  const subscriptions = [
    appPersistence.flushOnChange(() => true),
    network.onChange((isConnected) => (isConnected ? void synchronize() : suspend())),
    lifecycle.onChange((state) => {
      if (state === 'active') void synchronize();
      if (state === 'background') suspend();
    }),
  ];

  return {
    pushController,
    synchronize,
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

/** The background task: sends queued work and raises the notifications that have arrived. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  // Both systems run the task only with a network, whose return iOS does not report to a suspended app.
  services.network.markConnected();
  const lease = leaseDataRuntime(services);
  try {
    await (await lease.runtime).synchronize();
  } finally {
    await lease.release();
  }
}
