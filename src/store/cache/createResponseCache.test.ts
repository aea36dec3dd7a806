import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createAccountStore } from '../account/createAccountStore';
import { createPersistence } from '../persistence/createPersistence';
import { MAX_CACHE_ENTRY_COUNT, MAX_CACHE_LENGTH } from './cacheSlice';
import { createResponseCache, type ResponseCache } from './createResponseCache';

let cache: ResponseCache;

beforeEach(() => {
  jest.useFakeTimers();
  cache = createResponseCache(createAccountStore('account', createPersistence(createFakeStorage())));
});
afterEach(() => jest.useRealTimers());

function writeLater(key: string, data: unknown) {
  jest.advanceTimersByTime(1);
  cache.write(key, data);
}

it('evicts the oldest entry past the length limit', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  ['first', 'second', 'third'].forEach((key) => writeLater(key, data));

  expect(['first', 'second', 'third'].filter((key) => cache.read(key))).toEqual(['second', 'third']);
});

it('evicts the oldest entry past the count limit', () => {
  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index += 1) writeLater(`key-${index}`, index);

  expect([cache.read('key-0'), cache.read('key-1')]).toEqual([undefined, 1]);
});

it('keeps the identity of unchanged items when one is inserted before them', () => {
  const existing = { id: 'a', title: 'Forklift' };
  cache.write('list', { items: [existing] });

  cache.write('list', { items: [{ id: 'b', title: 'Scanner' }, { ...existing }] });

  expect(cache.read<{ items: object[] }>('list')?.items[1]).toBe(existing);
});

it('ignores a response that a later request has overtaken', async () => {
  const slowLoad = cache.load('key', () => new Promise((resolve) => setTimeout(resolve, 100, 'stale')));
  await cache.load('key', async () => 'fresh');

  await jest.advanceTimersByTimeAsync(100);
  await slowLoad;

  expect(cache.read('key')).toBe('fresh');
});

it('invalidates only the keys under a prefix', () => {
  const invalidatedKeys: string[] = [];
  ['tasks/list', 'reports/list'].forEach((key) => cache.onInvalidate(key, () => invalidatedKeys.push(key)));

  cache.invalidate('tasks/');

  expect(invalidatedKeys).toEqual(['tasks/list']);
});
