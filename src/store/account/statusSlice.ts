import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface UploadProgress {
  attachmentId: string;
  /** From 0 to 1. */
  fraction: number;
}

interface StatusState {
  isServerReachable: boolean;
  /** The progress of the latest upload. */
  upload?: UploadProgress;
}

const initialState: StatusState = { isServerReachable: true };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress>) {
      state.upload = payload;
    },
  },
});

export const { reachabilityChanged, uploadProgressed } = statusSlice.actions;
