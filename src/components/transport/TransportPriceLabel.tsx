import RouteOff from 'lucide-react-native/icons/route-off';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';

/** Follows a card's price: the standard transport price above the total. */
export function TransportPriceLabel({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const lot = useLiveLot(vehicle);
  const { transport } = vehicle;
  if (!transport) {
    return null;
  }
  if (transport.priceEur === null) {
    return (
      <Row gap="xs" style={styles.label}>
        <Icon icon={RouteOff} size={13} color="textTertiary" />
        <AppText variant="captionSmall" color="textTertiary">
          {t(`transport.unavailable.${transport.reason}.label`)}
        </AppText>
      </Row>
    );
  }
  const amounts = {
    price: formatEur(transport.priceEur),
    total: formatEur(getPriceEur(lot) + transport.priceEur),
  };
  return (
    <Column accessible aria-label={t('transport.card.description', amounts)}>
      <Row gap="xs">
        <Icon icon={Truck} size={13} color="textSecondary" />
        <AppText variant="captionSmall" color="textSecondary">{`+${amounts.price}`}</AppText>
      </Row>
      <AppText variant="captionSmall">{`=\u00a0${amounts.total}`}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
