import * as s from 'superstruct';
import { authApi } from '../services/api/authApi';
import { convertToApiError, isServerDown } from '../services/api/errors';
import { buildAuthorizationHeaders } from '../services/api/httpClient';
import type { UserResponse } from '../services/api/schema';
import { loadOfflineCache } from './queryPersistence';
import { sessionEnded, sessionRestored, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

const REVOCATION_RETRY_DELAY_MS = 30_000;

const storedSessionSchema = s.type({
  accessToken: s.nullable(s.string()),
  user: s.define<UserResponse>('user', user => s.is(user, s.type({ id: s.string() }))),
});

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    try {
      const session = storedSessionSchema.create(JSON.parse((await services.tokenStorage.load()) ?? 'null'));
      await dispatch(loadOfflineCache(session.user.id));
      dispatch(sessionRestored(session));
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

/** Ends the session at once, without waiting for the server. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { accessToken } = getState().session;
    dispatch(sessionEnded());
    if (accessToken) {
      dispatch(revokeToken(accessToken));
    }
  };
}

/** Retries for as long as the app runs and the server is down. */
function revokeToken(accessToken: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { httpClient }) => {
    try {
      await httpClient.post('/auth/sign-out', undefined, { headers: buildAuthorizationHeaders(accessToken) });
    } catch (error) {
      if (isServerDown(convertToApiError(error).code)) {
        setTimeout(() => dispatch(revokeToken(accessToken)), REVOCATION_RETRY_DELAY_MS);
      }
    }
  };
}
