import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import getStoredState from 'redux-persist/lib/getStoredState';

import { createEmitter, type Unsubscribe } from '../../lib/emitter';
import type { StorageService } from '../../services/StorageService';
import { createChunkedStorage } from './createChunkedStorage';
import { isCacheKey } from './storageKeys';

const WRITE_DELAY_MS = 1000;

export type StorageFailure = 'read' | 'write';

/** The stored format of one slice. */
export interface SliceFormat {
  version: number;
  /** Each function converts the state of the previous version to the version that is its key. */
  migrations: MigrationManifest;
}

/** Connects the slices of one store to storage. Failures of cache keys are tolerated silently. */
export interface Persistence {
  persist<State extends object>(key: string, format: SliceFormat, reducer: Reducer<State>): Reducer<State>;
  /** Resolves when every slice has been read. */
  start(store: Store): Promise<void>;
  /** Writes pending changes now. It never rejects; see `getFailure`. */
  flush(): Promise<void>;
  /** Writes each change without the usual delay while `shouldFlush` returns true. */
  flushOnChange(shouldFlush: () => boolean): Unsubscribe;
  getFailure(): StorageFailure | null;
  onFailureChange(listener: () => void): Unsubscribe;
  /** Notifies `listener` when `retry` has merged a slice into the store. */
  onReadRecovered(listener: () => void): Unsubscribe;
  /** Repeats failed reads, merging their result into the store, and failed writes. */
  retry(): Promise<void>;
  /** Writes pending changes, and nothing after that. */
  close(): Promise<void>;
}

async function readSlice<State>(config: PersistConfig<State>, format: SliceFormat): Promise<PersistedState> {
  const state = (await getStoredState(config)) as PersistedState;
  if (state && state._persist.version > format.version) {
    throw new Error(`"${config.key}" has version ${state._persist.version}; ${format.version} is supported`);
  }
  return createMigrate(format.migrations)(state, format.version);
}

/** Reads one slice without opening a store for it. */
export async function readStoredSlice<State>(storage: StorageService, key: string, format: SliceFormat) {
  const config = { key, keyPrefix: '', storage: createChunkedStorage(storage) };
  return (await readSlice(config, format)) as State | undefined;
}

export function createPersistence(storage: StorageService): Persistence {
  const chunkedStorage = createChunkedStorage(storage);
  const failureChanges = createEmitter();
  const readRecoveries = createEmitter();
  /** For each key whose read failed, the function that repeats it. These keys are never written. */
  const failedReads = new Map<string, () => Promise<PersistedState>>();
  const failedWrites = new Set<string>();
  const latestValues = new Map<string, string>();
  const storedValues = new Map<string, string | null>();
  const writeQueues = new Map<string, Promise<void>>();
  let started: { store: Store; persistor: Persistor; unsubscribe: Unsubscribe } | undefined;
  let isFlushing = false;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeDurably(key: string, value: string): Promise<void> {
    try {
      await chunkedStorage.setItem(key, value);
    } catch {
      const cacheKeys = (await storage.getAllKeys()).filter(isCacheKey);
      await storage.removeItems(cacheKeys);
      cacheKeys.forEach((cacheKey) => storedValues.delete(cacheKey));
      await chunkedStorage.setItem(key, value);
    }
  }

  async function writeLatestValue(key: string): Promise<void> {
    const value = latestValues.get(key);
    if (value === undefined || failedReads.has(key)) return;
    try {
      if (value !== storedValues.get(key)) {
        storedValues.delete(key);
        await (isCacheKey(key) ? chunkedStorage.setItem(key, value) : writeDurably(key, value));
        storedValues.set(key, value);
      }
      failedWrites.delete(key);
    } catch {
      if (!isCacheKey(key)) failedWrites.add(key);
    }
    failureChanges.emit();
  }

  function enqueueWrite(key: string): Promise<void> {
    const write = (writeQueues.get(key) ?? Promise.resolve()).then(() => writeLatestValue(key));
    writeQueues.set(key, write);
    return write;
  }

  const engine = {
    async getItem(key: string) {
      const value = await chunkedStorage.getItem(key);
      storedValues.set(key, value);
      return value;
    },
    setItem(key: string, value: string) {
      latestValues.set(key, value);
      return enqueueWrite(key);
    },
    removeItem: chunkedStorage.removeItem,
  };

  function persist<State extends object>(key: string, format: SliceFormat, reducer: Reducer<State>) {
    const config: PersistConfig<State> = {
      key,
      keyPrefix: '',
      storage: engine,
      version: format.version,
      throttle: WRITE_DELAY_MS,
      // With a timeout, redux-persist replaces slow storage with the initial state.
      timeout: 0,
      stateReconciler: autoMergeLevel2,
      getStoredState: () =>
        readSlice(config, format).catch(() => {
          if (!isCacheKey(key)) failedReads.set(key, () => readSlice(config, format));
          return undefined;
        }),
    };
    // The `_persist` property that the library adds is of no use to selectors.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  async function flush(): Promise<void> {
    // The library flushes by dispatching an action, which runs the store's subscribers again.
    isFlushing = true;
    const writes = started?.persistor.flush();
    isFlushing = false;
    clearTimeout(flushTimer);
    flushTimer = undefined;
    await writes;
  }

  /** The library waits one `throttle` interval for each changed property, so it cannot bound the delay. */
  function scheduleFlush(): void {
    flushTimer ??= setTimeout(flush, WRITE_DELAY_MS);
  }

  return {
    persist,
    flush,
    start: (store) =>
      new Promise((resolve) => {
        const unsubscribe = store.subscribe(scheduleFlush);
        started = { store, unsubscribe, persistor: persistStore(store, null, resolve) };
      }),
    flushOnChange(shouldFlush) {
      if (!started) throw new Error('flushOnChange requires a started store');
      return started.store.subscribe(() => {
        if (!isFlushing && shouldFlush()) void flush();
      });
    },
    getFailure() {
      if (failedReads.size > 0) return 'read';
      return failedWrites.size > 0 ? 'write' : null;
    },
    onFailureChange: failureChanges.subscribe,
    onReadRecovered: readRecoveries.subscribe,
    async retry() {
      for (const [key, repeatRead] of failedReads) {
        try {
          started?.store.dispatch({ type: REHYDRATE, key, payload: await repeatRead() });
        } catch {
          continue;
        }
        await flush();
        failedReads.delete(key);
        readRecoveries.emit();
      }
      await Promise.all([...latestValues.keys()].map(enqueueWrite));
      failureChanges.emit();
    },
    async close() {
      started?.unsubscribe();
      const lastWrite = flush();
      started?.persistor.pause();
      await lastWrite;
    },
  };
}
