import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClaimAction } from '../components/claim/ClaimAction';
import { ClaimList } from '../components/claim/ClaimList';
import { StackHeader } from '../components/common/headers';
import { Screen, ScreenContent, ScreenFooter } from '../components/common/Screen';
import { useRefreshControl } from '../components/common/useRefreshControl';
import { InvoiceCard } from '../components/purchase/InvoiceCard';
import { PurchaseOverviewCard } from '../components/purchase/PurchaseOverviewCard';
import { PurchasePlaceholder } from '../components/purchase/PurchasePlaceholder';
import { PurchaseStatusBadge } from '../components/purchase/PurchaseStatusBadge';
import { TransportBookingCard } from '../components/transport/TransportBookingCard';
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
  const purchase = purchaseQuery.currentData;

  const refetch = useCallback(
    () => Promise.all([refetchPurchase(), refetchClaims()]),
    [refetchPurchase, refetchClaims],
  );
  useRefetchOnFocus(refetch);
  const refreshControl = useRefreshControl(refetch);

  if (!purchase) {
    return (
      <Screen>
        <StackHeader title={t('purchases.detailTitle')} />
        <PurchasePlaceholder
          error={purchaseQuery.isError ? purchaseQuery.error : undefined}
          onRetry={refetch}
        />
      </Screen>
    );
  }

  const subtitle = t('purchases.detailSubtitle', {
    lotNumber: purchase.vehicle.lotNumber,
    date: formatShortDate(purchase.wonAt),
  });
  // In any other status the action is disabled, and a footer would only cover the transport booking.
  const isClaimActionFixed = purchase.status === 'delivered';
  return (
    <Screen>
      <StackHeader title={t('purchases.detailTitle')} subtitle={subtitle}>
        <View style={styles.badge}>
          <PurchaseStatusBadge status={purchase.status} />
        </View>
      </StackHeader>
      <ScreenContent refreshControl={refreshControl}>
        <PurchaseOverviewCard purchase={purchase} />
        <ClaimList
          claims={claimsQuery.currentData?.items}
          error={claimsQuery.error}
          onRetry={refetchClaims}
        />
        <InvoiceCard purchase={purchase} />
        <TransportBookingCard purchase={purchase} />
        {!isClaimActionFixed && <ClaimAction purchase={purchase} />}
      </ScreenContent>
      {isClaimActionFixed && (
        <ScreenFooter>
          <ClaimAction purchase={purchase} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '44%' } });
