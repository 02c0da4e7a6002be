import { api, API_TAGS } from '../services/api/api';
import { synchronizeServerClock } from '../services/realtime/serverClock';
import { userDataCleared } from './sessionSlice';
import type { StartListening } from './store';

export function startSessionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) => state.session !== previous.session,
    async effect(_, { dispatch, extra, getOriginalState, getState }) {
      const previous = getOriginalState().session;
      const { accessToken, user } = getState().session;
      if (previous.user && previous.user.id !== user?.id) {
        dispatch(userDataCleared());
        dispatch(api.util.resetApiState());
      } else if (previous.user && accessToken && !previous.accessToken) {
        dispatch(api.util.invalidateTags([...API_TAGS]));
      }

      const { tokenStorage } = extra.services;
      if (accessToken) {
        await Promise.allSettled([
          tokenStorage.save(JSON.stringify({ accessToken, user })),
          synchronizeServerClock(extra.httpClient),
        ]);
      } else if (previous.accessToken) {
        await tokenStorage.clear();
      }
    },
  });
}
