import { createProblem, type StubReply, StubServer } from '../../../dev/testing/StubServer';
import { SubmissionLedger } from '../../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { attachTestPhoto, RECEIPT, saveTestDraft, submitTestDraft } from '../../../dev/testing/workBuilders';

const HOUR_MS = 60 * 60_000;
const TASK_CLOSED = createProblem(409, 'task_closed', 'Tomas Lind completed this task at 09:20.');

let device: TestDevice;
let server: StubServer;
let ledger: SubmissionLedger;
let draftId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new StubServer();
  ledger = new SubmissionLedger(server);
  device = await TestDevice.start();
  draftId = saveTestDraft(await device.signIn(server));
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

const getItem = (id: string) => device.account.store.getState().work.outbox[id];
const countPosts = () => server.listRequests('POST /submissions').length;
const submitDraft = (reauthToken?: string) => submitTestDraft(device.account, draftId, reauthToken);

/** Replaces the reply to each submission. With `afterCommit`, the server applies it first. */
function breakSubmissions(reply: StubReply | Promise<StubReply>, { afterCommit = false } = {}) {
  server.intercept = async (request, respond) => {
    if (request.route !== 'POST /submissions') return respond(request);
    if (afterCommit) await respond(request);
    return reply;
  };
}

function repairSubmissions() {
  server.intercept = (request, respond) => respond(request);
}

describe('a successful submission', () => {
  it('resolves as Done with the receipt', async () => {
    await expect(submitDraft()).resolves.toMatchObject({ state: 'Done', receipt: RECEIPT });
  });

  it('deletes the draft and its files', async () => {
    await attachTestPhoto(device.account, draftId);

    await submitDraft();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.account.drafts.get(draftId)).toBeUndefined();
    expect([...device.services.files.rows.keys()]).toEqual([]);
  });

  it('is sent once when the user submits twice', async () => {
    const [first, second] = await Promise.all([submitDraft(), submitDraft()]);

    expect(second.id).toBe(first.id);
    expect(countPosts()).toBe(1);
  });

  it('leaves out the files of a field that is not submitted', async () => {
    const stepPhoto = await attachTestPhoto(device.account, draftId);
    await attachTestPhoto(device.account, draftId, 'hiddenField');

    await submitDraft();

    expect([...ledger.uploadedIds]).toEqual([stepPhoto.id]);
  });
});

describe('retries', () => {
  it('follow the backoff, then fail with the draft intact', async () => {
    breakSubmissions({ status: 503 });
    const { id } = await submitDraft();

    for (const [index, delayMs] of [5_000, 30_000, 120_000, 600_000, 1_800_000].entries()) {
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      expect(countPosts()).toBe(index + 1);
      await jest.advanceTimersByTimeAsync(1);
      expect(countPosts()).toBe(index + 2);
    }

    expect(getItem(id)).toMatchObject({ state: 'Failed', failure: { isRefusal: false } });
    expect(device.account.drafts.get(draftId)).toBeDefined();
  });

  it('apply a submission once when its response is lost', async () => {
    breakSubmissions(null, { afterCommit: true });
    const { id } = await submitDraft();

    repairSubmissions();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getItem(id)).toMatchObject({ state: 'Done', receipt: RECEIPT });
    expect(ledger.committed).toHaveLength(1);
  });

  it('cannot send changed values under the same id', async () => {
    saveTestDraft(device.account, { id: draftId, values: { quantity: 5 } });
    breakSubmissions(null, { afterCommit: true });
    await submitDraft();

    saveTestDraft(device.account, { id: draftId, values: { quantity: 6 } });
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.account.drafts.get(draftId)?.values).toEqual({ quantity: 5 });
    expect(server.listRequests('POST /submissions').map(({ body }) => body.values)).toEqual([
      { quantity: 5 },
      { quantity: 5 },
    ]);
  });

  it('are not used up by time without a network', async () => {
    device.services.network.setConnected(false);
    const { id } = await submitDraft();

    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(getItem(id)).toMatchObject({ state: 'Queued', attempts: 0 });
  });

  it('are not used up by returning to the foreground', async () => {
    breakSubmissions(null);
    const { id } = await submitDraft();

    for (let count = 0; count < 10; count += 1) {
      device.services.lifecycle.setState('active');
      await jest.advanceTimersByTimeAsync(0);
    }

    expect(countPosts()).toBe(11);
    expect(getItem(id)).toMatchObject({ state: 'Queued', attempts: 1 });
  });

  it('start at once on reconnecting, for a connection that is not the active one', async () => {
    breakSubmissions(null);
    await submitDraft();
    await device.signIn(new StubServer('https://northfield.test'));
    device.services.network.setConnected(false);

    repairSubmissions();
    device.services.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(ledger.committed).toHaveLength(1);
  });

  it('keep the id when the user retries a failed item', async () => {
    breakSubmissions(null);
    const { id } = await submitDraft();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    repairSubmissions();
    await device.account.outbox.retry(id);

    expect(ledger.committed).toMatchObject([{ id }]);
  });

  it('resume an item that was Sending when the app was killed', async () => {
    breakSubmissions(new Promise(() => undefined), { afterCommit: true });
    const submission = submitDraft();
    await jest.advanceTimersByTimeAsync(8000);
    const { id, state } = await submission;
    expect(state).toBe('Sending');

    repairSubmissions();
    await device.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(getItem(id)?.state).toBe('Done');
    expect(ledger.committed).toHaveLength(1);
  });

  it('wait for the next sign-in when the session has ended', async () => {
    server.revokeSessions();
    await submitDraft();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(ledger.committed).toEqual([]);

    await device.signIn(server);
    await jest.advanceTimersByTimeAsync(0);

    expect(ledger.committed).toHaveLength(1);
  });
});

