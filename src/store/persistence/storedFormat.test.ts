import { StubServer } from '../../../dev/testing/StubServer';
import { SubmissionLedger } from '../../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../../dev/testing/TestDevice';
import deviceV1 from '../../../testdata/app-state-v1.json';
import { selectPrefetchedTasks } from '../cache/prefetchSlice';
import { listOutboxItems } from '../work/workSelectors';

// The fixture is a device as version 1 left it. A format change adds a migration and keeps this file.
describe('a device in format version 1', () => {
  let device: TestDevice;
  let server: StubServer;

  beforeEach(async () => {
    jest.useFakeTimers();
    server = new StubServer();
    device = await TestDevice.start(deviceV1, ({ network }) => network.setConnected(false));
  });

  afterEach(async () => {
    await device.stop();
    jest.useRealTimers();
  });

  it('opens with its connection and settings', () => {
    expect(device.runtime.appStore.getState()).toMatchObject({
      connections: { items: [{ serverUrl: 'https://harbor.test', isSignedIn: true, userId: 'mira' }] },
      settings: { themePreference: 'dark', notificationsEnabled: true },
    });
  });

  it('opens with its drafts', () => {
    expect(device.account.store.getState().work.drafts).toMatchObject({
      'draft-open': { values: { condition: 'dented', hoursRun: 12.5 }, comment: 'Left fork' },
      'draft-refused': { taskId: '2' },
      'draft-queued': { attachments: [{ fileName: 'dent.jpg', uploadState: 'Local' }] },
    });
  });

  it('opens with its outbox', () => {
    expect(listOutboxItems(device.account.store.getState().work)).toMatchObject([
      { state: 'Failed', failure: { code: 'task_closed' } },
      { state: 'Queued', draftId: 'draft-queued' },
      { state: 'Queued', text: 'Ordered' },
    ]);
  });

  it('opens with its cache', () => {
    expect(selectPrefetchedTasks(device.account.store.getState())).toMatchObject([{ id: '1' }]);
    expect(device.account.cache.read('reports/list')).toEqual({ items: [], nextCursor: null });
  });

  it('sends the queued submission and its file with the stored session', async () => {
    const ledger = new SubmissionLedger(server);
    server.issueGrant('mira');

    device.services.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(ledger.committed).toMatchObject([
      { id: 'submission-queued', attachmentIds: [expect.any(String)] },
    ]);
  });
});
