import type { SecureStorageService } from '../../src/services/SecureStorageService';
import type { StorageService } from '../../src/services/StorageService';

/** Android fails to read a row of more than about 2 MB. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const MAX_SECURE_VALUE_BYTES = 2048;

/** Where a fake keeps its rows: a `Map` in tests, or a wrapper that survives a page reload. */
export interface RowStore {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export interface FakeStorage extends StorageService {
  rows: RowStore;
  /** While a predicate returns true for a key, that operation rejects. */
  faults: {
    shouldFailRead?: (key: string) => boolean;
    shouldFailWrite?: (key: string) => boolean;
  };
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeStorage(rows: RowStore = new Map()): FakeStorage {
  const faults: FakeStorage['faults'] = {};
  return {
    rows,
    faults,
    async getItem(key) {
      if (faults.shouldFailRead?.(key)) throw new Error('disk I/O error');
      const value = rows.get(key) ?? null;
      if (value !== null && countUtf8Bytes(value) > MAX_READABLE_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      if (faults.shouldFailWrite?.(key)) throw new Error('database or disk is full');
      rows.set(key, value);
    },
    removeItems: async (keys) => keys.forEach((key) => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
}

export function createFakeSecureStorage(rows?: RowStore): FakeStorage & SecureStorageService {
  const storage = createFakeStorage(rows);
  return {
    ...storage,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key "${key}"`);
      if (countUtf8Bytes(value) > MAX_SECURE_VALUE_BYTES) {
        throw new Error(`The value of "${key}" exceeds ${MAX_SECURE_VALUE_BYTES} bytes`);
      }
      await storage.setItem(key, value);
    },
    removeItem: (key) => storage.removeItems([key]),
  };
}
