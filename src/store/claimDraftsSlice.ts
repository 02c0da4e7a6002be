import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { purchasesApi } from '../services/api/purchasesApi';
import type { ClaimResponse } from '../services/api/schema';
import type { ClaimDraft, DraftsByPurchaseId } from '../services/claimDraftStorage';

function removeSubmittedDraft(drafts: DraftsByPurchaseId, claim: ClaimResponse): void {
  if (drafts[claim.purchaseId]?.id === claim.id) {
    delete drafts[claim.purchaseId];
  }
}

export const claimDraftsSlice = createSlice({
  name: 'claimDrafts',
  initialState: {} as DraftsByPurchaseId,
  reducers: {
    claimDraftChanged(drafts, { payload }: PayloadAction<{ purchaseId: string; draft: ClaimDraft }>) {
      drafts[payload.purchaseId] = payload.draft;
    },
    /** A draft that the user began during loading takes precedence. */
    claimDraftsRestored: (drafts, { payload }: PayloadAction<DraftsByPurchaseId>) => ({
      ...payload,
      ...drafts,
    }),
  },
  extraReducers: builder =>
    builder
      .addMatcher(purchasesApi.endpoints.submitClaim.matchFulfilled, (drafts, { payload }) =>
        removeSubmittedDraft(drafts, payload),
      )
      // The list also reveals a claim that was stored although its response was lost.
      .addMatcher(purchasesApi.endpoints.listClaims.matchFulfilled, (drafts, { payload }) =>
        payload.items.forEach(claim => removeSubmittedDraft(drafts, claim)),
      ),
  selectors: {
    selectClaimDraft: (drafts, purchaseId: string) => drafts[purchaseId],
  },
});

export const { claimDraftChanged, claimDraftsRestored } = claimDraftsSlice.actions;
export const { selectClaimDraft } = claimDraftsSlice.selectors;
