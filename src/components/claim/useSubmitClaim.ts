import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/labels';
import { getApiError } from '../../services/api/errors';
import { purchasesApi, type ClaimSubmission } from '../../services/api/purchasesApi';
import type { ClaimResponse } from '../../services/api/schema';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type ClaimContent = Omit<ClaimSubmission, 'purchaseId' | 'onProgress'>;

export interface ClaimFailure {
  message: string;
  /** The photo that the API refused. */
  photoIndex?: number;
}

/** False if an earlier attempt was stored, and the user edited the draft before the retry. */
function hasSameContent(claim: ClaimResponse, content: ClaimContent): boolean {
  return (
    claim.category === content.category &&
    claim.description === content.description &&
    claim.photoUrls.length === content.photos.length
  );
}

export function useSubmitClaim(purchaseId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [sendClaim, { error, isLoading, reset }] = purchasesApi.useSubmitClaimMutation();
  const [progress, setProgress] = useState(0);
  const requestRef = useRef<ReturnType<typeof sendClaim>>(null);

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
    const isFormShown = navigation.isFocused();
    if (result.data) {
      const message = t(hasSameContent(result.data, content) ? 'claims.sentText' : 'claims.sentEarlierText');
      dispatch(toastShown({ tone: 'success', title: t('claims.sentTitle'), message }));
      if (isFormShown) {
        navigation.goBack();
      }
    } else if (!isFormShown) {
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
