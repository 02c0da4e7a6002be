import { t } from 'i18next';
import { purchasesApi } from '../services/api/purchasesApi';
import type { ClaimResponse } from '../services/api/schema';
import {
  clearClaimDrafts,
  loadClaimDrafts,
  saveClaimDrafts,
  type ClaimDraft,
} from '../services/claimDraftStorage';
import { claimDraftsRestored, claimDraftSubmitted, selectClaimDraft } from './claimDraftsSlice';
import { userDataCleared } from './sessionSlice';
import type { AppThunk, StartListening } from './store';
import { toastShown } from './toastSlice';

/** False if an earlier attempt was stored, and the user edited the draft afterwards. */
function hasSameContent(claim: ClaimResponse, draft: ClaimDraft): boolean {
  return (
    claim.category === draft.category &&
    claim.description === draft.description.trim() &&
    claim.photoUrls.length === draft.photos.length
  );
}

/** If `claim` was created from a draft, removes that draft and tells the user. */
function confirmClaim(claim: ClaimResponse): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectClaimDraft(getState(), claim.purchaseId);
    if (draft?.id !== claim.id) {
      return;
    }
    dispatch(claimDraftSubmitted(claim.purchaseId));
    const message = t(hasSameContent(claim, draft) ? 'claims.sentText' : 'claims.sentEarlierText');
    dispatch(toastShown({ tone: 'success', title: t('claims.sentTitle'), message }));
  };
}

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

  startListening({
    matcher: purchasesApi.endpoints.submitClaim.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(confirmClaim(payload)),
  });

  // The list reveals a claim that was stored although its response was lost.
  startListening({
    matcher: purchasesApi.endpoints.listClaims.matchFulfilled,
    effect: ({ payload }, { dispatch }) => payload.items.forEach(claim => dispatch(confirmClaim(claim))),
  });

  startListening({ actionCreator: userDataCleared, effect: clearClaimDrafts });
}
