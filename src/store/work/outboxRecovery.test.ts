import { createProblem, StubServer } from '../../../dev/testing/StubServer';
import { SubmissionLedger } from '../../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { attachTestPhoto, saveTestDraft, submitTestDraft } from '../../../dev/testing/workBuilders';
import { UPLOAD_IDLE_TIMEOUT_MS } from '../../api/attachments/attachments.api';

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
  await device.account.drafts.flush();
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

const submitDraft = () => submitTestDraft(device.account, draftId);
const getOnlyItem = () => Object.values(device.account.store.getState().work.outbox)[0];
const waitForever = () => new Promise<never>(() => undefined);

function interceptOnce(route: string, intercept: StubServer['intercept']) {
  server.intercept = (request, respond) => {
    if (request.route !== route) return respond(request);
    server.intercept = (nextRequest, respondNext) => respondNext(nextRequest);
    return intercept(request, respond);
  };
}

async function submitWithoutResponse() {
  interceptOnce('POST /submissions', waitForever);
  void submitDraft();
  await jest.advanceTimersByTimeAsync(0);
}

describe('a draft that is submitted a second time', () => {
  it('is applied once when a full disk lost the record of the first submission', async () => {
    device.services.storage.faults.shouldFailWrite = () => true;
    await submitDraft();
    await device.restart();

    await expect(submitDraft()).resolves.toMatchObject({ state: 'Done' });

    expect(ledger.committed).toHaveLength(1);
  });

  it('is applied once when a proxy refused the retry of a committed submission', async () => {
    interceptOnce('POST /submissions', async (request, respond) => {
      await respond(request);
      interceptOnce('POST /submissions', () => ({ status: 404, body: '<h1>Not Found</h1>' }));
      return null;
    });
    await submitDraft();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getOnlyItem()?.state).toBe('Failed');

    await expect(submitDraft()).resolves.toMatchObject({ state: 'Done' });

    expect(ledger.committed).toHaveLength(1);
  });

  it('gets a new id after a refusal by the server and an edit', async () => {
    interceptOnce('POST /submissions', () => createProblem(422, 'validation_failed'));
    const refused = await submitDraft();

    saveTestDraft(device.account, { id: draftId, values: { condition: 'fine' } });

    expect((await submitDraft()).id).not.toBe(refused.id);
  });
});

describe('an upload', () => {
  beforeEach(() => attachTestPhoto(device.account, draftId));

  it('is aborted and retried when it makes no progress', async () => {
    interceptOnce('POST /attachments', waitForever);
    void submitDraft();

    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS + 5000);

    expect(getOnlyItem()).toMatchObject({ state: 'Done', attempts: 1 });
  });

  it('continues for as long as it makes progress', async () => {
    interceptOnce('POST /attachments', async (request, respond) => {
      for (let percent = 1; percent <= 100; percent += 1) {
        await new Promise((resolve) => setTimeout(resolve, UPLOAD_IDLE_TIMEOUT_MS / 2));
        request.reportUploadProgress(percent / 100);
      }
      return respond(request);
    });
    void submitDraft();

    await jest.advanceTimersByTimeAsync(51 * UPLOAD_IDLE_TIMEOUT_MS);

    expect(getOnlyItem()).toMatchObject({ state: 'Done', attempts: 0 });
  });
});

describe('an item that was Sending when the app was killed', () => {
  beforeEach(submitWithoutResponse);

  it('has an unknown outcome', async () => {
    await device.restart(({ network }) => network.setConnected(false));

    expect(getOnlyItem()).toMatchObject({ state: 'Queued', failure: { isRefusal: false } });
  });

  it('is sent when a failed read of the outbox is retried', async () => {
    await device.restart(({ storage }) => {
      storage.faults.shouldFailRead = (key) => key.endsWith('/work');
    });
    await jest.advanceTimersByTimeAsync(0);

    device.services.storage.faults.shouldFailRead = undefined;
    await device.account.persistence.retry();
    await jest.advanceTimersByTimeAsync(0);

    expect(getOnlyItem()?.state).toBe('Done');
  });
});
