import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A session that the device has left, and that its server may not have ended yet. */
export interface PendingRevocation {
  serverUrl: string;
  /** Can end the session and do nothing else, so it needs no secure storage. */
  revocationToken: string;
  /** Milliseconds since the epoch. */
  queuedAt: number;
}

const initialState: { items: PendingRevocation[] } = { items: [] };

export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState,
  reducers: {
    revocationQueued(state, { payload }: PayloadAction<PendingRevocation>) {
      state.items.push(payload);
    },
    revocationSettled(state, { payload: revocationToken }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.revocationToken !== revocationToken);
    },
  },
  selectors: {
    selectPendingRevocations: (state) => state.items,
  },
});

export const { revocationQueued, revocationSettled } = revocationsSlice.actions;
export const { selectPendingRevocations } = revocationsSlice.selectors;
