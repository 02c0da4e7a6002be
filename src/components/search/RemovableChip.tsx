import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      role="button"
      isSelected
      label={label}
      aria-label={t('search.removeFilter', { label })}
      trailing={<Icon icon={X} size={14} color="accent" />}
      onPress={onRemove}
    />
  );
}
