import { act, configure, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { createProblem, StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildTaskDetail, buildTaskPage, RECEIPT, saveTestDraft } from '../../../dev/testing/workBuilders';
import type { Form, Path, TaskDetail } from '../../api/api.types';

configure({ asyncUtilTimeout: 15_000 });

const APPROVE: Path = {
  id: 'approve',
  name: 'Approve',
  style: 'primary',
  requiresReauth: true,
  requiresValidation: true,
  requiresComment: false,
};
const FORM: Form = {
  fields: [{ key: 'costCentre', label: 'Cost centre', type: 'text', required: true, readOnly: false }],
  paths: [
    APPROVE,
    {
      ...APPROVE,
      id: 'return',
      name: 'Return',
      style: 'secondary',
      requiresReauth: false,
      requiresComment: true,
    },
  ],
};

let server: StubServer;
let device: TestDevice;
const confirmIdentity = jest.fn<Promise<string | null>, [{ submissionIds: string[] }]>();

const buildTask = (id: string, overrides?: Partial<TaskDetail>) =>
  buildTaskDetail(id, { form: FORM, values: { costCentre: 'Fleet' }, ...overrides });
const listSubmissions = () => server.listRequests('POST /submissions').map(({ body }) => body);
const pressButton = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function selectFirstTask(tasks: TaskDetail[]) {
  server.setHandler('GET /tasks', () => ({ body: buildTaskPage(tasks) }));
  server.setHandler('GET /tasks/1', () => ({ body: tasks[0] }));
  await device.signIn(server);
  renderTabScreen(device, 'Inbox', { confirmIdentity });
  await pressButton('Select several tasks');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: /^Task 1,/ }));
}

async function selectAllTasks(tasks = [buildTask('1'), buildTask('2')]) {
  await selectFirstTask(tasks);
  await pressButton('Select all at this step');
}

beforeEach(async () => {
  server = new StubServer();
  server.setHandler('POST /submissions', () => ({ status: 201, body: RECEIPT }));
  device = await TestDevice.start();
  confirmIdentity.mockReset().mockResolvedValue('reauth-token');
});

afterEach(async () => {
  await device.stop();
});

it('submits every selected task under one identity confirmation', async () => {
  await selectAllTasks();

  await pressButton('Approve');

  await screen.findByText('2 of 2 done');
  expect(listSubmissions()).toMatchObject([
    { taskId: '1', pathId: 'approve', reauthToken: 'reauth-token' },
    { taskId: '2', pathId: 'approve', reauthToken: 'reauth-token' },
  ]);
  expect(confirmIdentity.mock.calls).toMatchObject([
    [{ submissionIds: listSubmissions().map(({ id }) => id) }],
  ]);
});

it('sends no values, because the cached ones may be stale', async () => {
  await selectAllTasks();

  await pressButton('Approve');

  await screen.findByText('2 of 2 done');
  expect(listSubmissions().map(({ values }) => values)).toEqual([{}, {}]);
});

it('queues nothing and keeps the selection when the confirmation is cancelled', async () => {
  confirmIdentity.mockResolvedValue(null);
  await selectAllTasks();

  await pressButton('Approve');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).not.toBeBusy());
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  expect(device.account.store.getState().work).toMatchObject({ drafts: {}, outbox: {} });
  expect(listSubmissions()).toEqual([]);
});

it('skips a task that needs input, and names the field', async () => {
  await selectAllTasks([buildTask('1'), buildTask('2', { values: {} })]);

  await pressButton('Approve');

  await screen.findByText('1 of 2 done');
  expect(screen.getByText('Open it and fill in: Cost centre.')).toBeOnTheScreen();
  expect(listSubmissions()).toMatchObject([{ taskId: '1' }]);
});

it('leaves the draft of a selected task as it is', async () => {
  await selectAllTasks();
  await act(async () => void saveTestDraft(device.account, { taskId: '2', values: { costCentre: 'IT' } }));

  await pressButton('Approve');

  await screen.findByText('1 of 2 done');
  expect(device.account.drafts.findByTask('2')?.values).toEqual({ costCentre: 'IT' });
});

it('shows the refusal of one task and sends the others', async () => {
  server.setHandler('POST /submissions', ({ body }) =>
    body.taskId === '1'
      ? createProblem(409, 'task_closed', 'Zoe completed this task.')
      : { status: 201, body: RECEIPT },
  );
  await selectAllTasks();

  await pressButton('Approve');

  await screen.findByText('1 of 2 done');
  expect(screen.getByText('Zoe completed this task.')).toBeOnTheScreen();
});

it('asks for the comment that a path requires, and sends it with each task', async () => {
  await selectAllTasks();

  await pressButton('Return');
  fireEvent.changeText(await screen.findByLabelText('Comment for every task'), 'Add a quote');
  await pressButton('Return');

  await screen.findByText('2 of 2 done');
  expect(listSubmissions()).toMatchObject([{ comment: 'Add a quote' }, { comment: 'Add a quote' }]);
});

it('disables a path that confirms identity while offline', async () => {
  await selectAllTasks();

  await act(async () => device.services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('does not select a task at another step', async () => {
  await selectFirstTask([buildTask('1'), buildTask('2', { stepId: 'order' })]);

  expect(screen.getByRole('checkbox', { name: /^Task 2,/ })).toBeDisabled();
});

it('lists only the selected step after "Select all"', async () => {
  await selectAllTasks([buildTask('1'), buildTask('2', { stepId: 'order' }), buildTask('3')]);

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /^Task 2,/ })).toBeNull();
});

it('selects at most 50 tasks', async () => {
  await selectAllTasks(Array.from({ length: 60 }, (_, index) => buildTask(`${index + 1}`)));

  expect(screen.getByText('50 selected')).toBeOnTheScreen();
});
