import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveLot, useLotPhase } from '../../hooks/useLiveLot';
import type { TransportOffer, TransportService, VehicleCard } from '../../services/api/schema';
import { bidFlowOpened } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, cardStyles } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { TariffHeading } from './QuoteSummary';

/** Adds transport to what the company would pay: its leading or winning bid, or else the next bid. */
function DeliveredTotal({ vehicle, transportEur }: { vehicle: VehicleCard; transportEur: number }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const lot = useLiveLot(vehicle);
  const phase = useLotPhase(lot);
  const basis = lot.bidStatus === 'won' || lot.bidStatus === 'leading' ? lot.bidStatus : 'nextBid';
  if (basis === 'nextBid' && (phase === 'closing' || phase === 'ended')) {
    return null;
  }

  function openBidSheet(): void {
    Keyboard.dismiss();
    dispatch(bidFlowOpened({ vehicle }));
  }

  return (
    <Row spread wrap style={[cardStyles.textPadding, styles.total]}>
      <Column style={styles.totalText}>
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
      {basis === 'nextBid' && phase === 'live' && (
        <Button
          size="small"
          icon={Gavel}
          label={t('transport.breakdown.bid', { amount: formatEur(lot.minimumBidEur) })}
          disabled={!isOnline}
          onPress={openBidSheet}
        />
      )}
    </Row>
  );
}

interface Props {
  vehicle: VehicleCard;
  destCountry: string;
  offer: TransportOffer;
  service: TransportService;
}

export function PriceBreakdownCard({ vehicle, destCountry, offer, service }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatEurWithCents, formatKm } = useFormatters();
  const price = offer[service];
  return (
    <Card isFlush>
      <Column gap="sm" style={cardStyles.textPadding}>
        <TariffHeading title={t('transport.breakdown.title')} tariffVersion={offer.tariffVersion} />
        <ValueRow
          label={t('transport.breakdown.base', { from: vehicle.locationCountry, to: destCountry })}
          value={formatEurWithCents(price.baseEur)}
        />
        <ValueRow
          label={`${formatKm(offer.distanceKm)} × ${formatEurWithCents(offer.perKmEur)}`}
          value={formatEurWithCents(price.distanceEur)}
        />
        {price.surchargeEur > 0 && (
          <ValueRow
            label={t('transport.breakdown.surcharge')}
            value={formatEurWithCents(price.surchargeEur)}
          />
        )}
        {price.roundingEur > 0 && (
          <ValueRow label={t('transport.breakdown.rounding')} value={formatEurWithCents(price.roundingEur)} />
        )}
        <Divider />
        <ValueRow
          isTotal
          label={t(`transport.breakdown.total.${service}`)}
          value={formatEur(price.priceEur)}
        />
      </Column>
      <DeliveredTotal vehicle={vehicle} transportEur={price.priceEur} />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: 10, backgroundColor: colors.surfaceRaised },
  totalText: { flexShrink: 1 },
});
