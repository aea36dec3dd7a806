import { countUtf8Bytes, createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createChunkedStorage, MAX_ROW_LENGTH } from './createChunkedStorage';

const LONG_VALUE = '語'.repeat(MAX_ROW_LENGTH * 3);

function createStorages() {
  const rows = new Map<string, string>();
  const device = createFakeStorage(rows);
  return { rows, device, chunked: createChunkedStorage(device) };
}

it('reads back a value that is longer than a row', async () => {
  const { chunked } = createStorages();

  await chunked.setItem('key', LONG_VALUE);

  expect((await chunked.getItem('key')) === LONG_VALUE).toBe(true);
});

it('keeps every row under 1 MB for three-byte characters', async () => {
  const { rows, chunked } = createStorages();

  await chunked.setItem('key', LONG_VALUE);

  expect(Math.max(...[...rows.values()].map(countUtf8Bytes))).toBeLessThan(1_000_000);
});

it('does not split a surrogate pair between rows', async () => {
  const { rows, chunked } = createStorages();

  await chunked.setItem('key', `${'a'.repeat(MAX_ROW_LENGTH - 1)}😀b`);

  expect([...rows.values()]).toContain('😀b');
});

it('keeps the previous value when a write is interrupted', async () => {
  const { device, chunked } = createStorages();
  await chunked.setItem('key', LONG_VALUE);
  device.faults.shouldFailWrite = (key) => key.endsWith('1');

  await expect(chunked.setItem('key', 'x'.repeat(MAX_ROW_LENGTH * 2))).rejects.toThrow('full');

  expect((await chunked.getItem('key')) === LONG_VALUE).toBe(true);
});

it('deletes the chunks of a value that has been replaced', async () => {
  const { rows, chunked } = createStorages();
  await chunked.setItem('key', LONG_VALUE);

  await chunked.setItem('key', '{}');

  expect([...rows]).toEqual([['key', '{}']]);
});

it('fails to read a value with a missing chunk', async () => {
  const { rows, chunked } = createStorages();
  await chunked.setItem('key', LONG_VALUE);
  rows.delete('key#a1');

  await expect(chunked.getItem('key')).rejects.toThrow('missing');
});
