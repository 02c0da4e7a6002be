import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { SearchParams } from '../../navigation/searchParams';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { searchFieldStyles } from './searchFieldStyles';

/** Looks like the search field, and opens the Search tab with the keyboard or the filters. */
export function SearchFieldButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSearch = (focus: SearchParams['focus']) =>
    navigation.navigate('Tabs', { screen: 'Search', params: { focus } });
  return (
    <Row fill gap="xxs" style={searchFieldStyles.pill}>
      <Touchable
        aria-label={t('search.field.label')}
        onPress={() => openSearch('query')}
        style={styles.field}
      >
        <Icon icon={Search} color="textTertiary" />
        <AppText color="textTertiary" numberOfLines={1}>
          {t('search.field.shortPlaceholder')}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('search.filters.title')}
        onPress={() => openSearch('filters')}
        style={styles.filterTarget}
      >
        <View style={styles.filterCircle}>
          <Icon icon={SlidersHorizontal} color="textOnFill" />
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  filterTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  filterCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
