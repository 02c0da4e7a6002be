import { useState } from 'react';
import { useStore } from 'react-redux';
import { MAX_PHOTO_COUNT } from '../../constants/claims';
import type { ClaimDraft } from '../../services/claimDraftStorage';
import type { LocalPhoto } from '../../services/photoPicker/types';
import { claimDraftChanged, selectClaimDraft } from '../../store/claimDraftsSlice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { createId } from '../../utils/createId';

/** The draft is in the store and on disk, so it survives leaving the form and quitting the app. */
export function useClaimDraft(purchaseId: string) {
  const store = useStore<RootState>();
  const [emptyDraft] = useState((): ClaimDraft => ({
    id: createId(),
    category: '',
    description: '',
    photos: [],
  }));
  const selectDraft = (state: RootState) => selectClaimDraft(state, purchaseId) ?? emptyDraft;
  // Photos arrive after an `await`, when the rendered draft can be out of date.
  const getCurrentDraft = () => selectDraft(store.getState());

  function updateDraft(changes: Partial<ClaimDraft>): void {
    store.dispatch(claimDraftChanged({ purchaseId, draft: { ...getCurrentDraft(), ...changes } }));
  }

  return {
    draft: useAppSelector(selectDraft),
    updateDraft,
    addPhotos: (photos: LocalPhoto[]) =>
      updateDraft({ photos: [...getCurrentDraft().photos, ...photos].slice(0, MAX_PHOTO_COUNT) }),
    removePhoto: (removedIndex: number) =>
      updateDraft({ photos: getCurrentDraft().photos.filter((_, index) => index !== removedIndex) }),
  };
}
