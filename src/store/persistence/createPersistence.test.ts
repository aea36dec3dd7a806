import { configureStore } from '@reduxjs/toolkit';

import { countUtf8Bytes, createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { saveTestDraft } from '../../../dev/testing/workBuilders';
import { createPersistence, type SliceFormat } from './createPersistence';
import { isCacheKey } from './storageKeys';
import { MIDDLEWARE_OPTIONS } from './storeOptions';

const isWorkKey = (key: string) => key.endsWith('/work');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('drafts', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await TestDevice.start();
    await device.signIn(new StubServer());
    await jest.advanceTimersByTimeAsync(5000);
  });
  afterEach(() => device.stop());

  async function saveAndFlush(values = { condition: 'dented' }) {
    const draftId = saveTestDraft(device.account, { values });
    await device.account.drafts.flush();
    return draftId;
  }

  function failWorkReads({ storage }: TestDevice['services']) {
    storage.faults.shouldFailRead = isWorkKey;
  }

  it('reach storage one second after a change', async () => {
    const draftId = saveTestDraft(device.account);

    await jest.advanceTimersByTimeAsync(1000);
    await device.restart();

    expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
  });

  it('reach storage within a second right after a launch', async () => {
    await device.restart();
    const draftId = saveTestDraft(device.account);

    await jest.advanceTimersByTimeAsync(1000);
    await device.restart();

    expect(device.account.drafts.get(draftId)).toBeDefined();
  });

  it('survive going to the background after 200 ms and being killed', async () => {
    const draftId = saveTestDraft(device.account);
    await jest.advanceTimersByTimeAsync(200);

    device.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    await device.restart();

    expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
  });

  it('are written at once when they change in the background', async () => {
    device.services.lifecycle.setState('background');

    const draftId = saveTestDraft(device.account);
    await jest.advanceTimersByTimeAsync(0);
    await device.restart();

    expect(device.account.drafts.get(draftId)).toBeDefined();
  });

  it('survive beside 3 MB of cached reports on storage that cannot read a row over 2 MB', async () => {
    device.account.cache.write('reports/large', { rows: 'x'.repeat(3_000_000) });
    const draftId = await saveAndFlush();

    await device.restart();

    expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
  });

  it('of 3 MB survive in rows of less than 1 MB', async () => {
    const draftId = await saveAndFlush({ condition: 'é'.repeat(1_500_000) });

    await device.restart();

    const { rows } = device.services.storage;
    expect(device.account.drafts.get(draftId)?.values.condition).toHaveLength(1_500_000);
    expect(Math.max(...[...rows.keys()].map((key) => countUtf8Bytes(rows.get(key) ?? '')))).toBeLessThan(1e6);
  });

  it('are saved without rewriting the cache', async () => {
    const setItem = jest.spyOn(device.services.storage, 'setItem');

    await saveAndFlush();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([`${device.account.directory}/work`]);
  });

  it('are not overwritten after a failed read', async () => {
    const draftId = await saveAndFlush();
    await device.restart(failWorkReads);

    await saveAndFlush({ condition: 'scratched' });
    expect(device.account.persistence.getFailure()).toBe('read');
    await device.restart();

    expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
  });

  it('from before and after a failed read are both kept when a retry succeeds', async () => {
    const earlierId = await saveAndFlush();
    await device.restart(failWorkReads);
    const laterId = await saveAndFlush({ condition: 'scratched' });

    device.services.storage.faults.shouldFailRead = undefined;
    await device.account.persistence.retry();
    await device.restart();

    expect(Object.keys(device.account.store.getState().work.drafts).sort()).toEqual(
      [earlierId, laterId].sort(),
    );
  });

  it('evict the cache when storage is full', async () => {
    const { rows, faults } = device.services.storage;
    faults.shouldFailWrite = () => [...rows.keys()].some(isCacheKey);

    const draftId = await saveAndFlush();
    await device.restart();

    expect(device.account.drafts.get(draftId)).toBeDefined();
  });

  it('report a failed write until a retry succeeds', async () => {
    const { faults } = device.services.storage;
    faults.shouldFailWrite = isWorkKey;
    await saveAndFlush();
    expect(device.account.persistence.getFailure()).toBe('write');

    faults.shouldFailWrite = undefined;
    await device.account.persistence.retry();

    expect(device.account.persistence.getFailure()).toBeNull();
  });

  it('load when the cache is unreadable', async () => {
    const draftId = await saveAndFlush();

    await device.restart(({ storage }) => (storage.faults.shouldFailRead = isCacheKey));

    expect(device.account.drafts.get(draftId)).toBeDefined();
    expect(device.account.persistence.getFailure()).toBeNull();
  });
});

it('refuses to start, and changes nothing, when the connections are unreadable', async () => {
  const device = await TestDevice.start();
  await device.signIn(new StubServer());
  await jest.advanceTimersByTimeAsync(0);
  const storedRow = device.services.storage.rows.get('app');

  const restart = device.restart(({ storage }) => (storage.faults.shouldFailRead = () => true));

  await expect(restart).rejects.toThrow('cannot be read');
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.services.storage.rows.get('app')).toBe(storedRow);
});

describe('versions', () => {
  const ROW = JSON.stringify({ count: '2', _persist: JSON.stringify({ version: 2, rehydrated: true }) });

  async function openCounter(format: SliceFormat) {
    const rows = new Map([['counter', ROW]]);
    const persistence = createPersistence(createFakeStorage(rows));
    const store = configureStore({
      reducer: persistence.persist<{ count: number }>('counter', format, (state = { count: 0 }) => state),
      middleware: (getDefaultMiddleware) => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
    });
    await persistence.start(store);
    await persistence.close();
    return { rows, persistence, store };
  }

  it('migrates an older format', async () => {
    const { store } = await openCounter({
      version: 3,
      migrations: { 3: (state) => state && { ...state, count: 20 } },
    });

    expect(store.getState().count).toBe(20);
  });

  it('leaves a newer format untouched', async () => {
    const { rows, persistence } = await openCounter({ version: 1, migrations: {} });

    expect(persistence.getFailure()).toBe('read');
    expect(rows.get('counter')).toBe(ROW);
  });
});
