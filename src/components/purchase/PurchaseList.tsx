import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { purchasesApi } from '../../services/api/purchasesApi';
import { EmptyListView } from '../common/EmptyListView';
import { PagedList } from '../common/PagedList';
import { PhotoRowsSkeleton } from '../common/PhotoRowsSkeleton';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { PurchaseListItem } from './PurchaseListItem';
import { PurchaseTotals } from './PurchaseTotals';

export function PurchaseList() {
  const { t } = useTranslation();
  const { refetch: refetchList, ...query } = purchasesApi.useListPurchasesInfiniteQuery();
  const { refetch: refetchSummary, data: summary } = purchasesApi.useGetPurchaseSummaryQuery();
  const refetch = useCallback(
    () => Promise.all([refetchList(), refetchSummary()]),
    [refetchList, refetchSummary],
  );
  useRefetchOnFocus(refetch);
  return (
    <PagedList
      query={{ ...query, refetch }}
      ListHeaderComponent={summary?.purchaseCount ? <PurchaseTotals summary={summary} /> : undefined}
      renderItem={({ item }) => <PurchaseListItem purchase={item} />}
      skeleton={<PhotoRowsSkeleton photoSize={sizes.activityPhoto} />}
      emptyView={
        <EmptyListView icon={Trophy} title={t('purchases.emptyTitle')} message={t('purchases.emptyText')}>
          <SearchVehiclesButton />
        </EmptyListView>
      }
    />
  );
}
