import { createSlice } from '@reduxjs/toolkit';

import { OFFLINE_OWNER } from '../data/database';

export type Session = {
  mode: 'welcome' | 'offline' | 'signedIn';
  /** Whose rows the screens show. */
  ownerId: string;
};

const initialState: Session = { mode: 'welcome', ownerId: OFFLINE_OWNER };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    offlineChosen(state) {
      state.mode = 'offline';
    },
  },
});

export const { offlineChosen } = sessionSlice.actions;
