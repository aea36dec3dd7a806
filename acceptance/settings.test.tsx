import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { type AccessibilityState, Dimensions, RefreshControl, StyleSheet } from 'react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { ApiUser, DEV_PASSWORD } from '../dev/testing/ApiUser';
import { tokens } from '../src/theme';
import { closeApp, fillInput, launchApp, openTab, pressButton } from './support/app';
import { launchWithApprovals, MIRA } from './support/identity';

/** Queries by label, because Testing Library knows the role of the iOS switch only. */
function getToggleState(label: string): AccessibilityState {
  return screen.getByLabelText(label).props.accessibilityState;
}

async function setToggle(label: string, isOn: boolean) {
  await openTab('Settings');
  await waitFor(() => expect(getToggleState(label).disabled).toBe(false));
  await fireEventAsync(screen.getByLabelText(label), 'valueChange', isOn);
}

async function restartWithCancelledPrompt(device: FakeServices) {
  await closeApp(device);
  device.biometrics.queueOutcomes('cancelled');
  launchApp(device);
}

/** Returns the mean of the channels of a `#RRGGBB` colour, from 0 for black to 1 for white. */
function getBrightness(color: string): number {
  const channels = color.match(/\w\w/g)?.map((pair) => parseInt(pair, 16)) ?? [];
  return channels.reduce((sum, channel) => sum + channel, 0) / (3 * 255);
}

async function submitPasswordChange(currentPassword: string, newPassword: string) {
  await openTab('Settings');
  await pressButton(/^Change password/);
  await fillInput('Current password', currentPassword);
  await fillInput('New password', newPassword);
  await pressButton('Save password');
}

test('acceptance check 12: in the dark theme the Inbox and menu icons are light on a dark background', async () => {
  // Jest's window reports 200% text, at which rows have no icon.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await launchWithApprovals(['Dock scanners']);
  await openTab('Settings');

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await openTab('Inbox');

  await screen.findByText('Dock scanners');
  for (const icon of ['cart-outline', 'file-tray', 'add-circle-outline', 'settings-outline']) {
    const { style } = screen.getByTestId(`icon-${icon}`, { includeHiddenElements: true }).props;
    expect(getBrightness(StyleSheet.flatten(style).color)).toBeGreaterThan(0.6);
  }
  expect(
    getBrightness(screen.UNSAFE_getByType(NavigationContainer).props.theme.colors.background),
  ).toBeLessThan(0.15);
});

describe('biometric unlock', () => {
  test('is disabled with an explanation when nothing is enrolled', async () => {
    const { device } = await launchWithApprovals([]);
    device.biometrics.setCapability({ status: 'notEnrolled' });

    await openTab('Settings');

    expect(await screen.findByText(/Add a fingerprint or face/)).toBeOnTheScreen();
    expect(getToggleState('Biometric unlock').disabled).toBe(true);
  });

  test('turns on through a sign-in when no key is stored, in the wording of the sensor', async () => {
    const { device } = await launchWithApprovals([]);
    device.biometrics.setCapability({ kind: 'face' });

    await setToggle('Biometric unlock', true);
    await screen.findByText('Unlock with your face');
    await pressButton('Sign in to turn on');
    await waitFor(() => expect(getToggleState('Biometric unlock').checked).toBe(true));

    await restartWithCancelledPrompt(device);
    expect(await screen.findByText('Harbor Logistics is locked.')).toBeOnTheScreen();
  });

  test('turns off and keeps the key for confirmations', async () => {
    const { device } = await launchWithApprovals([], 'Turn on');

    await setToggle('Biometric unlock', false);
    await restartWithCancelledPrompt(device);

    await openTab('Settings');
    expect(await screen.findByText('Used only to confirm approvals')).toBeOnTheScreen();
  });
});

