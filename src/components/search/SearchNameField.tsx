import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

export const MAX_NAME_LENGTH = 50;

interface Props {
  name: string;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function SearchNameField({ name, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      testID="search-name"
      label={t('savedSearches.name')}
      value={name}
      error={name.trim() ? undefined : t('savedSearches.nameRequired')}
      maxLength={MAX_NAME_LENGTH}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
