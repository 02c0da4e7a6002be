import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import { savedSearchesApi } from '../../services/api/savedSearchesApi';
import type { SavedSearchResponse } from '../../services/api/schema';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { describeCriteria } from '../../utils/searchCriteria';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Divider, Row } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';

interface Props {
  search: SavedSearchResponse;
  onOpenMenu: (search: SavedSearchResponse) => void;
}

export function SavedSearchListItem({ search, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [updateSavedSearch] = savedSearchesApi.useUpdateSavedSearchMutation();
  const { id, name, criteria, matchCount, newMatchCount } = search;

  function runSearch(): void {
    navigation.navigate('Tabs', { screen: 'Search', params: { criteria, savedSearchId: id } });
  }

  async function toggleAlert(alertEnabled: boolean): Promise<void> {
    const { error } = await updateSavedSearch({ id, alertEnabled });
    if (error) {
      dispatch(
        toastShown({
          tone: 'danger',
          title: t('savedSearches.toggleFailed'),
          message: getErrorMessage(error),
        }),
      );
    }
  }

  return (
    <Card isFlush>
      <Row gap="xxs" style={styles.header}>
        <Touchable role="link" onPress={runSearch} style={styles.description}>
          <Row wrap gap="sm">
            <AppText variant="titleSmall">{name}</AppText>
            {newMatchCount > 0 && (
              <Badge
                tone="accent"
                label={t('savedSearches.newCount', {
                  count: newMatchCount,
                  number: formatNumber(newMatchCount),
                })}
              />
            )}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {describeCriteria(criteria)}
          </AppText>
        </Touchable>
        <IconButton
          testID="saved-search-menu"
          icon={Ellipsis}
          label={t('savedSearches.menu', { name })}
          color="textSecondary"
          disabled={!isOnline}
          onPress={() => onOpenMenu(search)}
        />
      </Row>
      <Divider />
      <Row spread wrap style={styles.actions}>
        <Row>
          <Toggle
            label={t('savedSearches.alertFor', { name })}
            isOn={search.alertEnabled}
            disabled={!isOnline}
            onChange={toggleAlert}
          />
          <AppText variant="label" color={search.alertEnabled ? 'textPrimary' : 'textTertiary'}>
            {t(search.alertEnabled ? 'savedSearches.alertOn' : 'savedSearches.alertOff')}
          </AppText>
        </Row>
        <TextLink
          label={t('savedSearches.showMatches', { count: matchCount, number: formatNumber(matchCount) })}
          icon={ChevronRight}
          onPress={runSearch}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingLeft: 14, paddingRight: spacing.xs, paddingTop: spacing.xxs },
  description: { flex: 1, gap: spacing.xs, paddingVertical: 10 },
  actions: { paddingHorizontal: 14, paddingVertical: spacing.xxs, rowGap: 0 },
});
