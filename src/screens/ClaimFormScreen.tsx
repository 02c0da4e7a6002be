import { ClaimForm } from '../components/claim/ClaimForm';
import { ClaimFormHeader } from '../components/claim/ClaimFormHeader';
import { ErrorView } from '../components/common/ErrorView';
import { Screen } from '../components/common/Screen';
import { PurchaseSkeleton } from '../components/purchase/PurchaseSkeleton';
import type { RootScreenProps } from '../navigation/types';
import { purchasesApi } from '../services/api/purchasesApi';

export function ClaimFormScreen({ route }: RootScreenProps<'ClaimForm'>) {
  const {
    currentData: purchase,
    error,
    isError,
    refetch,
  } = purchasesApi.useGetPurchaseQuery(route.params.purchaseId);
  const placeholder = isError ? <ErrorView error={error} onRetry={refetch} /> : <PurchaseSkeleton />;
  return (
    <Screen>
      <ClaimFormHeader deadline={purchase?.claimDeadline} />
      {purchase ? <ClaimForm purchase={purchase} /> : placeholder}
    </Screen>
  );
}
