import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { ApiUser } from '../dev/testing/ApiUser';
import type { DeviceSessionPage } from '../src/api/api.types';
import { addConnection, closeApp, launchApp, openTab, pressButton, signIn, startServer } from './support/app';
import {
  draftComment,
  launchWithApprovals,
  MIRA,
  openTask,
  stayInBackground,
  TOMAS,
} from './support/identity';

async function askToSignOut() {
  await openTab('Settings');
  await pressButton('Sign out');
}

test('acceptance check 2: after sign-in the Inbox shows the assigned tasks and Settings the user', async () => {
  await launchWithApprovals(['Dock scanners', 'Pallet wrap']);

  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
  expect(screen.getByText('Pallet wrap')).toBeOnTheScreen();
  await openTab('Settings');
  expect(await screen.findByText('Mira Okafor')).toBeOnTheScreen();
});

test('closing the browser leaves the user on Sign-in with no error', async () => {
  const server = await startServer();
  const device = launchApp();
  await addConnection(server.getUrl());

  await pressButton('Sign in');
  await waitFor(() => expect(device.authorization.getRequestCount()).toBe(1));

  await screen.findByRole('button', { name: 'Sign in', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the version is checked again at sign-in', async () => {
  const server = await startServer();
  const device = launchApp();
  await addConnection(server.getUrl());
  await screen.findByRole('button', { name: 'Sign in' });
  await server.setFaults({ oldVersion: true });

  await pressButton('Sign in');

  expect(await screen.findByText(/^Server version not supported/)).toBeOnTheScreen();
  expect(device.authorization.getRequestCount()).toBe(0);
});

test('leaving Sign-in while the server is slow opens no browser', async () => {
  const server = await startServer();
  const device = launchApp();
  await addConnection(server.getUrl());
  await screen.findByRole('button', { name: 'Sign in' });
  await server.setFaults({ delayMs: 3000 });
  await pressButton('Sign in');

  await pressButton('Back');
  // This request starts after the app's version check, so it ends after it.
  await act(() => axios.get(`${server.getUrl()}/version`));

  expect(device.authorization.getRequestCount()).toBe(0);
});

test('an offline sign-out ends the server’s session when the network returns', async () => {
  const { server, device } = await launchWithApprovals([]);
  const { client } = await ApiUser.signIn(server.getUrl(), MIRA);
  const countSessions = async () => (await client.get<DeviceSessionPage>('/me/sessions')).data.items.length;
  await act(async () => device.network.setConnected(false));
  await askToSignOut();
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await countSessions()).toBe(2);

  await act(async () => device.network.setConnected(true));

  await waitFor(async () => expect(await countSessions()).toBe(1));
});

test('Sign-in says why it appears after the server has refused the session', async () => {
  const { server, device } = await launchWithApprovals([]);
  await server.setFaults({ unauthorized: true });

  await stayInBackground(device, 1);

  expect(await screen.findByText('Your session has ended. Sign in to continue.')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { device } = await launchWithApprovals(['Dock scanners']);
  await closeApp(device);

  launchApp(device);

  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
});

test('signing out warns of unsent work and clears the tokens and the biometric key', async () => {
  const { device } = await launchWithApprovals(['Dock scanners'], 'Turn on');
  await draftComment('Dock scanners', 'Within budget');
  await askToSignOut();

  expect(await screen.findByText(/^1 item hasn’t been sent/)).toBeOnTheScreen();
  await pressButton('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() =>
    expect([...device.secureStorage.rows.keys(), ...device.biometrics.rows.keys()]).toEqual([]),
  );
});

test('on a shared phone the first user gets their draft back after another has used it', async () => {
  const { device } = await launchWithApprovals(['Dock scanners']);
  await draftComment('Dock scanners', 'Within budget');
  await askToSignOut();
  await pressButton('Yes, sign out');

  await signIn(device, TOMAS);
  await askToSignOut();
  await screen.findByRole('button', { name: 'Yes, sign out' });
  expect(screen.queryByText(/been sent/)).toBeNull();
  await pressButton('Yes, sign out');

  await signIn(device, MIRA);
  await openTask('Dock scanners');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Within budget');
});

test('a session that another device ends leads to Sign-in and keeps the draft', async () => {
  const { server, device } = await launchWithApprovals(['Dock scanners']);
  await draftComment('Dock scanners', 'Within budget');
  const { client } = await ApiUser.signIn(server.getUrl(), MIRA);
  const { items } = (await client.get('/me/sessions')).data;
  await client.delete(`/me/sessions/${items.find(({ isCurrent }: { isCurrent: boolean }) => !isCurrent).id}`);

  await stayInBackground(device, 1);
  await signIn(device, MIRA);

  await openTask('Dock scanners');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Within budget');
});
