import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { getAdapter, type InternalAxiosRequestConfig } from 'axios';
import NodeWebSocket from 'ws';

import { App } from '../../App';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { DEV_PASSWORD } from '../../dev/testing/ApiUser';
import { DevServer, type Seed } from '../../dev/testing/DevServer';
import { testClient } from '../../dev/testing/testClient';

configure({ asyncUtilTimeout: 30_000 });

// React Native's WebSocket needs its native module; this one makes real connections.
Object.assign(globalThis, { WebSocket: NodeWebSocket });

const sendOverHttp = getAdapter('http');
let previousActScope: Promise<unknown> = Promise.resolve();

/** The app keeps running while a test awaits a request of its own, so that wait is an act() scope. */
async function sendWithinAct(config: InternalAxiosRequestConfig) {
  const response = sendOverHttp(config);
  const settlement = Promise.allSettled([response]);
  // Scopes must not overlap, and a scope that rejects leaves its updates unrendered.
  previousActScope = previousActScope.then(async () => await act(() => settlement));
  await previousActScope;
  return response;
}

testClient.defaults.adapter = sendWithinAct;

const user = userEvent.setup();
const runningServers: DevServer[] = [];

/** Starts a dev server that is stopped after the current test. */
export async function startServer(seed?: Seed): Promise<DevServer> {
  const server = await DevServer.start(seed);
  runningServers.push(server);
  return server;
}

afterEach(async () => {
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
});

/** Renders the whole app on a simulated device, which is a fresh install unless one is given. */
export function launchApp(device: FakeServices = createFakeServices()): FakeServices {
  render(<App services={device} />);
  return device;
}

/** Sends the app to the background and ends it. `launchApp(device)` is then a cold start. */
export async function closeApp(device: FakeServices): Promise<void> {
  await act(async () => device.lifecycle.setState('background'));
  screen.unmount();
  device.lifecycle.setState('active');
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressText(text: string | RegExp): Promise<void> {
  await user.press(await screen.findByText(text));
}

export async function openTab(name: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
}

export async function fillInput(label: string | RegExp, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function addConnection(serverUrl: string): Promise<void> {
  await pressButton('Add connection');
  await fillInput('Server address', serverUrl);
  await pressButton('Connect');
}

type OfferAnswer = 'Turn on' | 'Only to confirm approvals' | 'Not now';

/** Goes from Sign-in, through the biometric offer, to the Inbox. */
export async function signIn(device: FakeServices, email: string, offerAnswer: OfferAnswer = 'Not now') {
  device.authorization.setCredentials({ email, password: DEV_PASSWORD });
  await pressButton('Sign in');
  await pressButton(offerAnswer);
  await screen.findByRole('tab', { name: 'Inbox' });
}

/** Installs the app, adds `serverUrl` and signs in. */
export async function launchSignedIn(serverUrl: string, email: string, offerAnswer?: OfferAnswer) {
  const device = launchApp();
  await addConnection(serverUrl);
  await signIn(device, email, offerAnswer);
  return device;
}
