import { screen } from '@testing-library/react-native';

import { type ApiUser, DEV_PASSWORD } from '../dev/testing/ApiUser';
import type { InstanceDetail, InstancePage } from '../src/api/api.types';
import { closeApp, launchApp, pressButton } from './support/app';
import {
  launchWithApprovals,
  openTask,
  stayInBackground,
  TOMAS,
  waitUntilTaskLeavesInbox,
} from './support/identity';

const SHEET_TITLE = 'Confirm it’s you';

async function pressApprove(title: string) {
  await openTask(title);
  await pressButton('Approve');
}

/** Returns the history of the one instance that `initiator` has started. */
async function getHistory({ client }: ApiUser) {
  const { items } = (await client.get<InstancePage>('/instances')).data;
  return (await client.get<InstanceDetail>(`/instances/${items[0]?.id}`)).data.history;
}

test('acceptance check 3: with biometric unlock off, signing in again approves the task', async () => {
  const { tomas } = await launchWithApprovals(['Dock scanners']);

  await pressApprove('Dock scanners');
  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
  await pressButton('Sign in again');
  await pressButton('Not now');

  await waitUntilTaskLeavesInbox('Dock scanners');
  expect((await getHistory(tomas)).at(-1)).toMatchObject({ pathName: 'Approve', confirmedBy: 'signIn' });
});

test('acceptance check 3: with biometric unlock off, a fingerprint approves the task', async () => {
  const { tomas } = await launchWithApprovals(['Dock scanners'], 'Only to confirm approvals');

  await pressApprove('Dock scanners');
  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
  await pressButton('Use fingerprint');

  await waitUntilTaskLeavesInbox('Dock scanners');
  expect((await getHistory(tomas)).at(-1)).toMatchObject({ pathName: 'Approve', confirmedBy: 'biometric' });
});

test('acceptance check 4: the check at app open covers two approvals in a row', async () => {
  const { device } = await launchWithApprovals(['Dock scanners', 'Pallet wrap'], 'Turn on');
  await closeApp(device);
  const previousPromptCount = device.biometrics.getPromptCount();
  launchApp(device);

  for (const title of ['Dock scanners', 'Pallet wrap']) {
    await pressApprove(title);
    await waitUntilTaskLeavesInbox(title);
  }

  expect(device.biometrics.getPromptCount()).toBe(previousPromptCount + 1);
  expect(device.authorization.getRequestCount()).toBe(1);
});

test('the sheet names the action, and closing it submits nothing', async () => {
  const { tomas } = await launchWithApprovals(['Dock scanners']);
  await pressApprove('Dock scanners');

  expect(await screen.findByText(/You are about to Approve.*Dock scanners/)).toBeOnTheScreen();
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Approve', disabled: false });
  expect(await getHistory(tomas)).toHaveLength(1);
});

test('another user’s credentials confirm nothing', async () => {
  const { device, tomas } = await launchWithApprovals(['Dock scanners']);
  await pressApprove('Dock scanners');
  device.authorization.setCredentials({ email: TOMAS, password: DEV_PASSWORD });

  await pressButton('Sign in again');

  expect(await screen.findByText(/Sign in as mira@harbor.example/)).toBeOnTheScreen();
  expect(await getHistory(tomas)).toHaveLength(1);
});

test('the offer after signing in again stores a key that confirms the next approval', async () => {
  await launchWithApprovals(['Dock scanners', 'Pallet wrap']);
  await pressApprove('Dock scanners');
  await pressButton('Sign in again');
  await pressButton('Only to confirm approvals');
  await waitUntilTaskLeavesInbox('Dock scanners');

  await pressApprove('Pallet wrap');
  await pressButton('Use fingerprint');

  await waitUntilTaskLeavesInbox('Pallet wrap');
});

test('more than 5 minutes in the background ends what a fingerprint has confirmed', async () => {
  const { device } = await launchWithApprovals(['Dock scanners', 'Pallet wrap'], 'Only to confirm approvals');
  await pressApprove('Dock scanners');
  await pressButton('Use fingerprint');
  await waitUntilTaskLeavesInbox('Dock scanners');

  await stayInBackground(device, 6);
  await pressApprove('Pallet wrap');

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('after an enrolment change the sheet offers only sign-in', async () => {
  const { device } = await launchWithApprovals(['Dock scanners'], 'Only to confirm approvals');
  device.biometrics.changeEnrolment();
  await pressApprove('Dock scanners');

  await pressButton('Use fingerprint');

  expect(await screen.findByText(/on this device have changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use fingerprint' })).toBeNull();
});

test('a released key that the server refuses falls back to the sheet', async () => {
  const { device } = await launchWithApprovals(['Dock scanners'], 'Turn on');
  await closeApp(device);
  const [connectionId = ''] = Object.keys(JSON.parse(device.biometrics.rows.get('item') ?? ''));
  device.biometrics.rows.set('item', JSON.stringify({ [connectionId]: 'a-key-of-an-earlier-session' }));
  launchApp(device);

  await pressApprove('Dock scanners');

  expect(await screen.findByText(/Biometric confirmation has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});
