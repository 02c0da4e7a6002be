import { api } from '../services/api/api';
import { refetchAllQueries } from './realtimeActions';
import { userDataCleared } from './sessionSlice';
import type { StartListening } from './store';

export function startSessionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) => state.session !== previous.session,
    async effect(_, { dispatch, extra, getOriginalState, getState }) {
      const previous = getOriginalState().session;
      const { accessToken, user } = getState().session;
      // Without a stored session, data on the phone has no known owner.
      const isUserChanged = previous.user ? previous.user.id !== user?.id : !previous.isRestored && !user;
      if (isUserChanged) {
        extra.offlineCache.clear();
        dispatch(userDataCleared());
        dispatch(api.util.resetApiState());
      } else if (previous.user && accessToken && !previous.accessToken) {
        dispatch(refetchAllQueries());
      }

      // The user is stored without an expired token too, so that a change of user is noticed after a restart.
      const { tokenStorage } = extra.services;
      if (user) {
        await tokenStorage.save(JSON.stringify({ accessToken, user }));
      } else if (previous.user) {
        await tokenStorage.clear();
      }
    },
  });
}
