import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const statusSlice = createSlice({
  name: 'status',
  initialState: { isServerReachable: true },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
});

export const { reachabilityChanged } = statusSlice.actions;
