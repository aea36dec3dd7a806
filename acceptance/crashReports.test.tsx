import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { createCrashReportService } from '../src/services/device/createCrashReportService';
import { closeApp, fillInput, launchApp, openTab, pressButton } from './support/app';
import { draftComment, launchWithApprovals, openTask } from './support/identity';

afterEach(async () => {
  jest.restoreAllMocks();
  await Sentry.close();
});

test('the crash report of a failed submission holds no token, address or form value', async () => {
  const { server, device } = await launchWithApprovals(['Dock scanners'], 'Only to confirm approvals');
  await closeApp(device);
  const send = jest.fn(async (_envelope: unknown) => ({}));
  const transport = () => ({ send, flush: async () => true });
  const sentry = createCrashReportService({
    dsn: 'https://key@sentry.example/1',
    transport,
    enableNative: false,
    // Outside Hermes, Sentry installs a Promise that yields to timers at every await.
    patchGlobalPromise: false,
  });
  launchApp({ ...device, crashReports: { ...device.crashReports, ...sentry } });
  await openTask('Dock scanners');
  await fillInput('Comment', 'Within budget');
  await server.setFaults({ dropResponse: true });

  await pressButton('Approve');
  await pressButton('Use fingerprint');
  await waitFor(() => expect(send).toHaveBeenCalled());

  const sentText = JSON.stringify(send.mock.calls);
  expect(sentText).toMatch(/"tags":\{"connectionId":"[\w-]{36}"\}/);
  // Every JWT starts with "eyJ".
  expect(sentText).not.toMatch(/eyJ|Bearer|127\.0\.0\.1|harbor|Within budget|Dock scanners/i);
});

test('a restart after a rendering error keeps the draft', async () => {
  const { device } = await launchWithApprovals(['Dock scanners']);
  await draftComment('Dock scanners', 'Within budget');
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  Object.defineProperty(device.appInfo, 'version', {
    get() {
      throw new Error('version is unavailable');
    },
  });

  await openTab('Settings');
  await pressButton('Restart');

  await openTask('Dock scanners');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Within budget');
});
