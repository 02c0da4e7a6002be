import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../components/common/headers';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { FavouriteList } from '../components/favourite/FavouriteList';
import { useFavourites } from '../components/favourite/useFavourites';
import { SavedSearchList } from '../components/search/SavedSearchList';
import { spacing } from '../constants/theme';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useSavedSearchCount } from '../hooks/useSavedSearchCount';
import type { TabScreenProps } from '../navigation/types';

export function FavouritesScreen({ navigation, route }: TabScreenProps<'Favourites'>) {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const savedSearchCount = useSavedSearchCount();
  useRefetchOnFocus(favourites.query.refetch);
  const section = route.params?.section === 'savedSearches' ? 'savedSearches' : 'vehicles';
  return (
    <Screen>
      <TabHeader title={t('favourites.title')} />
      <View style={styles.sectionSwitch}>
        <SegmentedControl
          options={[
            { value: 'vehicles', label: t('favourites.vehicles'), count: favourites.count },
            { value: 'savedSearches', label: t('favourites.savedSearches'), count: savedSearchCount },
          ]}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'vehicles' ? <FavouriteList favourites={favourites} /> : <SavedSearchList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionSwitch: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
