import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PersonPage, WorkflowDefinitionPage } from '../../api/api.types';
import type { Versioned } from '../../api/requests';
import type { TaskDetailPage } from '../../api/tasks/tasks.api';
import type { SliceFormat } from '../persistence/createPersistence';
import { workActions } from '../work/workSlice';

export const PREFETCH_FORMAT: SliceFormat = { version: 1, migrations: {} };

/** What the app needs to work offline. Browsing never evicts it. Null until the first sync. */
export interface PrefetchState {
  taskPages: Versioned<TaskDetailPage>[] | null;
  definitionPages: Versioned<WorkflowDefinitionPage>[] | null;
  /** Fetched only when a prefetched form has a person field. */
  people: (PersonPage & { fetchedAt: number }) | null;
}

const initialState: PrefetchState = { taskPages: null, definitionPages: null, people: null };

export const prefetchSlice = createSlice({
  name: 'prefetch',
  initialState,
  reducers: {
    pagesPrefetched: (state, { payload }: PayloadAction<Partial<PrefetchState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(workActions.itemSent, (state, { payload: { taskId } }) => {
      const page = state.taskPages?.find(({ body }) => body.items.some((task) => task.id === taskId));
      if (!page) return;
      page.body.items = page.body.items.filter((task) => task.id !== taskId);
      page.etag = undefined;
    });
  },
  selectors: {
    selectPrefetchedTasks: createSelector([(state: PrefetchState) => state.taskPages], (pages) =>
      pages?.flatMap(({ body }) => body.items),
    ),
    /** Undefined unless the prefetch holds the whole Inbox. */
    selectOpenTaskIds: createSelector([(state: PrefetchState) => state.taskPages], (pages) =>
      pages?.at(-1)?.body.nextCursor === null
        ? new Set(pages.flatMap(({ body }) => body.items.map(({ id }) => id)))
        : undefined,
    ),
    selectPrefetchedDefinitions: createSelector([(state: PrefetchState) => state.definitionPages], (pages) =>
      pages?.flatMap(({ body }) => body.items),
    ),
  },
});

export const { pagesPrefetched } = prefetchSlice.actions;
export const { selectPrefetchedTasks, selectOpenTaskIds, selectPrefetchedDefinitions } =
  prefetchSlice.selectors;
