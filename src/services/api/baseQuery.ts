import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { connectionFailed, serverResponded } from '../../store/connectionSlice';
import { findLotStates, lotsReceived } from '../../store/lotsSlice';
import { sessionInterrupted, type SessionState } from '../../store/sessionSlice';
import { convertToApiError, isServerDown, isSessionError, type ApiError } from './errors';
import { buildAuthorizationHeaders } from './httpClient';
import { findReusablePage, isPagedData, recordFetchedPage, type ListPage } from './listRefetch';

/** `RootState` is derived from the API, so it cannot be named here. */
interface State {
  session: SessionState;
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

type RequestContext = Pick<BaseQueryApi, 'dispatch' | 'extra' | 'getState' | 'signal'>;

/** Sends an authorized request, and tells the store what the answer says about lots, session and connection. */
export async function sendRequest(
  config: AxiosRequestConfig,
  { dispatch, extra, getState, signal }: RequestContext,
): Promise<{ data: unknown; error?: undefined } | { error: ApiError; data?: undefined }> {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const getSession = () => (getState() as State).session;
  const { accessToken, user } = getSession();

  function storeLotStates(body: unknown): void {
    const lots = findLotStates(body);
    if (lots.length > 0 && getSession().user?.id === user?.id) {
      dispatch(lotsReceived(lots));
    }
  }

  try {
    const headers = { ...buildAuthorizationHeaders(accessToken), ...config.headers };
    const { data } = await httpClient.request({ signal, ...config, headers });
    dispatch(serverResponded(Date.now()));
    storeLotStates(data);
    return { data };
  } catch (cause) {
    const error = convertToApiError(cause);
    storeLotStates(error.body);
    const isCurrentToken = accessToken !== null && accessToken === getSession().accessToken;
    if (isCurrentToken && isSessionError(error.code)) {
      dispatch(sessionInterrupted(error.code));
    }
    if (isServerDown(error.code) && !signal.aborted) {
      dispatch(connectionFailed());
    }
    return { error };
  }
}

export const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (config, context) => {
  const { getState, queryCacheKey, signal } = context;
  const loadedData = queryCacheKey && (getState() as State).api.queries[queryCacheKey]?.data;
  if (!isPagedData(loadedData)) {
    return sendRequest(config, context);
  }
  const reusablePage = findReusablePage(signal, loadedData.pages);
  const result = reusablePage ? { data: reusablePage } : await sendRequest(config, context);
  if (result.data) {
    recordFetchedPage(signal, result.data as ListPage);
  }
  return result;
};
