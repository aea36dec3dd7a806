import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';

const ROUTE = 'POST /auth/revocations';
const DAY_MS = 24 * 60 * 60 * 1000;

let device: TestDevice;
let server: StubServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new StubServer();
  device = await TestDevice.start();
  await device.signIn(server);
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

async function signOut() {
  await device.runtime.registry.signOut(device.account.connectionId);
  await jest.advanceTimersByTimeAsync(5000);
}

async function setConnected(isConnected: boolean) {
  device.services.network.setConnected(isConnected);
  await jest.advanceTimersByTimeAsync(0);
}

it('has nothing to send after a sign-out that reached the server', async () => {
  await signOut();

  await device.runtime.synchronize();

  expect(server.listRequests(ROUTE)).toEqual([]);
});

describe('after an offline sign-out', () => {
  beforeEach(async () => {
    await setConnected(false);
    await signOut();
  });

  it('revokes the session once the network returns, after a restart too', async () => {
    await device.restart();

    await setConnected(true);
    await device.runtime.synchronize();

    expect(server.listRequests(ROUTE)).toMatchObject([{ body: { revocationToken: 'revocation-1' } }]);
  });

  it('tries again after a server error', async () => {
    server.setHandler(ROUTE, () => ({ status: 503 }));
    await setConnected(true);

    await device.runtime.synchronize();

    expect(server.listRequests(ROUTE)).toHaveLength(2);
  });

  it('stops when the session has expired by itself', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await setConnected(true);

    expect(server.listRequests(ROUTE)).toEqual([]);
  });
});
