import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { CLAIM_CATEGORIES, MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH } from '../../constants/claims';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PurchaseResponse } from '../../services/api/schema';
import { countCharacters } from '../../utils/countCharacters';
import { Button } from '../common/Button';
import { Card, cardStyles } from '../common/Card';
import { CountedTextField } from '../common/CountedTextField';
import { FailureNotice } from '../common/FailureNotice';
import { FieldError } from '../common/FieldError';
import { FooterNote } from '../common/FooterNote';
import { Column } from '../common/layout';
import { ScreenContent, ScreenFooter } from '../common/Screen';
import { SelectField } from '../common/SelectField';
import { VehicleSummary } from '../vehicle/VehicleSummary';
import { ClaimPhotoField } from './ClaimPhotoField';
import { UploadProgress } from './UploadProgress';
import { useClaimDraft } from './useClaimDraft';
import { useClaimRestriction } from './useClaimRestriction';
import { useSubmitClaim } from './useSubmitClaim';

const CATEGORY_OPTIONS = ['', ...CLAIM_CATEGORIES] as const;

export function ClaimForm({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatEur, formatLongDate } = useFormatters();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const restrictionText = useClaimRestriction(purchase);
  const unavailableReason = restrictionText ?? (isOnline ? undefined : t('claims.offline'));
  const { draft, updateDraft, addPhotos, removePhoto } = useClaimDraft(purchase.id);
  const { submitClaim, cancelUpload, clearFailure, failure, uploadProgress } = useSubmitClaim(purchase.id);
  const [isValidationShown, setIsValidationShown] = useState(false);
  const descriptionRef = useRef<TextInput>(null);
  const isUploading = uploadProgress !== undefined;

  const length = countCharacters(draft.description);
  const isTooShort = length < MIN_DESCRIPTION_LENGTH;
  const isDescriptionValid = !isTooShort && length <= MAX_DESCRIPTION_LENGTH;
  const hasFieldError = isValidationShown && !(draft.category && isDescriptionValid);
  const minimumText = t('claims.minimumLength', { count: MIN_DESCRIPTION_LENGTH });
  const subtitle =
    purchase.deliveredAt &&
    t('claims.deliveredOn', {
      date: formatLongDate(purchase.deliveredAt),
      price: formatEur(purchase.priceEur),
    });

  function submitForm(): void {
    setIsValidationShown(true);
    if (!isDescriptionValid) {
      descriptionRef.current?.focus();
      return;
    }
    Keyboard.dismiss();
    if (draft.category) {
      submitClaim({ ...draft, category: draft.category, description: draft.description.trim() });
    }
  }

  function renderStatus(): ReactElement {
    if (failure && !restrictionText) {
      return <FailureNotice title={t('claims.failedTitle')} message={failure.message} />;
    }
    return (
      <FooterNote text={unavailableReason ?? t(hasFieldError ? 'claims.incomplete' : 'claims.oneAtATime')} />
    );
  }

  return (
    <>
      <ScreenContent keyboardDismissMode="on-drag">
        <Card style={cardStyles.photoPadding}>
          <VehicleSummary vehicle={purchase.vehicle} subtitle={subtitle ?? undefined} />
        </Card>
        <Column gap="xl" style={isUploading && styles.locked}>
          <Column gap="sm">
            <SelectField
              label={t('claims.categoryLabel')}
              options={CATEGORY_OPTIONS.map(value => ({
                value,
                label: t(`claims.category.${value || 'none'}`),
              }))}
              value={draft.category}
              onChange={category => updateDraft({ category })}
            />
            {isValidationShown && !draft.category && <FieldError message={t('claims.missingCategory')} />}
          </Column>
          <CountedTextField
            ref={descriptionRef}
            label={t('claims.description')}
            placeholder={t('claims.descriptionPlaceholder')}
            value={draft.description}
            onChangeText={description => updateDraft({ description })}
            readOnly={isUploading}
            maxCount={MAX_DESCRIPTION_LENGTH}
            hint={minimumText}
            error={isValidationShown && isTooShort ? minimumText : undefined}
          />
          <ClaimPhotoField
            photos={draft.photos}
            refusedIndex={failure?.photoIndex}
            isDisabled={isUploading}
            onAdd={addPhotos}
            onRemove={index => {
              clearFailure();
              removePhoto(index);
            }}
          />
        </Column>
      </ScreenContent>
      <ScreenFooter>
        {isUploading ? (
          <UploadProgress progress={uploadProgress} onCancel={cancelUpload} />
        ) : (
          <>
            {/* Above a keyboard, a small phone has no height left for the status and the description. */}
            {!isKeyboardVisible && renderStatus()}
            <Button
              testID="submit-claim"
              label={t('claims.submit')}
              disabled={!!unavailableReason}
              onPress={submitForm}
            />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.6, pointerEvents: 'none' } });
