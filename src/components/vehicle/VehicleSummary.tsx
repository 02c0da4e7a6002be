import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { VehicleCard } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';

/** A thumbnail and a name that identify the vehicle of a sheet or form. */
export function VehicleSummary({ vehicle, subtitle }: { vehicle: VehicleCard; subtitle?: string }) {
  const { t } = useTranslation();
  const { formatKm, formatRegistration } = useFormatters();
  const facts = [
    t('common.lot', { number: vehicle.lotNumber }),
    formatKm(vehicle.mileageKm),
    formatRegistration(vehicle.firstRegistration),
  ];
  return (
    <Row gap="lg">
      <Photo url={vehicle.photoUrl} style={styles.photo} />
      <Column fill gap="xxs">
        <AppText variant="bodyStrong">{`${getVehicleName(vehicle)} ${vehicle.variant}`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle ?? facts.join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 54, borderRadius: radii.thumbnail - spacing.xxs },
});
