import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SearchCriteria, SearchSummary } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';

interface Props {
  criteria: SearchCriteria;
  summary?: SearchSummary;
  isLoading: boolean;
  onSave: () => void;
}

export function SearchTitle({ criteria, summary, isLoading, onSave }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const isOnline = useIsOnline();
  // The facet also has the countries that the filter excludes.
  const countries = summary?.facets.country.filter(({ value }) => criteria.country?.includes(value) ?? true);
  const title = summary
    ? t('search.resultCount', { count: summary.totalCount, number: formatNumber(summary.totalCount) })
    : t(isLoading ? 'search.searching' : 'search.title');
  return (
    <Row style={styles.row}>
      <Column fill>
        <AppText variant="titleLarge" role="heading" aria-live="polite">
          {title}
        </AppText>
        {!!countries?.length && (
          <AppText variant="caption" color="textSecondary">
            {t('search.countryCount', { count: countries.length })}
          </AppText>
        )}
      </Column>
      <Touchable
        testID="save-search"
        aria-label={t('savedSearches.save')}
        disabled={!isOnline}
        onPress={onSave}
        style={styles.saveButton}
      >
        <Icon icon={BookmarkPlus} size={17} color={isOnline ? 'accent' : 'textTertiary'} />
        {!isNarrow && (
          <AppText variant="label" color={isOnline ? 'textPrimary' : 'textTertiary'}>
            {t('search.saveButton')}
          </AppText>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50 },
  saveButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
