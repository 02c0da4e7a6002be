import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import { savedSearchesApi } from '../../services/api/savedSearchesApi';
import type { SavedSearchResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';
import { SearchNameField } from './SearchNameField';

interface Props {
  search: SavedSearchResponse;
  /** Closes the menu: a deletion can succeed although its response was lost. */
  isDeleted: boolean;
  onHidden: () => void;
}

/** Opens when it is mounted. */
export function SavedSearchMenu({ search, isDeleted, onHidden }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(true);
  const [action, setAction] = useState<'rename' | 'delete'>();
  const [name, setName] = useState(search.name);
  const [updateSavedSearch, renaming] = savedSearchesApi.useUpdateSavedSearchMutation();
  const [deleteSavedSearch, deletion] = savedSearchesApi.useDeleteSavedSearchMutation();
  const error = renaming.error ?? deletion.error;
  const canRename = isOnline && name.trim() !== '';
  const closeSheet = () => setIsOpen(false);

  async function renameSearch(): Promise<void> {
    if (canRename && !(await updateSavedSearch({ id: search.id, name: name.trim() })).error) {
      closeSheet();
    }
  }

  async function deleteSearch(): Promise<void> {
    if (!(await deleteSavedSearch(search.id)).error) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen && !isDeleted}
      title={action ? t(`savedSearches.${action}Title`) : search.name}
      onClose={closeSheet}
      onHidden={onHidden}
    >
      {error && <FailureNotice message={getErrorMessage(error)} />}
      {action === undefined && (
        <>
          <Button
            testID="rename-search"
            variant="secondary"
            icon={Pencil}
            label={t('savedSearches.rename')}
            onPress={() => setAction('rename')}
          />
          <Button
            testID="delete-search"
            variant="danger"
            icon={Trash}
            label={t('savedSearches.delete')}
            onPress={() => setAction('delete')}
          />
        </>
      )}
      {action === 'rename' && (
        <>
          <SearchNameField name={name} onChange={setName} onSubmit={renameSearch} />
          <Button
            label={t('common.save')}
            isLoading={renaming.isLoading}
            disabled={!canRename}
            onPress={renameSearch}
          />
        </>
      )}
      {action === 'delete' && (
        <>
          <AppText color="textSecondary">{t('savedSearches.deleteText', { name: search.name })}</AppText>
          <Button
            variant="danger"
            label={t('savedSearches.confirmDelete')}
            isLoading={deletion.isLoading}
            disabled={!isOnline}
            onPress={deleteSearch}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={closeSheet} />
        </>
      )}
    </BottomSheet>
  );
}
