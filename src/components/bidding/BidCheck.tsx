import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Gavel from 'lucide-react-native/icons/gavel';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LotState, VehicleCard } from '../../services/api/schema';
import type { PendingBid } from '../../services/pendingBids/pendingBidStorage';
import { bidFlowClosed } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { VehicleSummary } from '../vehicle/VehicleSummary';

const ROTATION_PERIOD_MS = 1200;
const EMBLEM_SIZE = 64;
const STEP_ICON_SIZE = 18;

interface Props {
  vehicle: VehicleCard;
  lot: LotState;
  request: PendingBid;
}

export function BidCheck({ vehicle, lot, request }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const title = t(`bidding.${request.kind}.checkingTitle`);
  useAnnouncement(title);
  const subtitle = t(`bidding.${request.kind}.checkingSummary`, {
    amount: formatEur(request.amountEur),
    time: formatTime(lot.lotEndsAt),
  });

  return (
    <>
      <Column gap="md" style={styles.heading}>
        <View style={styles.emblem}>
          <ProgressRing size={EMBLEM_SIZE} thickness={4} />
          <View style={styles.emblemIcon}>
            <Icon icon={Gavel} size={24} color="accent" />
          </View>
        </View>
        <AppText variant="titleLarge" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`bidding.${request.kind}.checkingText`)}
        </AppText>
      </Column>
      <Column gap="lg" style={styles.panel}>
        <VehicleSummary vehicle={vehicle} subtitle={subtitle} />
        <View style={styles.divider} />
        <Row>
          <Icon icon={CircleCheck} size={STEP_ICON_SIZE} color="success" />
          <AppText variant="bodyStrong" style={styles.stepLabel}>
            {t(`bidding.${request.kind}.sent`)}
          </AppText>
          <AppText variant="numberCaption" color="textTertiary">
            {formatTime(request.sentAtMs)}
          </AppText>
        </Row>
        <Row>
          <ProgressRing size={STEP_ICON_SIZE} thickness={2} />
          <AppText variant="bodyStrong">
            {t(isOnline ? 'bidding.checking.asking' : 'bidding.checking.waitingForConnection')}
          </AppText>
        </Row>
        <Row>
          <Icon icon={CircleDashed} size={STEP_ICON_SIZE} color="textTertiary" />
          <AppText variant="bodyStrong" color="textTertiary">
            {t('bidding.checking.result')}
          </AppText>
        </Row>
      </Column>
    </>
  );
}

export function BidCheckActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Column gap="md">
      <Button
        testID="leave-bid-check"
        variant="secondary"
        label={t('bidding.checking.leave')}
        onPress={() => dispatch(bidFlowClosed())}
      />
      <AppText variant="caption" color="textTertiary" align="center">
        {t('bidding.checking.promise')}
      </AppText>
    </Column>
  );
}

function ProgressRing({ size, thickness }: { size: number; thickness: number }) {
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: ROTATION_PERIOD_MS, easing: Easing.linear }), -1));
  }, [angle]);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View
      style={[styles.ring, { width: size, height: size, borderWidth: thickness }, rotationStyle]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: spacing.md },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  emblemIcon: { position: 'absolute' },
  ring: { borderRadius: radii.pill, borderColor: colors.controlBackground, borderTopColor: colors.accent },
  panel: { padding: spacing.lg, borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
  divider: { height: 1, backgroundColor: colors.borderStrong },
  stepLabel: { flex: 1 },
});
