import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How sync stands, in the user's words. Null until the first run begins. */
export type SyncReport = { line: string; needsAttention: boolean } | null;

export const syncReportSlice = createSlice({
  name: 'syncReport',
  initialState: null as SyncReport,
  reducers: { syncReported: (_, { payload }: PayloadAction<SyncReport>) => payload },
});

export const { syncReported } = syncReportSlice.actions;
