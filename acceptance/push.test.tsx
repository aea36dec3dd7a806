import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { ApiUser } from '../dev/testing/ApiUser';
import { runBackgroundSync } from '../src/store/dataRuntime';
import { closeApp, launchApp, launchSignedIn, pressButton, startServer } from './support/app';

const SUBJECT = 'Dock scanners for bay 4';

async function launchAsManager(offerAnswer?: 'Turn on') {
  const server = await startServer();
  const tomas = await ApiUser.signIn(server.getUrl(), 'tomas@harbor.example');
  const device = await launchSignedIn(server.getUrl(), 'mira@harbor.example', offerAnswer);
  await waitFor(() => expect(device.push.state.registeredConnectionIds.size).toBe(1));
  await screen.findByText('You’re all caught up');
  return { server, tomas, device };
}

async function waitForNotification({ push }: FakeServices) {
  await waitFor(() => expect(push.state.presented).toHaveLength(1));
  return push.state.presented[0]!;
}

const findApproveButton = () => screen.findByRole('button', { name: 'Approve' });

it("acceptance check 10: a tap on a closed app's notification opens the task after the biometric check", async () => {
  const { tomas, device } = await launchAsManager('Turn on');
  await closeApp(device);
  await tomas.startPurchaseRequest(SUBJECT);
  device.lifecycle.setState('background');
  await runBackgroundSync(device);
  const { target } = await waitForNotification(device);

  device.push.tap(target);
  device.biometrics.queueOutcomes('cancelled');
  device.lifecycle.setState('active');
  launchApp(device);
  await screen.findByRole('button', { name: /^Unlock/, disabled: false });
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  await pressButton(/^Unlock/);

  expect(await findApproveButton()).toBeOnTheScreen();
  expect(screen.getByText(SUBJECT)).toBeOnTheScreen();
});

it('shows a new task in the running app without a refresh, and opens it from the bell', async () => {
  const { tomas } = await launchAsManager();

  await tomas.startPurchaseRequest(SUBJECT);
  await screen.findByText(SUBJECT);
  await pressButton('Notifications, 1 unread');
  await pressButton(/^Unread, /);

  expect(await findApproveButton()).toBeOnTheScreen();
});

it('opens the Inbox with "Task no longer available" for a task that is closed', async () => {
  const { server, tomas, device } = await launchAsManager();
  const { instanceId } = await tomas.startPurchaseRequest(SUBJECT);
  const { target } = await waitForNotification(device);
  await (await ApiUser.signIn(server.getUrl(), 'mira@harbor.example')).completeTask(instanceId, 'approve');

  await act(async () => device.push.tap(target));

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  expect(await screen.findByText('Task no longer available')).toBeOnTheScreen();
});

it('opens the task of a mail link on a cold start', async () => {
  const { server, tomas, device } = await launchAsManager();
  await tomas.startPurchaseRequest(SUBJECT);
  const { target } = await waitForNotification(device);
  await closeApp(device);

  const query = new URLSearchParams({ server: server.getUrl(), taskId: target.taskId ?? '' });
  device.links.setLaunchUrl(`app.countersign://open?${query}`);
  launchApp(device);

  expect(await findApproveButton()).toBeOnTheScreen();
});
