import clamp from 'lodash-es/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PriceBucket, SearchCriteria } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { SliderThumb } from './SliderThumb';

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 3;
const TRACK_HEIGHT = 4;

interface Props {
  /** Of equal width, from €0. */
  buckets: PriceBucket[];
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
}

/** A thumb's position is the index of a bucket edge. At the outer edges the price has no bound. */
export function PriceHistogram({ buckets, criteria, onChange }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const [trackWidth, setTrackWidth] = useState(0);
  const { priceMin, priceMax } = criteria;
  const lastEdge = buckets.length;
  const bucketWidthEur = buckets[0]?.toEur ?? 1;
  const stepWidth = trackWidth / lastEdge;
  const maxCount = Math.max(...buckets.map(bucket => bucket.count));
  const minimumEdge = Math.min(Math.floor((priceMin ?? 0) / bucketWidthEur), lastEdge - 1);
  const maximumEdge = clamp(Math.ceil((priceMax ?? Infinity) / bucketWidthEur), minimumEdge + 1, lastEdge);

  function moveMinimum(edge: number): void {
    const newEdge = clamp(edge, 0, maximumEdge - 1);
    if (newEdge !== minimumEdge) {
      onChange({ ...criteria, priceMin: newEdge === 0 ? null : newEdge * bucketWidthEur });
    }
  }

  function moveMaximum(edge: number): void {
    const newEdge = clamp(edge, minimumEdge + 1, lastEdge);
    if (newEdge !== maximumEdge) {
      onChange({ ...criteria, priceMax: newEdge === lastEdge ? null : newEdge * bucketWidthEur });
    }
  }

  return (
    <Column>
      <View
        style={styles.chart}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width - sizes.touchTarget)}
      >
        <Row aria-hidden gap="xxs" style={styles.bars}>
          {buckets.map(({ fromEur, count }, index) => (
            <View
              key={fromEur}
              style={[
                styles.bar,
                index >= minimumEdge && index < maximumEdge && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount) },
              ]}
            />
          ))}
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.selection,
              { marginLeft: minimumEdge * stepWidth, width: (maximumEdge - minimumEdge) * stepWidth },
            ]}
          />
        </View>
        <SliderThumb
          testID="minimum-price-thumb"
          label={t('search.filters.minimumPrice')}
          valueText={formatEur(priceMin ?? 0)}
          position={minimumEdge}
          stepWidth={stepWidth}
          onChange={moveMinimum}
        />
        <SliderThumb
          testID="maximum-price-thumb"
          label={t('search.filters.maximumPrice')}
          valueText={typeof priceMax === 'number' ? formatEur(priceMax) : t('search.filters.any.price')}
          position={maximumEdge}
          stepWidth={stepWidth}
          onChange={moveMaximum}
        />
      </View>
      <Row spread aria-hidden>
        <AppText variant="numberCaption" color="textTertiary">
          {formatEur(0)}
        </AppText>
        <AppText variant="numberCaption" color="textTertiary">
          {t('search.filters.priceAndAbove', { price: formatEur((lastEdge - 1) * bucketWidthEur) })}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the thumbs inside their parent, where Android delivers touches.
  chart: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: sizes.touchTarget / 2,
    paddingBottom: (sizes.touchTarget - TRACK_HEIGHT) / 2,
    gap: spacing.xxs,
  },
  bars: { height: MAX_BAR_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.controlBackground },
  selectedBar: { backgroundColor: colors.brandEnd },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.controlBackground },
  selection: { height: TRACK_HEIGHT, backgroundColor: colors.accent },
});