describe('a refusal', () => {
  beforeEach(() => {
    ledger.findRefusal = ({ taskId }) => (taskId ? TASK_CLOSED : undefined);
    draftId = saveTestDraft(device.account, { taskId: 'task-1' });
  });

  it("fails with the server's message and keeps the draft", async () => {
    const item = await submitDraft();

    expect(item).toMatchObject({
      state: 'Failed',
      failure: { message: 'Tomas Lind completed this task at 09:20.' },
    });
    expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
  });

  it('does not block the items behind it', async () => {
    device.services.network.setConnected(false);
    await submitDraft();
    const later = await submitTestDraft(device.account, saveTestDraft(device.account));

    device.services.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getItem(later.id)?.state).toBe('Done');
  });

  it('is retired by an edit', async () => {
    const { id } = await submitDraft();

    saveTestDraft(device.account, { id: draftId, taskId: 'task-1', values: { condition: 'fine' } });

    expect(getItem(id)).toBeUndefined();
  });

  it('is discarded with its draft and files', async () => {
    await attachTestPhoto(device.account, draftId);
    const { id } = await submitDraft();

    await device.account.outbox.discard(id);

    expect([getItem(id), device.account.drafts.get(draftId)]).toEqual([undefined, undefined]);
    expect([...device.services.files.rows.keys()]).toEqual([]);
  });
});

describe('reauthentication', () => {
  it('keeps the token out of storage', async () => {
    breakSubmissions(null);

    await submitDraft('reauth-secret');

    const { rows } = device.services.storage;
    expect([...rows.keys()].map((key) => rows.get(key)).join()).not.toContain('reauth-secret');
  });

  it('sends a new token under the same id after reauth_required', async () => {
    ledger.findRefusal = ({ reauthToken }) =>
      reauthToken === 'fresh' ? undefined : createProblem(403, 'reauth_required');
    const { id } = await submitDraft('expired');

    await device.account.outbox.retry(id, 'fresh');

    expect(ledger.committed).toMatchObject([{ id }]);
  });
});

describe('attachments', () => {
  it('are not uploaded again by a retry', async () => {
    await attachTestPhoto(device.account, draftId);
    breakSubmissions(null);
    await submitDraft();

    await jest.advanceTimersByTimeAsync(5000);

    expect(server.listRequests('POST /attachments')).toHaveLength(1);
  });

  it('are uploaded again when the server has expired them', async () => {
    await attachTestPhoto(device.account, draftId);
    breakSubmissions(null);
    const { id } = await submitDraft();

    ledger.uploadedIds.clear();
    repairSubmissions();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getItem(id)?.state).toBe('Done');
  });

  it('fail the submission by name when the file is gone', async () => {
    const { path } = await attachTestPhoto(device.account, draftId);
    await device.services.files.deleteFile(path);

    const { failure } = await submitDraft();

    expect(failure).toMatchObject({ isRefusal: true, message: expect.stringContaining('dent.jpg') });
  });
});

it('sends a comment that was queued offline after a restart', async () => {
  const route = 'POST /instances/instance-1/comments';
  server.setHandler(route, ({ body }) => ({ status: 201, body }));
  device.services.network.setConnected(false);
  const { id } = await device.account.outbox.submitComment({
    instanceId: 'instance-1',
    title: 'Scanners',
    text: 'Ordered',
  });

  await device.restart();
  device.services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRequests(route)).toMatchObject([{ body: { id, text: 'Ordered' } }]);
});
