import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createProblem, StubServer } from '../../dev/testing/StubServer';
import { TestDevice } from '../../dev/testing/TestDevice';
import { buildTaskDetail } from '../../dev/testing/workBuilders';
import type { Account } from '../store/account/openAccount';

const FIND_OPTIONS = { timeout: 30_000 };

let device: TestDevice;
let harbor: StubServer;
let northfield: StubServer;
let harborAccount: Account;
let northfieldAccount: Account;

beforeEach(async () => {
  harbor = new StubServer('https://harbor.test');
  northfield = new StubServer('https://northfield.test');
  northfield.setHandler('GET /tasks/42', () => ({ body: buildTaskDetail('42', { title: 'Ward supplies' }) }));
  device = await TestDevice.start();
  northfieldAccount = await device.signIn(northfield);
  harborAccount = await device.signIn(harbor);
  render(<App services={device.services} />);
  await screen.findByRole('tab', { name: 'Inbox' }, FIND_OPTIONS);
});
afterEach(() => act(() => device.stop()));

const findText = (text: string) => screen.findByText(text, {}, FIND_OPTIONS);
const countTaskRequests = () =>
  [harbor, northfield].flatMap((server) => server.listRequests('GET /tasks/42')).length;

async function tapTask(connectionId: string, tapId?: string) {
  await act(async () => device.services.push.tap({ connectionId, taskId: '42' }, tapId));
}

it("opens the tapped connection's task 42 while the other's task 42 is still loading", async () => {
  let answerHarbor = () => {};
  const harborGate = new Promise<void>((resolve) => (answerHarbor = resolve));
  harbor.setHandler('GET /tasks/42', () =>
    harborGate.then(() => ({ body: buildTaskDetail('42', { title: 'Forklift' }) })),
  );
  await tapTask(harborAccount.connectionId);

  await tapTask(northfieldAccount.connectionId);
  await findText('Ward supplies');
  await act(async () => answerHarbor());

  expect(screen.queryByText('Forklift')).toBeNull();
  expect(harborAccount.cache.read('tasks/detail/42')).toMatchObject({ title: 'Forklift' });
  expect(northfieldAccount.cache.read('tasks/detail/42')).toMatchObject({ title: 'Ward supplies' });
});

it('makes no request for a notification of an unknown connection', async () => {
  await tapTask('deleted-connection');

  await findText('That portal is not set up on this device');
  expect(countTaskRequests()).toBe(0);
});

it('makes no request for a link to an unknown server', async () => {
  const unknownServer = new StubServer('https://unknown.test');

  await act(async () => device.services.links.open('app.countersign://open?server=unknown.test&taskId=42'));

  await findText('That portal is not set up on this device');
  expect([unknownServer.requests.length, countTaskRequests()]).toEqual([0, 0]);
});

it('ignores a tap that the system replays', async () => {
  await tapTask(northfieldAccount.connectionId, 'tap-1');
  await findText('Ward supplies');
  await act(() => device.signIn(harbor));

  await tapTask(northfieldAccount.connectionId, 'tap-1');

  expect(device.account).toBe(harborAccount);
});

it('opens the task after the sign-in that its connection needs', async () => {
  await act(() => device.runtime.registry.signOut(northfieldAccount.connectionId));
  await tapTask(northfieldAccount.connectionId);

  await act(() => device.signIn(northfield));

  expect(await findText('Ward supplies')).toBeOnTheScreen();
});

it('marks a tapped notification as read', async () => {
  const target = { connectionId: northfieldAccount.connectionId, taskId: '42', notificationId: '7' };

  await act(async () => device.services.push.tap(target));
  await findText('Ward supplies');

  expect(northfield.listRequests('POST /notifications/read')).toMatchObject([{ body: { ids: ['7'] } }]);
});

it('keeps the open form when an earlier tap turns out to name a closed task', async () => {
  const { connectionId } = northfieldAccount;
  let releaseResponse = () => {};
  const responseGate = new Promise<void>((resolve) => (releaseResponse = resolve));
  northfield.setHandler('GET /tasks/41', () => responseGate.then(() => createProblem(409, 'task_closed')));
  await act(async () => device.services.push.tap({ connectionId, taskId: '41' }));
  await tapTask(connectionId);
  await findText('Ward supplies');

  await act(async () => releaseResponse());

  expect(screen.getByText('Ward supplies')).toBeOnTheScreen();
});
