import { useEffect, useState } from 'react';
import { Screen } from '../components/common/Screen';
import { SaveSearchSheet } from '../components/search/SaveSearchSheet';
import { SearchFilterSheet } from '../components/search/SearchFilterSheet';
import { SearchResultList } from '../components/search/SearchResultList';
import { TypedSearch } from '../components/search/TypedSearch';
import { useSearchParams } from '../hooks/useSearchParams';
import type { TabScreenProps } from '../navigation/types';
import type { SearchCriteria } from '../services/api/schema';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { criteriaChanged, sortChanged } from '../store/searchSlice';

export function SearchScreen(props: TabScreenProps<'Search'>) {
  const { navigation } = props;
  const dispatch = useAppDispatch();
  const { criteria, sort } = useAppSelector(state => state.search);
  const [activePanel, setActivePanel] = useState<'query' | 'filters' | 'save'>();
  const isLoadingCriteria = useSearchParams(props, setActivePanel);

  useEffect(() => navigation.addListener('blur', () => setActivePanel(undefined)), [navigation]);

  const closePanel = () => setActivePanel(undefined);

  function applyCriteria(newCriteria: SearchCriteria): void {
    dispatch(criteriaChanged(newCriteria));
    closePanel();
  }

  return (
    <Screen>
      <TypedSearch
        criteria={criteria}
        isEditing={activePanel === 'query'}
        onEdit={() => setActivePanel('query')}
        onCancel={closePanel}
        onSubmit={applyCriteria}
      >
        <SearchResultList
          criteria={criteria}
          sort={sort}
          isLoadingCriteria={isLoadingCriteria}
          onCriteriaChange={applyCriteria}
          onSortChange={newSort => dispatch(sortChanged(newSort))}
          onEditQuery={() => setActivePanel('query')}
          onOpenFilters={() => setActivePanel('filters')}
          onSave={() => setActivePanel('save')}
        />
      </TypedSearch>
      <SearchFilterSheet
        isOpen={activePanel === 'filters'}
        criteria={criteria}
        onApply={applyCriteria}
        onClose={closePanel}
      />
      <SaveSearchSheet isOpen={activePanel === 'save'} criteria={criteria} onClose={closePanel} />
    </Screen>
  );
}
