import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import {
  addConnection,
  closeApp,
  fillInput,
  launchApp,
  openTab,
  pressButton,
  startServer,
} from './support/app';
import {
  draftComment,
  launchWithApprovals,
  openConnections,
  signInToNorthfield,
  switchConnection,
} from './support/identity';

const readStoredText = ({ storage }: FakeServices) =>
  [...storage.rows.keys()].map((key) => storage.rows.get(key)).join('\n');

async function chooseConnectionAction(name: string, action: 'Edit' | 'Delete') {
  await pressButton(`Options for ${name}`);
  await pressButton(action);
}

test('acceptance check 1: a server below the minimum version is refused and nothing is saved', async () => {
  const server = await startServer();
  await server.setFaults({ oldVersion: true });
  const device = launchApp();

  await addConnection(server.getUrl());

  expect(await screen.findByText('Server version not supported')).toBeOnTheScreen();
  await closeApp(device);
  expect(readStoredText(device)).not.toContain(server.getUrl());
});

test('an unreachable server is refused and the typed address stays', async () => {
  const server = await startServer();
  await server.setFaults({ unreachable: true });
  launchApp();

  await addConnection(server.getUrl());

  expect(await screen.findByText('Can’t reach this server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.getUrl());
});

test('the same server is not saved twice', async () => {
  const server = await startServer();
  launchApp();
  await addConnection(server.getUrl());
  await screen.findByRole('button', { name: 'Sign in' });
  await pressButton('Back');

  await addConnection(`${server.getUrl()}/`);

  expect(await screen.findByText('This server is already saved as Harbor Logistics.')).toBeOnTheScreen();
});

test('a setup link that launches the app shows its address before anything is saved', async () => {
  const server = await startServer();
  const device = createFakeServices();
  device.links.setLaunchUrl(`app.countersign://connect?server=${encodeURIComponent(server.getUrl())}`);

  launchApp(device);

  expect(
    await screen.findByText(`This connects you to ${server.getUrl()}.`, { exact: false }),
  ).toBeOnTheScreen();
  expect(readStoredText(device)).not.toContain(server.getUrl());
  await pressButton('Connect');
  expect(await screen.findByText('Harbor Logistics')).toBeOnTheScreen();
});

test('a scanned setup code fills in the address', async () => {
  const device = launchApp();
  await pressButton('Scan setup code');
  await screen.findByTestId('camera-feed', { includeHiddenElements: true });

  await act(async () =>
    device.camera.showBarcode('app.countersign://connect?server=https%3A%2F%2Fportal.example'),
  );

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('https://portal.example');
});

test('a connection is renamed offline and stays signed in', async () => {
  const { device } = await launchWithApprovals([]);
  await act(async () => device.network.setConnected(false));
  await openConnections();
  await chooseConnectionAction('Harbor Logistics', 'Edit');

  await fillInput('Name (optional)', 'Rotterdam');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Rotterdam,.*Mira Okafor, Signed in$/ }),
  ).toBeOnTheScreen();
});

test('a new address warns of unsent work and then clears the credentials', async () => {
  const { server, device } = await launchWithApprovals(['Dock scanners'], 'Turn on');
  await draftComment('Dock scanners', 'Within budget');
  await openConnections();
  await chooseConnectionAction('Harbor Logistics', 'Edit');
  await fillInput('Server address', server.getUrl('northfield'));
  await pressButton('Save');

  expect(await screen.findByText(/^1 item hasn’t been sent/)).toBeOnTheScreen();
  await pressButton('Change address');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() =>
    expect([...device.secureStorage.rows.keys(), ...device.biometrics.rows.keys()]).toEqual([]),
  );
});

test('a response that arrives after a switch of connection is not shown under the other one', async () => {
  const { server, device, tomas } = await launchWithApprovals([]);
  await signInToNorthfield(device, server.getUrl('northfield'));
  await tomas.startPurchaseRequest('Dock scanners');
  await server.setFaults({ delayMs: 1500 });

  await switchConnection('Harbor Logistics');
  await switchConnection('Northfield Clinics');
  await waitFor(() => expect(readStoredText(device)).toContain('Dock scanners'));

  expect(screen.getByRole('button', { name: /current: Northfield Clinics/ })).toBeOnTheScreen();
  expect(screen.queryByText('Dock scanners')).toBeNull();
});

test('acceptance check 11: deleting a connection removes its tasks and drafts and keeps the other’s', async () => {
  const { server, device } = await launchWithApprovals(['Dock scanners']);
  await draftComment('Dock scanners', 'Harbor draft');
  await signInToNorthfield(device, server.getUrl('northfield'));
  await openTab('Start');
  await pressButton(/^Supply order/);
  await fillInput(/^Item/, 'Northfield draft');
  await pressButton('Back');
  await waitFor(() => expect(readStoredText(device)).toContain('Harbor draft'));

  await openConnections();
  await chooseConnectionAction('Harbor Logistics', 'Delete');
  await screen.findByText('1 item hasn’t been sent. Unsent work is lost for good.');
  await pressButton('Delete connection');
  await screen.findByText('Harbor Logistics deleted');
  await closeApp(device);
  launchApp(device);

  await openTab('Start');
  expect(await screen.findByText('Northfield draft')).toBeOnTheScreen();
  expect(readStoredText(device)).not.toMatch(/Harbor|Dock scanners/);
  expect([...device.secureStorage.rows.keys()]).toHaveLength(1);
});
