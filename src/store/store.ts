import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { ThunkAction, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { api } from '../services/api/api';
import { createHttpClient } from '../services/api/httpClient';
import { OfflineCache } from '../services/offlineCache/OfflineCache';
import type { Services } from '../services/types';
import { bidFlowSlice } from './bidFlowSlice';
import { alertsSlice } from './alertsSlice';
import { claimDraftsSlice } from './claimDraftsSlice';
import { connectionSlice } from './connectionSlice';
import { favouritesSlice } from './favouritesSlice';
import { searchSlice } from './searchSlice';
import { transportSlice } from './transportSlice';
import { startAlertListeners } from './alertListeners';
import { startBidListeners } from './bidListeners';
import { startClaimDraftListeners } from './claimDraftListeners';
import { startLanguageListeners } from './languageListeners';
import { startLotListeners } from './lotListeners';
import { lotsSlice } from './lotsSlice';
import { createRestoreMiddleware, startPersistenceListeners } from './queryPersistence';
import { startSessionListeners } from './sessionListeners';
import { sessionSlice, userDataCleared } from './sessionSlice';
import { toastSlice } from './toastSlice';

export interface StoreDependencies {
  services: Services;
  httpClient: AxiosInstance;
  offlineCache: OfflineCache;
}

const combinedReducer = combineSlices(
  api,
  bidFlowSlice,
  alertsSlice,
  claimDraftsSlice,
  connectionSlice,
  favouritesSlice,
  searchSlice,
  transportSlice,
  lotsSlice,
  sessionSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && userDataCleared.match(action)) {
    return combinedReducer({ api: state.api, session: state.session }, action);
  }
  return combinedReducer(state, action);
}

export function createStore(services: Services) {
  const offlineCache = new OfflineCache(services.deviceInfo.getAppVersion());
  const dependencies: StoreDependencies = { services, httpClient: createHttpClient(services), offlineCache };
  const listenerMiddleware = createListenerMiddleware({ extra: dependencies });
  const startListening = listenerMiddleware.startListening as StartListening;
  startSessionListeners(startListening);
  startPersistenceListeners(startListening);
  startLotListeners(startListening);
  startAlertListeners(startListening);
  startBidListeners(startListening);
  startClaimDraftListeners(startListening);
  startLanguageListeners(startListening);

  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(createRestoreMiddleware(offlineCache), api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
/** Returned by a thunk that starts background work. */
export type StopFunction = () => void;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
