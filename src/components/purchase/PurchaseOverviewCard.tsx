import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PurchaseResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card, cardStyles } from '../common/Card';
import { Flag } from '../common/Flag';
import { Column, Divider, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { PurchaseProgress } from './PurchaseProgress';

export function PurchaseOverviewCard({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatKm, formatRegistration } = useFormatters();
  const navigation = useNavigation();
  const { vehicle } = purchase;
  return (
    <Card isFlush>
      <Touchable
        accessibilityHint={t('purchases.openVehicle')}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        style={[cardStyles.photoPadding, styles.vehicle]}
      >
        <Photo url={vehicle.photoUrl} style={styles.photo} />
        <Column fill gap="sm">
          <Column>
            <AppText variant="caption" color="textSecondary">
              {vehicle.make}
            </AppText>
            <AppText variant="titleSmall">{`${vehicle.model} ${vehicle.variant}`}</AppText>
          </Column>
          <AppText variant="numberCaptionStrong">
            {`${formatKm(vehicle.mileageKm)} · ${formatRegistration(vehicle.firstRegistration)}`}
          </AppText>
          <Row gap="sm">
            <Flag country={vehicle.locationCountry} width={16} />
            <AppText variant="caption" color="textSecondary">
              {`${vehicle.locationTown ?? vehicle.locationPostcode} · ${t(`common.fuel.${vehicle.fuel}`)}`}
            </AppText>
          </Row>
        </Column>
      </Touchable>
      <Divider />
      <PurchaseProgress purchase={purchase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: '44%', aspectRatio: 4 / 3, borderRadius: radii.thumbnail },
});
