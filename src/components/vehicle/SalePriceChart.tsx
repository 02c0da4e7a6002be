import clamp from 'lodash-es/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { SaleStatistics } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

const BAR_HEIGHT = 48;
const EMPTY_BAR_HEIGHT = 2;
/** The share of the width on each side of the bars, where a price outside their range is marked. */
const MARGIN_PERCENT = 6;

interface Props {
  statistics: SaleStatistics;
  priceEur: number;
  priceLabel: string;
}

export function calculateMarkerPercent({ minEur, maxEur }: SaleStatistics, priceEur: number): number {
  const rangeFraction = (priceEur - minEur) / Math.max(maxEur - minEur, 1);
  return clamp(MARGIN_PERCENT + rangeFraction * (100 - 2 * MARGIN_PERCENT), 0, 100);
}

/** A histogram of sale prices, with a marker at this lot's price. */
export function SalePriceChart({ statistics, priceEur, priceLabel }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const [min, max, price] = [statistics.minEur, statistics.maxEur, priceEur].map(formatEur);
  const highestCount = Math.max(...statistics.bucketCounts);
  const markerPercent = calculateMarkerPercent(statistics, priceEur);
  return (
    <Column accessible role="img" aria-label={t('vehicle.comparableSales.chart', { min, max, price })}>
      {/* The spacers share the free width like the marker does, which keeps the label over it and inside. */}
      <View style={styles.labelRow}>
        <View style={{ flexGrow: markerPercent }} />
        <Row gap="sm" style={styles.label}>
          <AppText variant="captionStrong" color="textOnFill">
            {priceLabel}
          </AppText>
          <AppText variant="numberCaptionStrong" color="textOnFill">
            {price}
          </AppText>
        </Row>
        <View style={{ flexGrow: 100 - markerPercent }} />
      </View>
      <View style={styles.plot}>
        <Row gap="xs" style={[styles.range, styles.bars]}>
          {statistics.bucketCounts.map((count, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: Math.max((BAR_HEIGHT * count) / highestCount, EMPTY_BAR_HEIGHT) },
              ]}
            />
          ))}
        </Row>
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </View>
      <Row spread style={styles.range}>
        <AppText variant="numberCaption" color="textSecondary">
          {min}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {t('vehicle.comparableSales.range')}
        </AppText>
        <AppText variant="numberCaption" color="textSecondary">
          {max}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row' },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.accent,
  },
  plot: { marginHorizontal: spacing.md, marginBottom: spacing.sm, paddingTop: spacing.md },
  range: { marginHorizontal: `${MARGIN_PERCENT}%` },
  bars: { height: BAR_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: spacing.xs, backgroundColor: colors.outline },
  marker: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
