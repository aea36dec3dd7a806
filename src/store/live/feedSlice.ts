import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SliceFormat } from '../persistence/createPersistence';

export const FEED_FORMAT: SliceFormat = { version: 1, migrations: {} };

const MAX_SEEN_ID_COUNT = 200;

export interface FeedState {
  /** The notifications that this device has received, newest first. */
  seenIds: string[];
  /** False until the first catch-up, whose notifications predate the sign-in. */
  hasBaseline: boolean;
}

const initialState: FeedState = { seenIds: [], hasBaseline: false };

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    notificationsSeen(state, { payload: ids }: PayloadAction<string[]>) {
      if (ids.length > 0) state.seenIds = [...ids, ...state.seenIds].slice(0, MAX_SEEN_ID_COUNT);
    },
    baselineEstablished(state) {
      state.hasBaseline = true;
    },
  },
});

export const { notificationsSeen, baselineEstablished } = feedSlice.actions;
