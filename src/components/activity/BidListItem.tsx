import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash-es/upperFirst';
import Ban from 'lucide-react-native/icons/ban';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { BidActivityItem, LotState } from '../../services/api/schema';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { getPriceEur, getVehicleName } from '../../utils/vehicle';
import { BidAgainButton } from '../bidding/BidAgainButton';
import { LabelledAmount } from '../bidding/LabelledAmount';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { cardStyles } from '../common/Card';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';

export const BidListItem = memo(function BidListItemView({ bid }: { bid: BidActivityItem }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const navigation = useNavigation();
  const isOwnBid = useAppSelector(state => selectUser(state)?.id === bid.userId);
  const { vehicle } = bid;
  const lot = useLiveLot(vehicle);
  const isOutbid = lot.bidStatus === 'outbid';
  const { amountEur, isAutomatic } = bid;

  function openDetail(): void {
    navigation.navigate('VehicleDetail', { vehicleId: vehicle.id });
  }

  return (
    <Column gap="md" style={[cardStyles.surface, cardStyles.photoPadding, isOutbid && styles.outbid]}>
      <Touchable role="link" onPress={openDetail}>
        <Row gap="lg" style={styles.summary}>
          <Photo url={vehicle.photoUrl} style={styles.photo} />
          <Column fill gap="xs" style={styles.details}>
            <AppText variant="bodyStrong">{`${getVehicleName(vehicle)} ${vehicle.variant}`}</AppText>
            <Row wrap spread gap="xs">
              <Row gap="xs" style={styles.bidder}>
                <Icon icon={User} size={13} color="textSecondary" />
                <AppText variant="caption" color="textSecondary">
                  {isOwnBid ? t('activity.you') : bid.bidderName}
                </AppText>
              </Row>
              <AppText variant="numberSmall">{formatEur(amountEur)}</AppText>
            </Row>
            <Row wrap gap="sm">
              <BidStatusBadge status={lot.bidStatus} />
              <LotTime lot={lot} />
            </Row>
            {isAutomatic && (
              <Row gap="xs">
                <Icon icon={Zap} size={13} color="accent" isFilled />
                <AppText variant="caption" color="accent">
                  {t('activity.automatic')}
                </AppText>
              </Row>
            )}
            {lot.proxyBidEur !== null && (
              <LabelledAmount label={t('bidding.proxyBid.title')} amountEur={lot.proxyBidEur} />
            )}
            {!isOutbid && lot.status !== 'withdrawn' && getPriceEur(lot) !== amountEur && (
              <LabelledAmount
                label={t(lot.status === 'sold' ? 'activity.soldFor' : 'common.currentBid')}
                amountEur={getPriceEur(lot)}
              />
            )}
          </Column>
        </Row>
      </Touchable>
      {isOutbid && (
        <Row wrap>
          <Column accessible style={styles.price}>
            <AppText variant="caption" color="textSecondary">
              {t('common.currentBid')}
            </AppText>
            <AppText variant="numberSmall">{formatEur(getPriceEur(lot))}</AppText>
          </Column>
          <Column style={styles.button}>
            <BidAgainButton vehicle={vehicle} />
          </Column>
        </Row>
      )}
    </Column>
  );
});

function LotTime({ lot }: { lot: LotState }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  if (lot.status === 'open') {
    return <LotCountdownBadge lot={lot} />;
  }
  if (lot.status === 'withdrawn') {
    return <Badge icon={Ban} label={t('bidding.withdrawn')} />;
  }
  return (
    <AppText variant="caption" color="textTertiary">
      {upperFirst(formatDayAndTime(lot.lotEndsAt))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  outbid: { borderColor: colors.danger },
  summary: { alignItems: 'flex-start' },
  photo: { ...sizes.activityPhoto, borderRadius: radii.thumbnail },
  details: { paddingRight: spacing.xs },
  bidder: { flexShrink: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
  price: { minWidth: sizes.activityPhoto.width + spacing.xs, paddingLeft: spacing.xs },
});
