import truncate from 'lodash-es/truncate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnReconnect } from '../../hooks/useOnReconnect';
import { getErrorMessage } from '../../i18n/labels';
import { getApiError } from '../../services/api/errors';
import { savedSearchesApi } from '../../services/api/savedSearchesApi';
import type { SearchCriteria } from '../../services/api/schema';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { createId } from '../../utils/createId';
import { describeCriteria } from '../../utils/searchCriteria';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';
import { Column, Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Toggle } from '../common/Toggle';
import { MAX_NAME_LENGTH, SearchNameField } from './SearchNameField';

interface Props {
  isOpen: boolean;
  criteria: SearchCriteria;
  onClose: () => void;
}

/** The id stays the same across retries, so a lost response does not save the search twice. */
function createDraft(criteria: SearchCriteria) {
  const name = truncate(describeCriteria(criteria), {
    length: MAX_NAME_LENGTH,
    separator: ' · ',
    omission: '',
  });
  return { id: createId(), name, criteria, alertEnabled: true };
}

export function SaveSearchSheet({ isOpen, criteria, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [createSavedSearch, { isLoading, isSuccess, error, reset }] =
    savedSearchesApi.useCreateSavedSearchMutation();
  useOnReconnect(() => error && reset());
  // Closing the sheet keeps the typed name for as long as the criteria stay the same.
  const [draft, setDraft] = useState(() => createDraft(criteria));
  if (draft.criteria !== criteria) {
    setDraft(createDraft(criteria));
  }
  const excludesUpcoming = criteria.auctionStatus?.includes('upcoming') === false;
  const isUnconfirmed = getApiError(error).code === 'unreachable';
  const canSave = isOnline && draft.name.trim() !== '';

  async function saveSearch(): Promise<void> {
    if (canSave && (await createSavedSearch(draft)).data) {
      onClose();
      dispatch(
        toastShown({
          tone: 'success',
          title: t('savedSearches.saved'),
          message: t('savedSearches.savedText'),
        }),
      );
    }
  }

  function resetResult(): void {
    if (isSuccess) {
      setDraft(createDraft(criteria));
    }
    reset();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('savedSearches.save')}
      onClose={isLoading ? undefined : onClose}
      onHidden={resetResult}
      footer={
        <Button
          testID="confirm-save-search"
          label={t('common.save')}
          isLoading={isLoading}
          disabled={!canSave}
          onPress={saveSearch}
        />
      }
    >
      <AppText color="textSecondary">{describeCriteria(criteria)}</AppText>
      <SearchNameField
        name={draft.name}
        onChange={name => setDraft({ ...draft, name })}
        onSubmit={saveSearch}
      />
      <Row gap="lg">
        <Column fill gap="xxs">
          <AppText variant="bodyStrong">{t('savedSearches.alertToggle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('savedSearches.alertLimit')}
          </AppText>
        </Column>
        <Toggle
          label={t('savedSearches.alertToggle')}
          isOn={draft.alertEnabled}
          onChange={alertEnabled => setDraft({ ...draft, alertEnabled })}
        />
      </Row>
      {draft.alertEnabled && excludesUpcoming && (
        <Notice tone="accent" message={t('savedSearches.upcomingHint')} />
      )}
      {error && (
        <FailureNotice
          title={t(isUnconfirmed ? 'savedSearches.saveUnconfirmed' : 'savedSearches.saveFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {!error && !isOnline && <Notice tone="warning" message={t('errors.unreachable')} />}
    </BottomSheet>
  );
}
