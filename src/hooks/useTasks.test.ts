import { act, renderHook, waitFor } from '@testing-library/react-native';

import { StubServer } from '../../dev/testing/StubServer';
import { TestDevice } from '../../dev/testing/TestDevice';
import { buildTaskDetail, buildTaskPage } from '../../dev/testing/workBuilders';
import { pagesPrefetched } from '../store/cache/prefetchSlice';
import { useStartForm } from './useDefinitions';
import { useTask, useTaskList } from './useTasks';

const FORM = { fields: [], paths: [], titleFieldKey: 'subject' };
const TASKS = [
  buildTaskDetail('1', { title: 'Café supplies', dueAt: '2001-01-01T00:00:00Z', values: { total: 12 } }),
  buildTaskDetail('2', { title: 'Forklift' }),
];

let device: TestDevice;

beforeEach(async () => {
  const server = new StubServer();
  server.setHandler('GET /tasks', () => ({ body: buildTaskPage(TASKS) }));
  server.setHandler('GET /definitions', () => ({
    body: { items: [{ id: 'leave', form: FORM }], nextCursor: null },
  }));
  device = await TestDevice.start();
  await device.signIn(server);
  device.services.network.setConnected(false);
});
afterEach(() => act(() => device.stop()));

async function renderOffline<Result extends { error?: Error }>(useHook: () => Result): Promise<Result> {
  const { result } = renderHook(useHook, { wrapper: device.Providers });
  await waitFor(() => expect(result.current?.error).toBeDefined());
  return result.current;
}

describe('offline', () => {
  it('opens a task that was never opened', async () => {
    const { data } = await renderOffline(() => useTask('1'));

    expect(data?.values).toEqual({ total: 12 });
  });

  it('keeps an opened task after the prefetch has dropped it', async () => {
    await renderOffline(() => useTask('1'));
    act(() => void device.account.store.dispatch(pagesPrefetched({ taskPages: [] })));

    const { data } = await renderOffline(() => useTask('1'));

    expect(data?.id).toBe('1');
  });

  it('opens a start form that was never opened', async () => {
    const { data } = await renderOffline(() => useStartForm('leave'));

    expect(data).toEqual(FORM);
  });

  it('searches the Inbox without regard to case and accents', async () => {
    const { items } = await renderOffline(() => useTaskList({ filter: 'all', query: 'CAFE' }));

    expect(items.map(({ id }) => id)).toEqual(['1']);
  });

  it('filters and counts overdue tasks by the current time', async () => {
    const { data } = await renderOffline(() => useTaskList({ filter: 'overdue' }));

    expect(data).toMatchObject({ items: [{ id: '1' }], totalCount: 2, overdueCount: 1 });
  });
});
