import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { SearchSummary } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/layout';
import { SkeletonBlock } from '../common/Skeleton';

/** Without `summary`, the values are placeholders of the same height. */
export function SearchStatistics({ summary }: { summary?: SearchSummary }) {
  const { t } = useTranslation();
  const { formatEur, formatNumber } = useFormatters();
  const labelVariant = useIsNarrowWindow() ? 'captionSmall' : 'overline';
  const cells = [
    { name: 'medianPrice', value: summary?.medianPriceEur, format: formatEur },
    { name: 'medianMileage', value: summary?.medianMileageKm, format: formatNumber },
    { name: 'endingSoon', value: summary?.endingSoonCount, format: formatNumber },
  ] as const;
  return (
    <Card isFlush style={styles.strip}>
      {cells.map(({ name, value, format }, index) => (
        <Column key={name} fill accessible gap="xxs" style={[styles.cell, index > 0 && styles.divided]}>
          <AppText variant={labelVariant} color="textTertiary" align="center">
            {t(`search.statistics.${name}`)}
          </AppText>
          {typeof value === 'number' ? (
            <AppText variant="numberSmall">{format(value)}</AppText>
          ) : (
            <SkeletonBlock width={56} height={20} />
          )}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: spacing.md, borderRadius: radii.button },
  cell: { alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: spacing.xxs },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
});
