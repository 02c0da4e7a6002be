import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClaimDraft, DraftsByPurchaseId } from '../services/claimDraftStorage';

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
    claimDraftSubmitted(drafts, { payload: purchaseId }: PayloadAction<string>) {
      delete drafts[purchaseId];
    },
  },
  selectors: {
    selectClaimDraft: (drafts, purchaseId: string) => drafts[purchaseId],
  },
});

export const { claimDraftChanged, claimDraftsRestored, claimDraftSubmitted } = claimDraftsSlice.actions;
export const { selectClaimDraft } = claimDraftsSlice.selectors;
