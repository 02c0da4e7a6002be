import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { ClaimActionBar } from '../components/claim/ClaimActionBar';
import { ClaimList } from '../components/claim/ClaimList';
import { ErrorView } from '../components/common/ErrorView';
import { StackHeader } from '../components/common/headers';
import { Screen, ScreenContent } from '../components/common/Screen';
import { InvoiceCard } from '../components/purchase/InvoiceCard';
import { PurchaseOverviewCard } from '../components/purchase/PurchaseOverviewCard';
import { PurchaseSkeleton } from '../components/purchase/PurchaseSkeleton';
import { PurchaseStatusBadge } from '../components/purchase/PurchaseStatusBadge';
import { TransportBookingCard } from '../components/transport/TransportBookingCard';
import { colors } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import type { RootScreenProps } from '../navigation/types';
import { purchasesApi } from '../services/api/purchasesApi';

export function PurchaseDetailScreen({ route }: RootScreenProps<'PurchaseDetail'>) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { purchaseId } = route.params;
  const { refetch: refetchPurchase, ...purchaseQuery } = purchasesApi.useGetPurchaseQuery(purchaseId);
  const { refetch: refetchClaims, ...claimsQuery } = purchasesApi.useListClaimsQuery(purchaseId);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const purchase = purchaseQuery.currentData;

  const refetch = useCallback(
    () => Promise.all([refetchPurchase(), refetchClaims()]),
    [refetchPurchase, refetchClaims],
  );
  useRefetchOnFocus(refetch);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  if (!purchase) {
    return (
      <Screen>
        <StackHeader title={t('purchases.detailTitle')} />
        {purchaseQuery.isError ? (
          <ErrorView error={purchaseQuery.error} onRetry={refetch} />
        ) : (
          <PurchaseSkeleton />
        )}
      </Screen>
    );
  }

  const subtitle = t('purchases.detailSubtitle', {
    lotNumber: purchase.vehicle.lotNumber,
    date: formatShortDate(purchase.wonAt),
  });
  const claimList = (
    <ClaimList claims={claimsQuery.currentData?.items} error={claimsQuery.error} onRetry={refetchClaims} />
  );
  const hasOpenClaim = purchase.status === 'claim_open';
  return (
    <Screen>
      <StackHeader title={t('purchases.detailTitle')} subtitle={subtitle}>
        <View style={styles.badge}>
          <PurchaseStatusBadge status={purchase.status} />
        </View>
      </StackHeader>
      <ScreenContent
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshScreen}
            tintColor={colors.textSecondary}
          />
        }
      >
        <PurchaseOverviewCard purchase={purchase} />
        {hasOpenClaim && claimList}
        <InvoiceCard purchase={purchase} />
        <TransportBookingCard purchase={purchase} />
        {!hasOpenClaim && claimList}
      </ScreenContent>
      <ClaimActionBar purchase={purchase} />
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '44%' } });
