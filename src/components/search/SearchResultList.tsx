import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { SearchCriteria, VehicleCard, VehicleSort } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { DeliveryAddressButton } from '../transport/DeliveryAddressButton';
import { SortButton } from '../vehicle/SortButton';
import { VehicleListItem } from '../vehicle/VehicleListItem';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';
import { CriteriaChipList } from './CriteriaChipList';
import { NoResultsView } from './NoResultsView';
import { SearchStatistics } from './SearchStatistics';
import { SearchTitle } from './SearchTitle';

interface Props {
  criteria: SearchCriteria;
  sort: VehicleSort;
  /** Hides the results, because `criteria` is about to be replaced. */
  isLoadingCriteria: boolean;
  onCriteriaChange: (criteria: SearchCriteria) => void;
  onSortChange: (sort: VehicleSort) => void;
  onEditQuery: () => void;
  onOpenFilters: () => void;
  onSave: () => void;
}

function renderVehicle({ item }: { item: VehicleCard }) {
  return <VehicleListItem vehicle={item} />;
}

export function SearchResultList({
  criteria,
  sort,
  isLoadingCriteria,
  onCriteriaChange,
  onSortChange,
  onEditQuery,
  onOpenFilters,
  onSave,
}: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<VehicleCard>>(null);
  const results = useSearchResults(criteria, sort);
  const list = isLoadingCriteria ? { ...results.list, currentData: undefined } : results.list;
  const summary = isLoadingCriteria ? undefined : results.summary;
  const isLoading = !summary && (isLoadingCriteria || results.isSummaryLoading);
  const hasResults = summary?.totalCount !== 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria, sort]);

  return (
    <PagedList
      listRef={listRef}
      query={list}
      renderItem={renderVehicle}
      ListHeaderComponent={
        <Column gap="sm">
          <SearchTitle criteria={criteria} summary={summary} isLoading={isLoading} onSave={onSave} />
          {hasResults && (summary || isLoading) && <SearchStatistics summary={summary} />}
          <Column>
            <CriteriaChipList criteria={criteria} onChange={onCriteriaChange} onOpenFilters={onOpenFilters} />
            {hasResults && (
              <Row spread>
                <Row fill>
                  <DeliveryAddressButton />
                </Row>
                <SortButton sort={sort} onChange={onSortChange} />
              </Row>
            )}
          </Column>
        </Column>
      }
      skeleton={<VehicleListSkeleton />}
      emptyView={
        <NoResultsView
          criteria={criteria}
          onChange={onCriteriaChange}
          onEditQuery={onEditQuery}
          onSave={onSave}
        />
      }
      endView={
        <AppText variant="caption" color="textTertiary" align="center" style={styles.end}>
          {t('search.endOfList')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ end: { padding: spacing.xl } });
