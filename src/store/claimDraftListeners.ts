import { clearClaimDrafts, loadClaimDrafts, saveClaimDrafts } from '../services/claimDraftStorage';
import { claimDraftsRestored } from './claimDraftsSlice';
import { userDataCleared } from './sessionSlice';
import type { StartListening } from './store';

export function startClaimDraftListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) => state.session.user?.id !== previous.session.user?.id,
    async effect(_, { cancelActiveListeners, dispatch, getState, pause }) {
      // Drafts that are still loading belong to the previous user.
      cancelActiveListeners();
      const { user } = getState().session;
      if (user) {
        dispatch(claimDraftsRestored(await pause(loadClaimDrafts(user.id))));
      }
    },
  });

  startListening({
    predicate: (_, state, previous) => state.claimDrafts !== previous.claimDrafts,
    async effect(_, { getState }) {
      const { claimDrafts, session } = getState();
      if (session.user) {
        await saveClaimDrafts(session.user.id, claimDrafts);
      }
    },
  });

  startListening({ actionCreator: userDataCleared, effect: clearClaimDrafts });
}
