import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import { biddingApi } from '../../services/api/biddingApi';
import type { VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { cardStyles } from '../common/Card';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';

const MAX_CARD_COUNT = 10;

/** The open lots with a bid of the user: outbid first, then by end time. Renders nothing without any. */
export function ActiveBidList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: outbid } = biddingApi.useListBidsInfiniteQuery({ status: 'outbid' });
  const { data: leading } = biddingApi.useListBidsInfiniteQuery({ status: 'leading' });
  const { data: summary } = biddingApi.useGetBidSummaryQuery({});
  // A lot whose status changed between the two responses can be in both.
  const bids = uniqBy(
    [outbid, leading].flatMap(list => list?.pages[0]?.items ?? []),
    'vehicleId',
  );
  if (bids.length === 0) {
    return null;
  }
  const count = summary ? summary.outbidCount + summary.leadingCount : bids.length;
  return (
    <View>
      <Row spread>
        <AppText variant="label" color="textSecondary" role="heading">
          {t('activity.liveBids')}
        </AppText>
        <TextLink
          label={t('activity.allLiveBids', { count })}
          icon={ChevronRight}
          onPress={() => navigation.navigate('Tabs', { screen: 'Activity', params: { section: 'bids' } })}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {bids.slice(0, MAX_CARD_COUNT).map(({ vehicle }) => (
          <ActiveBidCard key={vehicle.id} vehicle={vehicle} />
        ))}
      </ScrollView>
    </View>
  );
}

const ActiveBidCard = memo(function ActiveBidCardView({ vehicle }: { vehicle: VehicleCard }) {
  const { formatEur } = useFormatters();
  const navigation = useNavigation();
  const lot = useLiveLot(vehicle);
  const maxWidth = useWindowDimensions().width - 2 * spacing.xl;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={[
        cardStyles.surface,
        cardStyles.photoPadding,
        { maxWidth },
        lot.bidStatus === 'outbid' && styles.outbid,
      ]}
    >
      <Row gap="lg">
        <Photo url={vehicle.photoUrl} style={styles.photo} />
        <Column gap="sm" style={styles.details}>
          <Row spread gap="lg">
            <AppText variant="bodyStrong" style={styles.model}>
              {vehicle.model}
            </AppText>
            <AppText variant="numberSmall">{formatEur(getPriceEur(lot))}</AppText>
          </Row>
          <Row spread wrap gap="sm">
            <BidStatusBadge status={lot.bidStatus} />
            <LotCountdownBadge lot={lot} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.xl },
  listContent: { paddingHorizontal: spacing.xl, gap: spacing.md },
  outbid: { borderColor: colors.danger },
  photo: { width: 76, height: 56, borderRadius: radii.thumbnail },
  details: { flexShrink: 1 },
  model: { maxWidth: 160 },
});
