import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { useDeliveryAddress } from './destinations';

export function TransportEstimateRow({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const navigation = useNavigation();
  const address = useDeliveryAddress();
  const isNarrow = useIsNarrowWindow();
  const isOnline = useIsOnline();
  const lot = useLiveLot(vehicle);
  const transport = address && vehicle.transport;

  function getSubtitle(): string {
    if (!transport) {
      return t(isOnline ? 'transport.estimate.noDestination' : 'transport.estimate.offline');
    }
    if (transport.priceEur === null) {
      return t(`transport.unavailable.${transport.reason}.title`);
    }
    return t('transport.estimate.route', {
      pickup: vehicle.locationTown ?? vehicle.locationPostcode,
      destination: address.shortLabel,
      count: transport.leadDays,
    });
  }

  return (
    <Touchable
      testID="transport-estimate-row"
      style={cardStyles.surface}
      onPress={() => navigation.navigate('TransportCalculator', { vehicleId: vehicle.id })}
    >
      <Row style={styles.row}>
        {!isNarrow && <IconTile icon={Truck} />}
        <Column fill>
          <AppText variant="bodyStrong">{t('transport.estimate.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getSubtitle()}
          </AppText>
        </Column>
        {transport && transport.priceEur !== null && (
          <Column style={styles.amounts}>
            <AppText variant="numberSmall" align="right">
              {formatEur(transport.priceEur)}
            </AppText>
            <AppText variant="captionSmall" color="textSecondary" align="right">
              {t('transport.estimate.total', { total: formatEur(getPriceEur(lot) + transport.priceEur) })}
            </AppText>
          </Column>
        )}
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  amounts: { maxWidth: '35%' },
});
