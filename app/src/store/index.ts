import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { reducer as account, selectAccount } from './account';
import { reducer as aircraft } from './aircraft';
import { reducer as alerts } from './alerts';
import { ownerKnown, reducer as billing } from './billing';
import { reducer as briefing } from './briefing';
import { reducer as checklists } from './checklists';
import { reducer as connection } from './connection';
import { reducer as history } from './history';
import { reducer as logbook } from './logbook';
import { reducer as places } from './places';
import { reducer as planning } from './planning';
import { reducer as settings } from './settings';

const reducer = combineReducers({
  account,
  aircraft,
  alerts,
  billing,
  briefing,
  checklists,
  connection,
  history,
  logbook,
  places,
  planning,
  settings,
});

/** The store, once everything saved has been read into it. */
export async function openStore() {
  const store = configureStore({
    reducer,
    // These debug checks walk the whole state on each action, which a long logbook makes slow.
    middleware: (usual) => usual({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const opening = persistStore(store, null, () => resolve(opening));
  });
  store.dispatch(ownerKnown(selectAccount(store.getState())));
  return { store, flush: () => persistor.flush() };
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Awaited<ReturnType<typeof openStore>>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
