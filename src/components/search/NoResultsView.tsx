import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SearchCriteria } from '../../services/api/schema';
import { listCriteria } from '../../utils/searchCriteria';
import { Button } from '../common/Button';
import { EmptyListView } from '../common/EmptyListView';

interface Props {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
  onEditQuery: () => void;
  onSave: () => void;
}

export function NoResultsView({ criteria, onChange, onEditQuery, onSave }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFilters = listCriteria(criteria).length > 0;
  const reason = Object.keys(criteria).length > 0 ? 'noMatches' : 'noLots';
  return (
    <EmptyListView
      icon={SearchX}
      title={t(`search.${reason}.title`)}
      message={t(criteria.query ? 'search.checkSpelling' : `search.${reason}.text`)}
    >
      {/* Correcting the text comes first, because an alert for misspelt text would never be sent. */}
      {!!criteria.query && <Button label={t('search.editQuery')} icon={Pencil} onPress={onEditQuery} />}
      <Button
        variant={criteria.query ? 'secondary' : 'primary'}
        label={t('search.saveWithAlert')}
        icon={Bell}
        disabled={!isOnline}
        onPress={onSave}
      />
      {reason === 'noMatches' && (
        <Button
          variant="secondary"
          label={t(hasFilters ? 'search.removeFilters' : 'search.showAll')}
          onPress={() => onChange(hasFilters ? { query: criteria.query } : {})}
        />
      )}
    </EmptyListView>
  );
}
