import { StubServer } from '../../dev/testing/StubServer';
import { SubmissionLedger } from '../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../dev/testing/TestDevice';
import {
  attachTestPhoto,
  buildTaskDetail,
  saveTestDraft,
  submitTestDraft,
} from '../../dev/testing/workBuilders';
import { getProfile } from '../api/account/account.api';
import { getTask } from '../api/tasks/tasks.api';
import type { Account } from './account/openAccount';
import { selectConnection } from './app/connectionsSlice';

let device: TestDevice;
let harbor: StubServer;
let northfield: StubServer;
let account: Account;

beforeEach(async () => {
  jest.useFakeTimers();
  harbor = new StubServer('https://harbor.test');
  northfield = new StubServer('https://northfield.test');
  device = await TestDevice.start();
  account = await device.signIn(harbor);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

const getConnection = () => selectConnection(device.runtime.appStore.getState(), account.connectionId);
const listKeys = (name: 'storage' | 'secureStorage' | 'files') => [...device.services[name].rows.keys()];

async function signOut() {
  await device.runtime.registry.signOut(account.connectionId);
  await jest.advanceTimersByTimeAsync(0);
}

describe('sign-in', () => {
  it('lasts over a restart', async () => {
    await device.restart();

    await expect(getProfile(device.account.client)).resolves.toMatchObject({ id: 'mira' });
  });

  it('keeps tokens out of unencrypted storage', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    const storedText = listKeys('storage').map((key) => device.services.storage.rows.get(key));
    expect(storedText.join()).not.toMatch(/access-|refresh-/);
  });

  it('of the same user keeps the open account and revokes the previous session', async () => {
    const secondAccount = await device.signIn(harbor);
    await jest.advanceTimersByTimeAsync(0);

    expect(secondAccount).toBe(account);
    expect(harbor.listRequests('POST /auth/revoke')).toMatchObject([
      { headers: { Authorization: 'Bearer access-1' } },
    ]);
  });

  it('is needed again when the device has lost its tokens', async () => {
    await device.services.secureStorage.removeItems(listKeys('secureStorage'));

    await device.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(getConnection()?.isSignedIn).toBe(false);
  });
});

describe('sign-out', () => {
  it('unregisters push, then revokes the session', async () => {
    await signOut();

    expect(harbor.requests.slice(-2).map(({ route }) => route)).toEqual([
      'DELETE /push/register',
      'POST /auth/revoke',
    ]);
  });

  it('clears tokens and cache, offline too', async () => {
    account.cache.write('tasks/detail/1', buildTaskDetail('1'));
    device.services.network.setConnected(false);

    await signOut();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listKeys('secureStorage')).toEqual([]);
    expect(listKeys('storage').sort()).toEqual(['app', `${account.directory}/work`]);
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    await signOut();

    account.cache.write('tasks/detail/1', buildTaskDetail('1'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(listKeys('storage').filter((key) => key.includes('/cache/'))).toEqual([]);
  });
});

it('keeps an unsaved draft when the session expires', async () => {
  const draftId = saveTestDraft(account);
  harbor.revokeSessions();

  await getProfile(account.client).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  expect(getConnection()?.isSignedIn).toBe(false);

  expect((await device.signIn(harbor)).drafts.get(draftId)).toBeDefined();
});

describe('a shared phone', () => {
  let ledger: SubmissionLedger;

  beforeEach(async () => {
    ledger = new SubmissionLedger(harbor);
    device.services.network.setConnected(false);
    await submitTestDraft(account, saveTestDraft(account));
    await signOut();
    device.services.network.setConnected(true);
    await device.signIn(harbor, 'tomas');
    await jest.advanceTimersByTimeAsync(60_000);
  });

  it("neither shows nor sends the first user's work for the second", () => {
    expect(Object.keys(device.account.store.getState().work.drafts)).toEqual([]);
    expect(ledger.committed).toEqual([]);
  });

  it('sends that work as the first user when they return', async () => {
    await device.signIn(harbor, 'mira');
    await jest.advanceTimersByTimeAsync(0);

    expect(harbor.listRequests('POST /submissions')).toMatchObject([{ userId: 'mira' }]);
  });

  it('counts unsent work for one user or for all', async () => {
    const { countUnsentWork } = device.runtime.registry;
    saveTestDraft(device.account);

    expect(await countUnsentWork(account.connectionId, 'tomas')).toBe(1);
    expect(await countUnsentWork(account.connectionId)).toBe(2);
  });
});

it('stores a response that arrives after a switch under its own connection only', async () => {
  harbor.setHandler('GET /tasks/42', async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return { body: buildTaskDetail('42') };
  });
  const load = account.cache.load('tasks/detail/42', () => getTask(account.client, '42'));

  const otherAccount = await device.signIn(northfield);
  await jest.advanceTimersByTimeAsync(1000);
  await load;

  expect(account.cache.read('tasks/detail/42')).toBeDefined();
  expect(otherAccount.cache.read('tasks/detail/42')).toBeUndefined();
});

describe('editing a connection', () => {
  const editAddress = (serverUrl: string) =>
    device.runtime.registry.editConnection(account.connectionId, {
      name: 'Renamed',
      serverUrl,
      serverVersion: '1.0.0',
    });

  it('keeps the session when only the name changes', async () => {
    await editAddress(harbor.url);

    expect(getConnection()).toMatchObject({ name: 'Renamed', isSignedIn: true });
  });

  it('refuses a sign-in that began at the previous address', async () => {
    const signIn = device.runtime.registry.completeSignIn(account.connectionId, harbor.issueGrant('mira'));

    await editAddress(northfield.url);

    await expect(signIn).rejects.toThrow('changed during its sign-in');
  });

  it('does not report the expired session of the previous address', async () => {
    harbor.revokeSessions();
    await getProfile(account.client).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(0);

    await editAddress(northfield.url);

    expect(getConnection()?.hasSessionExpired).toBe(false);
  });

  it('never sends the credentials to a new address', async () => {
    await editAddress(northfield.url);
    await device.restart();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getConnection()?.isSignedIn).toBe(false);
    expect(northfield.requests).toEqual([]);
  });
});

it('deletes the rows, tokens and files of one connection and none of another', async () => {
  await attachTestPhoto(account, saveTestDraft(account));
  const otherAccount = await device.signIn(northfield);
  const otherPhoto = await attachTestPhoto(otherAccount, saveTestDraft(otherAccount));

  await device.runtime.registry.deleteConnection(account.connectionId);
  await jest.advanceTimersByTimeAsync(5000);

  const allKeys = [...listKeys('storage'), ...listKeys('secureStorage')];
  expect(allKeys.filter((key) => key.includes(account.connectionId))).toEqual([]);
  expect(listKeys('files')).toEqual([otherPhoto.path]);
  expect(await device.runtime.registry.countUnsentWork(otherAccount.connectionId)).toBe(1);
});
