import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { DataProvider } from '../../context/DataContext';
import { ServicesProvider } from '../../context/ServicesContext';
import { UiProviders } from '../../src/components/UiProviders';
import type { Account } from '../../src/store/account/openAccount';
import { selectActiveConnection, selectConnections } from '../../src/store/app/connectionsSlice';
import { type DataRuntime, leaseDataRuntime, type RuntimeLease } from '../../src/store/dataRuntime';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openStubSocket, type StubServer } from './StubServer';

type Disk = Map<string, Map<string, string>>;
/** Adjusts the fakes before the app starts. */
type PrepareDevice = (services: FakeServices) => void;

/** A simulated device whose data layer is running and talks to `StubServer` instances. */
export class TestDevice {
  services!: FakeServices;
  runtime!: DataRuntime;
  private disk: Disk = new Map();
  private lease?: RuntimeLease;

  /** `initialDisk` holds the rows of each named store before the first launch. */
  static async start(
    initialDisk: Record<string, Record<string, string>> = {},
    prepare?: PrepareDevice,
  ): Promise<TestDevice> {
    const device = new TestDevice();
    device.disk = new Map(
      Object.entries(initialDisk).map(([name, rows]) => [name, new Map(Object.entries(rows))]),
    );
    await device.launch(prepare);
    return device;
  }

  get account(): Account {
    const connectionId = selectActiveConnection(this.runtime.appStore.getState())?.id ?? '';
    const account = this.runtime.registry.getAccount(connectionId);
    if (!account) throw new Error('The active connection is not signed in');
    return account;
  }

  /** Supplies services, data, UI and a navigation container to a rendered component or hook. */
  readonly Providers = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={this.services}>
      <UiProviders>
        <DataProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </DataProvider>
      </UiProviders>
    </ServicesProvider>
  );

  /** Signs `userId` in on `server`, adding its connection the first time, and waits for a sync. */
  async signIn(server: StubServer, userId = 'mira'): Promise<Account> {
    const { appStore, registry } = this.runtime;
    const connection =
      selectConnections(appStore.getState()).find(({ serverUrl }) => serverUrl === server.url) ??
      registry.addConnection({
        name: new URL(server.url).host,
        serverUrl: server.url,
        serverVersion: '1.0.0',
      });
    const account = await registry.completeSignIn(connection.id, server.issueGrant(userId));
    await Promise.all([account.prefetcher.syncTasks(), account.prefetcher.syncDefinitions()]);
    return account;
  }

  /** Kills the process, losing whatever has not reached storage, and launches it again. */
  async restart(prepare?: PrepareDevice): Promise<void> {
    const wasConnected = this.services.network.isConnected();
    // The old process keeps the old disk, so nothing that it writes from now on is seen.
    this.disk = new Map([...this.disk].map(([name, rows]) => [name, new Map(rows)]));
    await this.stop();
    await this.launch((services) => {
      services.network.setConnected(wasConnected);
      prepare?.(services);
    });
  }

  async stop(): Promise<void> {
    this.services.network.setConnected(false);
    await this.lease?.release();
    this.lease = undefined;
  }

  private async launch(prepare?: PrepareDevice): Promise<void> {
    this.services = createFakeServices({
      openRowStore: (name) => this.disk.get(name) ?? this.disk.set(name, new Map()).get(name)!,
    });
    this.services.network.openSocket = openStubSocket;
    prepare?.(this.services);
    this.lease = leaseDataRuntime(this.services);
    this.runtime = await this.lease.runtime;
    void this.runtime.synchronize();
  }
}
