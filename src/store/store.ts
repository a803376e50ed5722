import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type EnhancedStore, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Database } from '../data/database';
import { readCache } from './readCache';
import { refreshReads } from './refreshReads';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { syncReportSlice } from './syncReport';

// Without `timeout: 0`, a slow read would be given up and the stored values overwritten with defaults.
const kept = { storage: AsyncStorage, version: 1, timeout: 0 };

const reducer = {
  settings: persistReducer({ ...kept, key: 'settings' }, settingsSlice.reducer),
  session: persistReducer({ ...kept, key: 'session' }, sessionSlice.reducer),
  syncReport: syncReportSlice.reducer,
  reads: readCache.reducer,
};

export type AppState = { [Key in keyof typeof reducer]: ReturnType<(typeof reducer)[Key]> };
export type AppDispatch = ThunkDispatch<AppState, Database, UnknownAction>;
export type AppThunk<Result> = (dispatch: AppDispatch, getState: () => AppState, db: Database) => Result;
export type AppStore = EnhancedStore<AppState> & { dispatch: AppDispatch };

/** Resolves once the stored settings are loaded. */
export async function openStore(db: Database): Promise<AppStore> {
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: db }, serializableCheck: false, immutableCheck: false }).concat(
        readCache.middleware,
      ),
    // By default a saved word would wait for the next animation frame before it is rendered.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  db.onChange((changes) => refreshReads(store, changes));
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}
