import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import { getLabel } from '../../i18n/labels';
import type { VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { cardStyles } from '../common/Card';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Flag } from '../common/Flag';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';

interface Props {
  vehicle: VehicleCard;
  showLotNumber?: boolean;
}

export const VehicleListItem = memo(function VehicleListItemView({ vehicle, showLotNumber }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatKm, formatRegistration } = useFormatters();
  const navigation = useNavigation();
  const lot = useLiveLot(vehicle);
  const location = vehicle.locationTown ?? getLabel('country', vehicle.locationCountry);
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={[cardStyles.surface, cardStyles.photoPadding]}
    >
      <Row gap="lg">
        <Photo url={vehicle.photoUrl} style={styles.photo} />
        <Column fill gap="xxs">
          <AppText variant="caption" color="textSecondary">
            {showLotNumber
              ? `${t('common.lot', { number: vehicle.lotNumber })} · ${vehicle.make}`
              : vehicle.make}
          </AppText>
          <AppText variant="titleSmall">{`${vehicle.model} ${vehicle.variant}`}</AppText>
          <AppText variant="numberCaption" style={styles.facts}>
            {`${formatKm(vehicle.mileageKm)} · ${formatRegistration(vehicle.firstRegistration)}`}
          </AppText>
          <Row gap="sm">
            <Flag country={vehicle.locationCountry} />
            <AppText
              variant="caption"
              color="textSecondary"
            >{`${location} · ${t(`common.fuel.${vehicle.fuel}`)}`}</AppText>
          </Row>
        </Column>
      </Row>
      <Row spread wrap gap="xs" style={styles.footer}>
        <Row gap="sm">
          <AppText variant="numberMedium">{formatEur(getPriceEur(lot))}</AppText>
          {lot.currentBidEur === null && (
            <AppText variant="captionSmall" color="textTertiary">
              {t('common.startPrice')}
            </AppText>
          )}
        </Row>
        <Row gap="sm">
          <BidStatusBadge status={lot.bidStatus} />
          <LotCountdownBadge lot={lot} />
        </Row>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  photo: { width: 136, height: 96, borderRadius: radii.thumbnail },
  facts: { marginTop: spacing.xs },
  footer: { marginTop: spacing.md, paddingLeft: spacing.xs },
});
