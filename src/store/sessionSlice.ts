import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/api/errors';
import type { SessionResponse, UserResponse } from '../services/api/schema';

export interface SessionState {
  isRestored: boolean;
  accessToken: string | null;
  /** Outlives an expired token, so that the same user returns to the same screen. */
  user: UserResponse | null;
  interruptionCode: ApiError['code'] | null;
}

const initialState: SessionState = {
  isRestored: false,
  accessToken: null,
  user: null,
  interruptionCode: null,
};

/** Resets every slice that holds a user's data. */
export const userDataCleared = createAction('session/userDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<SessionResponse>) => ({
      ...initialState,
      ...payload,
      isRestored: true,
    }),
    sessionRestored: (_, { payload }: PayloadAction<Pick<SessionState, 'accessToken' | 'user'>>) => ({
      ...payload,
      isRestored: true,
      interruptionCode: payload.accessToken ? null : 'invalid_token',
    }),
    sessionInterrupted(state, { payload: code }: PayloadAction<ApiError['code']>) {
      state.accessToken = null;
      state.interruptionCode = code;
      if (code !== 'invalid_token') {
        state.user = null;
      }
    },
    sessionEnded: () => ({ ...initialState, isRestored: true }),
    userUpdated(state, { payload }: PayloadAction<UserResponse>) {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
  },
  selectors: {
    selectIsSignedIn: state => state.accessToken !== null,
    selectUser: state => state.user,
  },
});

export const { sessionStarted, sessionRestored, sessionInterrupted, sessionEnded, userUpdated } =
  sessionSlice.actions;
export const { selectIsSignedIn, selectUser } = sessionSlice.selectors;
