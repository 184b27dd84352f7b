import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import { createStorage, type Storage } from '@/core/storage';
import { accountSlice } from '../account/model';
import { catalogSlice, librarySlice } from '../content/model';
import { clockSlice, ledgerSlice, outboxSlice } from '../learner/model';
import { draftSlice } from '../onboarding/model';
import { playerSlice } from '../player/model';
import { remindersSlice } from '../reminders/model';
import { healthSlice } from './health';

/** Stored with every key. Raise it with a `migrate` step when a slice's shape changes. */
const STORAGE_VERSION = 1;

const reducers = {
  account: accountSlice.reducer,
  clock: clockSlice.reducer,
  ledger: ledgerSlice.reducer,
  outbox: outboxSlice.reducer,
  catalog: catalogSlice.reducer,
  library: librarySlice.reducer,
  draft: draftSlice.reducer,
  player: playerSlice.reducer,
  reminders: remindersSlice.reducer,
};
type StoredState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

export type AppState = StoredState & { health: ReturnType<typeof healthSlice.reducer> };

export interface Services {
  storage: Storage;
  /** Resolves once every change so far is on disk. */
  flush(): Promise<void>;
  /** The sync under way or last run: the next one waits for it. */
  lastSync: Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

export interface AppStore {
  getState(): AppState;
  dispatch: AppDispatch;
  subscribe(listener: () => void): () => void;
}
export type AppDispatch = <Result = void>(action: AppThunk<Result> | UnknownAction) => Result;

/** Each slice has a key of its own, so that a tap rewrites the outbox and not the content. */
export async function openStore(): Promise<AppStore> {
  const storage = createStorage();
  const writeFailHandler = (): void => void store.dispatch(healthSlice.actions.writeFailed());
  const stored = Object.entries(reducers).map(([key, reducer]) => [
    key,
    // With a time-out, redux-persist would start empty on a slow read and then save that.
    persistReducer(
      { key, storage, version: STORAGE_VERSION, timeout: 0, writeFailHandler },
      reducer as Reducer,
    ),
  ]);
  const services: Services = {
    storage,
    flush: () => persistor.flush(),
    lastSync: Promise.resolve(),
  };
  const store = configureStore({
    reducer: combineReducers({ ...Object.fromEntries(stored), health: healthSlice.reducer }),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });
  if (storage.hasFailedRead()) throw new Error('The stored data could not be read');
  return store as unknown as AppStore;
}
