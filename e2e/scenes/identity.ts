import { addConnection, enterCredentials, openTab, pressButton, signIn } from '../support/fixtures';
import { MIRA, type SceneFlow } from './SceneFlow';

const connections: SceneFlow = {
  name: 'connections, sign-in and lock',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await page.goto('/?panel=hidden');
    await recordScene('connections-empty', 'Scan setup code');
    await server.setFaults({ oldVersion: true });
    await addConnection(page, server.getUrl());
    await recordScene('connection-refused', 'Server version not supported');
    await server.setFaults({});
    await pressButton(page, 'Connect');
    await recordScene('sign-in', 'Sign in with your work account');
    await enterCredentials(page, 'Sign in', MIRA);
    await recordScene('sign-in-biometric-offer', 'Only to confirm approvals');
    await pressButton(page, 'Turn on');

    await pressButton(page, /^Switch connection/);
    await recordScene('connections-switcher', 'Manage connections');
    await pressButton(page, /^Manage connections/);
    await addConnection(page, server.getUrl('northfield'));
    await pressButton(page, 'Back');
    await recordScene('connections', 'Northfield Clinics');
    await pressButton(page, 'Options for Northfield Clinics');
    await recordScene('connection-menu', 'Remove it from this device');
    await pressButton(page, /^Delete/);
    await recordScene('connection-delete', 'Delete Northfield Clinics?');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Options for Northfield Clinics');
    await pressButton(page, /^Edit/);
    await recordScene('connection-edit', 'Edit connection');
    await pressButton(page, 'Back');

    await pressButton(page, /^Harbor Logistics/);
    await openTab(page, 'Inbox');
    await page.evaluate(() => {
      const { biometrics, clock, lifecycle } = window.previewServices;
      biometrics.queueOutcomes('failed');
      lifecycle.setState('background');
      clock.advance(6 * 60_000);
      lifecycle.setState('active');
    });
    await recordScene('sign-in-lock', 'Welcome back, Mira');
  },
};

const settings: SceneFlow = {
  name: 'settings',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), MIRA);
    await openTab(page, 'Settings');
    await recordScene('settings', 'Only this device');

    await pressButton(page, /^Out of office/);
    await recordScene('settings-out-of-office', 'Choose a colleague');
    await pressButton(page, /^Substitute/);
    await recordScene('person-picker', 'Amara Diallo');
    await page.getByRole('searchbox', { name: 'Search by name or email' }).fill('Quentin');
    await recordScene('person-picker-no-results', 'No results');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await pressButton(page, /^Signed-in devices/);
    await recordScene('settings-devices', /^This device/);
    await pressButton(page, 'Back');
    await pressButton(page, /^Change password/);
    await pressButton(page, 'Save password');
    await recordScene('settings-password-invalid', 'Enter your current password.');
    await pressButton(page, 'Back');

    await page.evaluate(() => window.previewServices.push.setPermission('denied'));
    const notificationsSwitch = page.getByRole('switch', { name: 'Notifications' });
    await notificationsSwitch.uncheck();
    await notificationsSwitch.click();
    await recordScene('settings-notifications-denied', 'Notifications are blocked');
    await pressButton(page, 'Close');
    await pressButton(page, 'Sign out');
    await recordScene('settings-sign-out', 'Sign out of Harbor Logistics?');
  },
};

export const IDENTITY_FLOWS = [connections, settings];
