import { FlashList } from '@shopify/flash-list';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { createProblem, StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import {
  buildTaskDetail,
  buildTaskPage,
  saveTestDraft,
  submitTestDraft,
} from '../../../dev/testing/workBuilders';
import type { TaskDetail } from '../../api/api.types';
import * as cards from '../../components/SurfaceCard';

configure({ asyncUtilTimeout: 15_000 });

const OVERDUE_TASK = buildTaskDetail('1', {
  title: 'Dock scanners',
  dueAt: '2020-01-01T08:00:00Z',
  isOverdue: true,
});
const UNDATED_TASK = buildTaskDetail('2', { title: 'Café chairs' });

let server: StubServer;
let device: TestDevice;

const queryCard = (title: string) => screen.queryByRole('button', { name: new RegExp(`^${title},`) });
const findCard = (title: string) => screen.findByRole('button', { name: new RegExp(`^${title},`) });
const buildTasks = (count: number) =>
  Array.from({ length: count }, (_, index) => buildTaskDetail(`${index}`));
const setOffline = () => act(async () => device.services.network.setConnected(false));

function serveTasks(tasks: TaskDetail[]) {
  server.setHandler('GET /tasks', () => ({ body: buildTaskPage(tasks) }));
}

async function openInbox(windowWidth?: number) {
  await device.signIn(server);
  renderTabScreen(device, 'Inbox', { windowWidth });
  await screen.findByRole('heading', { name: 'Inbox' });
}

beforeEach(async () => {
  server = new StubServer();
  device = await TestDevice.start();
  serveTasks([OVERDUE_TASK, UNDATED_TASK]);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await device.stop();
});

describe('the list', () => {
  it('shows the counts of the whole Inbox, not of the loaded page', async () => {
    const counts = { totalCount: 120, overdueCount: 7, dueTodayCount: 3 };
    server.setHandler('GET /tasks', () => ({ body: { ...buildTaskPage([OVERDUE_TASK]), ...counts } }));

    await openInbox();

    for (const name of ['To do: 120', 'Overdue: 7', 'Due today: 3']) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('opens the form of a pressed task', async () => {
    await openInbox();

    fireEvent.press(await findCard('Dock scanners'));

    expect(await screen.findByText('{"taskId":"1"}')).toBeOnTheScreen();
  });

  it('opens the form beside the list on a tablet', async () => {
    server.setHandler('GET /tasks/1', () => ({ body: OVERDUE_TASK }));
    await openInbox(1180);

    fireEvent.press(await findCard('Dock scanners'));

    expect(await screen.findByText(OVERDUE_TASK.signature)).toBeOnTheScreen();
    expect(queryCard('Café chairs')).toBeVisible();
  });

  it('appends the next page at the end of the list', async () => {
    server.setHandler('GET /tasks', ({ params }) => ({
      body: params.cursor ? buildTaskPage([UNDATED_TASK]) : buildTaskPage([OVERDUE_TASK], 'page-2'),
    }));
    await openInbox();
    await waitFor(() => expect(device.account.cache.read('tasks/list/all/')).toBeDefined());

    await act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());

    expect(device.account.cache.read('tasks/list/all/')).toMatchObject({ items: [{ id: '1' }, { id: '2' }] });
  });

  it('sends one search request for a burst of keystrokes', async () => {
    await openInbox();

    for (const text of ['d', 'do', 'dock']) fireEvent.changeText(screen.getByLabelText('Search tasks'), text);

    const listQueries = () => server.listRequests('GET /tasks').flatMap(({ params }) => params.query ?? []);
    await waitFor(() => expect(listQueries()).toEqual(['dock']));
  });
});

describe('marks', () => {
  it('marks a task that has a draft', async () => {
    await openInbox();

    await act(async () => void saveTestDraft(device.account, { taskId: '2' }));

    expect(await findCard('Café chairs')).toHaveTextContent(/Draft saved/);
  });

  it('marks a task whose submission is queued', async () => {
    await openInbox();
    await setOffline();

    await act(() => submitTestDraft(device.account, saveTestDraft(device.account, { taskId: '2' })));

    expect(await findCard('Café chairs')).toHaveTextContent(/Queued/);
  });

  it('names the user who claimed a task', async () => {
    const claimedBy = { id: 'zoe', displayName: 'Zoe Marsh', email: 'zoe@example.test' };
    serveTasks([{ ...UNDATED_TASK, claimedBy }]);

    await openInbox();

    expect(await findCard('Café chairs')).toHaveTextContent(/Claimed by Zoe Marsh/);
  });
});

describe('states', () => {
  it('explains an empty Inbox', async () => {
    serveTasks([]);

    await openInbox();

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('shows the cause of a failed load, and recovers on Retry', async () => {
    server.setHandler('GET /tasks', () => createProblem(403, 'forbidden', 'Not allowed.'));
    const connection = device.runtime.registry.addConnection({
      name: 'Harbor',
      serverUrl: server.url,
      serverVersion: '1.0.0',
    });
    await device.runtime.registry.completeSignIn(connection.id, server.issueGrant('mira'));
    renderTabScreen(device, 'Inbox');
    await screen.findByText('Not allowed.');

    serveTasks([OVERDUE_TASK]);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findCard('Dock scanners')).toBeOnTheScreen();
  });

  it('keeps the tasks when a refresh fails', async () => {
    await openInbox();
    server.setHandler('GET /tasks', () => createProblem(403, 'forbidden', 'Not allowed.'));

    await act(async () => device.account.cache.invalidate('tasks/'));

    await screen.findByText('Not allowed.');
    expect(queryCard('Dock scanners')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await openInbox();
    await setOffline();
  });

  it('searches the cached tasks', async () => {
    fireEvent.changeText(screen.getByLabelText('Search tasks'), 'CAFE');

    await waitFor(() => expect(queryCard('Dock scanners')).toBeNull());
    expect(queryCard('Café chairs')).toBeOnTheScreen();
  });

  it('filters the cached tasks', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Overdue' }));

    await waitFor(() => expect(queryCard('Café chairs')).toBeNull());
    expect(queryCard('Dock scanners')).toBeOnTheScreen();
  });

  it('says that a search has no results', async () => {
    fireEvent.changeText(screen.getByLabelText('Search tasks'), 'pallet');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  async function countMountedCards(taskCount: number): Promise<number> {
    await act(async () =>
      device.account.cache.write('tasks/list/all/', buildTaskPage(buildTasks(taskCount))),
    );
    await screen.findByRole('button', { name: `To do: ${taskCount}` });
    await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
    return screen.getAllByRole('button', { name: /^Task \d+,/ }).length;
  }

  it('mounts no more rows for 5,000 tasks than for 50', async () => {
    await openInbox();

    const baselineCount = await countMountedCards(50);

    expect(baselineCount).toBeLessThan(50);
    expect(await countMountedCards(5000)).toBeLessThanOrEqual(baselineCount);
  });

  it('re-renders only the row that a live update changed', async () => {
    const renderCard = jest.spyOn(cards, 'PressableCard');
    const tasks = buildTasks(5);
    serveTasks(tasks);
    await openInbox();
    await waitFor(() => expect(device.account.cache.read('tasks/list/all/')).toBeDefined());
    await findCard('Task 4');
    renderCard.mockClear();

    serveTasks(tasks.map((task) => (task.id === '2' ? { ...task, title: 'Renamed' } : task)));
    await act(async () => device.account.cache.invalidate('tasks/'));
    await findCard('Renamed');

    expect(renderCard.mock.calls.map(([props]) => props.accessibilityLabel.split(',')[0])).toEqual([
      'Renamed',
    ]);
  });

  it('re-renders no row for a keystroke in the search field', async () => {
    const renderCard = jest.spyOn(cards, 'PressableCard');
    await openInbox();
    await findCard('Café chairs');
    expect(renderCard).toHaveBeenCalled();
    renderCard.mockClear();

    fireEvent.changeText(screen.getByLabelText('Search tasks'), 'd');

    expect(renderCard).not.toHaveBeenCalled();
  });
});
