import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { getProfile } from '../../api/account/account.api';
import { selectActiveConnection } from '../app/connectionsSlice';

let device: TestDevice;
let server: StubServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new StubServer();
  device = await TestDevice.start();
  await device.signIn(server);
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

const getSocket = () => server.sockets.at(-1)!;
const countOpenSockets = () => server.sockets.filter(({ isClosed }) => !isClosed).length;

it('authenticates with its first message', () => {
  getSocket().handlers.onOpen();

  expect(getSocket().sentMessages).toEqual(['{"type":"authenticate","accessToken":"access-1"}']);
});

it('catches up when the server is ready', async () => {
  server.sendEvent({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requests.map(({ route }) => route).sort()).toEqual([
    'GET /definitions',
    'GET /notifications',
    'GET /tasks',
  ]);
});

it('reloads once for a burst of events', async () => {
  const onInvalidate = jest.fn();
  device.account.cache.onInvalidate('tasks/list', onInvalidate);

  for (let count = 0; count < 20; count += 1) server.sendEvent({ type: 'instanceChanged', instanceId: 'a' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(onInvalidate).toHaveBeenCalledTimes(1);
});

it('stays connected while heartbeats arrive', async () => {
  for (let count = 0; count < 10; count += 1) {
    await jest.advanceTimersByTimeAsync(25_000);
    server.sendEvent({ type: 'heartbeat' });
  }

  expect(server.sockets).toHaveLength(1);
});

it('replaces a socket that has gone silent', async () => {
  await jest.advanceTimersByTimeAsync(61_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('waits longer after each failed connection', async () => {
  for (const maxDelayMs of [1000, 2000, 4000]) {
    getSocket().handlers.onClose(1006);
    await jest.advanceTimersByTimeAsync(maxDelayMs / 2 - 1);
    expect(countOpenSockets()).toBe(0);
    await jest.advanceTimersByTimeAsync(maxDelayMs / 2 + 1);
    expect(countOpenSockets()).toBe(1);
  }
});

it('ignores a message that is not JSON', () => {
  getSocket().handlers.onMessage('<html>');

  expect(countOpenSockets()).toBe(1);
});

it('reconnects with a fresh token after close code 4401', async () => {
  getSocket().handlers.onClose(4401);
  await jest.advanceTimersByTimeAsync(1000);

  getSocket().handlers.onOpen();

  expect(getSocket().sentMessages[0]).toContain('access-2');
});

it('signs out when the socket closes because the session was revoked', async () => {
  server.revokeSessions();

  getSocket().handlers.onClose(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectActiveConnection(device.runtime.appStore.getState())?.isSignedIn).toBe(false);
  expect(countOpenSockets()).toBe(0);
});

it('holds a socket in the foreground only', async () => {
  device.services.lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(countOpenSockets()).toBe(0);

  device.services.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(countOpenSockets()).toBe(1);
});

it('notices that the server is back although no socket connects', async () => {
  server.intercept = () => null;
  void getProfile(device.account.client).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.account.store.getState().status.isServerReachable).toBe(false);

  server.intercept = (request, respond) => respond(request);
  getSocket().handlers.onClose(1006);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.account.store.getState().status.isServerReachable).toBe(true);
});
