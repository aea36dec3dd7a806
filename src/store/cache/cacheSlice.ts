import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Task } from '../../api/api.types';
import type { Page } from '../../api/requests';
import type { SliceFormat } from '../persistence/createPersistence';
import { workActions } from '../work/workSlice';

export const CACHE_FORMAT: SliceFormat = { version: 1, migrations: {} };

/** The total length of the entries' JSON. The newest entry is kept even if it alone is longer. */
export const MAX_CACHE_LENGTH = 2_000_000;
export const MAX_CACHE_ENTRY_COUNT = 200;

export const TASK_LIST_KEY_PREFIX = 'tasks/list/';

export interface CacheEntry<Data = unknown> {
  data: Data;
  /** Milliseconds since the epoch. */
  updatedAt: number;
  jsonLength: number;
}

export interface CacheState {
  entries: Record<string, CacheEntry>;
}

const initialState: CacheState = { entries: {} };

function evictOldestEntries(entries: CacheState['entries'], newestKey: string): CacheState['entries'] {
  const newestFirst = Object.entries(entries).sort(
    ([, first], [, second]) => second.updatedAt - first.updatedAt,
  );
  let totalLength = 0;
  return Object.fromEntries(
    newestFirst.filter(([key, entry], index) => {
      totalLength += entry.jsonLength;
      return key === newestKey || (totalLength <= MAX_CACHE_LENGTH && index < MAX_CACHE_ENTRY_COUNT);
    }),
  );
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    entryStored(state, { payload: { key, entry } }: PayloadAction<{ key: string; entry: CacheEntry }>) {
      state.entries = evictOldestEntries({ ...state.entries, [key]: entry }, key);
    },
  },
  extraReducers(builder) {
    // A completed task leaves the Inbox even when the refresh that follows fails.
    builder.addCase(workActions.itemSent, (state, { payload: { taskId } }) => {
      for (const [key, entry] of Object.entries(state.entries)) {
        if (!taskId || !key.startsWith(TASK_LIST_KEY_PREFIX)) continue;
        const page = entry.data as Page<Task>;
        page.items = page.items.filter((task) => task.id !== taskId);
      }
    });
  },
});

export const { entryStored } = cacheSlice.actions;
