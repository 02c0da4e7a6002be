import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { findLotStates, lotsReceived } from '../../store/lotsSlice';
import { sessionInterrupted, type SessionState } from '../../store/sessionSlice';
import { convertToApiError, type ApiError } from './errors';

export const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  { dispatch, extra, getState, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const getSession = () => (getState() as { session: SessionState }).session;
  const { accessToken, user } = getSession();

  function storeLotStates(body: unknown): void {
    const lots = findLotStates(body);
    if (lots.length > 0 && getSession().user?.id === user?.id) {
      dispatch(lotsReceived(lots));
    }
  }

  try {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const { data } = await httpClient.request({ signal, headers, ...config });
    storeLotStates(data);
    return { data };
  } catch (cause) {
    const error = convertToApiError(cause);
    storeLotStates(error.body);
    const isCurrentToken = accessToken !== null && accessToken === getSession().accessToken;
    if (isCurrentToken && (error.status === 401 || error.status === 403)) {
      dispatch(sessionInterrupted(error.code));
    }
    return { error };
  }
};
