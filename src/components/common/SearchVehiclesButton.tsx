import { StackActions, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Opens the Search tab, from another tab or from a stack screen. */
export function SearchVehiclesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={Search}
      label={t('common.searchVehicles')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search' }))}
    />
  );
}
