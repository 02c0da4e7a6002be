// RTK Query drops an unused entry after a minute or an invalidation. The offline cache keeps a copy, and
// puts it back when a screen asks for that query again.
import { isPending, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { api, queryRestored } from '../services/api/api';
import { getApiError } from '../services/api/errors';
import { isPagedData, MAX_REFETCHED_PAGE_COUNT } from '../services/api/listRefetch';
import type { OfflineCache } from '../services/offlineCache/OfflineCache';
import { savedDataShown } from './connectionSlice';
import { findLotStates, lotsReceived } from './lotsSlice';
import type { AppThunk, RootState, StartListening, StopFunction } from './store';

const LOTS_KEY = 'lots';
const MAX_SAVED_LOT_COUNT = 300;
const LOT_SAVE_INTERVAL_MS = 10_000;

interface QueryThunkArgument {
  queryCacheKey: string;
  endpointName: string;
  subscribe?: boolean;
}

export function createRestoreMiddleware(offlineCache: OfflineCache): Middleware<object, RootState> {
  return ({ dispatch, getState }) => {
    function restoreQuery({ queryCacheKey, endpointName, subscribe }: QueryThunkArgument): void {
      const entry = offlineCache.getEntry(queryCacheKey);
      // A request without a subscription comes from a thunk, which needs the server's answer.
      if (!entry || !subscribe || getState().api.queries[queryCacheKey]?.data !== undefined) {
        return;
      }
      const { data, savedAtMs: fulfilledTimeStamp } = entry;
      const query = { status: QueryStatus.fulfilled, endpointName, data, fulfilledTimeStamp };
      dispatch(queryRestored({ queries: { [queryCacheKey]: query }, mutations: {}, provided: {} }));
      dispatch(savedDataShown(entry.savedAtMs));
      dispatch(lotsReceived(findLotStates(data)));
    }

    return next => action => {
      if (isPending(action) && action.type.startsWith(`${api.reducerPath}/executeQuery/`)) {
        restoreQuery(action.meta.arg as QueryThunkArgument);
      }
      return next(action);
    };
  };
}

function limitPageCount(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_REFETCHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_REFETCHED_PAGE_COUNT),
  };
}

export function startPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      state.api.queries !== previous.api.queries && !queryRestored.match(action),
    effect(_, { extra: { offlineCache }, getOriginalState, getState }) {
      const { session, api: apiState } = getState();
      const previousQueries = getOriginalState().api.queries;
      for (const [key, query] of Object.entries(apiState.queries)) {
        const previous = previousQueries[key];
        if (!session.user || query === previous || query?.data === undefined) {
          continue;
        }
        if (query.status === QueryStatus.rejected && getApiError(query.error).code === 'not_found') {
          offlineCache.removeEntry(key);
        } else if (
          query.data !== previous?.data ||
          query.fulfilledTimeStamp !== previous.fulfilledTimeStamp
        ) {
          const savedAtMs = query.fulfilledTimeStamp ?? Date.now();
          offlineCache.saveEntry(session.user.id, key, { savedAtMs, data: limitPageCount(query.data) });
        }
      }
    },
  });
}

export function loadOfflineCache(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { offlineCache }) => {
    await offlineCache.load(userId);
    dispatch(lotsReceived(findLotStates(offlineCache.getEntry(LOTS_KEY)?.data)));
  };
}

/** Saves the latest lot states, which are newer than the saved responses, periodically and when stopped. */
export function startSavingLots(): AppThunk<StopFunction> {
  return (_, getState, { offlineCache }) => {
    let savedLots = getState().lots;
    function saveLots(): void {
      const { lots, session } = getState();
      if (session.user && lots !== savedLots) {
        savedLots = lots;
        const data = Object.values(lots).slice(-MAX_SAVED_LOT_COUNT);
        offlineCache.saveEntry(session.user.id, LOTS_KEY, { savedAtMs: Date.now(), data });
      }
    }
    const timerId = setInterval(saveLots, LOT_SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timerId);
      saveLots();
    };
  };
}
