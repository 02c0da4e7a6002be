import { ClaimForm } from '../components/claim/ClaimForm';
import { ClaimFormHeader } from '../components/claim/ClaimFormHeader';
import { Screen } from '../components/common/Screen';
import { PurchasePlaceholder } from '../components/purchase/PurchasePlaceholder';
import type { RootScreenProps } from '../navigation/types';
import { purchasesApi } from '../services/api/purchasesApi';

export function ClaimFormScreen({ route }: RootScreenProps<'ClaimForm'>) {
  const {
    currentData: purchase,
    error,
    isError,
    refetch,
  } = purchasesApi.useGetPurchaseQuery(route.params.purchaseId);
  const placeholder = <PurchasePlaceholder error={isError ? error : undefined} onRetry={refetch} />;
  return (
    <Screen>
      <ClaimFormHeader deadline={purchase?.claimDeadline} />
      {purchase ? <ClaimForm purchase={purchase} /> : placeholder}
    </Screen>
  );
}
