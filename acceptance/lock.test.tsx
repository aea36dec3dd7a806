import { act, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import type { PromptOutcome } from '../dev/fakes/createFakeBiometrics';
import type { FakeServices } from '../dev/fakes/createFakeServices';
import { DEV_PASSWORD } from '../dev/testing/ApiUser';
import { closeApp, fillInput, launchApp, pressButton, signIn } from './support/app';
import {
  launchWithApprovals,
  MIRA,
  openTask,
  signInToNorthfield,
  stayInBackground,
  switchConnection,
  TOMAS,
} from './support/identity';

const LOCK_MESSAGE = 'Harbor Logistics is locked.';

const launchWithLock = () => launchWithApprovals(['Dock scanners'], 'Turn on');

async function restartApp(device: FakeServices, ...outcomes: PromptOutcome[]) {
  await closeApp(device);
  device.biometrics.queueOutcomes(...outcomes);
  launchApp(device);
}

test('a cold start shows no task until the check passes', async () => {
  const { device } = await launchWithLock();
  await screen.findByText('Dock scanners');

  await restartApp(device, 'cancelled');
  await screen.findByText(LOCK_MESSAGE);
  expect(screen.queryByText('Dock scanners')).toBeNull();

  await pressButton('Unlock');
  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
});

test('an open form is intact after the lock', async () => {
  const { device } = await launchWithLock();
  await openTask('Dock scanners');
  await fillInput('Comment', 'Within budget');
  device.biometrics.queueOutcomes('cancelled');

  await stayInBackground(device, 6);
  await screen.findByText(LOCK_MESSAGE);
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Within budget');
});

test('an open sheet leaves the screen while the app is locked', async () => {
  const { device } = await launchWithLock();
  await openTask('Dock scanners');
  await pressButton('Approve');
  await screen.findByText('Confirm it’s you');
  device.biometrics.queueOutcomes('cancelled');

  await stayInBackground(device, 6);

  await screen.findByText(LOCK_MESSAGE);
  expect(screen.queryByText('Confirm it’s you', { includeHiddenElements: true })).toBeNull();
});

test('three failures lead to Sign-in', async () => {
  const { device } = await launchWithLock();

  await restartApp(device, 'failed', 'failed', 'failed');
  await screen.findByText(/didn’t match/);
  await pressButton('Unlock');
  await pressButton('Unlock');

  await screen.findByText(/Too many attempts/);
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  await signIn(device, MIRA, 'Turn on');
  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
});

test('an enrolment change needs a sign-in, after another restart too', async () => {
  const { device } = await launchWithLock();
  device.biometrics.changeEnrolment();
  await restartApp(device);
  await screen.findByText(/on this device have changed/);

  await restartApp(device);

  expect(await screen.findByText(/on this device have changed/)).toBeOnTheScreen();
  expect(screen.queryByText('Dock scanners')).toBeNull();
});

test('a sign-in during a sensor lockout keeps the lock on', async () => {
  const { device } = await launchWithLock();
  device.biometrics.setCapability({ status: 'lockedOut' });
  await restartApp(device);
  await pressButton('Sign in');
  await screen.findByText('Dock scanners');
  device.biometrics.setCapability({ status: 'available' });

  await restartApp(device, 'cancelled');

  await pressButton('Unlock');
  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
});

test('another user who signs in at the lock gets their own account', async () => {
  const { device } = await launchWithLock();
  await restartApp(device, 'cancelled');
  device.authorization.setCredentials({ email: TOMAS, password: DEV_PASSWORD });

  await pressButton('Sign in instead');
  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: 'Account: Tomas Lind' })).toBeOnTheScreen();
  expect(screen.queryByText('Dock scanners', { includeHiddenElements: true })).toBeNull();
});

test('one check unlocks every connection', async () => {
  const { server, device } = await launchWithLock();
  await signInToNorthfield(device, server.getUrl('northfield'), 'Turn on');
  const previousPromptCount = device.biometrics.getPromptCount();
  await restartApp(device);

  await switchConnection('Harbor Logistics');

  expect(await screen.findByText('Dock scanners')).toBeOnTheScreen();
  expect(device.biometrics.getPromptCount()).toBe(previousPromptCount + 1);
});

test('the app switcher shows a cover', async () => {
  const { device } = await launchWithLock();

  await act(async () => device.lifecycle.setState('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(device.screenPrivacy.isProtected()).toBe(true);
});

test('the app switcher shows a cover over an open sheet too', async () => {
  const { device } = await launchWithLock();
  await pressButton(/^Switch connection, current/);
  await screen.findByText('Manage connections');

  await act(async () => device.lifecycle.setState('inactive'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('only on Android the lock has a window of its own, which takes the keyboard focus', async () => {
  const { device } = await launchWithLock();

  await restartApp(device, 'cancelled');

  await screen.findByText(LOCK_MESSAGE);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
