import { authApi } from '../services/api/authApi';
import type { SessionResponse } from '../services/api/schema';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    try {
      const stored = await services.tokenStorage.load();
      dispatch(stored ? sessionStarted(JSON.parse(stored) as SessionResponse) : sessionEnded());
    } catch {
      dispatch(sessionEnded());
    }
    await dispatch(renewSession());
  };
}

export function renewSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { accessToken } = getState().session;
    if (!accessToken) {
      return;
    }
    const { data } = await dispatch(authApi.endpoints.renewSession.initiate());
    if (data && getState().session.accessToken === accessToken) {
      dispatch(sessionStarted(data));
    }
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(authApi.endpoints.signOut.initiate());
    dispatch(sessionEnded());
  };
}
