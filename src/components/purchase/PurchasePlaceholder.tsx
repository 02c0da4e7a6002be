import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ErrorView } from '../common/ErrorView';
import { ScreenContent } from '../common/Screen';
import { PurchaseSkeleton } from './PurchaseSkeleton';

/** The content of a screen whose purchase is loading or failed to load. */
export function PurchasePlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPurchaseList(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Activity', params: { section: 'purchases' } }));
  }

  const notFoundAction = <Button label={t('purchases.showAll')} onPress={openPurchaseList} />;
  return (
    <ScreenContent>
      {error ? (
        <ErrorView error={error} onRetry={onRetry} notFoundAction={notFoundAction} />
      ) : (
        <PurchaseSkeleton />
      )}
    </ScreenContent>
  );
}
