import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function BrowseAuctionsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('auctions.browseAuctions')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Auctions' }))}
    />
  );
}
