import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/labels';
import { getApiError } from '../../services/api/errors';
import { purchasesApi, type ClaimSubmission } from '../../services/api/purchasesApi';
import { selectClaimDraft } from '../../store/claimDraftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type ClaimContent = Omit<ClaimSubmission, 'purchaseId' | 'onProgress'>;

export interface ClaimFailure {
  message: string;
  /** The photo that the API refused. */
  photoIndex?: number;
}

export function useSubmitClaim(purchaseId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [sendClaim, { error, isLoading, reset }] = purchasesApi.useSubmitClaimMutation();
  const [progress, setProgress] = useState(0);
  const requestRef = useRef<ReturnType<typeof sendClaim>>(null);
  const hasDraft = useAppSelector(state => !!selectClaimDraft(state, purchaseId));
  const hadDraft = useRef(hasDraft);

  // The draft is removed once the server is known to have the claim, with or without the upload's response.
  useEffect(() => {
    if (hadDraft.current && !hasDraft && navigation.isFocused()) {
      navigation.goBack();
    }
    hadDraft.current = hasDraft;
  }, [hasDraft, navigation]);

  function describeFailure(cause: unknown): ClaimFailure {
    const { code, body } = getApiError(cause);
    const indexText = body?.fields[0]?.field.match(/^photos\.(\d+)$/)?.[1];
    if (indexText === undefined) {
      return { message: getErrorMessage(cause) };
    }
    const photoIndex = Number(indexText);
    const key = code === 'payload_too_large' ? 'claims.photoTooLarge' : 'claims.photoUnsupported';
    return { message: t(key, { number: photoIndex + 1 }), photoIndex };
  }

  async function submitClaim(content: ClaimContent): Promise<void> {
    setProgress(0);
    requestRef.current = sendClaim({ ...content, purchaseId, onProgress: setProgress });
    const result = await requestRef.current;
    // The upload goes on after the user leaves the form.
    if (result.error && !navigation.isFocused()) {
      const { message } = describeFailure(result.error);
      dispatch(toastShown({ tone: 'danger', title: t('claims.failedTitle'), message }));
    }
  }

  function cancelUpload(): void {
    requestRef.current?.abort();
    reset();
  }

  return {
    submitClaim,
    cancelUpload,
    clearFailure: reset,
    failure: error ? describeFailure(error) : undefined,
    uploadProgress: isLoading ? progress : undefined,
  };
}
