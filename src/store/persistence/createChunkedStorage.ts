import type { StorageService } from '../../services/StorageService';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a row stays under 1 MB. */
export const MAX_ROW_LENGTH = 300_000;

const MANIFEST_PATTERN = /^chunks:([ab]):(\d+)$/;

export interface ChunkedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export async function removeKeysWithPrefix(storage: StorageService, prefix: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeItems(keys.filter((key) => key.startsWith(prefix)));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores JSON text of any length in bounded rows. A long value is written to the unused one of two
 * chunk sets, and takes effect when the row at `key` names that set, so an interrupted write leaves
 * the previous value readable. Operations on one key must not overlap.
 */
export function createChunkedStorage(storage: StorageService): ChunkedStorage {
  const getChunkPrefix = (key: string, chunkSet: string) => `${key}#${chunkSet}`;

  async function getItem(key: string): Promise<string | null> {
    const row = await storage.getItem(key);
    const manifest = row?.match(MANIFEST_PATTERN);
    if (!manifest) return row;

    const [, chunkSet = '', chunkCount] = manifest;
    const chunks = await Promise.all(
      Array.from({ length: Number(chunkCount) }, (_, index) =>
        storage.getItem(getChunkPrefix(key, chunkSet) + index),
      ),
    );
    if (chunks.includes(null)) throw new Error(`A chunk of storage key "${key}" is missing`);
    return chunks.join('');
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length <= MAX_ROW_LENGTH) {
      await storage.setItem(key, value);
      return removeKeysWithPrefix(storage, getChunkPrefix(key, ''));
    }
    const usedSet = (await storage.getItem(key))?.match(MANIFEST_PATTERN)?.[1] ?? 'b';
    const freeSet = usedSet === 'a' ? 'b' : 'a';
    const chunks = splitIntoChunks(value);
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(getChunkPrefix(key, freeSet) + index, chunk);
    }
    await storage.setItem(key, `chunks:${freeSet}:${chunks.length}`);
    await removeKeysWithPrefix(storage, getChunkPrefix(key, usedSet));
  }

  async function removeItem(key: string): Promise<void> {
    await storage.removeItems([key]);
    await removeKeysWithPrefix(storage, getChunkPrefix(key, ''));
  }

  return { getItem, setItem, removeItem };
}
