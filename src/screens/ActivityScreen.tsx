import { useTranslation } from 'react-i18next';
import { TabHeader } from '../components/common/headers';
import { Screen } from '../components/common/Screen';
import { PurchaseList } from '../components/purchase/PurchaseList';

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('purchases.title')} />
      <PurchaseList />
    </Screen>
  );
}
