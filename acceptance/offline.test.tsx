import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { ApiUser } from '../dev/testing/ApiUser';
import type { InstanceDetail } from '../src/api/api.types';
import {
  closeApp,
  fillInput,
  launchApp,
  launchSignedIn,
  pressButton,
  pressText,
  startServer,
} from './support/app';

const SUMMARY = 'Half-term week';
const LEAVE = {
  summary: SUMMARY,
  leaveType: 'Annual',
  firstDay: '2027-03-01',
  lastDay: '2027-03-05',
  workingDays: 5,
};

function readStoredText({ storage }: FakeServices, keySuffix: string): string {
  const key = [...storage.rows.keys()].find((candidate) => candidate.endsWith(keySuffix)) ?? '';
  return storage.rows.get(key) ?? '';
}

/** Signs Mira in with one leave request to decide, which she has not opened. */
async function launchWithLeaveRequest() {
  const server = await startServer();
  const tomas = await ApiUser.signIn(server.getUrl(), 'tomas@harbor.example');
  const { instanceId } = await tomas.startWorkflow('leave-request', LEAVE);
  const device = await launchSignedIn(server.getUrl(), 'mira@harbor.example');
  await waitFor(() => expect(readStoredText(device, '/prefetch')).toContain(SUMMARY));
  const getInstance = async () => (await tomas.client.get<InstanceDetail>(`/instances/${instanceId}`)).data;
  return { server, device, tomas, instanceId, getInstance };
}

async function setAirplaneMode(device: FakeServices, isOn: boolean) {
  await act(async () => device.network.setConnected(!isOn));
}

async function approveLeave() {
  await pressText(SUMMARY);
  await fillInput(/^Comment/, 'Enjoy the break');
  await pressButton('Approve');
}

it('acceptance check 7: an offline submission is Queued, then Done within 30 s, and its draft is gone', async () => {
  const { device, getInstance } = await launchWithLeaveRequest();
  await setAirplaneMode(device, true);
  expect(await screen.findByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();

  await approveLeave();
  await pressButton('View outbox');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(readStoredText(device, '/work')).toContain('Enjoy the break');

  await setAirplaneMode(device, false);

  expect(await screen.findByText('Done', {}, { timeout: 30_000 })).toBeOnTheScreen();
  await waitFor(() => expect(JSON.parse(readStoredText(device, '/work')).drafts).toBe('{}'));
  expect((await getInstance()).status).toBe('Completed');
});

it('sends a submission that was queued before the app was closed', async () => {
  const { device, getInstance } = await launchWithLeaveRequest();
  await setAirplaneMode(device, true);
  await approveLeave();
  await screen.findByText('1 waiting to send');
  await closeApp(device);

  device.network.setConnected(true);
  launchApp(device);

  await waitFor(async () => expect((await getInstance()).status).toBe('Completed'));
});

it('applies a submission once when the response is lost after the commit', async () => {
  const { server, getInstance } = await launchWithLeaveRequest();
  await server.setFaults({ dropResponse: true });
  await approveLeave();
  await pressButton('View outbox');
  await screen.findByText('Queued');

  await server.setFaults({});

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect((await getInstance()).history.map(({ kind }) => kind)).toEqual(['started', 'completed']);
});

it('keeps the draft and names the person who closed the task first', async () => {
  const { device, tomas, instanceId } = await launchWithLeaveRequest();
  await setAirplaneMode(device, true);
  await approveLeave();
  await pressButton('View outbox');
  await tomas.client.post(`/instances/${instanceId}/withdraw`, { id: 'withdrawal', reason: 'Plans changed' });

  await setAirplaneMode(device, false);

  expect(await screen.findByText(/Tomas Lind.*Your answers are kept\.$/)).toBeOnTheScreen();
  expect(readStoredText(device, '/work')).toContain('Enjoy the break');
});
