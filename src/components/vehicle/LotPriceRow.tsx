import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Column, Row } from '../common/layout';
import { TransportPriceLabel } from '../transport/TransportPriceLabel';

/** The live part of a card: price, transport, the company's status and the time left or the outcome. */
export function LotPriceRow({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const lot = useLiveLot(vehicle);
  return (
    <Row wrap gap="xs" style={styles.row}>
      <Row style={styles.price}>
        <Column>
          {lot.currentBidEur === null && (
            <AppText variant="captionSmall" color="textTertiary">
              {t('common.startPrice')}
            </AppText>
          )}
          <AppText variant="numberMedium">{formatEur(getPriceEur(lot))}</AppText>
        </Column>
        {lot.status === 'open' && <TransportPriceLabel vehicle={vehicle} />}
      </Row>
      <Row wrap gap="xs" style={styles.badges}>
        <BidStatusBadge status={lot.bidStatus} />
        {lot.status === 'open' ? (
          <LotCountdownBadge lot={lot} />
        ) : (
          lot.bidStatus !== 'won' && <Badge label={t(`vehicle.outcome.${lot.status}`)} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.md, paddingLeft: spacing.xs },
  price: { flexShrink: 1 },
  badges: { marginLeft: 'auto', flexShrink: 1, justifyContent: 'flex-end' },
});
