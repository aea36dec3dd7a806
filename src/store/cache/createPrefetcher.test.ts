import { StubServer } from '../../../dev/testing/StubServer';
import { SubmissionLedger } from '../../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../../dev/testing/TestDevice';
import {
  buildTaskDetail,
  buildTaskPage,
  saveTestDraft,
  submitTestDraft,
} from '../../../dev/testing/workBuilders';
import { selectPrefetchedTasks } from './prefetchSlice';

const TASKS = Array.from({ length: 700 }, (_, index) => buildTaskDetail(String(index)));

let device: TestDevice;
let server: StubServer;

beforeEach(async () => {
  server = new StubServer();
  server.setHandler('GET /tasks', ({ params, headers }) => {
    const start = Number(params.cursor ?? 0);
    const end = start + Number(params.limit);
    const etag = `"${start}"`;
    if (headers['If-None-Match'] === etag) return { status: 304 };
    return { body: buildTaskPage(TASKS.slice(start, end), String(end)), headers: { etag } };
  });
  device = await TestDevice.start();
  await device.signIn(server);
  await device.account.synchronize();
  server.requests.length = 0;
});
afterEach(() => device.stop());

const getPrefetchedTasks = () => selectPrefetchedTasks(device.account.store.getState());

it('keeps the 500 most urgent tasks over an offline restart', async () => {
  await device.account.persistence.flush();
  device.services.network.setConnected(false);

  await device.restart();

  expect(getPrefetchedTasks()).toEqual(TASKS.slice(0, 500));
});

it('synchronizes 500 tasks, the start forms and the notifications in five requests', async () => {
  await device.account.synchronize();

  expect(server.requests).toHaveLength(5);
});

it('leaves the store untouched when every ETag matches', async () => {
  const before = getPrefetchedTasks();

  await device.account.prefetcher.syncTasks();

  expect(getPrefetchedTasks()).toBe(before);
});

it('keeps the previous tasks when a later page fails', async () => {
  server.setHandler('GET /tasks', ({ params }) =>
    params.cursor ? { status: 429 } : { body: buildTaskPage([], '200') },
  );

  await device.account.synchronize();

  expect(getPrefetchedTasks()).toHaveLength(500);
});

it('drops a completed task even when the next sync fails', async () => {
  new SubmissionLedger(server);
  server.setHandler('GET /tasks', () => ({ status: 429 }));

  await submitTestDraft(device.account, saveTestDraft(device.account, { taskId: '0' }));

  expect(getPrefetchedTasks()?.[0]?.id).toBe('1');
});

describe('with a person field in a form', () => {
  beforeEach(() => {
    const fields = [
      { key: 'owner', label: 'Owner', type: 'person', required: true, readOnly: false } as const,
    ];
    const task = buildTaskDetail('1', { form: { fields, paths: [] } });
    server.setHandler('GET /tasks', () => ({ body: buildTaskPage([task]) }));
    server.setHandler('GET /people', ({ params: { cursor } }) => ({
      body: { items: [{ id: cursor ? 'zoe' : 'ben' }], nextCursor: cursor ? null : 'ben' },
    }));
  });

  it('stores every page of people', async () => {
    await device.account.synchronize();

    expect(device.account.store.getState().prefetch.people?.items).toEqual([{ id: 'ben' }, { id: 'zoe' }]);
  });

  it('does not request the people again on the same day', async () => {
    await device.account.synchronize();
    server.requests.length = 0;

    await device.account.synchronize();

    expect(server.listRequests('GET /people')).toEqual([]);
  });
});