test('a refused notification permission leaves the toggle off and links to the system settings', async () => {
  const { device } = await launchWithApprovals([]);
  await setToggle('Notifications', false);
  device.push.setPermission('denied');

  await setToggle('Notifications', true);
  await pressButton('Open settings');

  await waitFor(() => expect(getToggleState('Notifications').checked).toBe(false));
  expect(device.systemSettings.getOpenCount()).toBe(1);
});

test('a failed notification permission request shows an error', async () => {
  const { device } = await launchWithApprovals([]);
  await setToggle('Notifications', false);
  jest.spyOn(device.push, 'requestPermission').mockRejectedValue(new Error('requestPermission failed'));

  await setToggle('Notifications', true);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('the refresh indicator of Signed-in devices uses the theme’s colour', async () => {
  await launchWithApprovals([]);
  await openTab('Settings');

  await pressButton(/^Signed-in devices/);
  await screen.findByText('This device');

  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  expect(refreshControl?.props.tintColor).toBe(tokens.light.textMuted);
});

test('signing out another device ends its access', async () => {
  const { server } = await launchWithApprovals([]);
  const otherDevice = await ApiUser.signIn(server.getUrl(), MIRA);
  await openTab('Settings');
  await pressButton('Signed-in devices, 2 devices');

  await pressButton(/^Sign out .+/);
  await pressButton('Sign out device');

  await screen.findByText(/signed out$/);
  await expect(otherDevice.listTasks()).rejects.toMatchObject({ status: 401 });
});

describe('changing the password', () => {
  test('ends the other sessions and keeps this one', async () => {
    const { server } = await launchWithApprovals([]);
    await ApiUser.signIn(server.getUrl(), MIRA);

    await submitPasswordChange(DEV_PASSWORD, 'harbor lights at dawn');

    await screen.findByText('Password changed');
    expect(await screen.findByText('Only this device')).toBeOnTheScreen();
  });

  test('shows the server’s rule at the field and keeps the text', async () => {
    await launchWithApprovals([]);

    await submitPasswordChange(DEV_PASSWORD, 'short');

    expect(await screen.findByText('Use a password of at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('short');
  });
});

describe('out of office', () => {
  async function openOutOfOffice() {
    await openTab('Settings');
    await pressButton(/^Out of office/);
  }

  test('gives the substitute the user’s tasks', async () => {
    const { server } = await launchWithApprovals(['Dock scanners']);
    const jonas = await ApiUser.signIn(server.getUrl(), 'jonas@harbor.example');
    await openOutOfOffice();

    await pressButton('Substitute');
    await pressButton(/^Jonas Weber/);
    await pressButton('Last day');
    await pressButton('Done');
    await pressButton('Save');

    const today = moment().format('D MMM');
    expect(await screen.findByText(`Jonas Weber, ${today} to ${today}`)).toBeOnTheScreen();
    expect(await jonas.listTasks()).toMatchObject([{ title: 'Dock scanners' }]);
  });

  test('can be turned off', async () => {
    const { server } = await launchWithApprovals([]);
    const { client } = await ApiUser.signIn(server.getUrl(), MIRA);
    const [jonas] = (await client.get('/people', { params: { query: 'Jonas' } })).data.items;
    const tomorrow = moment().add(1, 'day').format('YYYY-MM-DD');
    await client.put('/me/absence', {
      substituteId: jonas.id,
      startsOn: tomorrow,
      endsOn: tomorrow,
      timeZone: 'UTC',
    });
    await openOutOfOffice();

    await pressButton('Turn off');
    await pressButton('Yes, turn off');

    expect(await screen.findByText('No substitute set')).toBeOnTheScreen();
    expect((await client.get('/me/absence')).data).toEqual({});
  });

  test('asks for what is missing at the fields', async () => {
    await launchWithApprovals([]);
    await openOutOfOffice();

    await pressButton('Save');

    expect(await screen.findByText('Choose a substitute.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your last day away.')).toBeOnTheScreen();
  });
});
