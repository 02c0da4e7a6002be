import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { SearchParams } from '../../navigation/searchParams';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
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
      <IconButton
        icon={SlidersHorizontal}
        label={t('search.filters.title')}
        color="accent"
        onPress={() => openSearch('filters')}
      />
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
});
