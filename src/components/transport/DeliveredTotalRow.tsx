import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowOpened } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { cardStyles } from '../common/Card';
import { Column, Row } from '../common/layout';

/** Adds transport to what the company would pay: its leading or winning bid, or else the next bid. */
export function DeliveredTotalRow({ vehicle, transportEur }: { vehicle: VehicleCard; transportEur: number }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const lot = useLiveLot(vehicle);
  const blocker = useBidBlocker(lot);
  const basis = lot.bidStatus === 'won' || lot.bidStatus === 'leading' ? lot.bidStatus : 'nextBid';
  const hasNextBid = blocker === null || blocker === 'offline' || blocker === 'upcoming';
  if (basis === 'nextBid' && !hasNextBid) {
    return null;
  }

  function openBidSheet(): void {
    Keyboard.dismiss();
    dispatch(bidFlowOpened({ vehicle }));
  }

  return (
    <Row spread wrap style={[cardStyles.textPadding, styles.row]}>
      <Column accessible style={styles.total}>
        <AppText variant="caption" color="textSecondary">
          {t(`transport.breakdown.deliveredTotal.${basis}`)}
        </AppText>
        <AppText variant="numberMedium">
          {formatEur((basis === 'nextBid' ? lot.minimumBidEur : getPriceEur(lot)) + transportEur)}
        </AppText>
        <AppText variant="captionSmall" color="textTertiary">
          {t(`common.vatRegime.${vehicle.vatRegime}`)}
        </AppText>
      </Column>
      {basis === 'nextBid' && blocker !== 'upcoming' && (
        <Button
          size="small"
          icon={Gavel}
          label={t('bidding.bar.bid', { amount: formatEur(lot.minimumBidEur) })}
          disabled={blocker === 'offline'}
          onPress={openBidSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, backgroundColor: colors.surfaceRaised },
  total: { flexShrink: 1 },
});
