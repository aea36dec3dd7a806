import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { createEmitter, type Unsubscribe } from '../../lib/emitter';
import type { AccountStore } from '../account/createAccountStore';
import { entryStored } from './cacheSlice';

export interface ResponseCache {
  read<Data>(key: string): Data | undefined;
  /** Stores `data`, keeping the identity of the parts that have not changed. */
  write<Data>(key: string, data: Data, updatedAt?: number): void;
  /** Runs `request` and stores its result, unless a later load of `key` has stored one already. */
  load<Data>(key: string, request: () => Promise<Data>): Promise<void>;
  /** Makes the mounted readers of the keys that start with `keyPrefix` load again. */
  invalidate(keyPrefix?: string): void;
  onInvalidate(key: string, listener: () => void): Unsubscribe;
}

interface ItemList {
  items: { id?: unknown }[];
}

function isItemList(data: unknown): data is ItemList {
  return typeof data === 'object' && data !== null && 'items' in data && Array.isArray(data.items);
}

/** Pairs list items by id, so that an insertion does not give every later row a new object. */
function shareUnchangedParts(previous: unknown, next: unknown): unknown {
  const shared = copyWithStructuralSharing(previous, next);
  if (shared === previous || !isItemList(previous) || !isItemList(next)) return shared;
  const previousItems = new Map(previous.items.map((item) => [item.id, item]));
  const items = next.items.map((item) => copyWithStructuralSharing(previousItems.get(item.id), item));
  return { ...next, items };
}

export function createResponseCache(store: AccountStore): ResponseCache {
  const invalidations = createEmitter<string>();
  const storedSequenceNumbers = new Map<string, number>();
  let lastSequenceNumber = 0;

  function read<Data>(key: string): Data | undefined {
    return store.getState().cache.entries[key]?.data as Data | undefined;
  }

  function write<Data>(key: string, nextData: Data, updatedAt = Date.now()): void {
    const data = shareUnchangedParts(read(key), nextData);
    const entry = { data, updatedAt, jsonLength: JSON.stringify(data).length };
    store.dispatch(entryStored({ key, entry }));
  }

  return {
    read,
    write,
    async load(key, request) {
      lastSequenceNumber += 1;
      const sequenceNumber = lastSequenceNumber;
      const data = await request();
      if (sequenceNumber < (storedSequenceNumbers.get(key) ?? 0)) return;
      storedSequenceNumbers.set(key, sequenceNumber);
      write(key, data);
    },
    invalidate: (keyPrefix = '') => invalidations.emit(keyPrefix),
    onInvalidate: (key, listener) =>
      invalidations.subscribe((keyPrefix) => {
        if (key.startsWith(keyPrefix)) listener();
      }),
  };
}
